import { generateHerd } from '../../dev/sample-herd/generateHerd.js';
import { expect, test } from '../support/browserTest.js';

test('an app killed right after its first download finishes its counts on reopening', async ({
  openHerd,
}) => {
  const phone = await openHerd(generateHerd({ cowCount: 200, today: '2025-12-01' }));
  await phone.restartApp();
  await expect(phone.getButton('Cows: 200')).toBeVisible();
});
