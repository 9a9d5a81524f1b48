import { useNavigation } from '@react-navigation/native';
import { useHerd, useSession } from '../state/useSession.js';
import { HerdProgress } from './HerdProgress.js';
import { Notice } from './Notice.js';

/** Shows why the herd has stopped syncing, or else its progress. */
export function SyncNotice() {
  const navigation = useNavigation();
  const herd = useHerd();
  const isDownloadInterrupted = useSession(
    ({ outboxes, downloads }) => outboxes[herd.id]?.isPartlyDownloaded && !downloads[herd.id],
  );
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
  if (isDownloadInterrupted) {
    return (
      <Notice icon="cloud-download">
        Only part of this herd is on this phone. Lists and figures are not final until it syncs.
      </Notice>
    );
  }
  return <HerdProgress />;
}
