import { useNavigation } from '@react-navigation/native';
import { formatNumber } from '../herd/numbers.js';
import { useHerd, useSession } from '../state/useSession.js';
import { Column } from './Layout.js';
import { Notice } from './Notice.js';
import { ProgressBar } from './ProgressBar.js';
import { Text } from './Text.js';

/** Shows a long download's progress, or why the herd has stopped syncing. */
export function SyncNotice() {
  const navigation = useNavigation();
  const herd = useHerd();
  const download = useSession((session) => session.downloads[herd.id]);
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
  if (!download) return null;
  const { receivedCount, totalCount } = download;
  return (
    <Column>
      <Text variant="muted">
        Getting your records: {formatNumber(receivedCount)} of {formatNumber(totalCount)}
      </Text>
      <ProgressBar label="Getting your records" value={receivedCount} total={totalCount} />
    </Column>
  );
}
