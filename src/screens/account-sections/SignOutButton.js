import { Button } from '../../components/Button.js';
import { confirmWithUser } from '../../state/dialogs.js';
import { useBusyAction } from '../../state/useBusyAction.js';
import { useSession, useSessionActions } from '../../state/useSession.js';
import { describeUnsentCount, useUnsentCount } from './unsentWork.js';

function describeSignOut(unsentCount, email) {
  if (unsentCount === 0) return 'You will need a signal to sign in again.';
  return `${describeUnsentCount(unsentCount)} yet. Unsent work stays on this phone, and is sent when you next sign in here as ${email}. You will need a signal to do that.`;
}

export function SignOutButton({ variant = 'outline' }) {
  const email = useSession((session) => session.user?.email);
  const unsentCount = useUnsentCount();
  const { signOut } = useSessionActions();

  const { runAction } = useBusyAction(async () => {
    const isConfirmed = await confirmWithUser({
      title: 'Sign out?',
      message: describeSignOut(unsentCount, email),
      confirmLabel: unsentCount > 0 ? 'Sign out anyway' : 'Yes, sign out',
      cancelLabel: 'Stay signed in',
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) await signOut();
  });

  return <Button label="Sign out" icon="logout" variant={variant} onPress={runAction} />;
}
