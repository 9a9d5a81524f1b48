import { fillCalving, submitCalving } from '../support/animalScreens.js';
import { expect, test } from '../support/browserTest.js';
import { buildCow } from '../support/records.js';

const herdOptions = { plan: 'basic', records: [buildCow('101')] };
const CALVING = { damTag: '101', tag: '601' };

test('check 7: a calving saved offline is pending 1, then synced and on a second phone', async ({
  openHerd,
  openPhone,
}) => {
  const phone = await openHerd(herdOptions);
  const secondPhone = await openPhone({ user: phone.owner, herd: phone.herd });
  await secondPhone.openTab('Calves');
  await phone.goOffline();
  await fillCalving(phone, CALVING);
  await submitCalving(phone);
  await phone.expectSyncStatus('pending 1');
  await expect(secondPhone.getText('No calves yet')).toBeVisible();
  await phone.goOnline();
  await phone.expectSyncStatus('synced');
  await expect(secondPhone.getByTestId('calf-601')).toContainText('Dam: 101');
});

test('a pending calving survives a restart with the API down, and syncs later', async ({
  openHerd,
}) => {
  const phone = await openHerd(herdOptions);
  await phone.goOffline();
  await fillCalving(phone, CALVING);
  await submitCalving(phone);
  await phone.restartApp();
  await phone.expectSyncStatus('pending 1');
  await phone.openTab('Calves');
  await expect(phone.getByTestId('calf-601')).toBeVisible();
  await phone.goOnline();
  await phone.expectSyncStatus('synced');
});

test('a double tap on Save makes one calf', async ({ openHerd }) => {
  const phone = await openHerd(herdOptions);
  await phone.goOffline();
  await fillCalving(phone, CALVING);
  await phone.getButton('Save').dblclick();
  await phone.openTab('Calves');
  await expect(phone.getByTestId('calf-601')).toHaveCount(1);
  await phone.expectSyncStatus('pending 1');
});

test('a half-filled calving survives a killed app', async ({ openHerd }) => {
  const phone = await openHerd(herdOptions);
  await fillCalving(phone, CALVING);
  await phone.fillField('Birth weight (lb)', '78');
  // The picker's query is queued behind the draft's write, so its result shows that the write ended.
  await phone.tapButton('Dam: 101');
  await expect(phone.page.getByRole('dialog').getByTestId('cow-101')).toBeVisible();
  await phone.restartApp();
  await submitCalving(phone);
  await expect(phone.getByTestId('calf-card')).toHaveText(/^601\s+Heifer.*78 lb.*Dam: 101/);
});

test('leaving a half-filled calving asks first', async ({ openHerd }) => {
  const phone = await openHerd(herdOptions);
  await fillCalving(phone, CALVING);
  await phone.tapButton('Back');
  await phone.tapButton('Keep editing');
  await expect(phone.getField('Calf tag')).toHaveValue('601');
  await phone.tapButton('Back');
  await phone.tapButton('Discard');
  await expect(phone.getText('No calves yet')).toBeVisible();
});
