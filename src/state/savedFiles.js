import { orderBy, uniq } from 'es-toolkit';

// All accounts on a phone share one export directory, so each account records the files it saved.
const PREFERENCE_NAME = 'savedFileNames';

async function listOwnFileNames(store) {
  return (await store.preferences.getValue(PREFERENCE_NAME)) ?? [];
}

export async function recordOwnFile(store, { name }) {
  const fileNames = await listOwnFileNames(store);
  await store.preferences.setValue(PREFERENCE_NAME, uniq([...fileNames, name]));
}

/** The files of the `files` service that the user of `store` saved, newest first. */
export async function listOwnFiles(store, files) {
  const fileNames = await listOwnFileNames(store);
  const ownFiles = (await files.listSavedFiles()).filter(({ name }) => fileNames.includes(name));
  return orderBy(ownFiles, ['savedAt'], ['desc']);
}
