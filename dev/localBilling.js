import { createId } from '../src/herd/ids.js';
import { PLANS } from '../src/herd/plans.js';

const STORAGE_KEY = 'calfside.localPurchase';
const RECEIPT_PREFIX = 'local';

/** A `Billing` that sells any plan for nothing, and remembers the last purchase in `storage`. */
export function createLocalBilling(storage) {
  async function restore() {
    return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null');
  }

  async function getPlan() {
    return (await restore())?.plan ?? 'basic';
  }

  async function purchase(plan) {
    const newPurchase = { plan, receipt: [RECEIPT_PREFIX, plan, createId()].join(':') };
    await storage.setItem(STORAGE_KEY, JSON.stringify(newPurchase));
    return newPurchase;
  }

  return { getPlan, purchase, restore };
}

/** The server's receipt checker for `createLocalBilling`. */
export const localReceiptChecker = {
  async checkReceipt({ receipt }) {
    const [prefix, plan] = receipt.split(':');
    return prefix === RECEIPT_PREFIX && PLANS.includes(plan) ? { plan } : null;
  },
};
