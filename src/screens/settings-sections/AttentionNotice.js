import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { Notice } from '../../components/Notice.js';
import { formatCount } from '../../herd/numbers.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { useHerd, useSession } from '../../state/useSession.js';
import { countConflicts } from '../../store/queries/conflicts.js';

function ConflictCount() {
  const navigation = useNavigation();
  const { data: conflictCount } = useHerdQuery(countConflicts);
  if (!conflictCount) return null;
  return (
    <Notice onPress={() => navigation.navigate('NeedsAttention')}>
      {formatCount(conflictCount, 'thing needs', 'things need')} attention
    </Notice>
  );
}

/** Links to Needs attention while it lists anything. */
export function AttentionNotice() {
  const herdId = useHerd().id;
  // Mounting one render late queues the count behind the host screen's own queries.
  const isHostMounted = useDeferredValue(true, false);
  // A partial download can hold a lot's withdrawals without its receipt.
  const isDownloading = useSession((session) => Boolean(session.downloads[herdId]));
  return isHostMounted && !isDownloading ? <ConflictCount /> : null;
}
