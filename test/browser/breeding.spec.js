import { addDays, formatDay, getToday } from '../../src/herd/dates.js';
import { expect, test } from '../support/browserTest.js';
import { openBreeding, startBreeding } from '../support/breedingSteps.js';
import { buildBreeding, buildCow, buildRecord } from '../support/records.js';

const cow = buildCow('101');

test('check 3: an AI breeding dated 2025-05-01 is projected to calve on 2026-02-08', async ({
  openHerd,
}) => {
  const phone = await openHerd({ plan: 'basic', records: [cow] });
  await startBreeding(phone, { tag: '101', method: 'AI' });
  await phone.pickDate('Breeding date', '2025-05-01');
  await expect(phone.getByTestId('projection')).toHaveText('Projected calving: Feb 8, 2026');
  await phone.tapButton('Save');
  await expect(phone.getByTestId('breeding-101')).toContainText('Projected calving: Feb 8, 2026');
});

test('the form shows “Watch from” and the vet’s estimate as they are entered', async ({
  openHerd,
}) => {
  const phone = await openHerd({ records: [cow] });
  const projection = phone.getByTestId('projection');
  await startBreeding(phone, { tag: '101', method: 'Embryo' });
  await phone.pickDate('Breeding date', '2025-05-08');
  await expect(projection).toContainText('Projected calving: Feb 15, 2026');
  await expect(projection).toContainText('Watch from: Feb 8, 2026');

  await phone.selectChoice('Method', 'Natural');
  await phone.pickDate('Breeding date', '2025-05-15');
  await phone.pickDate('End of exposure', '2025-07-15');
  await expect(projection).toContainText('Projected calving: Apr 24, 2026');
  await expect(projection).toContainText('Watch from: Feb 22, 2026');

  await phone.selectChoice('Pregnancy check', 'Confirmed');
  await phone.pickDate('Check date', '2025-10-01');
  await phone.fillField('Days pregnant', 120);
  await expect(phone.getText('Vet’s estimate: Mar 13, 2026')).toBeVisible();
});

test('a new date or gestation length moves the projections on a second phone', async ({
  openHerd,
  openPhone,
}) => {
  const otherCow = buildCow('102');
  const exposure = { method: 'natural', date: '2025-05-15', exposureEnd: '2025-07-15' };
  const phone = await openHerd({
    records: [cow, otherCow, buildBreeding(cow), buildBreeding(otherCow, exposure)],
  });
  const secondPhone = await openPhone({ user: phone.owner, herd: phone.herd });
  await secondPhone.openTab('Breeding');

  await openBreeding(phone, '101');
  await phone.pickDate('Breeding date', '2025-05-03');
  await phone.tapButton('Save');
  await expect(secondPhone.getByTestId('breeding-101')).toContainText('Feb 10, 2026');

  await phone.openTab('Home');
  await phone.tapButton('Settings');
  await phone.tapButton('Edit herd settings');
  await phone.fillField('Gestation length (days)', 285);
  await phone.tapButton('Save');
  await expect(secondPhone.getByTestId('breeding-101')).toContainText('Feb 12, 2026');
  await expect(secondPhone.getByTestId('breeding-102')).toContainText('Apr 26, 2026');
  await secondPhone.tapButton('Due list');
  await expect(secondPhone.getByTestId('due-102')).toContainText('Feb 24 – Apr 26');
});

test('a cow checked open is under the Open filter and Home’s open cows', async ({ openHerd }) => {
  const otherCow = buildCow('102');
  const phone = await openHerd({
    records: [cow, otherCow, buildBreeding(cow), buildBreeding(otherCow)],
  });
  await openBreeding(phone, '101');
  await phone.selectChoice('Pregnancy check', 'Open');
  await phone.tapButton('Save');
  await phone.selectFromDropdown('Show', 'Open');
  await expect(phone.getByTestId(/^breeding-/)).toHaveText([/^101/]);

  await phone.openTab('Home');
  await phone.tapButton('Open cows: 1');
  await expect(phone.getByTestId(/^cow-/)).toHaveText([/^101/]);
  await phone.openTab('Home');
  await phone.tapButton('Cows: 2');
  await expect(phone.getByTestId(/^cow-/)).toHaveCount(2);
});

test('the calendar lists the chosen day’s cows with their withdrawals', async ({ openHerd }) => {
  const today = getToday();
  const dueDay = addDays(`${today.slice(0, 7)}-01`, 40);
  const treatment = {
    animalId: cow.id,
    animalKind: 'cow',
    type: 'treatment',
    date: today,
    withdrawalDays: 28,
  };
  const phone = await openHerd({
    records: [
      cow,
      buildBreeding(cow, { date: addDays(dueDay, -283) }),
      buildRecord('healthEvents', treatment),
    ],
  });
  await phone.openTab('Breeding');
  await phone.tapButton('Calendar');
  await expect(phone.getText('No cows are due on this day')).toBeVisible();
  await phone.tapButton('Next month');
  await phone.tapButton(`${formatDay(dueDay)}, 1 cow`);
  await expect(phone.getByTestId('due-101')).toContainText('Withdrawal until');
});

test('Home shows an overdue cow above the tab bar, and tapping her starts her calving', async ({
  openHerd,
}) => {
  const phone = await openHerd({
    plan: 'basic',
    records: [cow, buildBreeding(cow, { date: addDays(getToday(), -286) })],
  });
  const card = phone.getByTestId('due-101');
  await expect(card).toContainText('Overdue 3 days');
  const cardBox = await card.boundingBox();
  const tabBarBox = await phone.page.getByRole('tablist').boundingBox();
  expect(cardBox.y + cardBox.height).toBeLessThan(tabBarBox.y);
  await card.click();
  await expect(phone.getButton('Dam: 101')).toBeVisible();
});
