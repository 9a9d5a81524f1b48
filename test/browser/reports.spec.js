import { readFile } from 'node:fs/promises';
import { range } from 'es-toolkit';
import Papa from 'papaparse';
import { toLocalDay } from '../../src/herd/dates.js';
import { WORKED_RECORDS } from '../reports/workedHerd.js';
import { expect, test } from '../support/browserTest.js';
import { buildCow } from '../support/records.js';

async function openReports(openHerd, herdOptions, contextOptions) {
  const phone = await openHerd(
    { plan: 'plus', records: WORKED_RECORDS, ...herdOptions },
    contextOptions,
  );
  await phone.openTab('Reports');
  return phone;
}

/** Taps `buttonName`, and returns the file that reaches the share sheet's stand-in. */
async function captureSharedFile(phone, buttonName) {
  const downloadEvent = phone.page.waitForEvent('download');
  await phone.tapButton(buttonName);
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

function readTable(phone) {
  return phone
    .getByTestId('table-row')
    .evaluateAll((rows) =>
      rows.map((row) =>
        [...row.querySelectorAll('[data-testid="table-cell"]')].map((cell) => cell.textContent),
      ),
    );
}

/** The file writes a missing value as an empty cell, and a day in ISO form. */
function toCsvValue(cellText) {
  if (cellText === '—') return '';
  return /^\w{3} \d+, \d{4}$/.test(cellText) ? toLocalDay(new Date(cellText)) : cellText;
}

async function expectExportToMatchTable(phone) {
  const file = await captureSharedFile(phone, 'Export');
  const [, ...csvRows] = Papa.parse(file.text, { skipEmptyLines: true }).data;
  expect(csvRows).toEqual((await readTable(phone)).map((row) => row.map(toCsvValue)));
  return file;
}

test('check 11: one bull’s sire report exports a CSV that matches the table', async ({
  openHerd,
}) => {
  const phone = await openReports(openHerd);
  await expect(phone.getByTestId('table-row')).toHaveCount(3);
  await phone.tapButton('Sire: All sires');
  await phone.tapButton('North Fork');
  await expect(phone.getByTestId('table-row')).toHaveCount(4);
  const file = await expectExportToMatchTable(phone);
  expect(file.name).toBe('Willow-Creek_Sire-summary_2025_North-Fork.csv');
});

test('Premier exports a sorted table in its order', async ({ openHerd }) => {
  const phone = await openReports(openHerd, { plan: 'premier' });
  await phone.tapButton('Sort by Calves');
  await expect(phone.getByTestId('table-row').first()).toContainText('North Fork');
  await expectExportToMatchTable(phone);
});

test('Basic shows reports, and locks every export', async ({ openHerd }) => {
  const phone = await openReports(openHerd, { plan: 'basic' });
  await expect(phone.getByTestId('table-row')).toHaveCount(3);
  await expect(phone.getButton('Print, locked, needs Plus')).toBeVisible();
  await phone.tapButton('Export, locked, needs Plus');
  await phone.tapButton('Not now');
  await phone.tapButton('Exports');
  await expect(phone.getButton(/^(Export calving|Print pocket).*locked, needs Plus$/)).toHaveCount(
    2,
  );
  await expect(phone.getButton(/^Share /)).toHaveCount(0);
});

test('a file that could not be shared is kept, and can be shared again', async ({ openHerd }) => {
  const phone = await openReports(openHerd);
  await phone.page.evaluate(() => {
    HTMLAnchorElement.prototype.click = () => {
      delete HTMLAnchorElement.prototype.click;
      throw new Error('The share sheet is unavailable');
    };
  });
  await phone.tapButton('Export');
  await expect(phone.getText('Export could not be shared')).toBeVisible();
  await phone.tapButton(/The file is kept in Exports/);
  const file = await captureSharedFile(phone, 'Share Willow-Creek_Sire-summary_2025.csv');
  expect(file.text).toContain('North Fork,4,450,90');
});

test('Print shares the report’s page', async ({ openHerd }) => {
  const phone = await openReports(openHerd);
  const file = await captureSharedFile(phone, 'Print');
  expect(file.text).toContain('<h1>Sire summary · 2025</h1>');
});

test('Exports shares all calving data and the pocket list', async ({ openHerd }) => {
  const phone = await openReports(openHerd);
  await phone.tapButton('Exports');
  const calvingData = await captureSharedFile(phone, /^Export calving data/);
  expect(Papa.parse(calvingData.text, { header: true, skipEmptyLines: true }).data).toHaveLength(9);
  const pocketList = await captureSharedFile(phone, /^Print pocket calving list/);
  expect(pocketList.text).toContain('<h1>Pocket calving list</h1>');
});

test('taps lead from a sire to a calf’s figure and its page', async ({ openHerd }) => {
  const phone = await openReports(openHerd);
  await phone.tapButton('Sire: Ridge Line');
  await phone.tapButton('Weaning ratio: 91');
  await expect(phone.getText('500 ÷ 550 × 100 = 91')).toBeVisible();
  await phone.tapButton('Close');
  await phone.tapButton('Calf tag: 502');
  await expect(phone.getByRole('heading', /502/)).toBeVisible();
});

test('a long table renders few rows, and keeps its header and first column in view', async ({
  openHerd,
}) => {
  const records = range(1, 401).map((tag) => buildCow(String(tag)));
  const phone = await openReports(openHerd, { records });
  await phone.selectFromDropdown('Report', 'Cow ranking');
  const frame = phone.getByRole('group', 'Cow ranking report');
  await frame.evaluate((element) => (element.scrollLeft = element.scrollWidth));
  await phone
    .getByTestId('table-list')
    .evaluate((element) => (element.scrollTop = element.scrollHeight));
  await expect(phone.getButton('Tag: 400')).toBeInViewport();
  await expect(phone.getButton('Sort by Tag')).toBeInViewport();
  await expect(phone.getButton('Sort by Status')).toBeInViewport();
  expect(await phone.getByTestId('table-row').count()).toBeLessThan(100);
});

for (const colorScheme of ['light', 'dark']) {
  test(`the report screens are accessible in the ${colorScheme} theme`, async ({ openHerd }) => {
    const phone = await openReports(openHerd, {}, { colorScheme });
    await phone.selectFromDropdown('Report', 'Cow ranking');
    await expect(phone.getButton('MPPA: 102.3')).toBeVisible();
    await phone.expectAccessible();
    await phone.tapButton('MPPA: 102.3');
    await expect(phone.getText('Ratios with age of dam')).toBeVisible();
    await phone.expectAccessible();
    await phone.tapButton('Close');
    await phone.tapButton('Export');
    await phone.tapButton('Exports');
    await expect(phone.getButton(/^Share /)).toBeVisible();
    await phone.expectAccessible();
  });
}
