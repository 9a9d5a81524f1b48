import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { Card, Facts } from '../../components/Card.js';
import { layoutStyles } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { formatInstant } from '../../herd/instants.js';
import { formatCount } from '../../herd/numbers.js';
import { useAccount, useHerd, useSession } from '../../state/useSession.js';

const PROBLEM_MESSAGES = {
  offline: 'No signal. Your changes are safe on this phone, and go out when it is back.',
  failing: 'The server is having trouble. Your changes are safe here, and Calfside keeps trying.',
  signInRequired: 'Your sign-in has ended. You can go on recording meanwhile.',
  removed: 'You are no longer in this herd’s crew. Anything unsent stays on this phone.',
};

export function SyncStatus() {
  const navigation = useNavigation();
  const herd = useHerd();
  const { scheduler } = useAccount();
  const connection = useSession((session) => session.connection);
  const isSyncing = useSession((session) => session.isSyncing);
  const pendingCount = useSession((session) => session.outboxes[herd.id]?.pendingCount);
  const syncedAt = useSession((session) => session.outboxes[herd.id]?.syncedAt);
  const problemMessage = PROBLEM_MESSAGES[herd.isRemoved ? 'removed' : connection];
  return (
    <Card testID="sync-status" style={layoutStyles.column}>
      <Facts
        facts={{
          'Last synced': syncedAt ? formatInstant(syncedAt) : 'Not yet',
          Pending: pendingCount ? formatCount(pendingCount, 'change') : 'Nothing',
        }}
      />
      {problemMessage ? <Text variant="muted">{problemMessage}</Text> : null}
      {connection === 'signInRequired' ? (
        <Button label="Sign in again" icon="login" onPress={() => navigation.navigate('SignIn')} />
      ) : (
        <Button
          label="Sync now"
          icon="sync"
          variant="outline"
          isBusy={isSyncing}
          disabled={herd.isRemoved}
          onPress={scheduler.requestSync}
        />
      )}
    </Card>
  );
}
