import { View } from 'react-native';
import { Badge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { layoutStyles } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { formatDay, toLocalDay } from '../../herd/dates.js';
import { confirmWithUser, showToast } from '../../state/dialogs.js';
import { useBusyAction } from '../../state/useBusyAction.js';
import { useAccount, useHerd } from '../../state/useSession.js';

function PersonCard({ title, detail, children }) {
  return (
    <Card style={layoutStyles.row}>
      <View style={layoutStyles.fill}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
      {children}
    </Card>
  );
}

export function MemberCard({ member: { userId, name, email, role }, onChanged }) {
  const herd = useHerd();
  const { client, store } = useAccount();

  const { runAction, isBusy } = useBusyAction(async () => {
    const isConfirmed = await confirmWithUser({
      title: `Remove ${name}?`,
      message:
        'What they have sent stays in the herd. Work that is still waiting on their phone will not reach you, so have them sync first. Records already on their phone stay there.',
      confirmLabel: 'Remove from crew',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await client.callApi('removeMember', { herdId: herd.id, userId });
    showToast(`Removed ${name}`);
    await onChanged();
  });

  return (
    <PersonCard title={userId === store.userId ? `${name} (you)` : name} detail={email}>
      {role === 'owner' ? <Badge label="Owner" tone="info" /> : null}
      {role === 'helper' && herd.isOwner ? (
        <Button
          label="Remove"
          accessibilityLabel={`Remove ${name}`}
          variant="plainDanger"
          isBusy={isBusy}
          onPress={runAction}
        />
      ) : null}
    </PersonCard>
  );
}

export function SentInvitationCard({ invitation: { id, email, expiresAt }, onChanged }) {
  const herdId = useHerd().id;
  const { client } = useAccount();

  const { runAction, isBusy } = useBusyAction(async () => {
    await client.callApi('cancelInvitation', { herdId, invitationId: id });
    showToast('Invitation cancelled');
    await onChanged();
  });

  return (
    <PersonCard
      title={email}
      detail={`Can join until ${formatDay(toLocalDay(new Date(expiresAt)))}`}
    >
      <Button
        label="Cancel"
        accessibilityLabel={`Cancel invitation to ${email}`}
        variant="plainDanger"
        isBusy={isBusy}
        onPress={runAction}
      />
    </PersonCard>
  );
}
