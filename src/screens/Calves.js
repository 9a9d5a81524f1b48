import { useState } from 'react';
import { AnimalCard } from '../components/AnimalCard.js';
import { Button } from '../components/Button.js';
import { Facts } from '../components/Card.js';
import { Dropdown } from '../components/Dropdown.js';
import { List } from '../components/List.js';
import { TabScreen } from '../components/Screen.js';
import { FilterBar, SearchInput } from '../components/SearchBar.js';
import { EmptyState } from '../components/States.js';
import { countDaysBetween } from '../herd/dates.js';
import { formatCount } from '../herd/numbers.js';
import { formatSeason } from '../herd/seasons.js';
import { useToday } from '../state/today.js';
import { useHerdQuery } from '../state/useHerdQuery.js';
import { usePagedQuery } from '../state/usePagedQuery.js';
import { useHerd } from '../state/useSession.js';
import { countCalves, getCalfFilterChoices, listCalves } from '../store/queries/calves.js';
import { openAnimal } from './animalRoutes.js';
import {
  CalfFilters,
  DEFAULT_SELECTION,
  hasActiveFilter,
  toCalfFilters,
} from './calf-sections/CalfFilters.js';
import { ListSummary } from './cow-sections/ListControls.js';

/** The route parameter `selection` is `{ view, season, pasture, breed }`. */
export function Calves({ route, navigation }) {
  const herd = useHerd();
  const [search, setSearch] = useState('');
  const selection = route.params?.selection ?? DEFAULT_SELECTION;
  const setSelection = (nextSelection) => navigation.setParams({ selection: nextSelection });
  const { readyFor, ...filters } = toCalfFilters(selection);
  const { data: choices } = useHerdQuery(getCalfFilterChoices, { season: selection.season });
  const { data: matchCount } = useHerdQuery(countCalves, { search, readyFor, ...filters });
  const query = usePagedQuery(listCalves, { search, readyFor, ...filters });
  const hasNoCalves = choices?.seasons.length === 0;
  const hasCalves = choices?.seasons.length > 0;
  // Unused filters would push the results of a search under the keyboard.
  const showsFilters = !search || hasActiveFilter(selection);
  const seasonOptions = [
    { value: null, label: 'All seasons' },
    ...(choices?.seasons ?? []).map((season) => ({
      value: season,
      label: formatSeason(season, herd),
    })),
  ];

  function clearFilters() {
    setSearch('');
    setSelection(DEFAULT_SELECTION);
  }

  const addButton = (
    <Button label="Add calving" icon="plus" onPress={() => navigation.navigate('CalvingForm')} />
  );
  const header = hasCalves ? (
    <>
      {showsFilters ? (
        <CalfFilters choices={choices} selection={selection} onChange={setSelection} />
      ) : null}
      {matchCount > 0 ? (
        <ListSummary
          summary={formatCount(matchCount, 'calf', 'calves')}
          kind="calf"
          filters={readyFor ? null : filters}
        />
      ) : null}
    </>
  ) : null;
  const emptyState = hasNoCalves ? (
    <EmptyState
      icon="tag-heart"
      title="No calves yet"
      message="Each calving you record shows here."
    >
      {addButton}
    </EmptyState>
  ) : (
    <EmptyState
      icon="magnify"
      title={readyFor && !search ? 'No calves are ready to weigh' : 'No calves match'}
    >
      <Button label="Show all calves" variant="outline" onPress={clearFilters} />
    </EmptyState>
  );

  return (
    <TabScreen title="Calves" floatingAction={hasCalves ? addButton : null}>
      {hasNoCalves ? null : (
        <FilterBar>
          <SearchInput value={search} onChangeText={setSearch} />
          <Dropdown
            isFilter
            label="Season"
            placeholder="Season"
            options={seasonOptions}
            value={selection.season}
            onChange={(season) => setSelection({ ...selection, season: season ?? undefined })}
          />
        </FilterBar>
      )}
      <List
        hasFloatingAction
        query={query}
        header={header}
        renderItem={(calf) => (
          <AnimalCard animal={calf} onPress={() => openAnimal(navigation, calf)}>
            {readyFor ? <CalfAge calf={calf} /> : null}
          </AnimalCard>
        )}
        empty={choices ? emptyState : null}
        emptyAction={hasCalves ? null : addButton}
      />
    </TabScreen>
  );
}

function CalfAge({ calf }) {
  const ageDays = countDaysBetween(calf.birthDate, useToday());
  return <Facts facts={{ Age: formatCount(ageDays, 'day') }} />;
}
