export type UnreadableDataReason = "damaged" | "newerVersion";

/** Stored data failed validation. The storage is unchanged; see `recoverUnreadableData`. */
export class UnreadableDataError extends Error {
  readonly reason: UnreadableDataReason;

  constructor(reason: UnreadableDataReason) {
    super(`Stored data is unreadable, with reason ${reason}`);
    this.name = "UnreadableDataError";
    this.reason = reason;
  }
}
