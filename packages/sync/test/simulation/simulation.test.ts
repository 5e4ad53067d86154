import { setImmediate as flushMicrotasks } from "node:timers/promises";

import { createRandom } from "@twotide/dev-backend/seed/random";
import { HOUR_MS, isDayLogEmpty } from "@twotide/domain";
import { expect, vi } from "vitest";

import { it } from "../support/syncTest";
import { createOracle } from "./oracle";
import { advanceTime, STEPS } from "./scheduleSteps";
import { createSimulatedDevice } from "./simulatedDevice";
import { createSimulatedNetwork } from "./simulatedNetwork";

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 30);
const SEEDS = Array.from({ length: SCHEDULE_COUNT }, (_, index) => index + 1);
const STEP_COUNT = 300;
const STEP_DURATION_MS = 250;
const CLOCK_SKEWS_MS = [0, 0, -6 * HOUR_MS, -40_000, 40_000, 6 * HOUR_MS];

async function createSimulation(seed, { server, tracker, partner }) {
  const random = createRandom(seed);
  const oracle = createOracle(server.clock);
  await tracker.putSharing({ notes: true });

  async function handleRequest(message) {
    const response = await tracker.transport(message.request);
    oracle.recordRequest(message);
    if (message.request.method !== "GET") {
      oracle.assertSharedDay((await partner.getSharedToday()).sharedDay);
    }
    return response;
  }

  const network = createSimulatedNetwork({ random, clock: server.clock, handleRequest });
  const devices = await Promise.all(
    [random.drawItem(CLOCK_SKEWS_MS), random.drawItem(CLOCK_SKEWS_MS)].map((clockSkewMs) =>
      createSimulatedDevice({ server, tracker, network, clockSkewMs }),
    ),
  );
  return { server, random, oracle, network, devices };
}

async function settleDevices({ devices }) {
  await flushMicrotasks();
  for (const device of devices) await device.restartIfStopped();
  await flushMicrotasks();
}

async function runSteps(simulation) {
  const { server, random, network, devices } = simulation;
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    advanceTime(server, STEP_DURATION_MS);
    network.expireRequests();
    const runStep = random.drawItem(STEPS);
    await runStep({ ...simulation, stepIndex, device: random.drawItem(devices) });
    await settleDevices(simulation);
  }
}

/** Delivers every message and fires every retry timer. */
async function drainNetwork(simulation) {
  const { network } = simulation;
  await settleDevices(simulation);
  while (!network.isIdle() || vi.getTimerCount() > 0) {
    vi.runOnlyPendingTimers();
    await network.deliverMessage();
    await settleDevices(simulation);
  }
}

async function syncWithoutFaults(simulation) {
  const { network, devices } = simulation;
  network.hasFaults = false;
  for (const device of devices) {
    device.cancelKill();
    device.endDeferral();
  }
  await drainNetwork(simulation);
  for (const device of devices) void device.store.syncChanges();
  await drainNetwork(simulation);
}

it.for(SEEDS)(
  "converges without a loss or a leak in schedule %i",
  async (seed, { server, tracker, partner }) => {
    // Constant backoff jitter makes a seed reproducible.
    vi.spyOn(Math, "random").mockReturnValue(0);
    const simulation = await createSimulation(seed, { server, tracker, partner });

    await runSteps(simulation);
    await syncWithoutFaults(simulation);

    const dayLogs = (await tracker.getDayLogs()).dayLogs
      .filter((dayLog) => !isDayLogEmpty(dayLog))
      .sort((left, right) => left.date.localeCompare(right.date));
    const sharingSettings = await tracker.getSharing();
    simulation.oracle.assertDayLogs(dayLogs);
    for (const device of simulation.devices) {
      expect(device.getState(), "A device differs from the server").toMatchObject({
        dayLogs,
        sharingSettings,
        pendingEditCount: 0,
        rejectedEdits: [],
      });
    }
  },
);
