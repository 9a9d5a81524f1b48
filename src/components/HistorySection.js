import { useState } from 'react';
import { Button } from './Button.js';
import { Column } from './Layout.js';
import { QueryContent } from './States.js';
import { Heading, Text } from './Text.js';

/** The first `collapsedCount` items of `query` under a heading, with a button that shows the rest. */
export function HistorySection({ title, pluralNoun, query, collapsedCount, renderItem }) {
  const [isExpanded, setIsExpanded] = useState(false);

  function renderItems(items) {
    if (items.length === 0) return <Text variant="muted">No {pluralNoun} yet.</Text>;
    const visibleItems = isExpanded ? items : items.slice(0, collapsedCount);
    return (
      <>
        {visibleItems.map(renderItem)}
        {visibleItems.length < items.length ? (
          <Button
            label={`Show all ${items.length} ${pluralNoun}`}
            variant="plain"
            onPress={() => setIsExpanded(true)}
          />
        ) : null}
      </>
    );
  }

  return (
    <Column>
      <Heading>{title}</Heading>
      <QueryContent query={query}>{renderItems}</QueryContent>
    </Column>
  );
}
