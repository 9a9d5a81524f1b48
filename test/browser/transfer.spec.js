import { expect, test } from '../support/browserTest.js';
import { getFixturePath } from '../support/importing.js';
import { buildCalf, buildCow } from '../support/records.js';

function buildCsvFile(text) {
  return { name: 'herd.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

async function pickFile(phone, file, buttonName = 'Choose a CSV file') {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton(buttonName);
  await (await fileChooser).setFiles(file);
}

async function openSettingsScreen(phone, name) {
  await phone.tapButton('Settings');
  await phone.tapButton(name);
}

async function openPreview(phone, file) {
  await openSettingsScreen(phone, 'Import');
  await pickFile(phone, file);
  await phone.tapButton('Preview');
}

test('check 10: a CSV of 10 rows, one with no tag, adds 9 cows and skips 1', async ({
  openHerd,
}) => {
  const phone = await openHerd({ plan: 'plus' });
  await phone.openTab('Cows');
  await phone.tapButton('Import');
  await pickFile(phone, getFixturePath('cows-one-untagged.csv'));
  await phone.tapButton('Preview');
  await phone.tapButton('Import 9 cows');
  await expect(phone.getText('9 cows added')).toBeVisible();
  await expect(phone.getText('1 row skipped')).toBeVisible();
  await expect(phone.getByTestId('import-row-7')).toContainText('No tag');
  await phone.tapButton('Done');
  await expect(phone.getByTestId('cow-101')).toContainText('Ada');
  await phone.openTab('Home');
  await expect(phone.getButton('Cows: 9')).toBeVisible();
  await phone.expectSyncStatus('synced');
});

test('import is locked on Basic, and the full copy is not', async ({ openHerd }) => {
  const phone = await openHerd({ plan: 'basic' });
  await phone.tapButton('Settings');
  await expect(phone.getButton(/^Import.*locked, needs Plus$/)).toBeVisible();
  await phone.tapButton('Herd copy');
  await expect(phone.getButton('Save a full copy')).toBeVisible();
});

test('going back through every step adds nothing', async ({ openHerd }) => {
  const phone = await openHerd({ records: [buildCow('1')] });
  await openPreview(phone, getFixturePath('cows-one-untagged.csv'));
  for (const title of ['Preview', 'Match columns', 'Import', 'Settings']) {
    await expect(phone.getByRole('heading', title)).toBeVisible();
    await phone.tapButton('Back');
  }
  await expect(phone.getButton('Cows: 1')).toBeVisible();
});

test('a column mapped by hand is mapped the same next time', async ({ openHerd }) => {
  const phone = await openHerd();
  await openSettingsScreen(phone, 'Import');
  await pickFile(phone, buildCsvFile('Name,Yellow\nAda,1'));
  await expect(phone.getButton('Preview')).toBeDisabled();
  await phone.selectFromDropdown('Yellow', 'Tag');
  await phone.tapButton('Preview');
  await phone.tapButton('Import 1 cow');
  await phone.tapButton('Import another file');
  await pickFile(phone, buildCsvFile('Name,Yellow\nBea,2'));
  await expect(phone.getButton('Yellow: Tag')).toBeVisible();
});

test('the preview asks for the date order, and a marked row can be left out', async ({
  openHerd,
}) => {
  const phone = await openHerd();
  await openPreview(phone, getFixturePath('cows-semicolons.csv'));
  await expect(phone.getText('04/03/2020 is read as Mar 4, 2020')).toBeVisible();
  await phone.selectChoice('Date order in birth_date', 'Month first');
  await phone.getByRole('checkbox', 'Leave row 3 out').click();
  await phone.tapButton('Import 2 cows');
  await expect(phone.getByTestId('import-row-3')).toContainText('Left out');
});

test('an offline import can be undone after a restart', async ({ openHerd }) => {
  const phone = await openHerd({ records: [buildCow('1')] });
  await phone.goOffline();
  await openPreview(phone, getFixturePath('cows-one-untagged.csv'));
  await phone.tapButton('Import 9 cows');
  await expect(phone.getText('9 cows added')).toBeVisible();
  await phone.restartApp();
  await expect(phone.getButton('Cows: 10')).toBeVisible();
  await openSettingsScreen(phone, 'Import');
  await phone.tapButton('Undo cows-one-untagged.csv');
  await phone.tapButton('Undo import');
  await expect(phone.getText('Removed 9 cows.')).toBeVisible();
  await phone.restartApp();
  await expect(phone.getButton('Cows: 1')).toBeVisible();
});

test('a copy saved offline opens as a new herd', async ({ openHerd }) => {
  const cow = buildCow('101');
  const phone = await openHerd({ records: [cow, buildCalf(cow)] });
  await phone.goOffline();
  await openSettingsScreen(phone, 'Herd copy');
  const download = phone.page.waitForEvent('download');
  await phone.tapButton('Save a full copy');
  const copyPath = await (await download).path();
  await phone.goOnline();
  await pickFile(phone, copyPath, 'Open a herd copy');
  await expect(phone.getByRole('heading', 'Willow Creek (copy)')).toBeVisible();
  await phone.openTab('Cows');
  await expect(phone.getByTestId('cow-101')).toContainText('Mar 1, 2025');
});

for (const colorScheme of ['light', 'dark']) {
  test(`the import and copy screens are accessible in ${colorScheme}`, async ({ openHerd }) => {
    const phone = await openHerd({}, { colorScheme });
    async function expectAccessibleWith(text) {
      await expect(phone.getText(text)).toBeVisible();
      await phone.expectAccessible();
    }
    await openSettingsScreen(phone, 'Import');
    await pickFile(phone, buildCsvFile(''));
    await expectAccessibleWith('This file is empty');
    await pickFile(phone, getFixturePath('calves.csv'));
    await expectAccessibleWith('Match columns');
    await phone.tapButton('Preview');
    await expectAccessibleWith('5 dams are not in your herd');
    await phone.tapButton('Import 6 calves');
    await expectAccessibleWith('6 calves and 5 cows added');
    await phone.tapButton('Done');
    await phone.tapButton('Herd copy');
    await expectAccessibleWith('Keep a copy');
  });
}
