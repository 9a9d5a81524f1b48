import { useRef, useState } from 'react';
import { usePagedQuery } from '../state/usePagedQuery.js';
import { listAnimals } from '../store/queries/animals.js';
import { AnimalCard } from './AnimalCard.js';
import { List } from './List.js';
import { FilterBar, SearchInput } from './SearchBar.js';
import { Sheet } from './Sheet.js';
import { Text } from './Text.js';

/**
 * A searchable sheet of animals of one `kind`. Those that have left appear only in a search.
 * `renderFooter(search)` adds choices below the list, such as using a tag that is not in the herd.
 */
export function AnimalPicker({ title, kind, onSelect, onClose, renderFooter }) {
  const searchRef = useRef(null);
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listAnimals, { kind, search, isPresent: search ? undefined : true });
  return (
    // Android opens no keyboard for an input that takes focus before its modal is shown.
    <Sheet isTall title={title} onClose={onClose} onShow={() => searchRef.current?.focus()}>
      <FilterBar>
        <SearchInput ref={searchRef} value={search} onChangeText={setSearch} />
      </FilterBar>
      <List
        query={query}
        isRefreshable={false}
        renderItem={(animal) => <AnimalCard animal={animal} onPress={() => onSelect(animal)} />}
        // One line, so that the footer's choices stay above the keyboard.
        empty={
          <Text variant="muted">
            {search ? `No ${kind} has that tag.` : `Type the ${kind}’s tag above.`}
          </Text>
        }
        ListFooterComponent={renderFooter?.(search.trim())}
      />
    </Sheet>
  );
}
