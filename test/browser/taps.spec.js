import {
  enterWeight,
  expectLastSave,
  selectLot,
  startJob,
  tapKeys,
} from '../support/browserChute.js';
import { expect, test } from '../support/browserTest.js';
import { countTaps } from '../support/tapCounter.js';
import { TAP_HERD, typeText } from '../support/tapHerd.js';

/** Works two animals in a row, so that the count includes getting ready for the next one. */
async function countTapsPerAnimal(phone, { tags, workAnimal, expectedResult }) {
  const tapCount = await countTaps(phone.page, async () => {
    for (const tag of tags) {
      await workAnimal(tag);
      await expectLastSave(phone, `${tag} saved: ${expectedResult}`);
    }
  });
  return tapCount / tags.length;
}

async function saveTag(phone, tag, buttonName = 'Save and next') {
  await tapKeys(phone, tag);
  await phone.tapButton(buttonName);
}

test('taps: open a cow, from Home', async ({ openHerd }) => {
  const phone = await openHerd(TAP_HERD);
  const tapCount = await countTaps(phone.page, async () => {
    await phone.tapButton('Search');
    await typeText(phone.getField('Tag, name or electronic ID'), '103');
    await phone.getByTestId('cow-103').click();
  });
  await expect(phone.getByRole('heading', 'Cow 103')).toBeVisible();
  expect(tapCount).toBe(5);
});

test('taps: weaning weight, each calf', async ({ openHerd }) => {
  const phone = await openHerd(TAP_HERD);
  await startJob(phone, 'Weaning weights');
  const tapCount = await countTapsPerAnimal(phone, {
    tags: ['503', '504'],
    workAnimal: (tag) => enterWeight(phone, tag, '548'),
    expectedResult: '548 lb',
  });
  expect(tapCount).toBe(8);
});

test('taps: pregnancy check, each cow', async ({ openHerd }) => {
  const phone = await openHerd(TAP_HERD);
  await startJob(phone, 'Pregnancy check');
  const buttonNames = { 101: 'Pregnant', 102: 'Pregnant to AI' };
  const tapCount = await countTapsPerAnimal(phone, {
    tags: Object.keys(buttonNames),
    workAnimal: (tag) => saveTag(phone, tag, buttonNames[tag]),
    expectedResult: 'Pregnant',
  });
  expect(tapCount).toBe(4);
});

test('taps: AI, each cow', async ({ openHerd }) => {
  const phone = await openHerd(TAP_HERD);
  await startJob(phone, 'AI', () => selectLot(phone, 'Ridge Line'));
  const tapCount = await countTapsPerAnimal(phone, {
    tags: ['103', '104'],
    workAnimal: (tag) => saveTag(phone, tag),
    expectedResult: 'Bred to Ridge Line',
  });
  expect(tapCount).toBe(4);
});

test('taps: treatment, each animal', async ({ openHerd }) => {
  const phone = await openHerd(TAP_HERD);
  await startJob(phone, 'Treatment', () => phone.tapButton('7-way'));
  const tapCount = await countTapsPerAnimal(phone, {
    tags: ['103', '503'],
    workAnimal: (tag) => saveTag(phone, tag),
    expectedResult: '7-way',
  });
  expect(tapCount).toBe(4);
});

test('taps: vaccinate all of this season’s calves', async ({ openHerd }) => {
  const phone = await openHerd(TAP_HERD);
  const tapCount = await countTaps(phone.page, async () => {
    await phone.openTab('Calves');
    await phone.tapButton(/^Season: /);
    await phone
      .getButton(/^20\d\d(–\d\d)?$/)
      .first()
      .click();
    await phone.tapButton('Select');
    await phone.tapButton(/^Select all/);
    await phone.tapButton('Treat');
    await phone.tapButton('7-way');
    await phone.tapButton('Save');
  });
  await expectLastSave(phone, 'Treated 2 calves');
  expect(tapCount).toBe(8);
});

test('the tap counter charges for focusing and filling a field', async ({ page }) => {
  await page.setContent('<input>');
  expect(await countTaps(page, () => page.locator('input').fill('101'))).toBe(4);
});

test('the tap counter charges a swipe for a control below the viewport', async ({ page }) => {
  await page.setContent('<!doctype html><button style="margin-top: 110vh">Save</button>');
  expect(await countTaps(page, () => page.locator('button').click())).toBe(2);
});
