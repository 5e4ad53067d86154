import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { getUnsentDataKey, type UnsentDataName } from "./queryKeys";

type UpdateValue<Value> = (getNextValue: (value: Value) => Value) => void;

/**
 * State in the query cache, where it outlives its screen and a restart, and is deleted with the
 * link or the session. `emptyValue` must keep its identity between renders.
 */
export function useUnsentData<Value>(
  name: UnsentDataName,
  linkId: string,
  emptyValue: Value,
): [Value, UpdateValue<Value>] {
  const queryClient = useQueryClient();
  const { data } = useQuery<Value>({
    queryKey: getUnsentDataKey(name, linkId),
    queryFn: skipToken,
  });

  const updateValue = useCallback<UpdateValue<Value>>(
    (getNextValue) => {
      const queryKey = getUnsentDataKey(name, linkId);
      const value = queryClient.getQueryData<Value>(queryKey) ?? emptyValue;
      queryClient.setQueryData(queryKey, getNextValue(value));
    },
    [queryClient, name, linkId, emptyValue],
  );

  return [data ?? emptyValue, updateValue];
}
