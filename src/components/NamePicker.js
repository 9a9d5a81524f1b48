import { useRef, useState } from 'react';
import { normalizeTag } from '../herd/tags.js';
import { Button } from './Button.js';
import { FIELD_KEYBOARDS } from './keyboards.js';
import { List } from './List.js';
import { FilterBar, SearchInput } from './SearchBar.js';
import { Sheet } from './Sheet.js';

function getLabel(choice) {
  return choice.label;
}

/**
 * A searchable sheet of the choices in `query`, which also offers a typed name that is not among
 * them. Each choice has a `label`, and `getSearchText(choice)` is what the search matches.
 */
export function NamePicker({
  title,
  searchLabel,
  focusesSearch,
  query,
  getSearchText = getLabel,
  onSelectNewName,
  onClose,
  empty,
  ...listProps
}) {
  const searchRef = useRef(null);
  const [search, setSearch] = useState('');
  const typedName = search.trim();
  const searchKey = normalizeTag(search);
  const isNewName =
    searchKey !== '' && !query.data?.some(({ label }) => normalizeTag(label) === searchKey);
  const matchesSearch = (choice) => normalizeTag(getSearchText(choice)).includes(searchKey);
  return (
    <Sheet
      isTall
      title={title}
      onClose={onClose}
      onShow={focusesSearch ? () => searchRef.current?.focus() : undefined}
    >
      <FilterBar>
        <SearchInput
          ref={searchRef}
          label={searchLabel}
          value={search}
          onChangeText={setSearch}
          keyboardType="default"
          {...FIELD_KEYBOARDS.text}
        />
      </FilterBar>
      <List
        query={query}
        isRefreshable={false}
        selectItems={(choices) => choices.filter(matchesSearch)}
        empty={isNewName ? null : empty}
        ListFooterComponent={
          isNewName ? (
            <Button
              label={`Use “${typedName}”`}
              variant="outline"
              onPress={() => onSelectNewName(typedName)}
            />
          ) : null
        }
        {...listProps}
      />
    </Sheet>
  );
}
