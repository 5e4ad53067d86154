import { RECORD_ID, REQUEST_TEXT } from "@twotide/dev-backend/testing/routeTable";
import { it } from "@twotide/dev-backend/testing/serverTest";
import { expect, vi } from "vitest";

// test/system/logPrivacy.test.ts covers every route and failing queries, on a process's output.

async function rejectWithArguments(...values) {
  throw new Error(`Refused: ${JSON.stringify(values)}`);
}

function expectErrorWithoutRequestText(logLines) {
  expect(logLines.join("")).toContain("errorName");
  expect(logLines.join("")).not.toContain(REQUEST_TEXT);
}

it("logs no address when the mail server's error quotes it", async ({ server }) => {
  vi.spyOn(server.fakes.mailSender, "sendMail").mockImplementation(rejectWithArguments);
  const request = { email: `${REQUEST_TEXT}@example.com`, language: "en" };

  await expect(server.createClient().startEmailSignIn(request)).rejects.toThrow();

  expectErrorWithoutRequestText(server.logLines);
});

it("logs no push token when the push sender's error quotes it", async ({ server }) => {
  vi.spyOn(server.fakes.pushSender, "sendNotification").mockImplementation(rejectWithArguments);
  const { tracker, partner } = await server.createLinkedCouple();
  await tracker.putPushToken(REQUEST_TEXT);

  await partner.sendMessage({ id: RECORD_ID, text: REQUEST_TEXT });

  await vi.waitFor(() => expectErrorWithoutRequestText(server.logLines), { timeout: 10_000 });
});

it("logs no receipt when the store's error quotes it", async ({ server }) => {
  vi.spyOn(server.fakes.purchaseVerifier, "verifyReceipt").mockImplementation(rejectWithArguments);
  const tracker = await server.signUpTracker();

  await expect(
    tracker.submitReceipt({ store: "appStore", receipt: REQUEST_TEXT }),
  ).rejects.toThrow();

  expectErrorWithoutRequestText(server.logLines);
});
