import { useNavigation } from '@react-navigation/native';
import { Badge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { Card, Facts } from '../../components/Card.js';
import { layoutStyles, Row } from '../../components/Layout.js';
import { QueryContent } from '../../components/States.js';
import { Heading, Text } from '../../components/Text.js';
import { formatNumber } from '../../herd/numbers.js';
import { confirmWithUser } from '../../state/dialogs.js';
import { useBusyAction } from '../../state/useBusyAction.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { useAccount, useHerd, useSession } from '../../state/useSession.js';
import { listRefusedChanges } from '../../store/queries/refusedChanges.js';
import { discardAction, retryAction, retryAllActions } from '../../store/refusals.js';

const MAX_VISIBLE_COUNT = 10;

function RefusedChange({ action: { actionId, label, message, facts, needsUpgrade } }) {
  const navigation = useNavigation();
  const { store } = useAccount();
  const herdId = useHerd().id;
  const { runAction: retryChange } = useBusyAction(() => retryAction(store, { herdId, actionId }));
  const { runAction: discardChange } = useBusyAction(async () => {
    const isConfirmed = await confirmWithUser({
      title: `Discard “${label}”?`,
      message: 'This phone has the only copy. It cannot be brought back.',
      confirmLabel: 'Discard for good',
      isDestructive: true,
    });
    if (isConfirmed) await discardAction(store, { herdId, actionId });
  });
  return (
    <Card testID="refused-change" style={layoutStyles.column}>
      <Row>
        <Text variant="strong" style={layoutStyles.fill}>
          {label}
        </Text>
        <Badge label="Rejected" tone="danger" />
      </Row>
      <Text variant="error">{message}</Text>
      <Facts facts={facts} />
      <Row wraps>
        {needsUpgrade ? (
          <Button
            label="See plans"
            variant="outline"
            onPress={() => navigation.navigate('Plans')}
            style={layoutStyles.grow}
          />
        ) : null}
        <Button
          label="Retry"
          accessibilityLabel={`Retry: ${label}`}
          variant="outline"
          style={layoutStyles.grow}
          onPress={retryChange}
        />
        <Button
          label="Discard"
          accessibilityLabel={`Discard: ${label}`}
          variant="plainDanger"
          style={layoutStyles.grow}
          onPress={discardChange}
        />
      </Row>
    </Card>
  );
}

/** The actions that the server refused, each to be retried or discarded. */
export function RefusedChanges() {
  const { store } = useAccount();
  const herdId = useHerd().id;
  const refusedCount = useSession((session) => session.outboxes[herdId]?.refusedCount);
  const query = useHerdQuery(listRefusedChanges, { limit: MAX_VISIBLE_COUNT });
  const { runAction: retryAllChanges } = useBusyAction(() => retryAllActions(store, { herdId }));
  if (!refusedCount) return null;
  return (
    <>
      <Heading>Refused changes</Heading>
      <Text variant="muted">
        These are not in your records. They wait here until you retry or discard them.
        {refusedCount > MAX_VISIBLE_COUNT ? ` The oldest ${MAX_VISIBLE_COUNT} are shown.` : null}
      </Text>
      {refusedCount > 1 ? (
        <Button label={`Retry all ${formatNumber(refusedCount)}`} onPress={retryAllChanges} />
      ) : null}
      <QueryContent query={query}>
        {(actions) =>
          actions.map((action) => <RefusedChange key={action.actionId} action={action} />)
        }
      </QueryContent>
    </>
  );
}
