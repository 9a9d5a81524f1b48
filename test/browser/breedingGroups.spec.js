import { expect, test } from '../support/browserTest.js';
import { buildGroup, buildGroupBreeding } from '../support/groupRecords.js';
import { buildBreeding, buildBull, buildCow } from '../support/records.js';

const bull = buildBull('B1', { name: 'North Fork' });
const cows = ['101', '102', '103'].map((tag) => buildCow(tag));
const group = buildGroup(bull);
const GROUP_RECORDS = [bull, ...cows, group, ...cows.map((cow) => buildGroupBreeding(group, cow))];

async function openGroup(phone) {
  await phone.openTab('Breeding');
  await phone.tapButton('Breeding groups');
  await phone.getByTestId('group-North pasture').click();
}

test('on Premier, saving a group creates one breeding for each cow', async ({ openHerd }) => {
  const phone = await openHerd({ records: [bull, ...cows] });
  await phone.openTab('Breeding');
  await phone.tapButton('Breeding groups');
  await phone.tapButton('Add group');
  await phone.fillField('Group name', 'North pasture');
  await phone.tapButton(/^Bull: /);
  await phone.pickAnimal('bull', 'B1');
  await phone.pickDate('Start date', '2025-05-15');
  await phone.pickDate('End date', '2025-07-15');
  await phone.tapButton('Cows: Choose cows');
  await phone.tapButton('Select all 3');
  await phone.tapButton('Done');
  await phone.tapButton('Save');
  await expect(phone.getByTestId('group-North pasture')).toContainText('3 cows');
  await phone.tapButton('Back');
  await expect(phone.getByTestId(/^breeding-/)).toHaveText(
    cows.map(() => /North Fork.*Apr 24, 2026/),
  );
});

test('a cow that is unticked leaves the group', async ({ openHerd }) => {
  const phone = await openHerd({ records: GROUP_RECORDS });
  await openGroup(phone);
  await phone.tapButton('Edit group');
  await phone.tapButton('Cows: 3 cows');
  await phone.getByTestId('cow-102').click();
  await phone.tapButton('Done');
  await phone.tapButton('Save');
  await expect(phone.getByTestId(/^breeding-/)).toHaveText([/^101/, /^103/]);
});

test('Undo brings back a deleted group with its cows', async ({ openHerd }) => {
  const phone = await openHerd({ records: GROUP_RECORDS });
  await openGroup(phone);
  await phone.tapButton('Edit group');
  await phone.tapButton('Delete group');
  await phone.tapButton('Delete');
  await expect(phone.getText('No breeding groups yet')).toBeVisible();
  await phone.tapButton('Undo');
  await expect(phone.getByTestId('group-North pasture')).toContainText('3 cows');
});

test('after a downgrade a group is read-only, and its cows can still be checked', async ({
  openHerd,
}) => {
  const phone = await openHerd({ plan: 'plus', records: GROUP_RECORDS });
  await openGroup(phone);
  await expect(phone.getButton('Edit group, locked, needs Premier')).toBeVisible();
  await phone.getByTestId('breeding-101').getByRole('button').first().click();
  await phone.selectChoice('Pregnancy check', 'Confirmed');
  await expect(phone.getByRole('radiogroup', 'Breeding date')).toBeHidden();
  await phone.tapButton('Save');
  await expect(phone.getByTestId('breeding-101')).toContainText('Confirmed');
});

test('on Premier, Create calving opens the Calving form for that cow', async ({ openHerd }) => {
  const phone = await openHerd({ records: [...cows, buildBreeding(cows[0])] });
  await phone.openTab('Breeding');
  await phone.tapButton('Create calving');
  await expect(phone.getButton('Dam: 101')).toBeVisible();
});

for (const plan of ['basic', 'plus']) {
  test(`on ${plan}, breeding groups and Create calving are locked`, async ({ openHerd }) => {
    const phone = await openHerd({ plan, records: [...cows, buildBreeding(cows[0])] });
    await phone.openTab('Breeding');
    for (const label of ['Breeding groups', 'Create calving']) {
      await phone.tapButton(`${label}, locked, needs Premier`);
      await expect(phone.getText('comes with the Premier plan')).toBeVisible();
      await phone.tapButton('Not now');
    }
  });
}
