import { useState } from 'react';
import { Button } from '../components/Button.js';
import { Dropdown } from '../components/Dropdown.js';
import { List } from '../components/List.js';
import { TabScreen } from '../components/Screen.js';
import { FilterBar, SearchInput } from '../components/SearchBar.js';
import { EmptyState } from '../components/States.js';
import { STATUS_LABELS } from '../herd/animals.js';
import { usePagedQuery } from '../state/usePagedQuery.js';
import { listHerdBreedings } from '../store/queries/breedings.js';
import { BreedingCard } from './breeding-sections/BreedingCard.js';
import { BreedingShortcuts } from './breeding-sections/BreedingShortcuts.js';

const STATUS_OPTIONS = [
  { value: null, label: 'All' },
  ...['pending', 'confirmed', 'open', 'calved'].map((value) => ({
    value,
    label: STATUS_LABELS[value],
  })),
];

function NoBreedings({ isFiltered, addButton }) {
  return isFiltered ? (
    <EmptyState icon="magnify" title="No breedings match" message="Try another tag or filter." />
  ) : (
    <EmptyState
      icon="calendar-heart"
      title="No breedings yet"
      message="Add a natural, AI or embryo breeding to get her calving date."
    >
      {addButton}
    </EmptyState>
  );
}

export function Breeding({ navigation }) {
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState(null);
  const query = usePagedQuery(listHerdBreedings, { search, status });
  const hasNoBreedings = !search && !status && query.isCurrent && query.data?.length === 0;
  const addButton = (
    <Button label="Add breeding" icon="plus" onPress={() => navigation.navigate('BreedingForm')} />
  );
  return (
    <TabScreen
      title="Breeding"
      floatingAction={query.isLoading || hasNoBreedings ? null : addButton}
    >
      {hasNoBreedings ? null : (
        <FilterBar>
          <SearchInput value={search} onChangeText={setSearch} />
          <Dropdown
            isFilter
            label="Show"
            options={STATUS_OPTIONS}
            value={status}
            onChange={setStatus}
          />
        </FilterBar>
      )}
      <List
        hasFloatingAction
        query={query}
        header={search ? null : <BreedingShortcuts />}
        renderItem={(breeding) => <BreedingCard showsCow breeding={breeding} />}
        empty={<NoBreedings isFiltered={!hasNoBreedings} addButton={addButton} />}
        emptyAction={hasNoBreedings ? addButton : null}
      />
    </TabScreen>
  );
}
