import { expectLastSave, startJob, tapKeys } from '../support/browserChute.js';
import { expect, test } from '../support/browserTest.js';
import { buildCow } from '../support/records.js';

const records = [buildCow('101')];

/** Holds the page's timers, so that the second tap is within a double tap on any machine. */
async function tapTwice({ page }, button, nextScreenButton) {
  await button.click({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  const tapPoint = () => page.mouse.click(x + width * 0.75, y + height / 2);
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await tapPoint();
  await expect(nextScreenButton).toBeVisible();
  await tapPoint();
  await page.clock.resume();
}

test('a double tap on Save presses nothing on the next screen', async ({ openHerd }) => {
  const phone = await openHerd({ records });
  await startJob(phone, 'Pregnancy check');
  await tapKeys(phone, '99');
  await phone.tapButton('Add cow');
  await tapTwice(phone, phone.getButton('Save'), phone.getButton('Pregnant'));
  await phone.tapButton('Open');
  await expectLastSave(phone, '99 saved: Open');
});

test('Back during a save leaves no question open', async ({ openHerd }) => {
  const phone = await openHerd({ records });
  await phone.openTab('Cows');
  await phone.getByTestId('cow-101').click();
  await phone.tapButton('Edit cow');
  await phone.fillField('Name', 'Sage');
  const buttons = [
    await phone.getButton('Save').elementHandle(),
    await phone.getButton('Back').elementHandle(),
  ];
  await phone.page.evaluate((elements) => elements.forEach((element) => element.click()), buttons);
  await expect(phone.getByTestId('cow-card')).toContainText('Sage');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
});
