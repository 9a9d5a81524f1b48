import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AnimalCard } from '../components/AnimalCard.js';
import { Button } from '../components/Button.js';
import { Dropdown } from '../components/Dropdown.js';
import { layoutStyles } from '../components/Layout.js';
import { List } from '../components/List.js';
import { NameFilter } from '../components/NameFilter.js';
import { TabScreen } from '../components/Screen.js';
import { FilterBar, SearchInput } from '../components/SearchBar.js';
import { EmptyState } from '../components/States.js';
import { formatCount } from '../herd/numbers.js';
import { useHerdQuery } from '../state/useHerdQuery.js';
import { usePagedQuery } from '../state/usePagedQuery.js';
import { useHasFeature } from '../state/useSession.js';
import { listAnimals } from '../store/queries/animals.js';
import { getCowListOverview } from '../store/queries/cows.js';
import { openAnimal } from './animalRoutes.js';
import { useBullListFeature } from './bull-sections/useBullListFeature.js';
import { FilterRow, ListSummary } from './cow-sections/ListControls.js';

const STATUS_FILTERS = [
  { value: 'present', label: 'In herd', conditions: { isPresent: true } },
  { value: 'open', label: 'Open', conditions: { status: 'open' } },
  { value: 'pregnant', label: 'Pregnant', conditions: { status: 'pregnant' } },
  { value: 'departed', label: 'Gone', conditions: { isPresent: false } },
  { value: 'all', label: 'All cows', conditions: {} },
];

/** The route parameter `filter` is a value of `STATUS_FILTERS`. */
export function Cows({ route, navigation }) {
  const [search, setSearch] = useState('');
  const [pasture, setPasture] = useState();
  const statusFilter = route.params?.filter ?? 'present';
  const setStatusFilter = (filter) => navigation.setParams({ filter });
  const { conditions } = STATUS_FILTERS.find(({ value }) => value === statusFilter);
  const filters = { pasture, ...conditions };
  const { data: overview } = useHerdQuery(getCowListOverview, { search, ...filters });
  const query = usePagedQuery(listAnimals, { kind: 'cow', search, ...filters });
  const bullListFeature = useBullListFeature();
  const hasCows = overview?.hasCows ?? true;
  const isFiltered = statusFilter !== 'all' || Boolean(pasture);

  function clearFilters() {
    setStatusFilter('all');
    setPasture(undefined);
  }

  const addButton = (
    <Button label="Add cow" icon="plus" onPress={() => navigation.navigate('CowForm')} />
  );
  const header = (
    <>
      {search && !pasture ? null : (
        <FilterRow>
          <NameFilter
            label="Pasture"
            allLabel="All pastures"
            names={overview?.pastures}
            value={pasture}
            onChange={setPasture}
          />
          <Button
            label="Bulls"
            icon="gender-male"
            variant="outline"
            feature={bullListFeature}
            onPress={() => navigation.navigate('Bulls')}
            style={layoutStyles.grow}
          />
        </FilterRow>
      )}
      {query.data?.length > 0 ? (
        <ListSummary
          summary={overview && formatCount(overview.matchCount, 'cow')}
          kind="cow"
          filters={filters}
        />
      ) : null}
    </>
  );
  const emptyState = hasCows ? (
    <EmptyState icon="magnify" title="No cows match" message="Try another tag or filter.">
      {isFiltered ? (
        <Button label="Look in all cows" variant="outline" onPress={clearFilters} />
      ) : null}
    </EmptyState>
  ) : (
    <NoCows addButton={addButton} />
  );

  return (
    <TabScreen title="Cows" floatingAction={overview?.hasCows ? addButton : null}>
      {hasCows ? (
        <FilterBar>
          <SearchInput value={search} onChangeText={setSearch} />
          <Dropdown
            isFilter
            label="Show"
            options={STATUS_FILTERS}
            value={statusFilter}
            onChange={setStatusFilter}
          />
        </FilterBar>
      ) : null}
      <List
        hasFloatingAction
        query={query}
        header={header}
        renderItem={(cow) => (
          <AnimalCard animal={cow} onPress={() => openAnimal(navigation, cow)} />
        )}
        empty={overview ? emptyState : null}
        emptyAction={overview?.hasCows ? null : addButton}
      />
    </TabScreen>
  );
}

function NoCows({ addButton }) {
  const navigation = useNavigation();
  const canImport = useHasFeature('import');
  return (
    <EmptyState icon="cow" title="No cows yet" message="Her tag is all you need to add the first.">
      {addButton}
      {canImport ? (
        <Button
          label="Import"
          icon="file-import"
          variant="outline"
          onPress={() => navigation.navigate('Import', { table: 'cows' })}
        />
      ) : null}
    </EmptyState>
  );
}
