import { availableParallelism } from "node:os";

import { defineConfig } from "vitest/config";

const ROUTE_TESTS = "apps/backend/feature/**/*.test.ts";
const TIMEOUTS = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    // Each worker has a pool of connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(availableParallelism(), 6),
    projects: [
      { test: { name: "packages", include: ["packages/**/*.test.ts"], ...TIMEOUTS } },
      {
        test: {
          name: "postgres",
          include: ["{apps,dev}/backend/**/*.test.ts", "infra/**/*.test.ts"],
          provide: { repositoryKind: "postgres" },
          ...TIMEOUTS,
        },
      },
      {
        test: {
          name: "memory",
          include: [ROUTE_TESTS],
          provide: { repositoryKind: "memory" },
          ...TIMEOUTS,
        },
      },
    ],
  },
});
