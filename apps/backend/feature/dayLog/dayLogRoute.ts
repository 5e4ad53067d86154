import {
  dateParamsSchema,
  dayLogBatchRequestSchema,
  dayLogsQuerySchema,
  putDayLogRequestSchema,
} from "@twotide/contracts";
import { Hono } from "hono";

import type { AppDependencies } from "../../dependencies";
import { requireUser } from "../../middleware/authentication";
import { validateRequest } from "../../middleware/validation";
import { deleteRecords, listChangedDayLogs, saveDayLogEdits } from "./dayLogUsecase";

export function createDayLogRoute(dependencies: AppDependencies): Hono {
  const route = new Hono();
  const trackerGuard = requireUser(dependencies, "tracker");

  route.get(
    "/daylogs",
    trackerGuard,
    validateRequest("query", dayLogsQuerySchema),
    async (context) => {
      const { sinceRevision } = context.req.valid("query");
      return context.json(
        await listChangedDayLogs(dependencies, context.get("user"), sinceRevision),
      );
    },
  );

  route.put(
    "/daylogs",
    trackerGuard,
    validateRequest("json", dayLogBatchRequestSchema),
    async (context) => {
      const batch = context.req.valid("json");
      const dayLogs = await saveDayLogEdits(dependencies, context.get("user"), batch);
      return context.json({ dayLogs });
    },
  );

  route.put(
    "/daylogs/:date",
    trackerGuard,
    validateRequest("param", dateParamsSchema),
    validateRequest("json", putDayLogRequestSchema),
    async (context) => {
      const { date } = context.req.valid("param");
      const { recordsEpoch, ...edit } = context.req.valid("json");
      const batch = { edits: [{ ...edit, date }], recordsEpoch };
      const [dayLog] = await saveDayLogEdits(dependencies, context.get("user"), batch);
      return context.json(dayLog);
    },
  );

  route.delete("/daylogs", trackerGuard, async (context) =>
    context.json(await deleteRecords(dependencies, context.get("user"))),
  );

  return route;
}
