import { screen } from "@testing-library/react-native";
import { createI18n } from "@twotide/i18n";

import { launchSignedIn, pressButton, typeText } from "../../../../test/launchApp";
import { createAccounts, devClient } from "../../../../test/testApi";

const AFTER_CODE_EXPIRY = "2027-03-24T13:01:00.000Z";
const REFUSAL_MESSAGE = /^That code is wrong, expired or already used/;

async function launchWithInvitation() {
  const { tracker } = await createAccounts("emptyTracker");
  const { partner } = await createAccounts("unlinkedPartner");
  const { code } = await tracker.api.createLinkCode();
  return { code, phone: await launchSignedIn(partner) };
}

async function submitCode(text) {
  await typeText("Invitation code", text);
  await pressButton("Link");
}

describe("a valid code", () => {
  it("shows the tracker's first name", async () => {
    const { code } = await launchWithInvitation();

    await submitCode(code);

    expect(await screen.findByText("You’re linked with Mina")).toBeOnTheScreen();
  });

  it("links to an expired tracker, with sharing paused", async () => {
    const { tracker, partner } = await createAccounts("expiredCouple");
    await tracker.api.endLink();
    await launchSignedIn(partner);

    await submitCode((await tracker.api.createLinkCode()).code);
    await pressButton("Continue");

    expect(await screen.findByText("Sharing is paused")).toBeOnTheScreen();
  });
});

describe("the code field", () => {
  it.each([
    ["lower case with a space", "k7m 4qx"],
    ["a pasted invitation", createI18n("en").t("sharing:invitation.shareText", { code: "K7M4QX" })],
  ])("reads the code from %s", async (_, text) => {
    await launchWithInvitation();

    await typeText("Invitation code", text);

    expect(screen.getByLabelText("Invitation code")).toHaveDisplayValue("K7M4QX");
  });

  it("replaces a refused code with one that is pasted after it", async () => {
    await launchWithInvitation();
    await submitCode("000000");
    await screen.findByText(REFUSAL_MESSAGE);

    await typeText("Invitation code", "000000K7M4QX");

    expect(screen.getByLabelText("Invitation code")).toHaveDisplayValue("K7M4QX");
  });
});

describe("the same message explains", () => {
  it("a wrong code", async () => {
    await launchWithInvitation();

    await submitCode("000000");

    expect(await screen.findByText(REFUSAL_MESSAGE)).toBeOnTheScreen();
  });

  it("an expired code", async () => {
    const { code } = await launchWithInvitation();
    await devClient.setClock(AFTER_CODE_EXPIRY);

    await submitCode(code);

    expect(await screen.findByText(REFUSAL_MESSAGE)).toBeOnTheScreen();
  });

  it("a used code", async () => {
    const { code } = await launchWithInvitation();
    const { partner: otherPartner } = await createAccounts("unlinkedPartner");
    await otherPartner.api.joinLink(code);

    await submitCode(code);

    expect(await screen.findByText(REFUSAL_MESSAGE)).toBeOnTheScreen();
  });
});

it("says that linking needs a connection", async () => {
  const { code, phone } = await launchWithInvitation();
  phone.isOnline = false;

  await submitCode(code);

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});
