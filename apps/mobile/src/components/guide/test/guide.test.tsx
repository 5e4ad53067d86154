import { screen, waitFor } from "@testing-library/react-native";

import { launchSignedIn, openTab, pressControl, restartApp } from "../../../../test/launchApp";
import { createAccounts, putDayLogs } from "../../../../test/testApi";

async function openGuideInLutealPhase() {
  const { tracker, partner } = await createAccounts("newCouple");
  await putDayLogs(tracker, { "2027-03-03": { periodFlag: "start" } });
  await launchSignedIn(partner);
  await openTab("Guide");
  await screen.findByText("Mina is here");
  return { tracker };
}

async function openGuide(scenario) {
  const { partner } = await createAccounts(scenario);
  const phone = await launchSignedIn(partner);
  await openTab("Guide");
  return { phone };
}

function getSelectedPhase() {
  return screen.getByRole("radio", { checked: true });
}

describe("with a shared phase", () => {
  it("opens on the current phase", async () => {
    await openGuideInLutealPhase();

    expect(getSelectedPhase()).toHaveAccessibleName("Luteal");
  });

  it("marks no other phase as current", async () => {
    await openGuideInLutealPhase();

    await pressControl("radio", "Follicular");

    expect(screen.queryByText("Mina is here")).toBeNull();
    expect(screen.getByText("Mina today: Luteal")).toBeOnTheScreen();
  });

  it("returns to the current phase on the next visit", async () => {
    await openGuideInLutealPhase();
    await pressControl("radio", "Follicular");

    await openTab("Notes");
    await openTab("Guide");

    expect(getSelectedPhase()).toHaveAccessibleName("Luteal");
  });

  it("removes the mark once the cycle switch is off", async () => {
    const { tracker } = await openGuideInLutealPhase();
    await openTab("Notes");
    await tracker.api.putSharing({ cycle: false });

    await openTab("Guide");

    await waitFor(() => expect(screen.queryByText(/Mina is here|Mina today:/)).toBeNull());
    expect(getSelectedPhase()).toHaveAccessibleName("Period");
  });
});

describe("without a link", () => {
  it("shows the four topics of the selected phase", async () => {
    await openGuide("unlinkedPartner");

    await pressControl("radio", "Ovulation");

    expect(screen.getByText(/An ovary releases an egg/)).toBeOnTheScreen();
    expect(screen.getByText(/more sociable or confident/)).toBeOnTheScreen();
    expect(screen.getByText(/your full attention/)).toBeOnTheScreen();
    expect(screen.getByText(/The app says you should feel great/)).toBeOnTheScreen();
  });

  it("describes the energy curve to screen readers", async () => {
    await openGuide("unlinkedPartner");

    expect(screen.getByRole("img", { name: /rising to a peak around day 14/ })).toBeOnTheScreen();
  });

  it("opens offline", async () => {
    const { phone } = await openGuide("unlinkedPartner");
    phone.isOnline = false;
    await restartApp(phone);

    await openTab("Guide");

    expect(screen.getByText("The period")).toBeOnTheScreen();
  });
});

it("stays available after the trial ends", async () => {
  await openGuide("expiredCouple");

  expect(screen.getByText("The period")).toBeOnTheScreen();
});
