import { getPastDay } from '../support/animalScreens.js';
import { expect, test } from '../support/browserTest.js';
import { buildBreeding, buildCalf, buildCow } from '../support/records.js';

test('the calves tile opens a list of the calves that it counts', async ({ openHerd }) => {
  const cow = buildCow('101');
  const calves = [0, 400].map((ageDays) => buildCalf(cow, { birthDate: getPastDay(ageDays) }));
  const phone = await openHerd({ records: [cow, ...calves] });
  await phone.tapButton('Calves this season: 1');
  await expect(phone.getText('1 calf', { exact: true })).toBeVisible();
});

test('the due list repeats the count of the due tile', async ({ openHerd }) => {
  const records = [270, 100].flatMap((daysPregnant) => {
    const cow = buildCow(String(daysPregnant));
    return [cow, buildBreeding(cow, { date: getPastDay(daysPregnant) })];
  });
  const phone = await openHerd({ records });
  await phone.tapButton('Due in 30 days: 1');
  await expect(phone.getText('2 cows to calve, 1 due in 30 days')).toBeVisible();
});

test('a calving in an empty herd adds its dam from the picker', async ({ openHerd }) => {
  const phone = await openHerd({ plan: 'basic' });
  await phone.tapButton('Add calving');
  await phone.fillField('Search by tag', '12');
  await phone.tapButton('Add “12” as a new cow');
  await expect(phone.getButton('Dam: 12')).toBeVisible();
  await phone.selectChoice('Sex', 'Heifer');
  await phone.tapButton('Save');
  await expect(phone.getByTestId('calf-card')).toContainText('Dam: 12');
});
