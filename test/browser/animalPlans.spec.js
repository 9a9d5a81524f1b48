import { fillCalving, getPastDay, openCowDetail, submitCalving } from '../support/animalScreens.js';
import { expect, test } from '../support/browserTest.js';
import { buildBreeding, buildCow } from '../support/records.js';

const PLUS_LOCK = ', locked, needs Plus';
const PREMIER_LOCK = ', locked, needs Premier';
const PLAN_CASES = [
  { plan: 'basic', plusSuffix: PLUS_LOCK, premierSuffix: PREMIER_LOCK },
  { plan: 'plus', plusSuffix: '', premierSuffix: PREMIER_LOCK },
  { plan: 'premier', plusSuffix: '', premierSuffix: '' },
];
const cow = buildCow('101', { breed: 'Angus' });

for (const { plan, plusSuffix, premierSuffix } of PLAN_CASES) {
  const isBasic = plan === 'basic';

  test(`on ${plan}, the cow and calf screens lock exactly the features of higher plans`, async ({
    openHerd,
  }) => {
    const phone = await openHerd({ plan, settings: { defaultBreed: 'Angus' } });
    await phone.openTab('Cows');
    await expect(phone.getText('No cows yet')).toBeVisible();
    await expect(phone.getButton('Import')).toHaveCount(isBasic ? 0 : 1);
    await expect(phone.getButton(`Bulls${plusSuffix}`)).toBeVisible();
    await phone.tapButton('Add cow');
    await phone.fillField('Tag', '101');
    await phone.tapButton('Save');

    await openCowDetail(phone, '101');
    await expect(phone.getButton(`Add health event${premierSuffix}`)).toBeVisible();

    await phone.tapButton('Add calving');
    await phone.selectChoice('Sex', 'Heifer');
    await expect(phone.getButton(`Recipient cow: For embryo calves${plusSuffix}`)).toBeVisible();
    await expect(phone.getByRole('checkbox', `Add calf to cows list${plusSuffix}`)).toBeVisible();
    await expect(
      phone.getButton(isBasic ? `Pick a breed${PLUS_LOCK}` : 'Breed: Angus'),
    ).toBeVisible();

    await submitCalving(phone);
    await expect(phone.getButton(`Add calf to cows list${plusSuffix}`)).toBeVisible();
    await expect(phone.getButton(`Add health event${premierSuffix}`)).toBeVisible();

    await phone.openTab('Calves');
    await expect(phone.getButton(isBasic ? `Breed${PLUS_LOCK}` : /^Breed: /)).toBeVisible();
  });
}

test('on basic, a cow due from an embryo transfer calves as the recipient', async ({
  openHerd,
}) => {
  const transfer = buildBreeding(cow, { method: 'embryo', date: getPastDay(276), donorTag: 'X9' });
  const phone = await openHerd({ plan: 'basic', records: [cow, transfer] });
  await fillCalving(phone, { damTag: '101' });
  await expect(phone.getField('Donor tag')).toHaveValue('X9');
  await submitCalving(phone);
  await expect(phone.getByTestId('calf-card')).toHaveText(/Embryo.*Dam: X9/);
  await expect(phone.getButton('Recipient cow 101')).toBeVisible();
});

test('on plus, Calves filters by a breed chosen in the picker', async ({ openHerd }) => {
  const phone = await openHerd({ plan: 'plus', records: [cow] });
  await fillCalving(phone, { damTag: '101', tag: '601' });
  await phone.tapButton('Breed: Angus');
  await phone.tapButton('Black Baldy');
  await submitCalving(phone);
  await phone.openTab('Calves');
  await phone.selectFromDropdown('Breed', 'Angus');
  await expect(phone.getText('No calves match')).toBeVisible();
  await phone.selectFromDropdown('Breed', 'Black Baldy');
  await expect(phone.getByTestId('calf-601')).toBeVisible();
});
