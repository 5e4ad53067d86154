import { createApiClient } from "@twotide/contracts";
import { createDevClient } from "@twotide/dev-backend/devClient";

import { createHttpClient } from "../src/services/httpClient";

export const TODAY = "2027-03-24";
export const NOW = `${TODAY}T12:00:00.000Z`;

export const START = { periodFlag: "start" };
export const ONGOING = { periodFlag: "ongoing" };
export const END = { periodFlag: "end" };

export const http = createHttpClient(
  JSON.parse(process.env.TEST_API_URLS)[process.env.JEST_WORKER_ID - 1],
);

export const devClient = createDevClient((request) => http.sendRequest(request, null));

function attachApi(session) {
  return (
    session && {
      ...session,
      api: createApiClient((request) => http.sendRequest(request, session.token)),
    }
  );
}

/** Creates the accounts of a dev scenario. Each is `{ token, user, api }`, or `null`. */
export async function createAccounts(name, options = {}) {
  const { tracker, partner } = await devClient.createScenario({
    name,
    timeZone: "UTC",
    ...options,
  });
  return { tracker: attachApi(tracker), partner: attachApi(partner) };
}

/** Writes logs on the server, as another device would. */
export async function putDayLogs(tracker, changedFieldsByDate) {
  const edits = Object.entries(changedFieldsByDate).map(([date, changedFields]) => ({
    date,
    changedFields,
    editedAt: NOW,
  }));
  await tracker.api.putDayLogBatch({ edits, recordsEpoch: 0 });
}
