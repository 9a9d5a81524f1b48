import { getToday } from '../../src/herd/dates.js';
import { expect, test } from '../support/browserTest.js';
import {
  buildBull,
  buildCalf,
  buildCow,
  buildRecord,
  buildStockedLot,
} from '../support/records.js';
import { openSettingsLink } from '../support/settingsSteps.js';

const bull = buildBull('B4', { name: 'North Fork', breed: 'Angus', birthDate: '2021-02-03' });
const cow = buildCow('101');
const records = [
  bull,
  cow,
  buildCow('101', { name: 'Ada' }),
  buildCow('101', { name: 'Hazel', deleted: true }),
  buildCalf(cow, { tag: '501', sireId: bull.id, birthWeight: 78 }),
  buildCalf(cow, { tag: '501', sireName: 'Ridge Line' }),
  ...buildStockedLot(-1),
  buildRecord('healthEvents', {
    animalId: bull.id,
    animalKind: 'bull',
    date: getToday(),
    type: 'treatment',
    product: 'LA-200',
    dose: '55 mL',
    withdrawalDays: 28,
  }),
];

/** Waits for `text`, which shows that the screen has loaded, and audits the screen. */
async function auditScreen(phone, text) {
  await expect(phone.getText(text).first()).toBeVisible();
  await phone.expectAccessible();
}

for (const colorScheme of ['light', 'dark']) {
  test(`the settings screens are accessible in the ${colorScheme} theme`, async ({ openHerd }) => {
    const phone = await openHerd({ plan: 'plus', records }, { colorScheme });
    await phone.tapButton('Settings');
    await auditScreen(phone, '3 things to settle');
    await phone.tapButton('Edit herd settings');
    await auditScreen(phone, 'Last changed');
    await phone.tapButton('Back');
    await phone.tapButton('Plan, Plus');
    await auditScreen(phone, 'Current plan');
    await phone.tapButton('Back');
    await phone.tapButton(/^Needs attention/);
    await auditScreen(phone, 'Tag 101 is on 2 animals');
    await phone.tapButton('Back');
    await phone.tapButton('Deleted records');
    await auditScreen(phone, 'Hazel');
    await phone.tapButton('Restore: Cow 101');
    await auditScreen(phone, 'is already used');
  });

  test(`the bull, health and history screens are accessible in the ${colorScheme} theme`, async ({
    openHerd,
  }) => {
    const phone = await openHerd({ plan: 'premier', records }, { colorScheme });
    await openSettingsLink(phone, 'Bulls');
    await auditScreen(phone, 'typed sire name');
    await phone.tapButton(/typed sire name/);
    await auditScreen(phone, '2 records');
    await phone.tapButton('Back');
    await phone.getByTestId('bull-B4').click();
    await auditScreen(phone, 'LA-200');
    await phone.tapButton('Add health event');
    await auditScreen(phone, 'Under the skin');
    await phone.tapButton('Back');
    await phone.tapButton('Edit bull');
    await auditScreen(phone, 'Registration number');
    await phone.fillField('Name', 'South Fork');
    await phone.fillField('Registration number', '19283746');
    await phone.tapButton('Save');
    await phone.tapButton(/^History/);
    await auditScreen(phone, 'Put back North Fork');
  });
}
