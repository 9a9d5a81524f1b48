import { useRef } from 'react';
import { Button } from '../../components/Button.js';
import { HERD_COPY_TOO_LARGE_MESSAGE, MAX_HERD_COPY_BYTES } from '../../herd/herdCopy.js';
import { createId } from '../../herd/ids.js';
import { showToast } from '../../state/dialogs.js';
import { useServices } from '../../state/services.js';
import { useBusyAction } from '../../state/useBusyAction.js';
import { useAccount, useSessionActions } from '../../state/useSession.js';
import { ValidationError } from '../../store/errors.js';
import { encodeHerdCopy } from '../../transfer/herdCopyFile.js';

/** Picks a herd copy and opens it as a new herd. It needs no open herd. */
export function OpenHerdCopyButton({ variant = 'outline' }) {
  const { files } = useServices();
  const { client } = useAccount();
  const { openNewHerd } = useSessionActions();
  // Retrying a file reuses its herd id, so a lost reply does not create a second herd.
  const pendingUpload = useRef(null);

  const { runAction, isBusy } = useBusyAction(async () => {
    const pickedFile = await files.pickFile();
    if (!pickedFile) return;
    if (pickedFile.size > MAX_HERD_COPY_BYTES) {
      throw new ValidationError({ form: HERD_COPY_TOO_LARGE_MESSAGE });
    }
    const file = await encodeHerdCopy(await pickedFile.readBytes());
    if (pendingUpload.current?.file !== file) pendingUpload.current = { id: createId(), file };
    const { herd } = await client.callApi('openHerdCopy', pendingUpload.current);
    pendingUpload.current = null;
    await openNewHerd(herd);
    showToast(`Opened ${herd.name} as a new herd`);
  });

  return (
    <Button
      label="Open a herd copy"
      icon="folder-open"
      variant={variant}
      isBusy={isBusy}
      onPress={runAction}
    />
  );
}
