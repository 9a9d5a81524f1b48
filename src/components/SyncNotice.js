import { useNavigation } from '@react-navigation/native';
import { useHerd, useSession } from '../state/useSession.js';
import { HerdProgress } from './HerdProgress.js';
import { Notice } from './Notice.js';

/** Shows why the herd has stopped syncing, or else its progress. */
export function SyncNotice() {
  const navigation = useNavigation();
  const herd = useHerd();
  const needsSignIn = useSession((session) => session.connection === 'signInRequired');

  if (needsSignIn) {
    return (
      <Notice icon="cloud-lock" onPress={() => navigation.navigate('SignIn')}>
        Sign in again to sync. You can go on recording meanwhile.
      </Notice>
    );
  }
  if (herd.isRemoved) {
    return (
      <Notice icon="cloud-cancel">
        You are no longer in this herd’s crew. Anything unsent stays on this phone.
      </Notice>
    );
  }
  return <HerdProgress />;
}
