import { useEffect, useState } from 'react';
import { PLAN_LABELS } from '../../herd/plans.js';
import { showToast } from '../../state/dialogs.js';
import { useServices } from '../../state/services.js';
import { useAccount, useHerd } from '../../state/useSession.js';

/**
 * Buys plans through the `billing` service. The herd's plan changes only by a pull, after the server
 * has accepted the receipt. `storePlan` is what the user's app store account holds.
 */
export function usePurchases() {
  const { billing } = useServices();
  const { client, scheduler } = useAccount();
  const herdId = useHerd().id;
  const [storePlan, setStorePlan] = useState(null);

  useEffect(() => {
    // The app store is unreachable offline, which only leaves `storePlan` unknown.
    billing?.getPlan().then(setStorePlan, () => setStorePlan(null));
  }, [billing]);

  async function submitPurchase(purchase) {
    setStorePlan(purchase.plan);
    const { plan } = await client.callApi('purchasePlan', { herdId, receipt: purchase.receipt });
    await scheduler.requestSync();
    showToast(`This herd is now on ${PLAN_LABELS[plan]}`);
  }

  async function purchasePlan(plan) {
    const purchase = await billing.purchase(plan);
    if (purchase) await submitPurchase(purchase);
  }

  async function restorePurchase() {
    const purchase = await billing.restore();
    if (purchase) await submitPurchase(purchase);
    else showToast('No earlier purchase was found', { type: 'warning' });
  }

  return { isAvailable: Boolean(billing), storePlan, purchasePlan, restorePurchase };
}
