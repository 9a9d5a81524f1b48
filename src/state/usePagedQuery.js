import { useState } from 'react';
import { useHerdQuery } from './useHerdQuery.js';

const FIRST_PAGE_SIZE = 30;

/** As `useHerdQuery`, for a list query that takes `limit`. Adds `loadMore`. */
export function usePagedQuery(query, parameters = {}) {
  const parametersJson = JSON.stringify(parameters);
  const [page, setPage] = useState(null);
  const limit = page?.parametersJson === parametersJson ? page.limit : FIRST_PAGE_SIZE;
  const result = useHerdQuery(query, { ...parameters, limit });

  function loadMore() {
    // Doubling keeps the total cost of scrolling linear.
    if (result.data?.length >= limit) setPage({ parametersJson, limit: limit * 2 });
  }

  return { ...result, loadMore };
}
