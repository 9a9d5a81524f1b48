const savedFilesByUserId = {};
let savedFiles;

function setUserId(userId) {
  savedFilesByUserId[userId] ??= new Map();
  savedFiles = savedFilesByUserId[userId];
}

function pickFile() {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      const readBytes = async () => new Uint8Array(await file.arrayBuffer());
      resolve(file ? { name: file.name, size: file.size, readBytes } : null);
    });
    input.click();
  });
}

async function saveFile(name, content) {
  const file = { name, uri: URL.createObjectURL(new Blob([content])), savedAt: Date.now() };
  savedFiles.set(name, file);
  return file;
}

export const browserFiles = {
  setUserId,
  pickFile,
  saveFile,
  listSavedFiles: async () => [...savedFiles.values()],
  deleteSavedFile: async (name) => savedFiles.delete(name),
  deleteAllSavedFiles: async () => savedFiles.clear(),
};

/** A download stands in for the share sheet. */
export const browserSharing = {
  async shareFile({ name, uri }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
};

/** A page cannot write a PDF, so this saves the HTML that the phone would render. */
export const browserPrinting = {
  savePdf: (name, { html }) => saveFile(`${name}.html`, html),
};
