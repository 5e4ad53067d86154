import type { SharedTodayResponse } from "@twotide/contracts";
import { getDateInTimeZone, type SharedDay } from "@twotide/domain";

import { useToday } from "../contexts/ClockContext";
import { useServices } from "../contexts/ServicesContext";
import { useApi } from "../contexts/SessionContext";
import { type LinkQuery, useLinkQuery } from "./useLinkQuery";

type SharedToday = {
  query: LinkQuery<SharedTodayResponse>;
  /** True when `query.data` is the cached card of an earlier day. */
  isOutdated: boolean;
  /** Today's fields. `null` when nothing is shared, and when today's card is not available. */
  sharedDay: SharedDay | null;
};

export function useSharedToday(): SharedToday {
  const api = useApi();
  const { clock } = useServices();
  const today = useToday();
  const query = useLinkQuery("sharedToday", api.getSharedToday);
  if (!query.data) return { query, isOutdated: false, sharedDay: null };

  // `date` is in the tracker's time zone, so a current card can be dated before this phone's today.
  const { date, sharedDay, fetchedAt } = query.data;
  const fetchDate = getDateInTimeZone(new Date(fetchedAt), clock.getTimeZone());
  const isOutdated = date < today && (fetchDate < today || query.isError);
  return { query, isOutdated, sharedDay: isOutdated ? null : sharedDay };
}
