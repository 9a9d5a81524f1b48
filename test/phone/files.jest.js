/* global expect, test */
import { createFiles } from '../../src/device/files.js';
import { createId } from '../../src/herd/ids.js';

async function createFilesWithExport() {
  const files = createFiles();
  files.setUserId(createId());
  await files.saveFile('calves.csv', 'tag');
  return files;
}

test('a saved file is listed for the user who saved it', async () => {
  const files = await createFilesWithExport();
  expect(await files.listSavedFiles()).toMatchObject([{ name: 'calves.csv' }]);
});

test('a saved file is not listed for another user of the phone', async () => {
  const files = await createFilesWithExport();
  files.setUserId(createId());
  expect(await files.listSavedFiles()).toEqual([]);
});
