import { randomUUID } from "node:crypto";

import { it, TODAY } from "@twotide/dev-backend/testing/serverTest";
import { type Couple, linkCouple } from "@twotide/dev-backend/users/createUserFactory";
import { DAY_MS } from "@twotide/domain";
import { describe, expect, vi } from "vitest";

import { expectRefusal } from "../../../test/expectRefusal";
import { grantSubscription } from "../subscriptionUsecase";

const TRIAL_MS = 7 * DAY_MS;
const RECEIPT = { store: "appStore", receipt: "dev:yearly:active:1" } as const;

const PAID_CALLS: Record<string, (couple: Couple) => Promise<unknown>> = {
  "the card": ({ partner }) => partner.getSharedToday(),
  "the card preview": ({ tracker }) => tracker.getSharedToday(),
  "the thread": ({ partner }) => partner.getMessages(),
  sending: ({ tracker }) => tracker.sendMessage({ id: randomUUID(), text: "Hello" }),
  "coaching records": ({ tracker }) => tracker.getCoachingRecords(),
  coaching: ({ partner }) => partner.markCoachingDone({ id: randomUUID(), suggestionId: "tea" }),
};

const FREE_CALLS: typeof PAID_CALLS = {
  logging: ({ tracker }) => tracker.putDayLog(TODAY, { mood: "good" }),
  "reading logs": ({ tracker }) => tracker.getDayLogs(),
  "switching off": ({ tracker }) => tracker.putSharing({ mood: false }),
  hiding: ({ tracker }) => tracker.putSharing({ hideDate: TODAY, timeZone: "UTC" }),
  "unlinking and linking": (couple) => couple.tracker.endLink().then(() => linkCouple(couple)),
  "deleting records": ({ tracker }) => tracker.deleteRecords(),
  "deleting the account": ({ tracker }) => tracker.deleteAccount(),
  "partner notes": ({ partner }) => partner.getPartnerNotes(),
};

describe("entitlement", () => {
  it.for(Object.entries(PAID_CALLS))(
    "acceptance check 11: expiry locks %s",
    async ([, call], { server }) => {
      const couple = await server.createLinkedCouple();
      server.clock.advanceTime(TRIAL_MS);

      await expectRefusal(call(couple), "subscription_required");
    },
  );

  it.for(Object.entries(FREE_CALLS))(
    "acceptance check 11: expiry allows %s",
    async ([, call], { server }) => {
      const couple = await server.createLinkedCouple();
      server.clock.advanceTime(TRIAL_MS);

      expect(await Promise.allSettled([call(couple)])).toMatchObject([{ status: "fulfilled" }]);
    },
  );

  it.for(["tracker", "partner"] as const)(
    "resumes sharing when the %s subscribes",
    async (buyer, { server }) => {
      const couple = await server.createLinkedCouple();
      server.clock.advanceTime(TRIAL_MS);
      await couple.tracker.putDayLog("2026-03-31", { mood: "good" });

      await couple[buyer].submitReceipt(RECEIPT);

      expect((await couple.partner.getSharedToday()).sharedDay).toEqual({ mood: "good" });
    },
  );

  it("leaves a subscription with its buyer after an unlink", async ({ server }) => {
    const { tracker, partner } = await server.createLinkedCouple();
    await partner.submitReceipt(RECEIPT);
    server.clock.advanceTime(TRIAL_MS);

    await tracker.endLink();

    expect((await partner.getAccount()).entitlement.status).toBe("active");
    expect((await tracker.getAccount()).entitlement.status).toBe("expired");
  });
});

describe("receipts", () => {
  it("refuses a claimed status and expiry", async ({ server }) => {
    const { transport } = await server.signUpTracker();
    const body = { ...RECEIPT, status: "active", expiresAt: "2099-01-01T00:00:00Z" };

    expect((await transport({ method: "POST", path: "/subscription", body })).status).toBe(400);
  });

  it("refuses a receipt that the store refuses", async ({ server }) => {
    const tracker = await server.signUpTracker();

    await expectRefusal(
      tracker.submitReceipt({ ...RECEIPT, receipt: "forged" }),
      "invalid_receipt",
    );
  });

  it("refuses every receipt when it has no verifier", async ({ server }) => {
    const tracker = await server
      .overrideDependencies({ purchaseVerifier: undefined })
      .signUpTracker();

    await expectRefusal(tracker.submitReceipt(RECEIPT), "invalid_receipt");
  });

  it("answers 503 when the store is unreachable", async ({ server }) => {
    const tracker = await server.signUpTracker();
    vi.spyOn(server.fakes.purchaseVerifier, "verifyReceipt").mockRejectedValue(new Error());

    await expectRefusal(tracker.submitReceipt(RECEIPT), "service_unavailable");
  });

  it("refuses a store subscription that another account holds", async ({ server }) => {
    const { tracker, partner } = await server.createLinkedCouple();
    await tracker.submitReceipt(RECEIPT);

    await expectRefusal(partner.submitReceipt(RECEIPT), "receipt_in_use");
  });

  it.for([
    { relation: "the same", receipt: "dev:yearly:expired:1", expectedStatus: "expired" },
    { relation: "an earlier", receipt: "dev:yearly:expired:0", expectedStatus: "active" },
  ])(
    "is $expectedStatus after an expired receipt of $relation subscription",
    async ({ receipt, expectedStatus }, { server }) => {
      const partner = await server.signUpPartner();
      await partner.submitReceipt(RECEIPT);

      expect((await partner.submitReceipt({ ...RECEIPT, receipt })).status).toBe(expectedStatus);
    },
  );
});

describe("operator grants", () => {
  it("adds each grant to the remaining time", async ({ server }) => {
    const tracker = await server.signUpTracker({ email: "mina@example.com" });

    await grantSubscription(server.dependencies, "mina@example.com", "monthly");
    await grantSubscription(server.dependencies, "mina@example.com", "monthly");

    expect((await tracker.getAccount()).entitlement).toMatchObject({
      status: "active",
      expiresAt: "2026-05-25T12:00:00.000Z",
    });
  });

  it("grants nothing to an unknown address", async ({ server }) => {
    expect(await grantSubscription(server.dependencies, "mina@example.com", "yearly")).toBeNull();
  });
});
