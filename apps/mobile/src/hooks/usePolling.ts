import { useFocusEffect } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { useCallback } from "react";

import { ignoreError } from "../utils/ignoreError";

const DEFAULT_POLL_INTERVAL_MS = 20_000;

/** For a screen where the user is waiting for the other person. */
export const SHORT_POLL_INTERVAL_MS = 4000;

/**
 * Calls `poll` when the screen gains focus, then `intervalMs` after each call settles, while the
 * screen is visible. `poll` must keep its identity between renders.
 */
export function usePolling(
  poll: () => Promise<unknown>,
  intervalMs: number = DEFAULT_POLL_INTERVAL_MS,
): void {
  useFocusEffect(
    useCallback(() => {
      let isStopped = false;
      let timer: ReturnType<typeof setTimeout> | undefined;

      async function runPoll(): Promise<void> {
        // The next call is the retry of a failed one.
        if (focusManager.isFocused()) await poll().catch(ignoreError);
        if (!isStopped) timer = setTimeout(runPoll, intervalMs);
      }

      void runPoll();
      return () => {
        isStopped = true;
        clearTimeout(timer);
      };
    }, [poll, intervalMs]),
  );
}
