import { generateHistory } from "@twotide/dev-backend/seed/generateHistory";
import { it, TODAY } from "@twotide/dev-backend/testing/serverTest";
import {
  addDays,
  analyzeCycles,
  buildSharedDay,
  DEFAULT_CYCLE_SETTINGS,
  DEFAULT_SHARING_SETTINGS,
  MIN_DATE,
} from "@twotide/domain";
import { historyArbitrary } from "@twotide/domain/test/arbitraries";
import fc from "fast-check";
import { expect } from "vitest";

import { EMPTY_EDIT_TIMES } from "../editTimes";
import { loadHistory } from "../loadHistory";
import { createTrackerRow } from "../trackerRow";

const LINK = { linkedAt: MIN_DATE, sharingSettings: DEFAULT_SHARING_SETTINGS };

async function storeAndLoadHistory(server, { dayLogs, cycleSettings, today }) {
  const { repositories } = server.database;
  const { user } = await server.signUpTracker();
  await repositories.dayLog.saveDayLogs(
    user.id,
    dayLogs.map((dayLog, revision) => ({ dayLog, revision, editTimes: EMPTY_EDIT_TIMES })),
  );
  return loadHistory(repositories.history, { ...createTrackerRow(user.id), cycleSettings }, today);
}

function getCurrentCycle(history) {
  return analyzeCycles(history).cycles.at(-1);
}

it("gives the alerts, card and current period of the whole history", async ({ server }) => {
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    const { dayLogs, patternAlerts } = await storeAndLoadHistory(server, history);
    const loadedHistory = { ...history, dayLogs };

    expect(patternAlerts).toEqual(analyzeCycles(history).patternAlerts);
    expect(buildSharedDay({ ...loadedHistory, ...LINK })).toEqual(
      buildSharedDay({ ...history, ...LINK }),
    );
    expect(getCurrentCycle(loadedHistory)?.lastPeriodDate).toBe(
      getCurrentCycle(history)?.lastPeriodDate,
    );
  });

  await fc.assert(property, { seed: 1, numRuns: 100, endOnFailure: true });
});

it.for([
  { usage: "always", lastPeriodFlag: "end" },
  { usage: "never", lastPeriodFlag: "ongoing" },
])(
  "loads less than one of three years for a tracker who $usage taps End",
  async ({ lastPeriodFlag }, { server }) => {
    const allLogs = generateHistory({ today: TODAY, dayCount: 3 * 365, seed: 1 }).map((dayLog) =>
      dayLog.periodFlag === "end" ? { ...dayLog, periodFlag: lastPeriodFlag } : dayLog,
    );
    const history = { dayLogs: allLogs, cycleSettings: DEFAULT_CYCLE_SETTINGS, today: TODAY };

    const { dayLogs } = await storeAndLoadHistory(server, history);

    expect(dayLogs.filter(({ date }) => date < addDays(TODAY, -365))).toEqual([]);
  },
);
