import { ApiError } from "@twotide/contracts";

import { createErrorResponse } from "../support/testDevice";

export const REQUEST_TIMEOUT_MS = 15_000;
const FAULT_PERCENTAGE = 20;
const FAULTS = ["droppedRequest", "lostResponse", "duplicate", "401", "429", "500", "502"];
const RESPONSE_BY_FAULT = {
  401: createErrorResponse("session_ended"),
  429: createErrorResponse("rate_limited", { retryAfterSeconds: 1 }),
  500: createErrorResponse("internal_error"),
  502: { status: 502, body: "Bad Gateway" },
};

/** Holds every request and response until the schedule delivers it, in any order. */
export function createSimulatedNetwork({ random, clock, handleRequest }) {
  const messages = [];

  async function deliverRequest(message, fault) {
    if (fault === "droppedRequest") return message.reject(new ApiError(null));
    if (fault in RESPONSE_BY_FAULT) return message.resolve(RESPONSE_BY_FAULT[fault]);

    const response = await handleRequest(message);
    if (fault === "lostResponse") return message.reject(new ApiError(null));
    messages.push({ ...message, response });
    if (fault === "duplicate") messages.push({ ...message, resolve: () => {}, reject: () => {} });
  }

  const network = {
    hasFaults: true,
    isIdle: () => messages.length === 0,
    sendRequest: (request) =>
      new Promise((resolve, reject) => {
        messages.push({ request, sentAtMs: clock.getNow().getTime(), resolve, reject });
      }),
    deliverMessage: async () => {
      if (network.isIdle()) return;
      const [message] = messages.splice(random.drawInteger(0, messages.length - 1), 1);
      if (message.response) return message.resolve(message.response);
      const isFaulty = network.hasFaults && random.drawBoolean(FAULT_PERCENTAGE);
      await deliverRequest(message, isFaulty ? random.drawItem(FAULTS) : "none");
    },
    /** A request that timed out for its sender can still reach the server. */
    expireRequests: () => {
      const cutoffMs = clock.getNow().getTime() - REQUEST_TIMEOUT_MS;
      for (const { sentAtMs, reject } of messages) {
        if (sentAtMs <= cutoffMs) reject(new ApiError(null));
      }
    },
  };
  return network;
}
