import type { Clock } from "@twotide/domain";

export const systemClock: Clock = { getNow: () => new Date() };
