import { useNavigation } from '@react-navigation/native';
import { LinkRow } from '../../components/LinkRow.js';
import { formatInstant } from '../../herd/instants.js';
import { useHerdQuery } from '../../state/useHerdQuery.js';
import { useAccount } from '../../state/useSession.js';
import { getLastChange } from '../../store/queries/recordHistory.js';

/** `change` is from `getLastChange`. */
export function describeAuthorship({ authorName, time, isPending }) {
  return `by ${authorName}, ${formatInstant(time)}${isPending ? ' (not synced yet)' : ''}`;
}

/**
 * Who last changed a record and when; opens its history. An edit form passes `replacesScreen`,
 * because its fields would not follow a value that is put back. Put it below any button: it loads
 * after its screen, and its height changes when the record syncs.
 */
export function LastChange({ recordId, replacesScreen }) {
  const navigation = useNavigation();
  const { userId } = useAccount().store;
  const { data: change } = useHerdQuery(getLastChange, { recordId, userId });
  if (!change) return null;

  function openHistory() {
    if (replacesScreen) navigation.replace('RecordHistory', { recordId });
    else navigation.push('RecordHistory', { recordId });
  }

  return (
    <LinkRow
      icon="history"
      label="History"
      detail={`Last changed ${describeAuthorship(change)}`}
      onPress={openHistory}
    />
  );
}
