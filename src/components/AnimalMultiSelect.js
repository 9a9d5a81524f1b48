import { difference, union, xor } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../herd/numbers.js';
import { useHerdQuery } from '../state/useHerdQuery.js';
import { usePagedQuery } from '../state/usePagedQuery.js';
import { listAnimals, listPastures } from '../store/queries/animals.js';
import { listAnimalIds } from '../store/queries/selection.js';
import { AnimalCard } from './AnimalCard.js';
import { Button } from './Button.js';
import { layoutStyles, Row } from './Layout.js';
import { List } from './List.js';
import { NameFilter } from './NameFilter.js';
import { FilterBar, SearchInput } from './SearchBar.js';
import { EmptyState } from './States.js';
import { Text } from './Text.js';
import { SIZES } from './theme.js';

const styles = StyleSheet.create({ selectionBar: { paddingLeft: SIZES.gutter, paddingRight: 2 } });

function SelectionBar({ filters, selectedIds, onChange }) {
  const { data: shownIds = [], isCurrent } = useHerdQuery(listAnimalIds, filters);
  const areAllSelected = difference(shownIds, selectedIds).length === 0;
  const combineIds = areAllSelected ? difference : union;
  return (
    <Row aria-live="polite" style={styles.selectionBar}>
      <Text variant="strong" style={layoutStyles.fill}>
        {formatNumber(selectedIds.length)} selected
      </Text>
      {shownIds.length > 0 ? (
        <Button
          variant="plain"
          label={`${areAllSelected ? 'Clear' : 'Select'} all ${formatNumber(shownIds.length)}`}
          disabled={!isCurrent}
          onPress={() => onChange(combineIds(selectedIds, shownIds))}
        />
      ) : null}
    </Row>
  );
}

/**
 * A searchable checklist of the animals of one `kind` that are still here. It fills its parent and
 * scrolls by itself, so put it in a `Screen` or a tall `Sheet`, not in a scroll view.
 *
 * `onChange` receives the new array of `selectedIds`. `filters` are those of `listAnimals`, whose
 * `search` and `pasture` the user can then change.
 */
export function AnimalMultiSelect({ kind, filters, selectedIds, onChange }) {
  const [search, setSearch] = useState(filters?.search ?? '');
  const [pasture, setPasture] = useState(filters?.pasture);
  const shownFilters = { isPresent: true, ...filters, kind, search, pasture };
  const query = usePagedQuery(listAnimals, shownFilters);
  const { data: pastures } = useHerdQuery(listPastures);
  const selectedIdSet = useMemo(() => new Set(selectedIds), [selectedIds]);
  return (
    <>
      <FilterBar>
        <SearchInput value={search} onChangeText={setSearch} />
        <NameFilter
          label="Pasture"
          allLabel="All pastures"
          names={pastures}
          value={pasture}
          onChange={setPasture}
        />
      </FilterBar>
      <SelectionBar filters={shownFilters} selectedIds={selectedIds} onChange={onChange} />
      <List
        query={query}
        isRefreshable={false}
        renderItem={(animal) => (
          <AnimalCard
            animal={animal}
            isSelected={selectedIdSet.has(animal.id)}
            onPress={() => onChange(xor(selectedIds, [animal.id]))}
          />
        )}
        empty={<EmptyState icon="magnify" title={`No ${kind} found`} />}
      />
    </>
  );
}
