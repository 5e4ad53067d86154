import { screen, waitFor } from "@testing-library/react-native";

import { launchApp, launchSignedIn, pressLabel, restartApp } from "../../../../test/launchApp";
import { createAccounts } from "../../../../test/testApi";
import {
  createStoreSubscription,
  launchPaywall,
  SUBSCRIBE_LABEL,
  SUBSCRIBED_TITLE,
  subscribeOnServer,
} from "./paywallHelpers";

function waitForServerEntitlement(account, expectedFields) {
  return waitFor(async () =>
    expect((await account.api.getAccount()).entitlement).toMatchObject(expectedFields),
  );
}

describe("a purchase", () => {
  it("subscribes to the selected plan", async () => {
    const { tracker } = await createAccounts("newCouple");
    await launchPaywall(tracker);
    await pressLabel(/^Monthly/);

    await pressLabel(SUBSCRIBE_LABEL);

    await screen.findByText(SUBSCRIBED_TITLE);
    await waitForServerEntitlement(tracker, { source: "ownSubscription", plan: "monthly" });
  });

  it("by the partner covers the tracker", async () => {
    const { tracker, partner } = await createAccounts("newCouple");
    await launchPaywall(partner);

    await pressLabel(SUBSCRIBE_LABEL);

    await waitForServerEntitlement(tracker, { source: "linkedSubscription" });
  });

  it("is remembered offline after a restart", async () => {
    const { tracker } = await createAccounts("newCouple");
    const phone = await launchPaywall(tracker);
    await pressLabel(SUBSCRIBE_LABEL);
    await screen.findByText(SUBSCRIBED_TITLE);
    phone.isOnline = false;

    await restartApp(phone);
    await pressLabel("Settings");

    expect(await screen.findByLabelText("Subscription, Active")).toBeOnTheScreen();
  });

  it("shows no error when it is cancelled", async () => {
    const { tracker } = await createAccounts("newCouple");
    await launchPaywall(tracker, { purchaseOutcome: "cancelled" });

    await pressLabel(SUBSCRIBE_LABEL);

    expect(screen.getByLabelText(SUBSCRIBE_LABEL)).toBeEnabled();
    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("shows an error when the store becomes unreachable", async () => {
    const { tracker } = await createAccounts("newCouple");
    const phone = await launchPaywall(tracker);
    await screen.findByLabelText(SUBSCRIBE_LABEL);
    phone.services.purchases.state.connectionStatus = "unreachable";

    await pressLabel(SUBSCRIBE_LABEL);

    expect(await screen.findByText(/^The store couldn’t finish that/)).toBeOnTheScreen();
  });
});

async function purchaseOffline() {
  const { tracker } = await createAccounts("emptyTracker");
  const phone = await launchPaywall(tracker);
  phone.isOnline = false;
  await pressLabel(SUBSCRIBE_LABEL);
  await screen.findByText("Your purchase is safe");
  return { tracker, phone };
}

describe("a paid purchase whose receipt did not reach the server", () => {
  it("cannot be bought a second time", async () => {
    await purchaseOffline();

    expect(screen.queryByText(/^Subscribe/)).toBeNull();
  });

  it("is delivered on reconnecting", async () => {
    const { phone } = await purchaseOffline();

    await phone.restoreConnection();

    expect(await screen.findByText(SUBSCRIBED_TITLE)).toBeOnTheScreen();
  });

  it("is delivered at the next launch", async () => {
    const { tracker, phone } = await purchaseOffline();
    await screen.unmountAsync();
    phone.isOnline = true;

    await launchApp(phone);

    await waitForServerEntitlement(tracker, { source: "ownSubscription" });
  });
});

async function startPendingPurchase() {
  const { tracker } = await createAccounts("emptyTracker");
  const phone = await launchPaywall(tracker, { purchaseOutcome: "pending" });
  await pressLabel(SUBSCRIBE_LABEL);
  await screen.findByText("Waiting for the store");
  return { tracker, phone, storeState: phone.services.purchases.state };
}

describe("a pending purchase", () => {
  it("is delivered in the foreground once approved, with the paywall closed", async () => {
    const { tracker, phone, storeState } = await startPendingPurchase();
    await pressLabel("Close");
    await phone.setAppState("background");
    storeState.subscription.status = "active";

    await phone.setAppState("active");

    await waitForServerEntitlement(tracker, { source: "ownSubscription", status: "active" });
  });

  it("says so when a check finds no change", async () => {
    await startPendingPurchase();

    await pressLabel("Check again");

    expect(await screen.findByText(/^No change yet/)).toBeOnTheScreen();
  });

  it("gives way to the plans once declined", async () => {
    const { storeState } = await startPendingPurchase();
    storeState.subscription = null;

    await pressLabel("Check again");

    expect(await screen.findByLabelText(SUBSCRIBE_LABEL)).toBeOnTheScreen();
  });
});

it("delivers a renewal on returning to the foreground", async () => {
  const { tracker } = await createAccounts("emptyTracker");
  const subscription = createStoreSubscription(tracker, "trial");
  const phone = await launchSignedIn(tracker, { fakeStates: { purchases: { subscription } } });
  await waitForServerEntitlement(tracker, { source: "ownSubscription", status: "trial" });
  await phone.setAppState("background");
  subscription.status = "active";

  await phone.setAppState("active");

  await waitForServerEntitlement(tracker, { source: "ownSubscription", status: "active" });
});

describe("restoring purchases", () => {
  async function restoreSubscription(tracker, subscription) {
    await launchPaywall(tracker, { subscription, needsRestore: true });
    await pressLabel("Restore purchases");
  }

  it("activates the store account's subscription", async () => {
    const { tracker } = await createAccounts("emptyTracker");

    await restoreSubscription(tracker, createStoreSubscription(tracker, "active"));

    expect(await screen.findByText(SUBSCRIBED_TITLE)).toBeOnTheScreen();
  });

  it("says when there is no subscription", async () => {
    const { tracker } = await createAccounts("emptyTracker");

    await restoreSubscription(tracker, null);

    expect(await screen.findByText(/has no subscription to restore/)).toBeOnTheScreen();
  });

  it("says when the subscription has expired", async () => {
    const { tracker } = await createAccounts("emptyTracker");

    await restoreSubscription(tracker, createStoreSubscription(tracker, "expired"));

    expect(await screen.findByText(/subscription has ended/)).toBeOnTheScreen();
  });

  it("says when the subscription belongs to another account", async () => {
    const { tracker } = await createAccounts("emptyTracker");
    const { tracker: otherTracker } = await createAccounts("emptyTracker");
    await subscribeOnServer(otherTracker);

    await restoreSubscription(tracker, createStoreSubscription(otherTracker, "active"));

    expect(await screen.findByText(/belongs to another Twotide account/)).toBeOnTheScreen();
  });

  it("says when the server refuses the receipt", async () => {
    const { tracker } = await createAccounts("emptyTracker");

    await restoreSubscription(tracker, { ...createStoreSubscription(tracker, "active"), id: "" });

    expect(await screen.findByText(/^We couldn’t verify this purchase/)).toBeOnTheScreen();
  });
});
