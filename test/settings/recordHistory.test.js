import { isNotNil, pickBy } from 'es-toolkit';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { createLocalHerd } from '../../dev/localHerd.js';
import { saveCow } from '../../src/store/commands/cows.js';
import { saveHerdSettings } from '../../src/store/commands/herdSettings.js';
import { restoreRecord } from '../../src/store/commands/restoration.js';
import { getLastChange, getRecordHistory } from '../../src/store/queries/recordHistory.js';
import { getRecord } from '../../src/store/queries/records.js';
import { buildBull, buildCow } from '../support/records.js';
import { startTestServer } from '../support/testServer.js';
import { openTwoPhoneHerd } from '../support/twoPhoneHerd.js';

const testServer = await startTestServer();
after(testServer.stop);

const cow = buildCow('101', { name: 'Ada', sireName: 'Ridge Line' });

function editCow(phone, values) {
  return phone.runCommand(saveCow, { id: cow.id, values });
}

async function getAuthorship(phone) {
  const parameters = { recordId: cow.id, userId: phone.store.userId };
  const { authorName, isPending } = await phone.runQuery(getLastChange, parameters);
  return { authorName, isPending };
}

async function fetchServerEdits({ client, herdId }) {
  return (await client.callApi('getRecordHistory', { herdId, recordId: cow.id })).edits;
}

async function listChanges(phone, serverEdits = []) {
  const parameters = { recordId: cow.id, userId: phone.store.userId, serverEdits };
  const { entries } = await phone.runQuery(getRecordHistory, parameters);
  return entries.flatMap((entry) => entry.changes);
}

function formatChange({ label, beforeText, afterText }) {
  return `${label}: ${beforeText} > ${afterText}`;
}

describe('getLastChange', () => {
  test('reports an unsent edit as pending', async () => {
    const herd = await createLocalHerd({ records: [cow] });
    await editCow(herd, { name: 'Hazel' });
    assert.deepEqual(await getAuthorship(herd), { authorName: 'you', isPending: true });
  });

  test('names the member whose edit was pulled', async () => {
    const { ownerPhone, helperPhone, syncPhones } = await openTwoPhoneHerd(testServer, [cow]);
    await editCow(helperPhone, { name: 'Hazel' });
    await syncPhones();
    assert.deepEqual(await getAuthorship(ownerPhone), { authorName: 'Helper', isPending: false });
  });
});

describe('getRecordHistory', () => {
  test('formats dates, choices and links as labels', async () => {
    const bull = buildBull('B4', { name: 'North Fork' });
    const herd = await createLocalHerd({ records: [cow, bull], today: '2026-02-08' });
    await editCow(herd, { sireId: bull.id, sireName: null, status: 'sold' });
    assert.deepEqual((await listChanges(herd)).map(formatChange), [
      'Sire: Ridge Line > North Fork',
      'Status: Active > Sold',
      'Date left: blank > Feb 8, 2026',
    ]);
  });

  test('lists unsent edits before synced ones', async () => {
    const { ownerPhone, syncPhones } = await openTwoPhoneHerd(testServer, [cow]);
    await editCow(ownerPhone, { name: 'Hazel' });
    await syncPhones();
    await editCow(ownerPhone, { name: 'Sage' });
    const changes = await listChanges(ownerPhone, await fetchServerEdits(ownerPhone));
    assert.deepEqual(changes.map(formatChange), ['Name: Hazel > Sage', 'Name: Ada > Hazel']);
  });

  test('offers the value that a concurrent edit replaced', async () => {
    const { ownerPhone, helperPhone, syncPhones } = await openTwoPhoneHerd(testServer, [cow]);
    await editCow(helperPhone, { name: 'Hazel' });
    await editCow(ownerPhone, { name: 'Sage' });
    await syncPhones();
    const { name: currentName } = await ownerPhone.runQuery(getRecord, cow);
    const changes = await listChanges(ownerPhone, await fetchServerEdits(ownerPhone));
    const offeredNames = changes.map((change) => change.earlierValues.name);
    assert.deepEqual([currentName, ...offeredNames].sort(), ['Ada', 'Hazel', 'Sage']);
  });

  test('ignores a field from a newer app version', async () => {
    const edit = {
      userId: null,
      editedAt: 1,
      fields: { hornStatus: 'polled' },
      previousFields: { hornStatus: null },
      lostFieldNames: [],
    };
    assert.deepEqual(await listChanges(await createLocalHerd({ records: [cow] }), [edit]), []);
  });
});

test('putting back every change, newest first, restores the original fields', async () => {
  const valuesArbitrary = fc.record(
    {
      name: fc.constantFrom('Hazel', 'Sage', ''),
      birthDate: fc.constantFrom('2019-03-01', '2020-03-01', null),
      sireName: fc.constantFrom('North Fork', null),
      status: fc.constantFrom('active', 'sold', 'culled'),
    },
    { requiredKeys: [] },
  );
  const property = fc.asyncProperty(fc.array(valuesArbitrary, { maxLength: 5 }), async (edits) => {
    const herd = await createLocalHerd({ records: [cow] });
    for (const values of edits) await editCow(herd, values);
    // Each restore adds entries at the start, so the original changes are indexed from the end.
    for (let index = -(await listChanges(herd)).length; index < 0; index += 1) {
      const { earlierValues } = (await listChanges(herd)).at(index);
      if (earlierValues)
        await herd.runCommand(restoreRecord, { id: cow.id, values: earlierValues });
    }
    const { id, table, ...fields } = await herd.runQuery(getRecord, cow);
    assert.deepEqual(pickBy(fields, isNotNil), cow.fields);
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

describe('saveHerdSettings', () => {
  test('the owner’s edit reaches the helper’s phone', async () => {
    const { ownerPhone, helperPhone, syncPhones } = await openTwoPhoneHerd(testServer, []);
    await ownerPhone.runCommand(saveHerdSettings, { values: { gestationDays: '285' } });
    await syncPhones();
    assert.equal((await helperPhone.getHerdState()).settings.gestationDays, 285);
  });

  test('refuses a helper', async () => {
    const { helperPhone } = await openTwoPhoneHerd(testServer, []);
    const input = { values: { gestationDays: '285' } };
    await assert.rejects(helperPhone.runCommand(saveHerdSettings, input), /Only the owner/);
  });
});
