import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { createLocalHerd } from '../../dev/localHerd.js';
import { generateHerd } from '../../dev/sample-herd/generateHerd.js';
import { RECORD_VIEWS } from '../../server/website/recordViews.js';
import { presentReport } from '../../server/website/reportView.js';
import { REPORT_TYPES } from '../../src/herd/reports/reportTypes.js';
import { getReport } from '../../src/store/queries/reports.js';
import {
  buildBreeding,
  buildBull,
  buildCalf,
  buildCow,
  buildRecord,
  buildStockedLot,
} from '../support/records.js';
import { startTestServer } from '../support/testServer.js';
import { readBars } from './reportReaders.js';
import { SEASON, TODAY } from './workedHerd.js';

const backend = await startTestServer();
after(() => backend.stop());

/** Returns `request(path)`, which reads from `herd` as `user`, or signed out without one. */
async function createClient(herd, user) {
  const headers = user && { authorization: `Bearer ${(await backend.signIn(user)).accessToken}` };
  return (path) => backend.server.inject({ url: `/herds/${herd.id}/${path}`, headers });
}

async function listRecords(records, path) {
  const { owner, herd } = await backend.addHerd({ owner: sample.owner, records });
  const request = await createClient(herd, owner);
  return (await request(`records/${path}`)).json().records;
}

const sampleHerd = generateHerd({ cowCount: 30, seasonCount: 3, today: TODAY });
const sample = await backend.addHerd(sampleHerd);
const requestSample = await createClient(sample.herd, sample.owner);
const phone = await createLocalHerd({ ...sampleHerd, today: TODAY });

describe('records', () => {
  const cow = buildCow('101');

  for (const table of new Set(sampleHerd.records.map((record) => record.table))) {
    test(`${table} lists exactly the herd’s own records`, async () => {
      const { records } = (await requestSample(`records/${table}`)).json();
      const expectedRecords = sampleHerd.records.filter((record) => record.table === table);
      assert.deepEqual(
        records.map(({ id }) => id),
        expectedRecords.map(({ id }) => id).sort(),
      );
    });
  }

  test('a cow’s status follows her pregnancy check', async () => {
    const [record] = await listRecords([cow, buildBreeding(cow, { status: 'confirmed' })], 'cows');
    assert.equal(record.status, 'pregnant');
  });

  test('a breeding has its projected calving date', async () => {
    const [record] = await listRecords(
      [cow, buildBreeding(cow, { date: '2025-05-01' })],
      'breedings',
    );
    assert.equal(record.projectedCalving, '2026-02-08');
  });

  test('two offline recounts of a lot are listed as one correction', async () => {
    const [lot, receipt] = buildStockedLot(10);
    const recounts = ['2025-02-01T18:00:00.000Z', '2025-02-01T19:00:00.000Z'].map((date) =>
      buildRecord('tankMovements', {
        lotId: lot.id,
        date,
        reason: 'correction',
        delta: -2,
        correctionTotal: -2,
      }),
    );
    const movements = await listRecords([lot, receipt, ...recounts], 'tankMovements');
    assert.deepEqual(
      movements.map(({ delta }) => delta),
      [10, -2, 0],
    );
  });

  test('a breeding with a calf is calved', async () => {
    const calf = buildCalf(cow, { birthDate: '2026-02-08' });
    const [record] = await listRecords(
      [cow, calf, buildBreeding(cow, { calfId: calf.id })],
      'breedings',
    );
    assert.equal(record.status, 'calved');
  });

  test('a group lists its cows', async () => {
    const bull = buildBull('B1');
    const group = buildRecord('breedingGroups', {
      name: 'North',
      bullId: bull.id,
      start: '2025-05-01',
      end: '2025-07-01',
    });
    const records = [cow, bull, group, buildBreeding(cow, { groupId: group.id })];
    const [record] = await listRecords(records, 'breedingGroups');
    assert.deepEqual(record.cowIds, [cow.id]);
  });

  test('a lot has its count on hand', async () => {
    const [record] = await listRecords(buildStockedLot(12), 'semenLots');
    assert.equal(record.onHand, 12);
  });

  test('deleted records are listed only on request', async () => {
    const records = [buildCow('102', { deleted: true })];
    assert.deepEqual(await listRecords(records, 'cows'), []);
    assert.equal((await listRecords(records, 'cows?includeDeleted=true'))[0].deleted, true);
  });
});

describe('reports', () => {
  const readContent = (report) => ({
    figures: report.figures,
    notes: report.notes,
    bars: readBars(report),
    tables: report.tables.map(({ title, rows, totals }) => ({ title, rows, totals })),
  });

  for (const type of Object.keys(REPORT_TYPES)) {
    for (const season of [SEASON, SEASON + 1]) {
      test(`${type} for ${season} equals the phone’s`, async () => {
        const reply = await requestSample(`reports/${type}?season=${season}&today=${TODAY}`);
        const expected = presentReport(await phone.runQuery(getReport, { type, season }));
        assert.ok(expected.tables[0].rows.length > 0);
        assert.deepEqual(readContent(reply.json().report), readContent(expected));
      });
    }

    test(`${type} answers for a season with no records`, async () => {
      assert.equal((await requestSample(`reports/${type}?season=1999`)).statusCode, 200);
    });
  }

  test('a sire filter lists only his calves', async () => {
    const path = `reports/calf-crop?season=${SEASON}`;
    const [sire] = (await requestSample(path)).json().report.sires;
    const { report } = (await requestSample(`${path}&sire=${sire.key}`)).json();
    const sireLabels = new Set(report.tables[0].rows.map((row) => row.cells.sire));
    assert.deepEqual([...sireLabels], [sire.label]);
  });

  for (const [path, expectedStatus] of [
    ['reports/profit', 400],
    ['reports/calving?season=soon', 400],
    ['reports/calving?sire=nobody', 404],
  ]) {
    test(`${path} is refused with ${expectedStatus}`, async () => {
      assert.equal((await requestSample(path)).statusCode, expectedStatus);
    });
  }
});

describe('access', () => {
  const paths = [
    ...Object.keys(RECORD_VIEWS).map((table) => `records/${table}`),
    ...Object.keys(REPORT_TYPES).map((type) => `reports/${type}`),
  ];

  async function assertStatusOnEveryRoute(user, expectedStatus) {
    const request = await createClient(sample.herd, user);
    for (const path of paths) assert.equal((await request(path)).statusCode, expectedStatus, path);
  }

  test('a helper can read every route', async () => {
    await assertStatusOnEveryRoute(await backend.addHelper(sample.herd), 200);
  });

  test('another herd’s owner gets 403 on every route', async () => {
    await assertStatusOnEveryRoute((await backend.addHerd()).owner, 403);
  });

  test('a request with no token gets 401 on every route', async () => {
    await assertStatusOnEveryRoute(undefined, 401);
  });
});
