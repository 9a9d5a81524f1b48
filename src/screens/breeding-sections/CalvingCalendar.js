import { useState } from 'react';
import { Column } from '../../components/Layout.js';
import { List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { Heading, Text } from '../../components/Text.js';
import { formatDay, getToday } from '../../herd/dates.js';
import { usePagedQuery } from '../../state/usePagedQuery.js';
import { listCowsDueOn } from '../../store/queries/due.js';
import { DueCard } from './DueCard.js';
import { MonthCalendar } from './MonthCalendar.js';

export function CalvingCalendar() {
  const [day, setDay] = useState(getToday);
  const query = usePagedQuery(listCowsDueOn, { day });
  return (
    <Screen title="Calving calendar">
      <List
        query={query}
        header={
          <Column>
            <MonthCalendar selectedDay={day} onSelectDay={setDay} />
            <Heading>{formatDay(day)}</Heading>
          </Column>
        }
        renderItem={(cow) => <DueCard cow={cow} />}
        empty={<Text variant="muted">No cows are due on this day.</Text>}
      />
    </Screen>
  );
}
