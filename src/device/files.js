import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

function describeFile(file) {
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

/** Saved files belong to the user given to `setUserId`, since several people may share a phone. */
export function createFiles() {
  let userId;

  function setUserId(signedInUserId) {
    userId = signedInUserId;
  }

  /** Under the document directory, because the system may purge the cache before a file is shared. */
  function getUserDirectory() {
    const directory = new Directory(Paths.document, 'exports', userId);
    directory.create({ idempotent: true, intermediates: true });
    return directory;
  }

  /** `content` is a string or a Uint8Array. A file of the same name is replaced. */
  async function saveFile(name, content) {
    const file = new File(getUserDirectory(), name);
    file.create({ overwrite: true });
    file.write(content);
    return describeFile(file);
  }

  async function moveToSavedFiles(name, sourceUri) {
    const file = new File(getUserDirectory(), name);
    await new File(sourceUri).move(file, { overwrite: true });
    return describeFile(file);
  }

  return {
    setUserId,
    pickFile,
    saveFile,
    moveToSavedFiles,
    listSavedFiles: async () => getUserDirectory().list().map(describeFile),
    deleteSavedFile: async (name) => new File(getUserDirectory(), name).delete(),
    deleteAllSavedFiles: async () => getUserDirectory().delete(),
  };
}
