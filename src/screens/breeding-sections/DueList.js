import { useState } from 'react';
import { IconButton } from '../../components/Button.js';
import { List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { FilterBar, SearchInput } from '../../components/SearchBar.js';
import { EmptyState } from '../../components/States.js';
import { Text } from '../../components/Text.js';
import { DUE_SOON_DAYS } from '../../herd/due.js';
import { formatCount, formatNumber } from '../../herd/numbers.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { usePagedQuery } from '../../state/usePagedQuery.js';
import { getDueListCounts, listDueCows } from '../../store/queries/due.js';
import { DueCard } from './DueCard.js';

function DueCounts({ counts: { cowCount, dueSoonCount } }) {
  return (
    <Text variant="muted">
      {`${formatCount(cowCount, 'cow')} to calve, ${formatNumber(dueSoonCount)} due in ${DUE_SOON_DAYS} days`}
    </Text>
  );
}

export function DueList({ navigation }) {
  const [search, setSearch] = useState('');
  const { data: counts } = useHerdQuery(getDueListCounts);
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
        header={!search && counts?.cowCount > 0 ? <DueCounts counts={counts} /> : null}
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
