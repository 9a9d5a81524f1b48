import { selectLot } from '../support/browserChute.js';
import { expect, test } from '../support/browserTest.js';
import { countTaps } from '../support/tapCounter.js';
import { TAP_HERD, typeText } from '../support/tapHerd.js';

const PREVIOUS_TAG = '999';
const TAB_NAMES = { cow: 'Cows', calf: 'Calves' };

async function openFromList(phone, kind, tag) {
  await typeText(phone.getField('Search by tag'), tag);
  await phone.getByTestId(`${kind}-${tag}`).click();
}

/**
 * One animal among many, starting on the list with the previous tag still in its search: delete
 * that tag, search, open the page, `fillForm()`, save and go back.
 */
async function countRoundTripTaps(phone, kind, tag, fillForm) {
  const searchField = phone.getField('Search by tag');
  await phone.openTab(TAB_NAMES[kind]);
  await searchField.fill(PREVIOUS_TAG);
  return countTaps(phone.page, async () => {
    await searchField.click();
    for (let index = 0; index < PREVIOUS_TAG.length; index += 1) {
      await phone.page.keyboard.press('Backspace');
    }
    await openFromList(phone, kind, tag);
    await fillForm();
    await saveAndGoBack(phone, kind);
  });
}

async function saveAndGoBack(phone, kind) {
  await phone.tapButton('Save');
  await expect(phone.getButton(`Edit ${kind}`)).toBeVisible();
  await phone.tapButton('Back');
}

async function fillVaccination(phone) {
  await phone.tapButton('Add health event');
  await phone.tapButton('7-way');
}

test('taps: open a cow through the plain forms', async ({ openHerd }) => {
  const phone = await openHerd(TAP_HERD);
  const tapCount = await countTaps(phone.page, async () => {
    await phone.openTab('Cows');
    await openFromList(phone, 'cow', '103');
  });
  await expect(phone.getByRole('heading', 'Cow 103')).toBeVisible();
  expect(tapCount).toBe(6);
});

for (const [description, tag] of [
  ['a due cow', '101'],
  ['any other cow', '102'],
]) {
  test(`taps: calving of ${description} through the plain forms`, async ({ openHerd }) => {
    const phone = await openHerd(TAP_HERD);
    const tapCount = await countTaps(phone.page, async () => {
      await phone.openTab('Cows');
      await openFromList(phone, 'cow', tag);
      await phone.tapButton('Add calving');
      await expect(phone.getField('Calf tag')).not.toBeEmpty();
      await phone.selectChoice('Sex', 'Heifer');
      await typeText(phone.getField('Birth weight (lb)'), '78');
      await phone.tapButton('Save');
    });
    await expect(phone.getByTestId('calf-card')).toContainText('78 lb');
    expect(tapCount).toBe(11);
  });
}

test('taps: weaning weight through the plain forms', async ({ openHerd }) => {
  const phone = await openHerd(TAP_HERD);
  const tapCount = await countRoundTripTaps(phone, 'calf', '503', async () => {
    await phone.tapButton(/^Add weaning weight/);
    await typeText(phone.getField('Weaning weight (lb)'), '548');
  });
  expect(tapCount).toBe(14);
});

test('taps: pregnancy check through the plain forms', async ({ openHerd }) => {
  const phone = await openHerd(TAP_HERD);
  const tapCount = await countRoundTripTaps(phone, 'cow', '101', async () => {
    await phone.tapButton(/^AI, /);
    await phone.selectChoice('Pregnancy check', 'Confirmed');
  });
  expect(tapCount).toBe(12);
});

test('taps: AI through the plain forms', async ({ openHerd }) => {
  const phone = await openHerd(TAP_HERD);
  const tapCount = await countRoundTripTaps(phone, 'cow', '103', async () => {
    await phone.tapButton('Add breeding');
    await phone.selectChoice('Method', 'AI');
    await selectLot(phone, 'Ridge Line');
  });
  expect(tapCount).toBe(14);
});

test('taps: treatment through the plain forms', async ({ openHerd }) => {
  const phone = await openHerd(TAP_HERD);
  expect(await countRoundTripTaps(phone, 'cow', '103', () => fillVaccination(phone))).toBe(12);
});

test('taps: vaccinate all of this season’s calves through the plain forms', async ({
  openHerd,
}) => {
  const phone = await openHerd(TAP_HERD);
  const tags = ['503', '504'];
  const tapCount = await countTaps(phone.page, async () => {
    await phone.openTab('Calves');
    for (const tag of tags) {
      await phone.getByTestId(`calf-${tag}`).click();
      await fillVaccination(phone);
      await saveAndGoBack(phone, 'calf');
    }
  });
  expect(tapCount).toBe(1 + 5 * tags.length);
});
