import { pressLabel } from "../../../../test/launchApp";
import { launchSettings } from "../../settings/test/settingsHelpers";

export const SUBSCRIBE_LABEL = "Subscribe with 7 days free";
export const SUBSCRIBED_TITLE = "You’re subscribed";

/** `storeState` is the fake store's initial state. */
export async function launchPaywall(account, storeState = {}) {
  const phone = await launchSettings(account, { fakeStates: { purchases: storeState } });
  await pressLabel(/^Subscription, /);
  return phone;
}

/** The ID is the buyer's, because the server gives each store subscription to one account. */
export function createStoreSubscription(buyer, status) {
  return { id: buyer.user.id, plan: "monthly", status };
}

export function subscribeOnServer(buyer) {
  return buyer.api.submitReceipt({
    store: "appStore",
    receipt: `dev:monthly:active:${buyer.user.id}`,
  });
}
