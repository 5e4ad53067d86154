import {
  markReadRequestSchema,
  messagesQuerySchema,
  sendMessageRequestSchema,
} from "@twotide/contracts";
import { Hono } from "hono";

import type { AppDependencies } from "../../dependencies";
import { requireUser } from "../../middleware/authentication";
import { validateRequest } from "../../middleware/validation";
import { listMessages, markMessagesRead, sendMessage } from "./messageUsecase";

export function createMessageRoute(dependencies: AppDependencies): Hono {
  const route = new Hono();
  const userGuard = requireUser(dependencies);

  route.get(
    "/messages",
    userGuard,
    validateRequest("query", messagesQuerySchema),
    async (context) => {
      const { beforeId } = context.req.valid("query");
      return context.json(await listMessages(dependencies, context.get("user"), beforeId));
    },
  );

  route.post(
    "/messages",
    userGuard,
    validateRequest("json", sendMessageRequestSchema),
    async (context) => {
      const request = context.req.valid("json");
      return context.json(await sendMessage(dependencies, context.get("user"), request));
    },
  );

  route.post(
    "/messages/read",
    userGuard,
    validateRequest("json", markReadRequestSchema),
    async (context) => {
      const { messageId } = context.req.valid("json");
      await markMessagesRead(dependencies, context.get("user"), messageId);
      return context.body(null, 204);
    },
  );

  return route;
}
