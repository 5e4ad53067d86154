import { useRef, useState } from "react";

export type AsyncAction<Args extends unknown[] = []> = {
  /** Resolves to whether the action succeeded. A call is ignored while another is pending. */
  runAction: (...args: Args) => Promise<boolean>;
  isPending: boolean;
  /** The latest run's rejection, or `null`. */
  error: unknown;
  clearError: () => void;
};

/** Tracks an action that the user waits for. Unlike `useMutation`, it caches no arguments. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function runAction(...args: Args): Promise<boolean> {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...args);
      return true;
    } catch (actionError) {
      setError(actionError);
      return false;
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { runAction, isPending, error, clearError: () => setError(null) };
}
