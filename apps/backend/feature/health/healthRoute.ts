import { Hono } from "hono";

import { callExternalService } from "../../appError";
import type { AppDependencies } from "../../dependencies";

export function createHealthRoute({ repositories }: AppDependencies): Hono {
  const route = new Hono();

  route.get("/health", async (context) => {
    await callExternalService("database", repositories.health.checkConnection);
    return context.json({ status: "ok" });
  });

  return route;
}
