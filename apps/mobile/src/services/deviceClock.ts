import type { DeviceClock } from "@twotide/sync";
import { getCalendars } from "expo-localization";

export const deviceClock: DeviceClock = {
  getNow: () => new Date(),
  getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
};
