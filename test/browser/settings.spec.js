import { expect, test } from '../support/browserTest.js';
import { buildBreeding, buildBull, buildCow, buildStockedLot } from '../support/records.js';
import { openSettingsLink } from '../support/settingsSteps.js';

test('an offline edit of the gestation length is pending until it syncs', async ({ openHerd }) => {
  const phone = await openHerd();
  await phone.goOffline();
  await openSettingsLink(phone, 'Edit herd settings');
  await phone.fillField('Gestation length (days)', 285);
  await phone.tapButton('Save');
  await expect(phone.getByTestId('herd-settings')).toContainText('285 days');
  await expect(phone.getByTestId('sync-status')).toContainText('Pending: 1 change');
  await phone.goOnline();
  await expect(phone.getByTestId('sync-status')).toContainText('Pending: Nothing');
});

test('a helper can change neither the settings nor the plan', async ({ backend, openPhone }) => {
  const { herd } = await backend.addHerd({ plan: 'basic' });
  const phone = await openPhone({ user: await backend.addHelper(herd), herd });
  await phone.tapButton('Settings');
  await expect(phone.getByTestId('herd-settings')).toContainText('283 days');
  await expect(phone.getButton('Edit herd settings')).toBeHidden();
  await phone.tapButton('Plan, Basic');
  await expect(phone.getText('Only the herd’s owner can change its plan.')).toBeVisible();
  await expect(phone.getButton(/^Upgrade/)).toHaveCount(0);
});

test('a deleted cow whose tag was reused is restored with a new tag', async ({ openHerd }) => {
  const records = [buildCow('101', { name: 'Ada', deleted: true }), buildCow('101')];
  const phone = await openHerd({ records });
  await openSettingsLink(phone, 'Deleted records');
  await phone.tapButton('Restore: Cow 101');
  await phone.fillField('New tag', '101A');
  await phone.tapButton('Restore');
  await phone.openTab('Cows');
  await expect(phone.getByTestId('cow-101A')).toContainText('Ada');
});

test('a deleted breeding whose lot is empty is restored without a lot', async ({ openHerd }) => {
  const cow = buildCow('101');
  const [lot] = buildStockedLot(0);
  const breeding = buildBreeding(cow, { lotId: lot.id, deleted: true });
  const phone = await openHerd({ records: [cow, lot, breeding] });
  await openSettingsLink(phone, 'Deleted records');
  await phone.tapButton('Restore: Breeding of cow 101');
  await phone.tapButton('Restore without a lot');
  await expect(phone.getByRole('heading', 'No deleted records')).toBeVisible();
});

test('a screen that throws is reported and offers a way back', async ({ openHerd, appErrors }) => {
  // `addHerd` skips validation, so this date reaches the formatter on the bull's page.
  const phone = await openHerd({ records: [buildBull('B4', { birthDate: '2020-99-99' })] });
  await openSettingsLink(phone, 'Bulls');
  await phone.getByTestId('bull-B4').click();
  await phone.tapButton('Go back');
  await expect(phone.getByRole('heading', 'Bulls')).toBeVisible();
  expect(appErrors.splice(0)).toEqual([expect.stringMatching(/^Crash report:.*Invalid time/)]);
});

test('Switch herd returns to the herd picker', async ({ openHerd }) => {
  const phone = await openHerd();
  await openSettingsLink(phone, 'Switch herd');
  await expect(phone.getButton(/^Willow Creek/)).toBeVisible();
});
