import type { Query, QueryClient, QueryKey } from "@tanstack/react-query";
import { type Account, ApiError } from "@twotide/contracts";
import { type Clock, DAY_MS, isEntitled } from "@twotide/domain";

import { LINK_CODE_KEY, LINK_DATA_KEY, UNSENT_DATA_KEY } from "./queryKeys";

/** Unlike a query's `dataUpdatedAt`, `fetchedAt` is not renewed by a local write. */
export type LinkData<Response = unknown> = Response & { fetchedAt: string };

/** Returns `null` when the server would refuse to serve link data to `account`. */
export function getReadableLinkId({ link, entitlement }: Account, now: Date): string | null {
  return link && isEntitled(entitlement, now) ? link.id : null;
}

export function isForbiddenError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 403;
}

/** Drops the data of any link but the readable one, and data fetched 24 hours ago or earlier. */
export function pruneLinkCache(queryClient: QueryClient, account: Account, clock: Clock): void {
  const now = clock.getNow();

  function removeOtherLinks(queryKey: QueryKey, linkId: string | null): void {
    queryClient.removeQueries({ queryKey, predicate: (query) => !query.queryKey.includes(linkId) });
  }

  function isExpired({ queryKey }: Query): boolean {
    const data = queryClient.getQueryData<LinkData>(queryKey);
    return data !== undefined && now.getTime() - Date.parse(data.fetchedAt) >= DAY_MS;
  }

  removeOtherLinks(LINK_DATA_KEY, getReadableLinkId(account, now));
  removeOtherLinks(UNSENT_DATA_KEY, account.link?.id ?? null);
  if (account.link) queryClient.removeQueries({ queryKey: LINK_CODE_KEY });
  void queryClient.resetQueries({ queryKey: LINK_DATA_KEY, predicate: isExpired });
}

/** Replaces all link data with `error`. `resetQueries` would refetch, and be refused in a loop. */
export function purgeLinkData(queryClient: QueryClient, error: ApiError): void {
  void queryClient.cancelQueries({ queryKey: LINK_DATA_KEY });
  for (const query of queryClient.getQueryCache().findAll({ queryKey: LINK_DATA_KEY })) {
    query.setState({ data: undefined, status: "error", error });
  }
}
