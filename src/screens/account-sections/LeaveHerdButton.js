import { Button } from '../../components/Button.js';
import { confirmWithUser, showToast } from '../../state/dialogs.js';
import { useBusyAction } from '../../state/useBusyAction.js';
import { useAccount, useHerd, useSessionActions } from '../../state/useSession.js';
import { describeUnsentCount, useUnsentCount } from './unsentWork.js';

function describeLeaving(unsentCount) {
  if (unsentCount === 0)
    return 'What you recorded stays with the owner. To come back, you need a new invitation.';
  return `${describeUnsentCount(unsentCount)}. Unsent work stays on this phone, and reaches the owner only if you are invited back.`;
}

export function LeaveHerdButton() {
  const herd = useHerd();
  const { client, store, scheduler } = useAccount();
  const { selectHerd } = useSessionActions();
  const unsentCount = useUnsentCount(herd.id);

  const { runAction, isBusy } = useBusyAction(async () => {
    const isConfirmed = await confirmWithUser({
      title: `Leave ${herd.name}?`,
      message: describeLeaving(unsentCount),
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The first sync sends pending work. The second marks the herd as left.
    await scheduler.requestSync();
    await client.callApi('removeMember', { herdId: herd.id, userId: store.userId });
    await scheduler.requestSync();
    await selectHerd(null);
    showToast(`You left ${herd.name}`);
  });

  return (
    <Button
      label="Leave this herd"
      icon="exit-run"
      variant="plainDanger"
      isBusy={isBusy}
      onPress={runAction}
    />
  );
}
