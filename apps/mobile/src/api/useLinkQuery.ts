import { skipToken, type UseQueryResult, useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { useNow } from "../contexts/ClockContext";
import { useServices } from "../contexts/ServicesContext";
import { useSyncState } from "../contexts/SyncContext";
import { getReadableLinkId, type LinkData } from "./linkCache";
import { getLinkDataKey, getLinkDataPrefix, type LinkDataName } from "./queryKeys";

export type LinkQuery<Response> = UseQueryResult<LinkData<Response>>;

/** Has no data, and sends no request, while the user is unlinked or not entitled. */
export function useLinkQuery<Response extends object>(
  name: LinkDataName,
  fetchResponse: () => Promise<Response>,
  refetchIntervalMs?: number,
): LinkQuery<Response> {
  const { clock } = useServices();
  const now = useNow();
  const linkId = useSyncState((state) => getReadableLinkId(state, now));

  async function fetchLinkData(): Promise<LinkData<Response>> {
    return { ...(await fetchResponse()), fetchedAt: clock.getNow().toISOString() };
  }

  return useQuery({
    queryKey: getLinkDataKey(name, linkId),
    queryFn: linkId ? fetchLinkData : skipToken,
    refetchInterval: refetchIntervalMs,
  });
}

/** The returned function refetches `name`, or all link data in use. It never rejects. */
export function useRefreshLinkData(name?: LinkDataName): () => Promise<void> {
  const queryClient = useQueryClient();

  return useCallback(() => {
    const queryKey = getLinkDataPrefix(name);
    return queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }, [queryClient, name]);
}

/** The returned function applies a change that the server has confirmed to the cached `name`. */
export function useUpdateLinkData<Response>(
  name: LinkDataName,
): (getChanges: (response: Response) => Partial<Response>) => Promise<void> {
  const queryClient = useQueryClient();
  const linkId = useSyncState((state) => state.link?.id ?? null);

  return async (getChanges) => {
    const queryKey = getLinkDataKey(name, linkId);
    // A read that started before the change would overwrite it.
    await queryClient.cancelQueries({ queryKey });
    const data = queryClient.getQueryData<LinkData<Response>>(queryKey);
    if (data) queryClient.setQueryData(queryKey, { ...data, ...getChanges(data) });
    void queryClient.invalidateQueries({ queryKey });
  };
}
