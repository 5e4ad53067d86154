import {
  anniversarySchema,
  cycleSettingsSchema,
  dayLogSchema,
  entitlementSchema,
  sharingSettingsSchema,
  userSchema,
} from "@twotide/domain";
import * as z from "zod";

import * as schemas from "../schemas";
import type { ApiClient } from "./apiClient";
import { type ApiRequest, sendRequest, type Transport } from "./transport";

const noContentSchema = z.void();

type SendMethod = <Result>(
  path: string,
  responseSchema: z.ZodType<Result>,
  body?: unknown,
) => Promise<Result>;

export function createApiClient(transport: Transport): ApiClient {
  function bindMethod(method: ApiRequest["method"]): SendMethod {
    return (path, responseSchema, body) =>
      sendRequest(transport, { method, path, body }, responseSchema);
  }
  const http = {
    get: bindMethod("GET"),
    post: bindMethod("POST"),
    put: bindMethod("PUT"),
    patch: bindMethod("PATCH"),
    delete: bindMethod("DELETE"),
  };

  return {
    startEmailSignIn: (request) => http.post("/auth/email/start", noContentSchema, request),
    verifyEmailCode: (request) =>
      http.post("/auth/email/verify", schemas.sessionResponseSchema, request),
    getProviders: () => http.get("/auth/providers", schemas.providersResponseSchema),
    createNonce: () => http.post("/auth/nonce", schemas.nonceResponseSchema),
    signInWithOAuth: (request) => http.post("/auth/oauth", schemas.sessionResponseSchema, request),
    signOut: () => http.post("/auth/sign-out", noContentSchema),
    signOutOtherDevices: () => http.post("/auth/sign-out-others", noContentSchema),

    createAccount: (request) => http.post("/account", userSchema, request),
    getAccount: () => http.get("/account", schemas.accountSchema),
    updateProfile: (changes) => http.patch("/account", userSchema, changes),
    putPushToken: (pushToken) => http.put("/account/push-token", noContentSchema, { pushToken }),
    deleteAccount: () => http.delete("/account", noContentSchema),
    submitReceipt: (receipt) => http.post("/subscription", entitlementSchema, receipt),

    getDayLogs: (sinceRevision = 0) =>
      http.get(`/daylogs?sinceRevision=${sinceRevision}`, schemas.dayLogsResponseSchema),
    putDayLog: (date, request) => http.put(`/daylogs/${date}`, dayLogSchema, request),
    putDayLogBatch: (request) => http.put("/daylogs", schemas.dayLogBatchResponseSchema, request),
    deleteRecords: () => http.delete("/daylogs", schemas.recordsEpochResponseSchema),
    getCycleSettings: () => http.get("/cycle-settings", cycleSettingsSchema),
    putCycleSettings: (request) => http.put("/cycle-settings", cycleSettingsSchema, request),
    getAnniversaries: () => http.get("/anniversaries", schemas.anniversariesResponseSchema),
    putAnniversary: ({ id, ...fields }) =>
      http.put(`/anniversaries/${id}`, anniversarySchema, fields),
    deleteAnniversary: (id) => http.delete(`/anniversaries/${id}`, noContentSchema),

    getSharing: () => http.get("/sharing", sharingSettingsSchema),
    putSharing: (request) => http.put("/sharing", sharingSettingsSchema, request),
    getSharedToday: () => http.get("/shared/today", schemas.sharedTodayResponseSchema),
    getPendingLink: () => http.get("/link/code", schemas.pendingLinkResponseSchema),
    createLinkCode: () => http.post("/link/code", schemas.linkCodeSchema),
    joinLink: (code) => http.post("/link/join", schemas.linkSchema, { code }),
    endLink: () => http.post("/unlink", noContentSchema),

    getMessages: (beforeId) =>
      http.get(
        beforeId ? `/messages?beforeId=${beforeId}` : "/messages",
        schemas.messagesResponseSchema,
      ),
    sendMessage: (request) => http.post("/messages", schemas.messageSchema, request),
    markMessagesRead: (messageId) => http.post("/messages/read", noContentSchema, { messageId }),
    getCoachingRecords: () => http.get("/coaching/done", schemas.coachingRecordsResponseSchema),
    markCoachingDone: (request) => http.post("/coaching/done", schemas.coachingDoneSchema, request),
    getPartnerNotes: () => http.get("/notes", schemas.partnerNotesResponseSchema),
    createPartnerNote: (note) => http.post("/notes", schemas.partnerNoteSchema, note),
    updatePartnerNote: ({ id, ...fields }) =>
      http.put(`/notes/${id}`, schemas.partnerNoteSchema, fields),
    deletePartnerNote: (id) => http.delete(`/notes/${id}`, noContentSchema),
  };
}
