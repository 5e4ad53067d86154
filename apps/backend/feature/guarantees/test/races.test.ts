import { setTimeout } from "node:timers/promises";

import { wrapRepositoryMethods } from "@twotide/dev-backend/database/wrapRepositoryMethods";
import { it, NOW, TODAY } from "@twotide/dev-backend/testing/serverTest";
import { addDays, DAY_MS } from "@twotide/domain";
import { describe, expect } from "vitest";

const FORBIDDEN_MOOD = "overwhelmed";
// How long a paused transaction lets the other request run. A correct server passes with any value.
const PAUSE_MS = 25;

const RESTRICTIONS = [
  {
    name: "a switch-off",
    role: "tracker",
    restrictSharing: (api) => api.putSharing({ mood: false }),
  },
  {
    name: "a hide",
    role: "tracker",
    restrictSharing: (api) => api.putSharing({ hideDate: TODAY, timeZone: "UTC" }),
  },
  { name: "the tracker's unlink", role: "tracker", restrictSharing: (api) => api.endLink() },
  { name: "the partner's unlink", role: "partner", restrictSharing: (api) => api.endLink() },
];

function writeMood(api) {
  return api.putDayLog(TODAY, {
    changedFields: { mood: FORBIDDEN_MOOD },
    editedAt: NOW,
    recordsEpoch: 0,
  });
}

/**
 * Calls `runRace(interleaveRequests)` once for each repository call in the first request's
 * transaction. `interleaveRequests` starts the second request right after that call.
 */
async function forEachInterleaving(server, runRace) {
  let pauseIndex = 0;
  let callCount = 0;

  async function interleaveRequests([firstUser, sendFirst], [secondUser, sendSecond]) {
    let secondResults = Promise.resolve([]);
    callCount = 0;

    async function interceptCall(callMethod) {
      const result = await callMethod();
      if (callCount++ === pauseIndex) {
        secondResults = Promise.allSettled([sendSecond(server.createClient(secondUser.token))]);
        await Promise.race([secondResults, setTimeout(PAUSE_MS)]);
      }
      return result;
    }

    const pausingApi = server.overrideDependencies({
      runTransaction: (operation) =>
        server.database.runTransaction((repositories) =>
          operation(wrapRepositoryMethods(repositories, interceptCall)),
        ),
    });
    const firstResults = await Promise.allSettled([
      sendFirst(pausingApi.createClient(firstUser.token)),
    ]);
    return [...firstResults, ...(await secondResults)].map(
      ({ status, reason }) => reason?.body?.error.code ?? status,
    );
  }

  do {
    await runRace(interleaveRequests);
  } while (++pauseIndex < callCount);
}

async function expectNoForbiddenMood(server, partner) {
  const { sharedDays } = await server.database.readTables();
  const response = await partner.transport({ method: "GET", path: "/shared/today" });

  expect(JSON.stringify({ sharedDays, response })).not.toContain(FORBIDDEN_MOOD);
}

describe.for(RESTRICTIONS)(
  "$name leaves no forbidden field stored or served",
  ({ role, restrictSharing }) => {
    it("when it arrives during a log write", async ({ server }) => {
      await forEachInterleaving(server, async (interleaveRequests) => {
        const couple = await server.createLinkedCouple();

        const outcomes = await interleaveRequests(
          [couple.tracker, writeMood],
          [couple[role], restrictSharing],
        );

        expect(outcomes).toEqual(["fulfilled", "fulfilled"]);
        await expectNoForbiddenMood(server, couple.partner);
      });
    });

    it("when a log write arrives during it", async ({ server }) => {
      await forEachInterleaving(server, async (interleaveRequests) => {
        const couple = await server.createLinkedCouple();

        const outcomes = await interleaveRequests(
          [couple[role], restrictSharing],
          [couple.tracker, writeMood],
        );

        expect(outcomes).toEqual(["fulfilled", "fulfilled"]);
        await expectNoForbiddenMood(server, couple.partner);
      });
    });

    it("when it arrives while the first read of the day rebuilds the card", async ({ server }) => {
      await forEachInterleaving(server, async (interleaveRequests) => {
        server.clock.setNow(addDays(TODAY, -1));
        const couple = await server.createLinkedCouple();
        await couple.tracker.putDayLog(TODAY, { mood: FORBIDDEN_MOOD });
        server.clock.advanceTime(DAY_MS);

        const [, restrictionOutcome] = await interleaveRequests(
          [couple.partner, (api) => api.getSharedToday()],
          [couple[role], restrictSharing],
        );

        expect(restrictionOutcome).toBe("fulfilled");
        await expectNoForbiddenMood(server, couple.partner);
      });
    });
  },
);

it("links one of two partners who race for one code", async ({ server }) => {
  await forEachInterleaving(server, async (interleaveRequests) => {
    const tracker = await server.signUpTracker();
    const partners = [await server.signUpPartner(), await server.signUpPartner()];
    const { code } = await tracker.createLinkCode();

    const outcomes = await interleaveRequests(
      ...partners.map((partner) => [partner, (api) => api.joinLink(code)]),
    );

    const accounts = await Promise.all(partners.map((partner) => partner.getAccount()));
    expect(outcomes.sort()).toEqual(["fulfilled", "invalid_code"]);
    expect(accounts.filter(({ link }) => link)).toHaveLength(1);
  });
});

it("links a partner once who enters two codes at the same time", async ({ server }) => {
  await forEachInterleaving(server, async (interleaveRequests) => {
    const partner = await server.signUpPartner();
    const trackers = [await server.signUpTracker(), await server.signUpTracker()];
    const linkCodes = await Promise.all(trackers.map((tracker) => tracker.createLinkCode()));

    const outcomes = await interleaveRequests(
      ...linkCodes.map(({ code }) => [partner, (api) => api.joinLink(code)]),
    );

    expect(outcomes.sort()).toEqual(["already_linked", "fulfilled"]);
  });
});

it("keeps no message that races an unlink", async ({ server }) => {
  await forEachInterleaving(server, async (interleaveRequests) => {
    const { tracker, partner } = await server.createLinkedCouple();
    const message = { id: crypto.randomUUID(), text: "On my way" };

    await interleaveRequests(
      [tracker, (api) => api.endLink()],
      [partner, (api) => api.sendMessage(message)],
    );

    expect(await server.database.readTables()).toHaveProperty("messages", []);
  });
});

it("refuses a signup that races the deletion of its account", async ({ server }) => {
  const profile = { role: "partner", displayName: "Jun", language: "en", timeZone: "UTC" };

  await forEachInterleaving(server, async (interleaveRequests) => {
    const session = await server.signIn("jun@example.com");

    const outcomes = await interleaveRequests(
      [session, (api) => api.deleteAccount()],
      [session, (api) => api.createAccount(profile)],
    );

    expect(outcomes).toEqual(["fulfilled", "session_ended"]);
  });
});
