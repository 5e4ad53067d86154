import { screen, waitFor } from "@testing-library/react-native";

import { launchSignedIn, openTab, pressLabel, restartApp } from "../../../../test/launchApp";
import { launchTracker } from "../../../../test/launchTracker";
import { createAccounts, TODAY } from "../../../../test/testApi";
import { createStoreSubscription, launchPaywall, subscribeOnServer } from "./paywallHelpers";

const YEARLY_LABEL = "Yearly, $29.99, $2.50 a month, Save 37%";

function getFirstBenefit() {
  return screen.getAllByText(/^(Your report|Share your day|Today on one card)$/)[0];
}

describe("after the trial", () => {
  it("acceptance check 11: the Report leads to the paywall", async () => {
    await launchTracker({ scenario: "expiredCouple" });
    await openTab("Report");

    await pressLabel("See plans");

    expect(await screen.findByLabelText(YEARLY_LABEL)).toBeOnTheScreen();
    expect(screen.getByText("Trial ended")).toBeOnTheScreen();
  });

  it("acceptance check 11: logging and the calendar still work", async () => {
    const { tracker } = await createAccounts("expiredCouple");
    await tracker.api.deleteRecords();
    await launchSignedIn(tracker);

    await pressLabel("Start");
    await openTab("Calendar");

    expect(await screen.findByLabelText(/^Wednesday, March 24, Today, Period/)).toBeOnTheScreen();
    await waitFor(async () =>
      expect((await tracker.api.getDayLogs()).dayLogs).toMatchObject([
        { date: TODAY, periodFlag: "start" },
      ]),
    );
  });

  it("acceptance check 11: the Report locks on an offline phone", async () => {
    const { phone } = await launchTracker();
    await openTab("Report");
    phone.isOnline = false;
    phone.now = "2027-03-31T12:01:00.000Z";

    await phone.resumeApp();

    expect(await screen.findByLabelText("See plans")).toBeOnTheScreen();
  });

  it("reopens the Report after a purchase", async () => {
    await launchTracker({ scenario: "expiredCouple" });
    await openTab("Report");
    await pressLabel("See plans");

    await pressLabel(/^Subscribe/);
    await pressLabel("Done");

    expect(await screen.findByText("Cycle length")).toBeOnTheScreen();
  });

  it("offers the store's trial as 7 more days", async () => {
    const { tracker } = await createAccounts("expiredCouple");

    await launchPaywall(tracker);

    expect(await screen.findByLabelText("Subscribe with 7 more days free")).toBeOnTheScreen();
  });
});

describe("after a subscription", () => {
  it("says that it has ended", async () => {
    const { tracker } = await createAccounts("expiredCouple");

    await launchPaywall(tracker, { subscription: createStoreSubscription(tracker, "expired") });

    expect(await screen.findByText("Subscription ended")).toBeOnTheScreen();
  });

  it("offers no second store trial", async () => {
    const { tracker } = await createAccounts("expiredCouple");

    await launchPaywall(tracker, { subscription: createStoreSubscription(tracker, "expired") });

    expect(await screen.findByLabelText("Subscribe")).toBeOnTheScreen();
  });

  it("does not repeat an earlier offer while the store loads", async () => {
    const { tracker } = await createAccounts("expiredCouple");
    const phone = await launchPaywall(tracker);
    await screen.findByLabelText(YEARLY_LABEL);
    await pressLabel("Close");
    phone.services.purchases.state.subscription = createStoreSubscription(tracker, "expired");
    phone.services.purchases.state.connectionStatus = "stalled";

    await pressLabel(/^Subscription, /);

    expect(screen.queryByText(/days free$/)).not.toBeOnTheScreen();
  });
});

describe("the plans", () => {
  it("appear with the days left in the trial", async () => {
    const { tracker } = await createAccounts("emptyTracker");

    await launchPaywall(tracker);

    expect(screen.getByText("7 trial days left")).toBeOnTheScreen();
  });

  it("promise no extra days while the store's trial would overlap the signup trial", async () => {
    const { tracker } = await createAccounts("emptyTracker");

    await launchPaywall(tracker);

    expect(await screen.findByText(/^Subscribe/)).toHaveTextContent("Subscribe with 7 days free");
  });

  it("start with the yearly plan selected", async () => {
    const { tracker } = await createAccounts("emptyTracker");

    await launchPaywall(tracker);

    expect(await screen.findByLabelText(YEARLY_LABEL)).toBeChecked();
  });

  it("state the renewal price of the selected plan", async () => {
    const { tracker } = await createAccounts("emptyTracker");
    await launchPaywall(tracker);

    await pressLabel(/^Monthly/);

    expect(
      screen.getByText("From Mar 31, $3.99 a month, renewing until you cancel."),
    ).toBeOnTheScreen();
  });

  it("claim no saving when the store offers only one", async () => {
    const { tracker } = await createAccounts("emptyTracker");

    await launchPaywall(tracker, { priceByPlan: { yearly: 29.99 } });

    expect(await screen.findByLabelText("Yearly, $29.99, $2.50 a month")).toBeOnTheScreen();
  });

  it("show a skeleton while the store loads", async () => {
    const { tracker } = await createAccounts("emptyTracker");

    await launchPaywall(tracker, { connectionStatus: "stalled" });

    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  it("load on a retry after the store was unreachable", async () => {
    const { tracker } = await createAccounts("emptyTracker");
    const phone = await launchPaywall(tracker, { connectionStatus: "unreachable" });
    await screen.findByText("We couldn’t reach the store");
    phone.services.purchases.state.connectionStatus = "reachable";

    await pressLabel("Try again");

    expect(await screen.findByLabelText(YEARLY_LABEL)).toBeOnTheScreen();
  });

  it("have no price in a build without a purchase service", async () => {
    const { phone } = await launchTracker();
    phone.services = { ...phone.services, purchases: undefined };
    await restartApp(phone);
    await pressLabel("Settings");

    await pressLabel(/^Subscription, /);

    expect(screen.getByText("The store is unavailable")).toBeOnTheScreen();
    expect(screen.queryByText(/\$|^Subscribe|^Restore/)).toBeNull();
  });
});

it.each([
  ["emptyTracker", "tracker", "Your report"],
  ["newCouple", "tracker", "Share your day"],
  ["newCouple", "partner", "Today on one card"],
])("in the %s scenario, leads the %s with “%s”", async (scenario, role, expectedBenefit) => {
  const accounts = await createAccounts(scenario);

  await launchPaywall(accounts[role]);

  expect(getFirstBenefit()).toHaveTextContent(expectedBenefit);
});

it("advises an unlinked partner to link before buying", async () => {
  const { partner } = await createAccounts("unlinkedPartner");

  await launchPaywall(partner);

  expect(screen.getByText(/^Link with your partner first/)).toBeOnTheScreen();
});

it("sells nothing when the linked person has subscribed since the last sync", async () => {
  const { partner } = await launchTracker({ scenario: "expiredCouple" });
  await openTab("Report");
  await subscribeOnServer(partner);

  await pressLabel("See plans");

  expect(await screen.findByText("Jun has you covered")).toBeOnTheScreen();
  expect(screen.queryByText(/^Subscribe/)).toBeNull();
});
