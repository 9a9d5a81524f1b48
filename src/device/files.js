import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

/** Under the document directory, because the system may purge the cache before a file is shared. */
export function getExportDirectory() {
  const directory = new Directory(Paths.document, 'exports');
  directory.create({ idempotent: true });
  return directory;
}

export function describeFile(file) {
  return { name: file.name, uri: file.uri, savedAt: file.lastModified };
}

/** Resolves to `{ name, size, readBytes }`, or to null when the user cancels. */
async function pickFile() {
  // No type filter: Android providers give CSV files several different MIME types.
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (canceled) return null;
  const file = new File(assets[0].uri);
  return { name: assets[0].name, size: file.size, readBytes: () => file.bytes() };
}

/** `content` is a string or a Uint8Array. A file of the same name is replaced. */
async function saveFile(name, content) {
  const file = new File(getExportDirectory(), name);
  file.create({ overwrite: true });
  file.write(content);
  return describeFile(file);
}

async function listSavedFiles() {
  return getExportDirectory().list().map(describeFile);
}

async function deleteSavedFile(name) {
  new File(getExportDirectory(), name).delete();
}

export const files = { pickFile, saveFile, listSavedFiles, deleteSavedFile };
