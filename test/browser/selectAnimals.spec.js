import {
  buildPastVaccination,
  expectLastSave,
  getDayBefore,
  typeAndSubmit,
} from '../support/browserChute.js';
import { expect, test } from '../support/browserTest.js';
import { buildCalf, buildCow } from '../support/records.js';

const cows = [
  buildCow('10', { pasture: 'North' }),
  buildCow('11', { pasture: 'North' }),
  buildCow('12', { electronicId: '840003123456781' }),
];
const records = [
  ...cows,
  buildCalf(cows[0], { tag: '10', birthDate: getDayBefore(0) }),
  buildCalf(cows[1], { tag: '511', birthDate: getDayBefore(0) }),
  buildPastVaccination(cows[1], { date: getDayBefore(1) }),
];

for (const colorScheme of ['light', 'dark']) {
  test(`selling a pasture asks about withdrawals and can be undone, in the ${colorScheme} theme`, async ({
    openHerd,
  }) => {
    const phone = await openHerd({ records }, { colorScheme });
    await phone.openTab('Cows');
    await phone.tapButton('Select');
    await phone.selectFromDropdown('Pasture', 'North');
    await phone.tapButton('Select all 2');
    await phone.expectAccessible();
    await phone.tapButton('Sell');
    await phone.expectAccessible();
    await phone.tapButton('Save');
    await expect(phone.page.getByRole('dialog')).toContainText('11: until');
    await phone.tapButton('Mark sold anyway');
    await expectLastSave(phone, 'Sold 2 cows');
    await expect(phone.getByTestId('cow-10')).toBeHidden();
    await phone.tapButton('Undo');
    await expect(phone.getButton('Select all 2')).toBeVisible();
  });

  test(`a tag read in the search opens the animal, in the ${colorScheme} theme`, async ({
    openHerd,
  }) => {
    const phone = await openHerd({ records }, { colorScheme });
    await phone.tapButton('Search');
    await phone.fillField('Tag, name or electronic ID', '10');
    await expect(phone.getByTestId('calf-10')).toBeVisible();
    await phone.expectAccessible();
    await typeAndSubmit(phone, '840003123456781');
    await expect(phone.getByRole('heading', 'Cow 12')).toBeVisible();
  });
}

test('a heifer whose tag is in use joins the cows under a new one', async ({ openHerd }) => {
  const phone = await openHerd({ records, plan: 'plus' });
  await phone.openTab('Calves');
  await phone.tapButton('Select');
  await phone.tapButton('Select all 2');
  await phone.tapButton('Add to cows');
  await phone.fillField('New tag for 10 (dam 10)', '510');
  await phone.tapButton('Save');
  await expectLastSave(phone, 'Added 2 heifers to the cows');
  await phone.tapButton('Back');
  await phone.openTab('Cows');
  await expect(phone.getByTestId('cow-510')).toBeVisible();
});

test('treating and adding to the cows are locked on basic', async ({ openHerd }) => {
  const phone = await openHerd({ records, plan: 'basic' });
  await phone.openTab('Calves');
  await phone.tapButton('Select');
  await expect(phone.getButton('Treat, locked, needs Premier')).toBeVisible();
  await expect(phone.getButton('Add to cows, locked, needs Plus')).toBeVisible();
});
