import {
  type ApiClient,
  createApiClient,
  MAX_BATCH_EDIT_COUNT,
  type PutDayLogRequest,
  type Transport,
} from "@twotide/contracts";
import type { ChangedFields, Clock, DayLog, LocalDate } from "@twotide/domain";

import type { ScenarioSession } from "../devSchemas";

/** A signed-in user's API client, with shorthands for writing day logs. */
export type UserClient = Omit<ApiClient, "putDayLog"> &
  ScenarioSession & {
    transport: Transport;
    /** By default `recordsEpoch` is 0, and `editedAt` is later than this client's previous edit. */
    putDayLog: (
      date: LocalDate,
      changedFields: ChangedFields,
      overrides?: Partial<PutDayLogRequest>,
    ) => Promise<DayLog>;
    /** Writes whole logs, such as those of `generateHistory`, in batches. */
    putHistory: (dayLogs: DayLog[]) => Promise<void>;
  };

export function createUserClient(
  session: ScenarioSession,
  transport: Transport,
  clock: Clock,
): UserClient {
  const api = createApiClient(transport);
  let lastEditTime = 0;

  function getNextEditedAt(): string {
    lastEditTime = Math.max(clock.getNow().getTime(), lastEditTime + 1);
    return new Date(lastEditTime).toISOString();
  }

  return {
    ...api,
    ...session,
    transport,
    putDayLog: (date, changedFields, overrides) =>
      api.putDayLog(date, {
        changedFields,
        editedAt: getNextEditedAt(),
        recordsEpoch: 0,
        ...overrides,
      }),
    async putHistory(dayLogs) {
      const edits = dayLogs.map(({ date, updatedAt, conflictingNotes, ...changedFields }) => ({
        date,
        changedFields,
        editedAt: updatedAt ?? getNextEditedAt(),
      }));
      while (edits.length > 0) {
        await api.putDayLogBatch({ edits: edits.splice(0, MAX_BATCH_EDIT_COUNT), recordsEpoch: 0 });
      }
    },
  };
}
