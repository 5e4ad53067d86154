import { screen, waitFor } from "@testing-library/react-native";

import { launchSignedIn, openTab, pressButton } from "../../../../test/launchApp";
import { createAccounts } from "../../../../test/testApi";

function groupCode(code) {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}

async function openInvitation() {
  const { tracker } = await createAccounts("emptyTracker");
  const { code } = await tracker.api.createLinkCode();
  const phone = await launchSignedIn(tracker);
  await openTab("Partner");
  await screen.findByText(groupCode(code));
  return { tracker, phone, code };
}

it("says how long the code works", async () => {
  await openInvitation();

  expect(screen.getByText("Works once · expires in 60 minutes")).toBeOnTheScreen();
});

it("copies the code", async () => {
  const { phone, code } = await openInvitation();

  await pressButton(/^Copy code/);

  expect(phone.services.device.copyText).toHaveBeenCalledWith(code);
});

it("shares a text that starts with the code", async () => {
  const { phone, code } = await openInvitation();

  await pressButton("Share code");

  expect(phone.services.device.shareText).toHaveBeenCalledWith(expect.stringMatching(`^${code} `));
});

it("replaces the code with a new one", async () => {
  const { tracker, code } = await openInvitation();

  await pressButton("New code");

  await waitFor(() => expect(screen.queryByText(groupCode(code))).not.toBeOnTheScreen());
  const { linkCode } = await tracker.api.getPendingLink();
  expect(screen.getByText(groupCode(linkCode.code))).toBeOnTheScreen();
});

it("stops showing an expired code", async () => {
  const { phone, code } = await openInvitation();
  phone.now = "2027-03-24T13:05:00.000Z";

  await phone.resumeApp();

  expect(await screen.findByText("Your last code has expired.")).toBeOnTheScreen();
  expect(screen.queryByText(groupCode(code))).not.toBeOnTheScreen();
});

it("says that a new code needs a connection", async () => {
  const { phone } = await openInvitation();
  phone.isOnline = false;

  await pressButton("New code");

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

it("notices the partner's join without a tap", async () => {
  const { code } = await openInvitation();
  const { partner } = await createAccounts("unlinkedPartner");

  await partner.api.joinLink(code);

  expect(await screen.findByText("Linked since March 24")).toBeOnTheScreen();
});

it("tells an expired tracker when sharing starts, then creates a code", async () => {
  const { tracker } = await createAccounts("expiredCouple");
  await tracker.api.endLink();
  await launchSignedIn(tracker);
  await openTab("Partner");
  await screen.findByText(/Sharing starts when either of you subscribes/);

  await pressButton("Create a code");

  expect(await screen.findByText("Share code")).toBeOnTheScreen();
});
