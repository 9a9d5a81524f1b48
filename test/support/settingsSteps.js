import { expect } from '@playwright/test';

/** Opens the screen behind a link in Settings, from any screen that shows the tab bar. */
export async function openSettingsLink(phone, linkName) {
  await phone.openTab('Home');
  await phone.tapButton('Settings');
  await phone.tapButton(linkName);
}

/** Buys a plan on the open Plans screen, and waits until the server has confirmed it. */
export async function upgradePlan(phone, planLabel) {
  await phone.tapButton(`Upgrade to ${planLabel}`);
  await expect(phone.getByTestId(`plan-${planLabel.toLowerCase()}`)).toContainText('Current plan');
}
