import { useNavigation } from '@react-navigation/native';
import { Badge, LockBadge } from '../../components/Badge.js';
import { Card, Facts } from '../../components/Card.js';
import { HistorySection } from '../../components/HistorySection.js';
import { layoutStyles, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useFeatureGate } from '../../components/useFeatureGate.js';
import { formatDay } from '../../herd/dates.js';
import { getChoiceLabel } from '../../herd/records.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { useHasFeature } from '../../state/useSession.js';
import { listAnimalHealthEvents } from '../../store/queries/healthEvents.js';

const COLLAPSED_EVENT_COUNT = 5;

function HealthEventCard({ event }) {
  const navigation = useNavigation();
  const title = `${getChoiceLabel('healthEvents', 'type', event.type)}, ${formatDay(event.date)}`;
  const gate = useFeatureGate('health', {
    label: title,
    onPress: () => navigation.navigate('HealthEventForm', { id: event.id }),
  });
  return (
    <Card testID="health-event" onPress={gate.onPress}>
      <Row>
        <Text variant="strong" style={layoutStyles.fill}>
          {title}
        </Text>
        {gate.isLocked ? <LockBadge feature="health" /> : null}
      </Row>
      <Facts
        facts={{
          Product: event.product,
          Dose: event.dose,
          Route: event.route,
          Withdrawal: event.withdrawalLabel,
        }}
      />
      {event.notes ? <Text variant="muted">{event.notes}</Text> : null}
      {event.isUnderWithdrawal ? (
        <Row>
          <Badge icon="alert" label="In withdrawal" tone="danger" />
        </Row>
      ) : null}
    </Card>
  );
}

/** An animal's health events under a heading. Without the plan it shows only existing events. */
export function HealthHistory({ animalId }) {
  const query = useHerdQuery(listAnimalHealthEvents, { animalId });
  const hasHealth = useHasFeature('health');
  if (!hasHealth && !query.data?.length) return null;
  return (
    <HistorySection
      title="Health"
      pluralNoun="health events"
      query={query}
      collapsedCount={COLLAPSED_EVENT_COUNT}
      renderItem={(event) => <HealthEventCard key={event.id} event={event} />}
    />
  );
}
