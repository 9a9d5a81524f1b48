import { identity } from 'es-toolkit';
import { useState } from 'react';
import { useHerdQuery } from './useHerdQuery.js';

// Under two screens of cards, since each search keystroke loads and renders a first page.
export const FIRST_PAGE_SIZE = 12;

/**
 * As `useHerdQuery`, for a list query that takes `limit`. Adds `loadMore`. `selectItems` picks the
 * array where the query's data is not one itself.
 */
export function usePagedQuery(query, parameters = {}, selectItems = identity) {
  const parametersJson = JSON.stringify(parameters);
  const [page, setPage] = useState(null);
  const limit = page?.parametersJson === parametersJson ? page.limit : FIRST_PAGE_SIZE;
  const result = useHerdQuery(query, { ...parameters, limit });

  function loadMore() {
    if (!result.data || selectItems(result.data).length < limit) return;
    // Doubling keeps the total cost of scrolling linear.
    setPage({ parametersJson, limit: limit * 2 });
  }

  return { ...result, loadMore };
}
