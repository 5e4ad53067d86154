import { findDayLog } from "@twotide/domain";
import { expect } from "vitest";

import { getRoute } from "../support/testDevice";
import { REQUEST_TIMEOUT_MS } from "./simulatedNetwork";

/** Each simulated edit writes a unique marker to `notes` or `cravings`. */
export function getMarker(dayLog, field) {
  return field === "notes" ? dayLog?.notes : dayLog?.cravings?.[0];
}

function listLiftedTargets({ unhideDate, ...switches }) {
  return unhideDate ? ["today"] : Object.keys(switches).filter((key) => switches[key] === true);
}

/** Records what the user did and what the server received, and checks the outcome against both. */
export function createOracle(clock) {
  const edits = [];
  const deletions = [];
  let restrictions = [];

  /** A device measures its clock skew only to within the duration of a request. */
  function getUncertaintyMs({ device }) {
    return device.clockSkewMs === 0 ? 0 : REQUEST_TIMEOUT_MS;
  }

  function isDeleted(edit) {
    return deletions.some(({ sentAtMs }) => edit.createdAtMs < sentAtMs - getUncertaintyMs(edit));
  }

  /** Returns true if `edit` was stored and certainly made after every deletion. */
  function isDurable(edit) {
    const earliestTimeMs = edit.createdAtMs - getUncertaintyMs(edit);
    return edit.isSaved && deletions.every(({ handledAtMs }) => earliestTimeMs > handledAtMs);
  }

  function listReplacements(edit) {
    return edits.filter(({ replacedMarker }) => replacedMarker === edit.marker);
  }

  function isCorrected(edit) {
    const replacements = listReplacements(edit).filter(({ isSaved }) => isSaved);
    return (
      edit.deferral !== null && replacements.some(({ deferral }) => deferral === edit.deferral)
    );
  }

  function isRestricted(edit) {
    return restrictions.some(
      ({ device, target, createdAtMs }) =>
        device === edit.device &&
        [edit.field, "today"].includes(target) &&
        createdAtMs < edit.createdAtMs,
    );
  }

  function assertEditOutcome(edit, dayLog) {
    const finalMarker = getMarker(dayLog, edit.field);
    const keptMarkers = [finalMarker, ...(dayLog?.conflictingNotes ?? []).map(({ text }) => text)];
    const replacements = listReplacements(edit);

    if (isDeleted(edit))
      expect(keptMarkers, "A deleted record returned").not.toContain(edit.marker);
    if (replacements.some(isDurable)) {
      expect(finalMarker, "An edit lost to the value that it replaced").not.toBe(edit.marker);
    }
    if (!isDurable(edit) || replacements.length > 0) return;
    // A concurrent edit may win the field, but a losing note is kept as a conflict.
    if (edit.field === "notes") expect(keptMarkers, "A saved note was lost").toContain(edit.marker);
    else expect(finalMarker, "A saved edit was lost").toBeDefined();
  }

  return {
    recordEdit: (edit) => edits.push({ ...edit, createdAtMs: clock.getNow().getTime() }),
    recordRestriction: (device, target) => {
      restrictions.push({ device, target, createdAtMs: clock.getNow().getTime() });
    },
    recordRequest: ({ request, sentAtMs }) => {
      if (getRoute(request) === "DELETE /daylogs") {
        deletions.push({ sentAtMs, handledAtMs: clock.getNow().getTime() });
      }
      if (getRoute(request) === "PUT /sharing") {
        const liftedTargets = listLiftedTargets(request.body);
        restrictions = restrictions.filter(({ target }) => !liftedTargets.includes(target));
      }
    },
    assertSharedDay: (sharedDay) => {
      for (const edit of edits.filter(
        ({ field, marker }) => getMarker(sharedDay, field) === marker,
      )) {
        expect(isRestricted(edit), "A log overtook an earlier restriction").toBe(false);
        expect(isCorrected(edit), "A corrected value reached the partner").toBe(false);
      }
    },
    assertDayLogs: (dayLogs) => {
      for (const edit of edits) assertEditOutcome(edit, findDayLog(dayLogs, edit.date));
    },
  };
}
