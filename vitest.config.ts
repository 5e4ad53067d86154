import { defineConfig } from "vitest/config";

const ROUTE_TESTS = "apps/backend/feature/**/*.test.ts";
const TIMEOUTS = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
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
