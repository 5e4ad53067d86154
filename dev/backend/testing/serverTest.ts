import { inject, test } from "vitest";

import { buildTestServer, createScratchDatabase, type RepositoryKind } from "./createTestServer";

export { NOW, TODAY } from "./createTestServer";

declare module "vitest" {
  interface ProvidedContext {
    repositoryKind?: RepositoryKind;
  }
}

/**
 * Vitest's `it` with a `server` fixture: `it("…", async ({ server }) => …)`. Each test gets a new
 * server and empty tables, in one scratch database per file of the project's `repositoryKind`.
 */
export const it = test
  // biome-ignore lint/correctness/noEmptyPattern: Vitest reads a fixture's dependencies from this pattern.
  .extend("database", { scope: "file" }, async ({}, { onCleanup }) => {
    const database = await createScratchDatabase(inject("repositoryKind") ?? "memory");
    onCleanup(database.closeConnections);
    return database;
  })
  .extend("server", async ({ database }) => {
    await database.deleteAllRows();
    return buildTestServer(database);
  });
