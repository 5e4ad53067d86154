import { MAX_REQUEST_BYTES } from "@twotide/contracts";
import { RECORD_ID, ROUTE_CASES } from "@twotide/dev-backend/testing/routeTable";
import { it, NOW } from "@twotide/dev-backend/testing/serverTest";
import fc from "fast-check";
import { describe, expect } from "vitest";

const WRONG_TYPES = [
  undefined,
  null,
  true,
  1,
  "text",
  [],
  [null],
  {},
  JSON.parse('{"__proto__":{}}'),
];
const BAD_NUMBERS = [-1, 0, 0.3, 2 ** 31, 2 ** 53, 1e308];
const BAD_TEXTS = ["", " ", "a\0b", "\ud800", "'; --", "constructor", "x".repeat(20_000)];
const BAD_DATES = [
  "2026-02-30",
  "0000-01-01",
  "1950-01-01",
  "2199-12-31",
  "9999-12-31",
  "today",
  "infinity",
];
const BAD_INSTANTS = [
  "0000-01-01T00:00:00+23:59",
  "9999-12-31T23:59:59-23:59",
  "2026-03-24T24:00:60Z",
];
const BAD_PARAMETERS = [
  ...BAD_NUMBERS,
  ...BAD_DATES,
  "%00",
  "%ED%A0%80",
  "%",
  "NaN",
  RECORD_ID.toUpperCase(),
];
const NESTING_DEPTH = 50_000;
const BAD_BODIES = [
  "",
  "{",
  "\0",
  new Uint8Array([0xff, 0xfe]),
  "[".repeat(NESTING_DEPTH) + "]".repeat(NESTING_DEPTH),
  `${'{"changedFields":'.repeat(NESTING_DEPTH)}1${"}".repeat(NESTING_DEPTH)}`,
];
const CONTENT_TYPES = ["application/json", "multipart/form-data"];

const bodyCases = ROUTE_CASES.filter(({ request }) => request.body);
const writeCases = ROUTE_CASES.filter(({ request }) => request.method !== "GET");
const parameterCases = ROUTE_CASES.filter(
  ({ route, request }) => route.includes(":") || request.path.includes("?"),
);

function listBadValues(validValue) {
  if (typeof validValue === "number") return BAD_NUMBERS;
  if (typeof validValue !== "string") return [];
  if (/^\d{4}-/.test(validValue)) return [...BAD_DATES, ...BAD_INSTANTS];
  return [...BAD_TEXTS, validValue.toUpperCase()];
}

/** Returns copies of `value` in which the value itself or one nested field is replaced. */
function listMutations(value, randomValues) {
  const replacements = [...WRONG_TYPES, ...listBadValues(value), ...randomValues.splice(0, 2)];
  if (typeof value !== "object") return replacements;

  const nestedMutations = Object.keys(value).flatMap((key) =>
    listMutations(value[key], randomValues).map((mutation) =>
      Object.assign(structuredClone(value), { [key]: mutation }),
    ),
  );
  return [...replacements, ...nestedMutations];
}

/** Returns a function that sends raw input as a caller whom the route accepts, and returns the status. */
async function createSender(server, { access, request }) {
  const couple = await server.createLinkedCouple();
  const { token } =
    access === "session"
      ? await server.signIn("new@example.com")
      : (couple[access] ?? couple.tracker);

  return async ({ path = request.path, body, contentType = "application/json" }) => {
    // A 429 would keep the input from the route.
    await server.database.resetRateLimits();
    const headers = { Authorization: `Bearer ${token}`, "Content-Type": contentType };
    const response = await server.app.request(path, { method: request.method, headers, body });
    return response.status;
  };
}

describe("a wrong value in any field", () => {
  it.for(bodyCases)("gives no 5xx on $route", async (routeCase, { server }) => {
    const sendInput = await createSender(server, routeCase);
    const seed = bodyCases.indexOf(routeCase);
    const randomValues = fc.sample(fc.jsonValue({ stringUnit: "binary" }), { seed, numRuns: 100 });

    for (const mutation of listMutations(routeCase.request.body, randomValues)) {
      // Only an edit that is later than the previous one is certain to be stored.
      server.clock.advanceTime(1);
      const body = JSON.stringify(mutation)?.replace(NOW, server.clock.getNow().toISOString());

      expect(await sendInput({ body }), body?.slice(0, 1000)).toBeLessThan(500);
    }
  });
});

describe("a wrong path or query parameter", () => {
  it.for(parameterCases)("gives no 5xx on $route", async (routeCase, { server }) => {
    const sendInput = await createSender(server, routeCase);
    const body = JSON.stringify(routeCase.request.body);

    for (const parameter of BAD_PARAMETERS) {
      const path = routeCase.request.path.replace(/[^/=]+$/, parameter);

      expect(await sendInput({ path, body }), path).toBeLessThan(500);
    }
  });
});

describe("a malformed or deeply nested body", () => {
  it.for(writeCases)("gives no 5xx on $route", async (routeCase, { server }) => {
    const sendInput = await createSender(server, routeCase);

    for (const contentType of CONTENT_TYPES) {
      for (const [index, body] of BAD_BODIES.entries()) {
        expect(await sendInput({ body, contentType }), `${contentType} body ${index}`).toBeLessThan(
          500,
        );
      }
    }
  });
});

describe("an oversized body", () => {
  it.for(bodyCases)("gives 413 on $route", async (routeCase, { server }) => {
    const sendInput = await createSender(server, routeCase);
    const body = JSON.stringify(routeCase.request.body).padEnd(MAX_REQUEST_BYTES + 1);

    expect(await sendInput({ body })).toBe(413);
  });
});
