import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useHerd, useSession } from '../state/useSession.js';
import { Badge } from './Badge.js';
import { Touchable } from './Touchable.js';

const styles = StyleSheet.create({ chip: { justifyContent: 'center' } });

function getChipProps({ connection, outboxes, downloads }, herd) {
  const { pendingCount, refusedCount, syncedAt } = outboxes[herd.id] ?? {};
  if (herd.isRemoved) return { label: 'removed', tone: 'danger', icon: 'cloud-cancel' };
  if (pendingCount > 0)
    return { label: `pending ${pendingCount}`, tone: 'warning', icon: 'cloud-upload' };
  if (connection === 'signInRequired')
    return { label: 'sign in', tone: 'danger', icon: 'cloud-lock' };
  if (connection !== 'online')
    return { label: 'offline', tone: 'neutral', icon: 'cloud-off-outline' };
  if (refusedCount > 0)
    return { label: `refused ${refusedCount}`, tone: 'danger', icon: 'cloud-alert' };
  if (!syncedAt || downloads[herd.id])
    return { label: 'syncing', tone: 'info', icon: 'cloud-download' };
  return { label: 'synced', tone: 'success', icon: 'cloud-check' };
}

export function SyncChip() {
  const navigation = useNavigation();
  const herd = useHerd();
  const chipProps = useSession(useShallow((session) => getChipProps(session, herd)));
  return (
    <Touchable
      aria-label={`Sync status: ${chipProps.label}`}
      onPress={() => navigation.navigate('Settings')}
      style={styles.chip}
    >
      <Badge {...chipProps} />
    </Touchable>
  );
}
