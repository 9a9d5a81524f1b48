import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import Papa from 'papaparse';
import { createLocalHerd } from '../../dev/localHerd.js';
import { getCalvingData, getPocketList } from '../../src/store/queries/reports.js';
import { buildCalvingDataCsv, buildReportCsv, writeCsv } from '../../src/transfer/csvWriter.js';
import { buildFileName } from '../../src/transfer/fileNames.js';
import { buildPocketListDocument, buildReportDocument } from '../../src/transfer/htmlWriter.js';
import { buildBreeding, buildCalf, buildCow } from '../support/records.js';
import { readRows, runReport } from './reportReaders.js';
import { NORTH_FORK, TODAY, WORKED_RECORDS } from './workedHerd.js';

const calfCrop = await runReport('calf-crop', WORKED_RECORDS);

function writeCell(column, value) {
  const csv = writeCsv({
    columns: [{ key: 'value', label: 'Value', ...column }],
    rows: [{ value }],
  });
  return Papa.parse(csv, { delimiter: ',' }).data[1][0];
}

function readCsvColumn({ content }, header) {
  const { data } = Papa.parse(content, { header: true, skipEmptyLines: true });
  return data.map((row) => row[header]);
}

describe('CSV', () => {
  for (const text of ['=1+1', '+1', '-2 lb', '@SUM(A1)', '=1+1\nsecond line']) {
    test(`escapes the text ${JSON.stringify(text)}`, () => {
      assert.equal(writeCell({ type: 'text' }, text), `'${text}`);
    });
  }

  test('keeps a negative number numeric', () => {
    assert.equal(writeCell({ type: 'number' }, -12), '-12');
    assert.equal(writeCell({ type: 'number', decimalCount: 1 }, -12), '-12.0');
  });

  test('rounds a computed number, with no thousands separator', () => {
    assert.equal(writeCell({ type: 'number' }, 1172.6), '1173');
  });

  test('keeps an entered weight exact', () => {
    assert.equal(writeCell({ type: 'number', isExact: true }, 80.25), '80.25');
  });

  test('starts with the byte-order mark that Excel needs for accents', () => {
    assert.ok(buildReportCsv(calfCrop, calfCrop.tables[0]).content.startsWith('\uFEFFCalf tag,'));
  });

  test('follows the table’s sort, with blanks last', () => {
    const sort = { key: 'weaningRatio', isDescending: true };
    const file = buildReportCsv(calfCrop, calfCrop.tables[0], sort);
    assert.equal(readCsvColumn(file, 'Weaning ratio').join(), '120,109,100,91,90,90,,');
  });

  test('all calving data covers every season', async () => {
    const { runQuery } = await createLocalHerd({ records: WORKED_RECORDS, today: TODAY });
    const file = buildCalvingDataCsv(await runQuery(getCalvingData));
    assert.equal(readCsvColumn(file, 'Calf tag').join(), '401,502,501,505,503,504,,507,508');
  });
});

describe('file names', () => {
  test('say the herd, the report, the season and the sire', async () => {
    const report = await runReport('sire-summary', WORKED_RECORDS, {
      sireKey: NORTH_FORK.id,
      settings: { name: 'Peña’s Ranch' },
    });
    const { name } = buildReportCsv(report, report.tables[0]);
    assert.equal(name, 'Peñas-Ranch_Sire-summary_2025_North-Fork.csv');
  });

  test('hold no path separators or reserved characters', () => {
    assert.equal(buildFileName(['../A/B: "C"?', '***', 'Calving'], 'csv'), 'A-B-C_Calving.csv');
  });
});

describe('printing', () => {
  const markup = '<img src=x>';
  const cow = buildCow(markup);
  const calf = buildCalf(cow, { tag: markup, sireName: markup, notes: markup });
  const herdOptions = { records: [cow, calf], settings: { name: markup }, today: TODAY };

  test('a report escapes users’ text', async () => {
    const { html } = buildReportDocument(await runReport('calving', [cow, calf], herdOptions));
    assert.doesNotMatch(html, /<img/);
    assert.match(html, /&lt;img src=x&gt;/);
  });

  test('the pocket list escapes users’ text', async () => {
    const { runQuery } = await createLocalHerd(herdOptions);
    const { html } = buildPocketListDocument(await runQuery(getPocketList));
    assert.doesNotMatch(html, /<img/);
    assert.match(html, /&lt;img src=x&gt;/);
  });

  test('the pocket list holds the cows that may still calve, in tag order', async () => {
    const [bredCow, calvedCow] = [buildCow('10'), buildCow('3')];
    const records = [
      ...[bredCow, calvedCow, buildCow('2')],
      buildCow('4', { pregnancyStatus: 'open' }),
      buildCow('5', { status: 'sold' }),
      buildBreeding(bredCow, { date: '2025-07-01', sireName: 'Ridge Line' }),
      buildCalf(calvedCow, { birthDate: '2026-03-20' }),
    ];
    const { runQuery } = await createLocalHerd({ records, today: TODAY });
    assert.deepEqual(readRows(await runQuery(getPocketList)), [
      ['2', '—', '—'],
      ['10', 'Apr 10', 'Ridge Line'],
    ]);
  });
});
