import { useState } from 'react';
import { showToast } from './dialogs.js';
import { useServices } from './services.js';
import { useBusyAction } from './useBusyAction.js';

/**
 * Saves files and opens the share sheet. A failure is shown as a toast, and never thrown. A file
 * that could not be shared stays saved, and is `unsharedFile` until the next attempt succeeds.
 *
 * - `exportFile(buildFile)`: `buildFile()` returns or resolves to `{ name, content }`.
 * - `exportPdf(buildDocument)`: `buildDocument()` likewise gives `{ name, html, isLandscape }`.
 * - `shareFile(file)` shares a file that is already saved.
 */
export function useFileSharing() {
  const { files, printing, sharing } = useServices();
  const [unsharedFile, setUnsharedFile] = useState(null);

  async function shareFile(file) {
    try {
      await sharing.shareFile(file);
      setUnsharedFile(null);
    } catch {
      setUnsharedFile(file);
      showToast('Export could not be shared', { type: 'error' });
    }
  }

  const { runAction: saveAndShare, isBusy } = useBusyAction(async (saveFile) =>
    shareFile(await saveFile()),
  );

  function exportFile(buildFile) {
    return saveAndShare(async () => {
      const { name, content } = await buildFile();
      return files.saveFile(name, content);
    });
  }

  function exportPdf(buildDocument) {
    return saveAndShare(async () => {
      const { name, html, isLandscape } = await buildDocument();
      return printing.savePdf(name, { html, isLandscape });
    });
  }

  return { exportFile, exportPdf, shareFile, unsharedFile, isBusy };
}
