import { readCoupleState } from "@twotide/dev-backend/testing/readCoupleState";
import { RECORD_ID, ROLE_CASES, ROUTE_CASES } from "@twotide/dev-backend/testing/routeTable";
import { it, TODAY } from "@twotide/dev-backend/testing/serverTest";
import { describe, expect } from "vitest";

const OWNER_TEXT = "first couple only";

const protectedCases = ROUTE_CASES.filter(({ access }) => access !== "public");
const profileCases = protectedCases.filter(({ access }) => access !== "session");
const wrongRoleCases = ROLE_CASES.filter(({ isAllowed }) => !isAllowed);
const allowedCases = ROLE_CASES.filter(({ access, isAllowed }) => isAllowed && access !== "public");

async function createPopulatedCouple(server) {
  const profile = { displayName: OWNER_TEXT };
  const { tracker, partner } = await server.createLinkedCouple({
    tracker: profile,
    partner: profile,
  });
  await tracker.putDayLog(TODAY, { mood: "good", cravings: [OWNER_TEXT] });
  await tracker.putAnniversary({ id: RECORD_ID, month: 5, day: 1, title: OWNER_TEXT });
  await tracker.sendMessage({ id: crypto.randomUUID(), text: OWNER_TEXT });
  await partner.sendMessage({ id: RECORD_ID, text: OWNER_TEXT });
  await partner.markCoachingDone({ id: RECORD_ID, suggestionId: "offerHug" });
  await partner.createPartnerNote({ id: RECORD_ID, date: TODAY, text: OWNER_TEXT });
  return { tracker, partner };
}

describe("the route table", () => {
  it("lists exactly the routes of the app", ({ server }) => {
    const appRoutes = server.app.routes
      .filter(({ path }) => path !== "/*")
      .map(({ method, path }) => `${method} ${path}`);

    expect(new Set(ROUTE_CASES.map(({ route }) => route))).toEqual(new Set(appRoutes));
  });

  it("holds only requests that pass validation", async ({ server }) => {
    const couple = await server.createLinkedCouple();

    for (const { route, role, request } of ROLE_CASES) {
      const { body } = await couple[role].transport(request);

      expect(body.error?.code, route).not.toBe("invalid_request");
    }
  });
});

describe("signed out", () => {
  it.for(protectedCases)("$route answers 401", async ({ request }, { server }) => {
    const response = await server.createTransport()(request);

    expect(response).toMatchObject({ status: 401, body: { error: { code: "session_ended" } } });
  });
});

describe("before the profile exists", () => {
  it.for(profileCases)("$route answers 403", async ({ request }, { server }) => {
    const { token } = await server.signIn("new@example.com");

    const response = await server.createTransport(token)(request);

    expect(response).toMatchObject({ status: 403, body: { error: { code: "account_required" } } });
  });
});

describe("in the wrong role", () => {
  it.for(wrongRoleCases)("$route refuses the $role", async ({ role, request }, { server }) => {
    const couple = await server.createLinkedCouple();

    const response = await couple[role].transport(request);

    expect(response).toMatchObject({ status: 403, body: { error: { code: "wrong_role" } } });
  });
});

describe("as another couple that sends the first couple's record IDs", () => {
  it.for(allowedCases)(
    "$route gives the $role no access",
    async ({ role, request }, { server }) => {
      const owners = await createPopulatedCouple(server);
      const expectedState = await readCoupleState(owners);
      const otherCouple = await server.createLinkedCouple();

      const { status, body } = await otherCouple[role].transport(request);

      expect(status).toBeLessThan(500);
      expect(JSON.stringify(body)).not.toMatch(new RegExp(`${OWNER_TEXT}|offerHug`));
      expect(await readCoupleState(owners)).toEqual(expectedState);
    },
  );
});
