import { screen, waitFor } from "@testing-library/react-native";
import { ApiError } from "@twotide/contracts";

import { createTestPhone } from "../../../test/createTestPhone";
import { launchApp, pressButton, pressLabel, restartApp, typeText } from "../../../test/launchApp";
import { launchTracker } from "../../../test/launchTracker";
import { createAccounts, devClient, TODAY } from "../../../test/testApi";
import { openCodeScreen } from "../../components/auth/test/signInHelpers";
import { DEVICE_STORAGE_KEY } from "../deviceStore";

const DAMAGED_DATA_TITLE = "Some saved data can’t be read";

function launchWithLoggedMood() {
  return launchTracker({ dayLogs: { [TODAY]: { mood: "drained" } } });
}

/** Leaves a period start in the queue when the server ends the session. */
async function endSessionWithQueuedStart() {
  const { tracker, phone } = await launchWithLoggedMood();
  phone.isOnline = false;
  await pressLabel("Start");
  await tracker.api.signOut();
  await phone.restoreConnection();
  await waitFor(() => expect(phone.token).toBeNull());
  return { tracker, phone };
}

async function signInByEmail({ user }) {
  await devClient.setClock(`${TODAY}T12:05:00Z`); // Past the resend cooldown of the signup.
  await typeText("Sign-in code", await openCodeScreen(user.email));
}

async function restartWithTruncatedValue(phone, keySuffix) {
  await screen.unmountAsync();
  const key = [...phone.storedValues.keys()].find((storedKey) => storedKey.endsWith(keySuffix));
  phone.storedValues.set(key, phone.storedValues.get(key).slice(0, 30));
  const valuesBeforeLaunch = new Map(phone.storedValues);
  await launchApp(phone);
  return valuesBeforeLaunch;
}

describe("a session that the server ended", () => {
  it("leaves no synced record on the phone", async () => {
    const { phone } = await endSessionWithQueuedStart();

    expect(phone.getStoredText()).not.toContain("drained");
  });

  it("keeps the queued edit for the same user's next sign-in", async () => {
    const { tracker } = await endSessionWithQueuedStart();

    await signInByEmail(tracker);

    expect(await screen.findByText("Next in 28 days · Apr 21")).toBeOnTheScreen();
  });

  it("shows a second account nothing of the first", async () => {
    await endSessionWithQueuedStart();
    const { tracker: secondTracker } = await createAccounts("emptyTracker");

    await signInByEmail(secondTracker);

    expect(await screen.findByText("Tap Start on your first day")).toBeOnTheScreen();
    expect(screen.queryByText("Drained")).not.toBeOnTheScreen();
  });
});

it("opens to Home with no network", async () => {
  const { phone } = await launchWithLoggedMood();
  phone.isOnline = false;

  await restartApp(phone);

  expect(screen.getByText("Drained")).toBeOnTheScreen();
});

it("offers a retry when the account cannot be downloaded after sign-in", async () => {
  const { tracker } = await createAccounts("emptyTracker");
  const phone = await launchApp();
  const stopIntercepting = phone.interceptRequests("GET /account", () =>
    Promise.reject(new ApiError(null)),
  );
  await signInByEmail(tracker);
  await screen.findByText("Try again");
  stopIntercepting();

  await pressButton("Try again");

  expect(await screen.findByRole("tab", { name: "Today" })).toBeOnTheScreen();
});

it("stays signed in when a proxy answers 401", async () => {
  const { phone } = await launchWithLoggedMood();
  jest
    .spyOn(phone.services.http, "sendRequest")
    .mockResolvedValue({ status: 401, body: "<html>Log in</html>" });

  await pressLabel("Start");

  expect(await screen.findByText("1 change saved on this phone")).toBeOnTheScreen();
});

it("deletes a token that survived a reinstall", async () => {
  const phone = createTestPhone();
  phone.token = "token-of-an-earlier-install";

  await launchApp(phone);

  expect(phone.token).toBeNull();
});

describe.each(["snapshot/logs/2027-03", DEVICE_STORAGE_KEY])("a truncated %s", (keySuffix) => {
  it("shows an error and overwrites nothing", async () => {
    const { phone } = await launchWithLoggedMood();

    const valuesBeforeLaunch = await restartWithTruncatedValue(phone, keySuffix);

    expect(screen.getByText(DAMAGED_DATA_TITLE)).toBeOnTheScreen();
    expect(phone.storedValues).toEqual(valuesBeforeLaunch);
  });
});

it("downloads the records again after repairing truncated logs", async () => {
  const { phone } = await launchWithLoggedMood();
  await restartWithTruncatedValue(phone, "snapshot/logs/2027-03");

  await pressButton("Repair");

  expect(await screen.findByText("Drained")).toBeOnTheScreen();
});

it("asks for a new sign-in after repairing truncated device settings", async () => {
  const { phone } = await launchWithLoggedMood();
  await restartWithTruncatedValue(phone, DEVICE_STORAGE_KEY);

  await pressButton("Repair");

  expect(await screen.findByText("Continue with email")).toBeOnTheScreen();
});

it("recovers from a render error", async () => {
  const reportError = jest.spyOn(console, "error").mockImplementation(() => undefined);
  const renderHeader = jest
    .spyOn(require("../../components/common/TabHeader"), "TabHeader")
    .mockImplementation(() => {
      throw new Error("Render failed");
    });
  await launchWithLoggedMood();
  renderHeader.mockRestore();
  reportError.mockRestore();

  await pressButton("Reopen Twotide");

  expect(await screen.findByText("Drained")).toBeOnTheScreen();
});
