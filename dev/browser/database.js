import { openDatabaseAsync } from 'expo-sqlite';

const BROWSER_LIMITS = [
  'SQLite could not open in this browser.',
  'Only one tab can hold it, and one browser profile has room for about five users.',
  'Close the other tab, use a private window as the second phone, or clear this site’s data.',
].join(' ');

export async function openBrowserDatabase(name) {
  try {
    return await openDatabaseAsync(name);
  } catch (error) {
    window.alert(BROWSER_LIMITS);
    throw error;
  }
}
