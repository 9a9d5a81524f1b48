import { Button } from '../../components/Button.js';
import { getToday } from '../../herd/dates.js';
import { confirmWithUser } from '../../state/dialogs.js';
import { useFileSharing } from '../../state/useFileSharing.js';
import { useAccount, useSession } from '../../state/useSession.js';
import { buildHerdCopy } from '../../store/herdCopy.js';
import { buildFileName } from '../../transfer/fileNames.js';

function confirmPartialCopy() {
  return confirmWithUser({
    title: 'This herd has not finished downloading',
    message: 'A copy saved now holds only the records that are on this phone so far.',
    confirmLabel: 'Save anyway',
  });
}

/** Saves and shares a copy of `herd` from this phone's records. It needs no signal or open herd. */
export function SaveHerdCopyButton({ herd, variant = 'outline' }) {
  const { store } = useAccount();
  const { exportFile, isBusy } = useFileSharing();
  const isDownloaded = useSession(
    ({ outboxes, downloads }) => Boolean(outboxes[herd.id]?.syncedAt) && !downloads[herd.id],
  );

  async function saveCopy() {
    if (!isDownloaded && !(await confirmPartialCopy())) return;
    await exportFile(async () => ({
      name: buildFileName([herd.name, 'Herd copy', getToday()], 'json'),
      content: await buildHerdCopy(store, herd.id),
    }));
  }

  return (
    <Button
      label="Save a full copy"
      icon="content-save"
      variant={variant}
      isBusy={isBusy}
      onPress={saveCopy}
    />
  );
}
