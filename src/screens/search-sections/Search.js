import { useState } from 'react';
import { AnimalCard } from '../../components/AnimalCard.js';
import { List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { FilterBar, SearchInput } from '../../components/SearchBar.js';
import { EmptyState } from '../../components/States.js';
import { splitReaderInput } from '../../herd/chute/tagReader.js';
import { usePagedQuery } from '../../state/usePagedQuery.js';
import { useQueryRunner } from '../../state/useQueryRunner.js';
import { findOnlyAnimal, searchAnimals } from '../../store/queries/search.js';
import { openAnimal } from '../animalRoutes.js';

export function Search({ navigation }) {
  const runQuery = useQueryRunner();
  const [search, setSearch] = useState('');
  const query = usePagedQuery(searchAnimals, { search });

  /** Enter, which a tag reader also sends, opens the animal when there is no doubt which. */
  async function submitSearch({ nativeEvent }) {
    const text = splitReaderInput(nativeEvent.text).electronicId ?? nativeEvent.text;
    setSearch(text);
    const animal = await runQuery(findOnlyAnimal, { text });
    if (animal) openAnimal(navigation, animal);
  }

  return (
    <Screen title="Search">
      <FilterBar>
        <SearchInput
          autoFocus
          label="Tag, name or electronic ID"
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={submitSearch}
        />
      </FilterBar>
      <List
        query={query}
        isRefreshable={false}
        renderItem={(animal) => (
          <AnimalCard showsKind animal={animal} onPress={() => openAnimal(navigation, animal)} />
        )}
        empty={
          <EmptyState
            icon="magnify"
            title={
              search.trim() && query.isCurrent ? 'No animal found' : 'Find any cow, bull or calf'
            }
            message="Type part of a tag or a name, or at least five digits of an electronic ID."
          />
        }
      />
    </Screen>
  );
}
