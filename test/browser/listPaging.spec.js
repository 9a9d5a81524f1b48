import { range } from 'es-toolkit';
import { PHONE_VIEWPORT } from '../support/browserPhone.js';
import { expect, test } from '../support/browserTest.js';
import { buildCow } from '../support/records.js';

// On the tablet a first page is shorter than the screen.
const VIEWPORTS = { phone: PHONE_VIEWPORT, tablet: { width: 1024, height: 1600 } };

for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
  test(`scrolling loads a list to its last cow on a ${deviceName}`, async ({ openHerd }) => {
    const records = range(1, 61).map((tag) => buildCow(String(tag)));
    const phone = await openHerd({ records }, { viewport });
    await phone.openTab('Cows');
    await phone.getByTestId('cow-2').hover();
    await expect
      .poll(async () => {
        await phone.page.mouse.wheel(0, 1500);
        return phone.getByTestId('cow-60').count();
      })
      .toBe(1);
  });
}
