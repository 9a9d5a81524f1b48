import { getToday } from '../../src/herd/dates.js';
import { openCowDetail } from '../support/animalScreens.js';
import { expect, test } from '../support/browserTest.js';
import { buildBull, buildCow, buildRecord } from '../support/records.js';
import { openSettingsLink, upgradePlan } from '../support/settingsSteps.js';

async function addBull(phone, tag) {
  await phone.tapButton('Add bull');
  await phone.fillField('Tag', tag);
  await phone.tapButton('Save');
  await expect(phone.getByTestId(`bull-${tag}`)).toBeVisible();
}

/** Adds bull B4 offline while the herd is downgraded, then reconnects with Settings open. */
async function openHerdWithRefusedBull(openHerd, backend) {
  const phone = await openHerd({ plan: 'plus' });
  await phone.goOffline();
  await openSettingsLink(phone, 'Bulls');
  await addBull(phone, 'B4');
  await phone.tapButton('Back');
  await backend.setPlan(phone.herd, 'basic');
  await phone.goOnline();
  return phone;
}

test('check 8: Bulls is locked on Basic, and opens after an upgrade to Plus', async ({
  openHerd,
}) => {
  const phone = await openHerd({ plan: 'basic' });
  await openSettingsLink(phone, 'Bulls, locked, needs Plus');
  await expect(phone.getByRole('heading', 'Locked on this plan')).toBeVisible();
  await expect(phone.getButton('Add bull')).toBeHidden();

  await phone.tapButton('See plans');
  await upgradePlan(phone, 'Plus');
  await phone.tapButton('Back');
  await phone.tapButton('Bulls');
  await expect(phone.getByRole('heading', 'No bulls yet')).toBeVisible();
  await addBull(phone, 'B4');
});

for (const plan of ['basic', 'plus']) {
  test(`health events are locked on ${plan} until an upgrade to Premier`, async ({ openHerd }) => {
    const phone = await openHerd({ plan, records: [buildCow('101')] });
    await openCowDetail(phone, '101');
    await phone.tapButton('Add health event, locked, needs Premier');
    await phone.tapButton('See plans');
    await upgradePlan(phone, 'Premier');
    await phone.tapButton('Back');
    await phone.tapButton('Add health event');
    await expect(phone.getField('Product')).toBeVisible();
  });
}

test('a downgrade leaves bulls and health events read-only, with warnings', async ({
  openHerd,
  backend,
}) => {
  const bull = buildBull('B4');
  const event = buildRecord('healthEvents', {
    animalId: bull.id,
    animalKind: 'bull',
    date: getToday(),
    type: 'treatment',
    product: 'LA-200',
    withdrawalDays: 28,
  });
  const phone = await openHerd({ plan: 'premier', records: [bull, event] });
  await backend.setPlan(phone.herd, 'basic');
  await openSettingsLink(phone, 'Bulls');
  await expect(phone.getText(/adding or editing needs Plus/)).toBeVisible();
  await expect(phone.getByTestId('bull-B4')).toContainText('Withdrawal until');

  await phone.getByTestId('bull-B4').click();
  await expect(phone.getButton('Edit bull, locked, needs Plus')).toBeVisible();
  await expect(phone.getByTestId('health-event')).toContainText('LA-200');
  await phone.getByTestId('health-event').click();
  await expect(phone.getText('“Health events” comes with the Premier plan.')).toBeVisible();
});

test('a 403 is shown in Settings, and a retry after an upgrade saves it', async ({
  openHerd,
  backend,
}) => {
  const phone = await openHerdWithRefusedBull(openHerd, backend);
  const refusedChange = phone.getByTestId('refused-change');
  await expect(refusedChange).toContainText('Rejected');
  await expect(refusedChange).toContainText('“Bulls” comes with the Plus plan');
  await phone.expectAccessible();

  await phone.tapButton('See plans');
  await upgradePlan(phone, 'Plus');
  await phone.tapButton('Back');
  // Retry moves when this button leaves its row.
  await expect(phone.getButton('See plans')).toBeHidden();
  await phone.tapButton('Retry: Add bull B4');
  await phone.tapButton('Back');
  await phone.expectSyncStatus('synced');
  await openSettingsLink(phone, 'Bulls');
  await expect(phone.getByTestId('bull-B4')).toBeVisible();
});

test('a refused change can be discarded', async ({ openHerd, backend }) => {
  const phone = await openHerdWithRefusedBull(openHerd, backend);
  await phone.tapButton('Discard: Add bull B4');
  await phone.tapButton('Discard for good');
  await phone.tapButton('Back');
  await phone.expectSyncStatus('synced');
});

test('a purchase that the server has not seen leaves the plan unchanged until it is restored', async ({
  openHerd,
}) => {
  const phone = await openHerd({ plan: 'basic' });
  await openSettingsLink(phone, 'Plan, Basic');
  await phone.goOffline();
  await phone.tapButton('Upgrade to Plus');
  await expect(phone.getText(/You have already bought Plus/)).toBeVisible();
  await expect(phone.getByTestId('plan-basic')).toContainText('Current plan');

  await phone.goOnline();
  await phone.tapButton('Restore purchase');
  await expect(phone.getByTestId('plan-plus')).toContainText('Current plan');
});
