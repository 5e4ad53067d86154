import type {
  Anniversary,
  CycleSettings,
  DayLog,
  Entitlement,
  LocalDate,
  SharingSettings,
  User,
} from "@twotide/domain";

import type * as contracts from "../schemas";

/** Every route of the API. A failed call rejects with an ApiError. */
export type ApiClient = {
  startEmailSignIn: (request: contracts.EmailStartRequest) => Promise<void>;
  verifyEmailCode: (request: contracts.EmailVerifyRequest) => Promise<contracts.SessionResponse>;
  getProviders: () => Promise<contracts.ProvidersResponse>;
  createNonce: () => Promise<contracts.NonceResponse>;
  signInWithOAuth: (request: contracts.OAuthRequest) => Promise<contracts.SessionResponse>;
  signOut: () => Promise<void>;
  signOutOtherDevices: () => Promise<void>;

  createAccount: (request: contracts.CreateAccountRequest) => Promise<User>;
  getAccount: () => Promise<contracts.Account>;
  updateProfile: (changes: contracts.ProfileChanges) => Promise<User>;
  putPushToken: (pushToken: string | null) => Promise<void>;
  deleteAccount: () => Promise<void>;
  submitReceipt: (receipt: contracts.PurchaseReceipt) => Promise<Entitlement>;

  getDayLogs: (sinceRevision?: number) => Promise<contracts.DayLogsResponse>;
  putDayLog: (date: LocalDate, request: contracts.PutDayLogRequest) => Promise<DayLog>;
  putDayLogBatch: (request: contracts.DayLogBatchRequest) => Promise<contracts.DayLogBatchResponse>;
  deleteRecords: () => Promise<contracts.RecordsEpochResponse>;
  getCycleSettings: () => Promise<CycleSettings>;
  putCycleSettings: (request: contracts.PutCycleSettingsRequest) => Promise<CycleSettings>;
  getAnniversaries: () => Promise<contracts.AnniversariesResponse>;
  putAnniversary: (anniversary: Anniversary) => Promise<Anniversary>;
  deleteAnniversary: (id: string) => Promise<void>;

  getSharing: () => Promise<SharingSettings>;
  putSharing: (request: contracts.PutSharingRequest) => Promise<SharingSettings>;
  getSharedToday: () => Promise<contracts.SharedTodayResponse>;
  getPendingLink: () => Promise<contracts.PendingLinkResponse>;
  createLinkCode: () => Promise<contracts.LinkCode>;
  joinLink: (code: string) => Promise<contracts.Link>;
  endLink: () => Promise<void>;

  getMessages: (beforeId?: string) => Promise<contracts.MessagesResponse>;
  sendMessage: (request: contracts.SendMessageRequest) => Promise<contracts.Message>;
  markMessagesRead: (messageId: string) => Promise<void>;
  getCoachingRecords: () => Promise<contracts.CoachingRecordsResponse>;
  markCoachingDone: (request: contracts.CoachingDoneRequest) => Promise<contracts.CoachingDone>;
  getPartnerNotes: () => Promise<contracts.PartnerNotesResponse>;
  createPartnerNote: (note: contracts.PartnerNote) => Promise<contracts.PartnerNote>;
  updatePartnerNote: (note: contracts.PartnerNote) => Promise<contracts.PartnerNote>;
  deletePartnerNote: (id: string) => Promise<void>;
};
