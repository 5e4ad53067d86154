import { expect } from "vitest";

import { it, TODAY } from "./support/syncTest";
import { createSyncedDevice } from "./support/testDevice";

const IMPORTED_CHANGES = [{ date: TODAY, changedFields: { mood: "down", sleepHours: 7 } }];

it("keeps a value from another device that the importing device has not pulled", async ({
  server,
  tracker,
  device,
}) => {
  const secondDevice = await createSyncedDevice(server, tracker);
  await secondDevice.editDayLog(TODAY, { mood: "anxious" });
  await secondDevice.syncOnline();

  await device.store.importDayLogs(IMPORTED_CHANGES);
  await device.syncOnline();

  expect(device.getState().dayLogs).toMatchObject([{ mood: "anxious", sleepHours: 7 }]);
});

it("fills a field that was cleared before the import", async ({ tracker, device }) => {
  await device.editDayLog(TODAY, { mood: "good" });
  await device.editDayLog(TODAY, { mood: null });
  await device.syncOnline();

  await device.store.importDayLogs(IMPORTED_CHANGES);
  await device.syncOnline();

  expect((await tracker.getDayLogs()).dayLogs).toMatchObject([{ mood: "down" }]);
});
