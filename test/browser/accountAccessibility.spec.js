import { tapInSettings } from '../support/accountSteps.js';
import { expect, test } from '../support/browserTest.js';
import { createEmail, findCode, PASSWORD } from '../support/testServer.js';

for (const colorScheme of ['light', 'dark']) {
  test(`account and crew screens are accessible in ${colorScheme} mode`, async ({
    backend,
    openPhone,
  }) => {
    const email = createEmail();
    const { owner, herd } = await backend.addHerd();
    await backend.sendRequest(`POST /herds/${herd.id}/invitations`, {
      user: owner,
      body: { email },
    });
    const phone = await openPhone({ colorScheme });

    async function checkScreen(visibleText) {
      await expect(phone.getText(visibleText).first()).toBeVisible();
      await phone.expectAccessible();
    }

    await checkScreen('work with no signal');
    await phone.tapButton('Forgot password?');
    await checkScreen('Reset password');
    await phone.tapButton('Back');
    await phone.tapButton('Create account');
    await phone.tapButton('Send code');
    await checkScreen('Enter your name');
    await phone.fillField('Your name', 'Second owner');
    await phone.fillField('E-mail', email);
    await phone.fillField('Password', PASSWORD);
    await phone.tapButton('Send code');
    await checkScreen('We sent an e-mail');
    await phone.fillField('Code', findCode(backend.findLastMail(email)));
    await phone.tapButton('Create account');
    await checkScreen('invited you to help');
    await phone.fillField('Herd name', 'Dry Fork');
    await phone.tapButton('Create herd');

    await tapInSettings(phone, 'Crew');
    await phone.tapButton('Invite a helper');
    await checkScreen('Your helper gets an e-mail');
    await phone.fillField('Helper’s e-mail', owner.email);
    await phone.tapButton('Send invitation');
    await expect(phone.getText('Invitation sent')).toBeVisible();
    await expect(phone.getText('Invitation sent')).toBeHidden();
    await checkScreen('Can join until');
    await phone.tapButton('Back');
    await phone.tapButton('Change password');
    await checkScreen('Current password');
    await phone.tapButton('Back');
    await phone.tapButton('Switch herd');
    await checkScreen('invited you to help');
    await phone.tapButton('Delete account');
    await checkScreen('Will be erased');
  });
}
