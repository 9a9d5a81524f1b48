import { List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { EmptyState } from '../../components/States.js';
import { Text } from '../../components/Text.js';
import { HEAT_WATCH_DAYS } from '../../herd/due.js';
import { usePagedQuery } from '../../state/usePagedQuery.js';
import { listHeatWatchCows } from '../../store/queries/due.js';
import { HeatWatchCard } from './HeatWatchCard.js';

const EXPLANATION = `A cow that did not settle to AI comes back into heat ${HEAT_WATCH_DAYS.min}–${HEAT_WATCH_DAYS.max} days later.`;

export function HeatWatchList() {
  const query = usePagedQuery(listHeatWatchCows);
  return (
    <Screen title="Watch for heat">
      <List
        query={query}
        header={query.data?.length > 0 ? <Text variant="muted">{EXPLANATION}</Text> : null}
        renderItem={(cow) => <HeatWatchCard cow={cow} />}
        empty={
          <EmptyState icon="eye-outline" title="No cows to watch today" message={EXPLANATION} />
        }
      />
    </Screen>
  );
}
