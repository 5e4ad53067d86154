import type {
  Account,
  ApiClient,
  Link,
  LinkCode,
  PartnerNote,
  PartnerNoteFields,
  ProfileChanges,
  PurchaseReceipt,
} from "@twotide/contracts";
import type {
  Anniversary,
  Clock,
  CycleSettings,
  DayLog,
  DayLogChange,
  LocalDate,
  SharingCategory,
  SharingSettings,
} from "@twotide/domain";
import type { StoreApi } from "zustand/vanilla";

import type { KeyValueStorage } from "./keyValueStorage";

export type DeviceClock = Clock & { getTimeZone: () => string };

export type RejectedEdit = DayLogChange & { id: string };

export type PendingNoteEdit = {
  id: number;
  noteId: string;
  /** `null` for a deletion. */
  fields: PartnerNoteFields | null;
  /** True while the server refuses the note because the account has `MAX_PARTNER_NOTE_COUNT`. */
  isOverLimit: boolean;
};

/** The server snapshot with the queue applied on top. An unchanged part keeps its identity. */
export type SyncState = Account & {
  /** The non-empty logs, sorted by ascending date. */
  dayLogs: DayLog[];
  cycleSettings: CycleSettings;
  sharingSettings: SharingSettings;
  anniversaries: Anniversary[];
  /** Stored on this device only, and never part of a request. */
  intimateDates: LocalDate[];
  /** Counts each of `pendingDates` once, and each other queued edit. */
  pendingEditCount: number;
  /** The dates whose logs have queued edits, ascending. */
  pendingDates: LocalDate[];
  /** The entries of `sharingSettings.hiddenDates` that the server has not confirmed. */
  pendingHiddenDates: LocalDate[];
  /** The switched-off categories that the server has not confirmed. */
  pendingRestrictions: SharingCategory[];
  /** In queue order. The store holds no list of partner notes: the caller applies these to its own. */
  pendingNoteEdits: PendingNoteEdit[];
  rejectedEdits: RejectedEdit[];
  /** The result of the latest request. */
  connectionStatus: "online" | "offline" | "serverError";
  isSyncing: boolean;
  /** True once this device has pulled the whole history. */
  hasCompletedPull: boolean;
  /** True while a change is held only in memory because a storage write failed. */
  hasStorageFailure: boolean;
};

/**
 * Each updates the state synchronously, and resolves once the storage write has settled. An
 * argument that fails its schema rejects with a ZodError and changes nothing.
 */
export type LocalActions = {
  editDayLogs: (changes: DayLogChange[]) => Promise<void>;
  /** Like `editDayLogs`, but loses to every edit that this device has not seen. */
  importDayLogs: (changes: DayLogChange[]) => Promise<void>;
  updateCycleSettings: (changes: Partial<CycleSettings>) => Promise<void>;
  saveAnniversary: (anniversary: Anniversary) => Promise<void>;
  deleteAnniversary: (id: string) => Promise<void>;
  savePartnerNote: (note: PartnerNote) => Promise<void>;
  deletePartnerNote: (id: string) => Promise<void>;
  updateProfile: (changes: ProfileChanges) => Promise<void>;
  disableSharing: (category: SharingCategory) => Promise<void>;
  hideToday: () => Promise<void>;
  setIntimateDay: (date: LocalDate, isIntimate: boolean) => Promise<void>;
  retryRejectedEdit: (id: string) => Promise<void>;
  discardRejectedEdit: (id: string) => Promise<void>;
};

/** Each needs a connection, and rejects with an ApiError. */
export type OnlineActions = {
  enableSharing: (category: SharingCategory) => Promise<void>;
  unhideToday: () => Promise<void>;
  createLinkCode: () => Promise<LinkCode>;
  joinLink: (code: string) => Promise<Link>;
  endLink: () => Promise<void>;
  deleteRecords: () => Promise<void>;
  submitReceipt: (receipt: PurchaseReceipt) => Promise<void>;
  /** Pulls only the user, the link and the entitlement. */
  refreshAccount: () => Promise<void>;
};

export type SyncStore = LocalActions &
  OnlineActions & {
    state: Pick<StoreApi<SyncState>, "getState" | "getInitialState" | "subscribe">;
    /** Retries failed storage writes, replays the queue, then pulls. Failures go to the state. */
    syncChanges: () => Promise<void>;
    /** Keeps log edits made from now on off the network until the returned function is called. */
    deferLogUploads: () => () => void;
    /** Cancels timers, ignores later responses, and resolves after the last storage write. */
    closeStore: () => Promise<void>;
  };

export type SyncStoreOptions = {
  userId: string;
  api: ApiClient;
  storage: KeyValueStorage;
  clock: DeviceClock;
};
