import { useRef, useState } from 'react';
import { showToast } from './dialogs.js';
import { useServices } from './services.js';
import { useErrorDescriber } from './useCommand.js';

/**
 * Saves files and opens the share sheet. A failure is shown as a toast, and never thrown. A file
 * that could not be shared stays saved, and is `unsharedFile` until the next attempt succeeds.
 *
 * - `exportFile(buildFile)`: `buildFile()` returns or resolves to `{ name, content }`.
 * - `exportPdf(buildDocument)`: `buildDocument()` likewise gives `{ name, html, isLandscape }`.
 * - `shareFile(file)` shares a file that is already saved.
 *
 * Each resolves to true when the share sheet opened.
 */
export function useFileSharing() {
  const { files, printing, sharing } = useServices();
  const describeError = useErrorDescriber();
  const isBusyRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [unsharedFile, setUnsharedFile] = useState(null);

  async function shareFile(file) {
    try {
      await sharing.shareFile(file);
      setUnsharedFile(null);
      return true;
    } catch {
      setUnsharedFile(file);
      showToast('Export could not be shared', { type: 'error' });
      return false;
    }
  }

  async function saveAndShare(saveFile) {
    if (isBusyRef.current) return false;
    isBusyRef.current = true;
    setIsBusy(true);
    try {
      return await shareFile(await saveFile());
    } catch (error) {
      showToast(describeError(error), { type: 'error' });
      return false;
    } finally {
      isBusyRef.current = false;
      setIsBusy(false);
    }
  }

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
