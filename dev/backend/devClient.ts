import {
  type SessionResponse,
  sendRequest,
  sessionResponseSchema,
  type Transport,
} from "@twotide/contracts";
import * as z from "zod";

import {
  emailCodeResponseSchema,
  type PushNotification,
  pushNotificationSchema,
  type Scenario,
  type ScenarioRequest,
  scenarioSchema,
  type TestLogin,
  testLoginSchema,
} from "./devSchemas";

/** The routes under `/dev`. The phone's dev entry imports this file: keep it free of Node APIs. */
export type DevClient = {
  getTestLogins: () => Promise<TestLogin[]>;
  /** Signs in without a code. `user` is `null` for a new address. */
  signIn: (email: string) => Promise<SessionResponse>;
  /** Creates new accounts with unique addresses, with data relative to the clock's today. */
  createScenario: (request: ScenarioRequest) => Promise<Scenario>;
  /** The clock keeps running from `instant`. `null` returns to real time. */
  setClock: (instant: string | null) => Promise<void>;
  /** Returns the latest code sent to `email`. Rejects with `not_found` when there is none. */
  getEmailCode: (email: string) => Promise<string>;
  getPushNotifications: () => Promise<PushNotification[]>;
  resetRateLimits: () => Promise<void>;
};

export function createDevClient(transport: Transport): DevClient {
  function sendGet<Result>(path: string, schema: z.ZodType<Result>): Promise<Result> {
    return sendRequest(transport, { method: "GET", path }, schema);
  }

  function sendPost<Result>(
    path: string,
    schema: z.ZodType<Result>,
    body?: unknown,
  ): Promise<Result> {
    return sendRequest(transport, { method: "POST", path, body }, schema);
  }

  return {
    getTestLogins: () => sendGet("/dev/test-logins", z.array(testLoginSchema)),
    signIn: (email) => sendPost("/dev/sign-in", sessionResponseSchema, { email }),
    createScenario: (request) => sendPost("/dev/scenarios", scenarioSchema, request),
    setClock: (instant) => sendPost("/dev/clock", z.void(), { instant }),
    getEmailCode: async (email) => {
      const path = `/dev/email-code?email=${encodeURIComponent(email)}`;
      const { code } = await sendGet(path, emailCodeResponseSchema);
      return code;
    },
    getPushNotifications: () => sendGet("/dev/push-notifications", z.array(pushNotificationSchema)),
    resetRateLimits: () => sendPost("/dev/reset-rate-limits", z.void()),
  };
}
