import { identity } from 'es-toolkit';
import { FlatList } from 'react-native';
import { FIRST_PAGE_SIZE } from '../state/usePagedQuery.js';
import { QueryContent, WhenHerdComplete } from './States.js';
import { useScrollProps } from './useScrollProps.js';

function getItemId(item) {
  return item.id;
}

/** The second page waits until the user scrolls. Later pages load well ahead of a fling. */
function getPreloadScreenCount(items) {
  return items.length > FIRST_PAGE_SIZE ? 2 : 0.5;
}

/**
 * A virtualized list with loading, empty and error states, for a result of `useHerdQuery` or
 * `usePagedQuery`. `selectItems` picks the array where the query's data is not one itself.
 * `isRefreshable` is for a screen's list of synced records, as opposed to a picker's or a file's.
 * `emptyAction` is the button that stays while an incomplete herd hides `empty`.
 */
export function List({
  query,
  selectItems = identity,
  renderItem,
  empty,
  emptyAction,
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
          ListEmptyComponent={
            isRefreshable ? (
              <WhenHerdComplete action={emptyAction}>{empty}</WhenHerdComplete>
            ) : (
              empty
            )
          }
          onEndReached={query.loadMore}
          onEndReachedThreshold={getPreloadScreenCount(selectItems(data))}
          initialNumToRender={7}
          windowSize={5}
          keyboardDismissMode="on-drag"
          {...scrollProps}
          {...props}
        />
      )}
    </QueryContent>
  );
}
