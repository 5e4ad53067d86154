import type { AppDependencies, AppSettings } from "@twotide/backend/dependencies";
import { createLogger } from "@twotide/backend/infra/logger";

import { type AdjustableClock, createAdjustableClock } from "./adjustableClock";
import { createFakes, type Fakes } from "./fakes/createFakes";

export type DevDependencies = AppDependencies & Fakes & { clock: AdjustableClock };

type DevDependencyOptions = {
  clock?: AdjustableClock;
  /** The default logs errors only. */
  logger?: AppDependencies["logger"];
  settings?: Partial<AppSettings>;
  /** Receives each sign-in code that is mailed. */
  printLine?: (line: string) => void;
};

const DEV_SETTINGS: AppSettings = {
  authSecret: "development-only-secret-never-used-in-production",
  trustedProxyCount: 0,
  // Every test and browser preview comes from the same IP address.
  hourlyLimitPerIp: 1_000_000,
};

export function createDevDependencies(
  { repositories, runTransaction }: Pick<AppDependencies, "repositories" | "runTransaction">,
  {
    clock = createAdjustableClock(),
    logger = createLogger().child({}, { level: "error" }),
    settings,
    printLine,
  }: DevDependencyOptions = {},
): DevDependencies {
  return {
    ...createFakes(clock, printLine),
    repositories,
    runTransaction,
    clock,
    logger,
    settings: { ...DEV_SETTINGS, ...settings },
  };
}
