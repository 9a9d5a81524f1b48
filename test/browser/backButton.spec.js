import { tapInSettings } from '../support/accountSteps.js';
import { expect, test } from '../support/browserTest.js';

test('a press on Back survives the screen finishing loading', async ({ backend, openPhone }) => {
  const { owner: user, herd } = await backend.addHerd();
  const phone = await openPhone({ user, herd });
  const pausedRoutes = [];
  await phone.page.route('**/account/deletion', (route) => void pausedRoutes.push(route));
  await tapInSettings(phone, 'Delete account');
  await expect.poll(() => pausedRoutes.length).toBeGreaterThan(0);

  await phone.getButton('Back').hover();
  await phone.page.mouse.down();
  await Promise.all(pausedRoutes.map((route) => route.continue()));
  await expect(phone.getField('Password')).toBeVisible();
  await phone.page.mouse.up();

  await expect(phone.getByRole('heading', 'Settings')).toBeVisible();
});
