import { openCalfDetail, openCowDetail } from '../support/animalScreens.js';
import { expect, test } from '../support/browserTest.js';
import { buildCalfCrop } from '../support/weanedCalves.js';

const { records } = buildCalfCrop([
  { tag: '101', weanWeight: 550, pasture: 'North', breed: 'Angus' },
  { weanWeight: 450 },
]);

async function expectAccessibleForm(phone, buttonName) {
  await phone.tapButton(buttonName);
  await expect(phone.getButton('Save')).toBeVisible();
  await phone.expectAccessible();
  await phone.tapButton('Back');
}

for (const colorScheme of ['light', 'dark']) {
  test(`the cow screens are accessible in the ${colorScheme} theme`, async ({ openHerd }) => {
    const phone = await openHerd({ records }, { colorScheme });
    await openCowDetail(phone, '101');
    await phone.expectAccessible();
    await expectAccessibleForm(phone, 'Edit cow');
    await expectAccessibleForm(phone, 'Add calving');
    await phone.tapButton('Back');
    await phone.expectAccessible();
  });

  test(`the calf screens are accessible in the ${colorScheme} theme`, async ({ openHerd }) => {
    const phone = await openHerd({ records }, { colorScheme });
    await openCalfDetail(phone, '101');
    await phone.expectAccessible();
    await expectAccessibleForm(phone, /^Weaning weight/);
    await expectAccessibleForm(phone, 'Sold or died');
    await expectAccessibleForm(phone, 'Add calf to cows list');
    await phone.tapButton('Back');
    await phone.expectAccessible();
  });
}
