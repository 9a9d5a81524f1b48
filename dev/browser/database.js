import { openDatabaseAsync } from 'expo-sqlite';

const BROWSER_LIMITS = [
  'SQLite could not open in this browser.',
  'Only one tab can hold it, and one browser profile has room for about five users.',
  'Close the other tab, use a private window as the second phone, or clear this site’s data.',
].join(' ');

export async function openBrowserDatabase(name) {
  try {
    const connection = await openDatabaseAsync(name);
    // A browser has no shared memory, so the phone's write-ahead log works only in this mode.
    await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE');
    return connection;
  } catch (error) {
    window.alert(BROWSER_LIMITS);
    throw error;
  }
}
