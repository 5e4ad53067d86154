import type { ApiClient } from "@twotide/contracts";
import type { Role } from "@twotide/domain";

/** Returns everything that the API serves to a linked couple. */
export async function readCoupleState({
  tracker,
  partner,
}: Record<Role, Omit<ApiClient, "putDayLog">>): Promise<Record<string, unknown>> {
  return {
    trackerAccount: await tracker.getAccount(),
    dayLogs: await tracker.getDayLogs(),
    cycleSettings: await tracker.getCycleSettings(),
    anniversaries: await tracker.getAnniversaries(),
    sharing: await tracker.getSharing(),
    trackerThread: await tracker.getMessages(),
    coachingRecords: await tracker.getCoachingRecords(),
    partnerAccount: await partner.getAccount(),
    sharedToday: await partner.getSharedToday(),
    partnerThread: await partner.getMessages(),
    partnerNotes: await partner.getPartnerNotes(),
  };
}
