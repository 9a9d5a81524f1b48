import { addDays, formatDay, getToday } from '../../src/herd/dates.js';
import { openCowDetail } from '../support/animalScreens.js';
import { expect, test } from '../support/browserTest.js';
import { buildBull, buildCalf, buildCow, buildRecord } from '../support/records.js';
import { openSettingsLink } from '../support/settingsSteps.js';

const cow = buildCow('101');

test('a typed sire name becomes a bull, with its calves on his page', async ({ openHerd }) => {
  const calf = buildCalf(cow, { tag: '501', sireName: 'Ridge Line' });
  const phone = await openHerd({ plan: 'premier', records: [cow, calf] });
  await openSettingsLink(phone, 'Bulls');
  await phone.tapButton('Link 1 typed sire name to bulls');
  await phone.tapButton('Ridge Line, 1 record');
  await phone.tapButton('Add him as a new bull');
  await phone.fillField('Tag', 'B4');
  await phone.tapButton('Save');
  await expect(phone.getText('Every sire is linked to a bull')).toBeVisible();
  await phone.tapButton('Back');
  await phone.getByTestId('bull-B4').click();
  await expect(phone.getByTestId('calf-501')).toBeVisible();
});

test('a sold bull shows the date he left', async ({ openHerd }) => {
  const phone = await openHerd({ plan: 'plus', records: [buildBull('B4')] });
  await openSettingsLink(phone, 'Bulls');
  await phone.getByTestId('bull-B4').click();
  await phone.tapButton('Edit bull');
  await phone.selectChoice('Status', 'Sold');
  await phone.pickDate('Date he left', '2025-11-12');
  await phone.tapButton('Save');
  await expect(phone.getByTestId('bull-facts')).toContainText('Left: Nov 12, 2025');
});

test('a product used before fills in the dose and starts its withdrawal', async ({ openHerd }) => {
  const earlierEvent = buildRecord('healthEvents', {
    animalId: cow.id,
    animalKind: 'cow',
    date: '2025-01-10',
    type: 'treatment',
    product: 'LA-200',
    dose: '55 mL',
    withdrawalDays: 28,
  });
  const phone = await openHerd({ plan: 'premier', records: [cow, earlierEvent] });
  await openCowDetail(phone, '101');
  await phone.tapButton('Add health event');
  await phone.tapButton('LA-200');
  await expect(phone.getField('Dose')).toHaveValue('55 mL');
  await phone.tapButton('Save');
  await phone.openTab('Cows');
  const withdrawalEnd = formatDay(addDays(getToday(), 28));
  await expect(phone.getByTestId('cow-101')).toContainText(`Withdrawal until ${withdrawalEnd}`);
});
