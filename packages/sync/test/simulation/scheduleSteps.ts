import { ApiError } from "@twotide/contracts";
import { TODAY } from "@twotide/dev-backend/testing/createTestServer";
import { addDays, findDayLog, MINUTE_MS } from "@twotide/domain";
import { vi } from "vitest";

import { getMarker } from "./oracle";

const FIELDS = ["notes", "cravings"];
const RESTRICTION_TARGETS = [...FIELDS, "today"];

function ignoreApiError(error) {
  if (!(error instanceof ApiError)) throw error;
}

async function editLog({ random, oracle, device, stepIndex }) {
  const date = random.drawBoolean(60) ? TODAY : addDays(TODAY, -random.drawInteger(1, 70));
  const field = random.drawItem(FIELDS);
  const marker = `edit ${stepIndex}`;
  const replacedMarker = getMarker(findDayLog(device.getState().dayLogs, date), field);
  const changedFields = field === "notes" ? { notes: marker } : { cravings: [marker] };

  await device.store.editDayLogs([{ date, changedFields }]);

  const { deferral, isKilled } = device;
  oracle.recordEdit({ device, deferral, date, field, marker, replacedMarker, isSaved: !isKilled });
}

async function addRestriction({ random, oracle, device }) {
  const target = random.drawItem(RESTRICTION_TARGETS);
  await (target === "today" ? device.store.hideToday() : device.store.disableSharing(target));
  if (!device.isKilled) oracle.recordRestriction(device, target);
}

function liftRestriction({ random, device: { store } }) {
  const target = random.drawItem(RESTRICTION_TARGETS);
  (target === "today" ? store.unhideToday() : store.enableSharing(target)).catch(ignoreApiError);
}

function deleteRecords({ device }) {
  device.store.deleteRecords().catch(ignoreApiError);
}

export function advanceTime(server, durationMs) {
  server.clock.advanceTime(durationMs);
  vi.advanceTimersByTime(durationMs);
}

const WEIGHTED_STEPS = [
  [120, ({ network }) => network.deliverMessage()],
  [36, editLog],
  [5, addRestriction],
  [6, liftRestriction],
  [1, deleteRecords],
  [5, ({ device }) => device.startDeferral()],
  [8, ({ device }) => device.endDeferral()],
  [5, ({ device }) => void device.store.syncChanges()],
  [8, ({ device, random }) => device.scheduleKill(random.drawInteger(0, 6))],
  [6, ({ server }) => advanceTime(server, MINUTE_MS)],
];

/** Each step appears as often as its weight. */
export const STEPS = WEIGHTED_STEPS.flatMap(([weight, step]) => Array(weight).fill(step));
