import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Badge, LockBadge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { Card, Facts } from '../../components/Card.js';
import { Column, layoutStyles, Row } from '../../components/Layout.js';
import { QueryContent } from '../../components/States.js';
import { Heading, Text } from '../../components/Text.js';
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

function HealthEventList({ events }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (events.length === 0) return <Text variant="muted">No health events yet</Text>;
  const visibleEvents = isExpanded ? events : events.slice(0, COLLAPSED_EVENT_COUNT);
  return (
    <>
      {visibleEvents.map((event) => (
        <HealthEventCard key={event.id} event={event} />
      ))}
      {visibleEvents.length < events.length ? (
        <Button
          label={`Show all ${events.length} health events`}
          variant="plain"
          onPress={() => setIsExpanded(true)}
        />
      ) : null}
    </>
  );
}

/** An animal's health events under a heading. Without the plan it shows only existing events. */
export function HealthHistory({ animalId }) {
  const query = useHerdQuery(listAnimalHealthEvents, { animalId });
  const hasHealth = useHasFeature('health');
  if (!hasHealth && !query.data?.length) return null;
  return (
    <Column>
      <Heading>Health</Heading>
      <QueryContent query={query}>{(events) => <HealthEventList events={events} />}</QueryContent>
    </Column>
  );
}
