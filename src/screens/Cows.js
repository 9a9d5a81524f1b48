import { useState } from 'react';
import { AnimalCard } from '../components/AnimalCard.js';
import { Button } from '../components/Button.js';
import { Dropdown } from '../components/Dropdown.js';
import { List } from '../components/List.js';
import { TabScreen } from '../components/Screen.js';
import { FilterBar, SearchInput } from '../components/SearchBar.js';
import { EmptyState } from '../components/States.js';
import { usePagedQuery } from '../state/usePagedQuery.js';
import { listAnimals } from '../store/queries/animals.js';

const FILTERS = [
  { value: 'present', label: 'In herd', conditions: { isPresent: true } },
  { value: 'open', label: 'Open', conditions: { status: 'open' } },
  { value: 'pregnant', label: 'Pregnant', conditions: { status: 'pregnant' } },
  { value: 'departed', label: 'Gone', conditions: { isPresent: false } },
];

export function Cows({ navigation }) {
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState('present');
  const { conditions } = FILTERS.find(({ value }) => value === filter);
  const query = usePagedQuery(listAnimals, { kind: 'cow', search, ...conditions });
  return (
    <TabScreen
      title="Cows"
      floatingAction={
        <Button label="Add cow" icon="plus" onPress={() => navigation.navigate('CowForm')} />
      }
    >
      <FilterBar>
        <SearchInput value={search} onChangeText={setSearch} />
        <Dropdown isFilter label="Show" options={FILTERS} value={filter} onChange={setFilter} />
      </FilterBar>
      <List
        hasFloatingAction
        query={query}
        renderItem={(cow) => (
          <AnimalCard animal={cow} onPress={() => navigation.navigate('CowForm', { id: cow.id })} />
        )}
        empty={<EmptyState icon="cow" title="No cows yet" />}
      />
    </TabScreen>
  );
}
