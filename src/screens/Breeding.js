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

function NoBreedings({ isFiltered }) {
  return isFiltered ? (
    <EmptyState icon="magnify" title="No breedings found" message="Try another tag or filter." />
  ) : (
    <EmptyState
      icon="calendar-heart"
      title="No breedings yet"
      message="Add a natural, AI or embryo breeding to get her calving date."
    />
  );
}

export function Breeding({ navigation }) {
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState(null);
  const query = usePagedQuery(listHerdBreedings, { search, status });
  return (
    <TabScreen
      title="Breeding"
      floatingAction={
        <Button
          label="Add breeding"
          icon="plus"
          onPress={() => navigation.navigate('BreedingForm')}
        />
      }
    >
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
      <List
        hasFloatingAction
        query={query}
        header={search ? null : <BreedingShortcuts />}
        renderItem={(breeding) => <BreedingCard showsCow breeding={breeding} />}
        empty={<NoBreedings isFiltered={Boolean(search || status)} />}
      />
    </TabScreen>
  );
}
