import { openNodePhone } from './nodePhone.js';

/** A herd with `records`, open on its owner's phone and on a helper's. Neither syncs unasked. */
export async function openTwoPhoneHerd(testServer, records) {
  const { owner, herd } = await testServer.addHerd({ records });
  const helper = await testServer.addHelper(herd);
  const ownerPhone = await openNodePhone(testServer, { user: owner, herd });
  const helperPhone = await openNodePhone(testServer, { user: helper, herd });

  /** The owner's changes reach the server first. */
  async function syncPhones() {
    for (const phone of [ownerPhone, helperPhone, ownerPhone]) await phone.syncHerds();
  }

  return { owner, herd, ownerPhone, helperPhone, syncPhones };
}
