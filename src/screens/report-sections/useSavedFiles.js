import { useFocusEffect } from '@react-navigation/native';
import { orderBy } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { confirmWithUser, showToast } from '../../state/dialogs.js';
import { useServices } from '../../state/services.js';
import { useErrorDescriber } from '../../state/useCommand.js';

/** The user's exported files that are kept on this phone, newest first. */
export function useSavedFiles() {
  const { files } = useServices();
  const describeError = useErrorDescriber();
  const [savedFiles, setSavedFiles] = useState([]);

  const showError = useCallback(
    (error) => showToast(describeError(error), { type: 'error' }),
    [describeError],
  );

  const reloadFiles = useCallback(() => {
    files.listSavedFiles().then(setSavedFiles, showError);
  }, [files, showError]);
  useFocusEffect(reloadFiles);

  async function deleteFile({ name }) {
    const isConfirmed = await confirmWithUser({
      title: 'Delete this file?',
      message: `${name} is removed from this phone. Your records stay as they are.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await files.deleteSavedFile(name).then(reloadFiles, showError);
  }

  return { savedFiles: orderBy(savedFiles, ['savedAt'], ['desc']), reloadFiles, deleteFile };
}
