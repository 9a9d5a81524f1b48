import { FlatList } from 'react-native';
import { QueryContent } from './States.js';
import { useScrollProps } from './useScrollProps.js';

function getItemId(item) {
  return item.id;
}

/**
 * A virtualized list with loading, empty and error states, for a result of `useHerdQuery` or
 * `usePagedQuery`. `selectItems` picks the array where the query's data is not one itself.
 */
export function List({
  query,
  selectItems = (data) => data,
  renderItem,
  empty,
  header,
  isRefreshable = true,
  hasFloatingAction,
  ...props
}) {
  const scrollProps = useScrollProps({ isRefreshable, hasFloatingAction });
  return (
    <QueryContent query={query}>
      {(data) => (
        <FlatList
          data={selectItems(data)}
          keyExtractor={getItemId}
          renderItem={({ item }) => renderItem(item)}
          ListHeaderComponent={header}
          ListEmptyComponent={empty}
          onEndReached={query.loadMore}
          initialNumToRender={8}
          windowSize={5}
          keyboardDismissMode="on-drag"
          {...scrollProps}
          {...props}
        />
      )}
    </QueryContent>
  );
}
