import type { ApiRequest } from "@twotide/contracts";
import { addDays, type ChangedFields, ROLES, type Role } from "@twotide/domain";

import { NOW, TODAY } from "./createTestServer";

/** `session` needs a token, `user` also a profile, and a role that role. */
type Access = "public" | "session" | "user" | Role;

export type RouteCase = { route: string; access: Access; request: ApiRequest };

/** The client-generated ID in every request that takes one. */
export const RECORD_ID = "abcdef00-0000-4000-8000-000000000001";

/** Part of every free-text value in the requests. */
export const REQUEST_TEXT = "confidential";

const email = `${REQUEST_TEXT}@example.com`;
const changedFields: ChangedFields = {
  periodFlag: "start",
  isOneDayPeriod: false,
  flow: "heavy",
  mood: "overwhelmed",
  symptoms: { migraine: "severe" },
  gyn: { vaginitis: true, notes: REQUEST_TEXT },
  sleepHours: 7,
  sleepQuality: 3,
  cravings: [REQUEST_TEXT],
  exercised: true,
  exerciseType: "custom",
  exerciseCustom: REQUEST_TEXT,
  ovulationTest: "positive",
  notes: REQUEST_TEXT,
  dismissedNote: { field: "notes", text: REQUEST_TEXT },
};
const edit = { changedFields, editedAt: NOW, replacedText: { notes: "", gynNotes: "" } };
const profile = { displayName: REQUEST_TEXT, language: "ko", timeZone: "Asia/Seoul" };
const note = { date: TODAY, text: REQUEST_TEXT };

function defineRoute(
  access: Access,
  method: ApiRequest["method"],
  pathPattern: string,
  body?: object,
): RouteCase {
  const path = pathPattern.replace(":id", RECORD_ID).replace(":date", TODAY);
  return {
    route: `${method} ${pathPattern.split("?")[0]}`,
    access,
    request: { method, path, body },
  };
}

/** One well-formed request for each route. A test compares this table with `app.routes`. */
export const ROUTE_CASES: RouteCase[] = [
  defineRoute("public", "GET", "/health"),
  defineRoute("public", "POST", "/auth/email/start", { email, language: "en" }),
  defineRoute("public", "POST", "/auth/email/verify", { email, code: "000000" }),
  defineRoute("public", "GET", "/auth/providers"),
  defineRoute("public", "POST", "/auth/nonce"),
  defineRoute("public", "POST", "/auth/oauth", {
    provider: "apple",
    nonce: REQUEST_TEXT,
    idToken: REQUEST_TEXT,
    authorizationCode: REQUEST_TEXT,
  }),
  defineRoute("public", "POST", "/auth/oauth", {
    provider: "google",
    nonce: REQUEST_TEXT,
    clientId: REQUEST_TEXT,
    authorizationCode: REQUEST_TEXT,
    codeVerifier: REQUEST_TEXT,
    redirectUri: REQUEST_TEXT,
  }),
  defineRoute("public", "GET", `/auth/oauth/callback?code=${REQUEST_TEXT}`),
  defineRoute("public", "POST", "/auth/oauth/callback"),

  defineRoute("session", "POST", "/account", { ...profile, role: "tracker", hasConsented: true }),
  defineRoute("user", "GET", "/account"),
  defineRoute("user", "PATCH", "/account", { ...profile, theme: "mint" }),
  defineRoute("user", "PUT", "/account/push-token", { pushToken: REQUEST_TEXT }),
  defineRoute("user", "POST", "/subscription", {
    store: "appStore",
    receipt: `dev:yearly:active:${REQUEST_TEXT}`,
  }),

  defineRoute("tracker", "PUT", "/daylogs/:date", { ...edit, recordsEpoch: 0 }),
  defineRoute("tracker", "PUT", "/daylogs", { edits: [{ ...edit, date: TODAY }], recordsEpoch: 0 }),
  defineRoute("tracker", "GET", "/daylogs?sinceRevision=0"),
  defineRoute("tracker", "GET", "/cycle-settings"),
  defineRoute("tracker", "PUT", "/cycle-settings", {
    typicalCycleLength: 33,
    excludedCycleStarts: [TODAY],
    pauseRanges: [{ startDate: addDays(TODAY, -9), endDate: TODAY }],
    editedAt: NOW,
    recordsEpoch: 0,
  }),
  defineRoute("tracker", "PUT", "/anniversaries/:id", { month: 2, day: 29, title: REQUEST_TEXT }),
  defineRoute("tracker", "GET", "/anniversaries"),
  defineRoute("tracker", "DELETE", "/anniversaries/:id"),

  defineRoute("user", "GET", "/shared/today"),
  defineRoute("tracker", "GET", "/sharing"),
  defineRoute("tracker", "PUT", "/sharing", {
    mood: false,
    hideDate: TODAY,
    timeZone: "UTC",
    unhideDate: addDays(TODAY, -1),
  }),
  defineRoute("tracker", "GET", "/link/code"),
  defineRoute("tracker", "POST", "/link/code"),
  defineRoute("partner", "POST", "/link/join", { code: "K7M4QX" }),

  defineRoute("user", "POST", "/messages", {
    id: RECORD_ID,
    text: REQUEST_TEXT,
    openerId: "loveYou",
  }),
  defineRoute("user", "GET", "/messages?beforeId=:id"),
  defineRoute("user", "POST", "/messages/read", { messageId: RECORD_ID }),
  defineRoute("partner", "POST", "/coaching/done", { id: RECORD_ID, suggestionId: "takeChore" }),
  defineRoute("user", "GET", "/coaching/done"),
  defineRoute("partner", "POST", "/notes", { ...note, id: RECORD_ID }),
  defineRoute("partner", "GET", "/notes"),
  defineRoute("partner", "PUT", "/notes/:id", note),
  defineRoute("partner", "DELETE", "/notes/:id"),

  // Last, so that one couple can call the table in order before losing its link and sessions.
  defineRoute("tracker", "DELETE", "/daylogs"),
  defineRoute("user", "POST", "/unlink"),
  defineRoute("session", "POST", "/auth/sign-out-others"),
  defineRoute("session", "DELETE", "/account"),
  defineRoute("session", "POST", "/auth/sign-out"),
];

/** Each route once for every role, with whether that role may call it. */
export const ROLE_CASES = ROUTE_CASES.flatMap((routeCase) =>
  ROLES.map((role) => {
    const requiredRole = ROLES.find((candidate) => candidate === routeCase.access) ?? role;
    return { ...routeCase, role, isAllowed: role === requiredRole };
  }),
);
