/**
 * The app's interface to the app stores' subscriptions. An entry point hands an implementation to
 * `App` as `services.billing`; without one, the plans screen says that purchases are unavailable.
 *
 * The app never changes the plan itself. It sends the `receipt` to the server, whose receipt
 * checker decides.
 *
 * @typedef {'basic' | 'plus' | 'premier'} Plan
 * @typedef {{ plan: Plan, receipt: string }} Purchase
 *
 * @typedef {object} Billing
 * @property {() => Promise<Plan>} getPlan The plan that the store account subscribes to.
 * @property {(plan: Plan) => Promise<Purchase | null>} purchase Null when the user cancels.
 * @property {() => Promise<Purchase | null>} restore Null when there is no earlier purchase.
 */

export {};
