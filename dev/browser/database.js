import { retry } from 'es-toolkit';
import { openDatabaseAsync } from 'expo-sqlite';

const BROWSER_LIMITS = [
  'SQLite could not open in this browser.',
  'Only one tab can hold it, and one browser profile has room for about five users.',
  'Close the other tab, use a private window as the second phone, or clear this site’s data.',
].join(' ');

/** Rejects while a worker holds a file under `directory`. An aborted write changes nothing. */
async function assertFilesUnlocked(directory) {
  for await (const entry of directory.values()) {
    if (entry.kind === 'directory') await assertFilesUnlocked(entry);
    else await (await entry.createWritable()).abort();
  }
}

let isWorkerStarted = false;

/** After a reload, the previous page's SQLite worker keeps its files until it has stopped. */
async function waitForPreviousWorker() {
  const rootDirectory = await navigator.storage.getDirectory();
  await retry(() => assertFilesUnlocked(rootDirectory), { retries: 80, delay: 100 });
}

export async function openBrowserDatabase(name) {
  try {
    if (!isWorkerStarted) await waitForPreviousWorker();
    isWorkerStarted = true;
    const connection = await openDatabaseAsync(name);
    // A browser has no shared memory, so the phone's write-ahead log works only in this mode.
    await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE');
    return connection;
  } catch (error) {
    window.alert(BROWSER_LIMITS);
    throw error;
  }
}
