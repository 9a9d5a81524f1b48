import { useState } from 'react';
import { IconButton } from '../../components/Button.js';
import { List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { FilterBar, SearchInput } from '../../components/SearchBar.js';
import { EmptyState } from '../../components/States.js';
import { usePagedQuery } from '../../state/usePagedQuery.js';
import { listDueCows } from '../../store/queries/due.js';
import { DueCard } from './DueCard.js';

export function DueList({ navigation }) {
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listDueCows, { search });
  return (
    <Screen
      title="Due list"
      action={
        <IconButton
          icon="calendar-month"
          label="Calendar"
          onPress={() => navigation.navigate('CalvingCalendar')}
        />
      }
    >
      <FilterBar>
        <SearchInput value={search} onChangeText={setSearch} />
      </FilterBar>
      <List
        query={query}
        renderItem={(cow) => <DueCard cow={cow} />}
        empty={
          <EmptyState
            icon="calendar-clock"
            title={search ? 'No due cow has that tag' : 'No cows are due'}
            message="A cow is listed from her breeding until she calves or is checked open."
          />
        }
      />
    </Screen>
  );
}
