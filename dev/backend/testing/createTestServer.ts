import type { AppDependencies, AppSettings } from "@twotide/backend/dependencies";
import { createLogger } from "@twotide/backend/infra/logger";

import { type AdjustableClock, createAdjustableClock } from "../adjustableClock";
import { dropDatabase } from "../database/databaseAdmin";
import { generateScratchDatabaseUrl } from "../database/databaseUrl";
import type { DevDatabase } from "../database/devDatabase";
import { openPostgresDatabase } from "../database/openPostgresDatabase";
import { createDevDependencies, type DevDependencies } from "../devDependencies";
import type { Fakes } from "../fakes/createFakes";
import { createMemoryDatabase } from "../memory/createMemoryDatabase";
import { createInProcessApi, type InProcessApi } from "../users/createInProcessApi";

export const TODAY = "2026-03-24";
export const NOW = `${TODAY}T12:00:00.000Z`;

export type RepositoryKind = "postgres" | "memory";

export type TestServer = InProcessApi & {
  /** Stands still at `NOW` until a test moves it. */
  clock: AdjustableClock;
  fakes: Fakes;
  dependencies: DevDependencies;
  database: DevDatabase;
  /** Everything that the server has logged, one JSON line each. */
  logLines: string[];
  /** Returns a second app over the same database, with some dependencies replaced. */
  overrideDependencies: (overrides: Partial<AppDependencies>) => InProcessApi;
};

/** `closeConnections` also drops a PostgreSQL database. */
export async function createScratchDatabase(repositoryKind: RepositoryKind): Promise<DevDatabase> {
  if (repositoryKind === "memory") return createMemoryDatabase();

  const databaseUrl = generateScratchDatabaseUrl();
  const database = await openPostgresDatabase(databaseUrl);
  return {
    ...database,
    async closeConnections() {
      await database.closeConnections();
      await dropDatabase(databaseUrl);
    },
  };
}

export function buildTestServer(
  database: DevDatabase,
  settings?: Partial<AppSettings>,
): TestServer {
  const logLines: string[] = [];
  const logger = createLogger({ write: (line) => logLines.push(line) });
  const clock = createAdjustableClock({ getNow: () => new Date(NOW) });
  const dependencies = createDevDependencies(database, { clock, logger, settings });

  return {
    ...createInProcessApi(dependencies),
    clock,
    fakes: dependencies,
    dependencies,
    database,
    logLines,
    overrideDependencies: (overrides) => createInProcessApi({ ...dependencies, ...overrides }),
  };
}

/** In a Vitest file, prefer the `server` fixture of `serverTest.ts`. */
export async function createTestServer(options: {
  repositoryKind: RepositoryKind;
  settings?: Partial<AppSettings>;
}): Promise<TestServer & { close: () => Promise<void> }> {
  const database = await createScratchDatabase(options.repositoryKind);
  return { ...buildTestServer(database, options.settings), close: database.closeConnections };
}
