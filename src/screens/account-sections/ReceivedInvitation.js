import { Button } from '../../components/Button.js';
import { Card, CardTitle } from '../../components/Card.js';
import { layoutStyles, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { confirmWithUser } from '../../state/dialogs.js';
import { useBusyAction } from '../../state/useBusyAction.js';
import { useAccount, useSessionActions } from '../../state/useSession.js';

export function ReceivedInvitation({ invitation, onChanged }) {
  const { id: invitationId, herdName, ownerName, ownerEmail } = invitation;
  const { client } = useAccount();
  const { openNewHerd } = useSessionActions();

  const accepting = useBusyAction(async () => {
    const { herd } = await client.callApi('acceptInvitation', { invitationId }).catch((error) => {
      // The invitation may have been cancelled, or accepted with the reply lost.
      onChanged();
      throw error;
    });
    await openNewHerd(herd);
  });

  const declining = useBusyAction(async () => {
    const isConfirmed = await confirmWithUser({
      title: `Decline ${herdName}?`,
      message: `To join later, you would need a new invitation from ${ownerName}.`,
      confirmLabel: 'Decline invitation',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await client.callApi('declineInvitation', { invitationId });
    await onChanged();
  });

  return (
    <Card style={layoutStyles.column}>
      <CardTitle title={herdName} />
      <Text>
        {ownerName} ({ownerEmail}) invited you to help with this herd.
      </Text>
      <Row wraps>
        <Button
          label="Decline"
          accessibilityLabel={`Decline ${herdName}`}
          variant="outline"
          isBusy={declining.isBusy}
          onPress={declining.runAction}
          style={layoutStyles.grow}
        />
        <Button
          label="Join"
          accessibilityLabel={`Join ${herdName}`}
          icon="check"
          isBusy={accepting.isBusy}
          onPress={accepting.runAction}
          style={layoutStyles.grow}
        />
      </Row>
    </Card>
  );
}
