import { ApiError, isNetworkError, isRetryableError } from "@twotide/contracts";

import type { Replica } from "../replica/createReplica";
import type { SyncState } from "../syncStore";
import { isUnauthorizedError } from "./apiErrors";

export type Connection = {
  /**
   * Runs `task` after all earlier tasks have settled. A task sends a request and applies its
   * response, so an older response can never overwrite a newer one.
   */
  runTask: <Result>(task: () => Promise<Result>) => Promise<Result>;
  /** Makes every later task reject with a 401 ApiError. A 401 response has the same effect. */
  closeConnection: () => void;
  isClosed: () => boolean;
};

function getConnectionStatus(error: unknown): SyncState["connectionStatus"] {
  if (isNetworkError(error)) return "offline";
  return isRetryableError(error) ? "serverError" : "online";
}

export function createConnection(replica: Replica): Connection {
  let latestTask: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  async function executeTask<Result>(task: () => Promise<Result>): Promise<Result> {
    if (isClosed) throw new ApiError(401);
    try {
      const result = await task();
      replica.updateState({ connectionStatus: "online" });
      return result;
    } catch (error) {
      if (isUnauthorizedError(error)) isClosed = true;
      replica.updateState({ connectionStatus: getConnectionStatus(error) });
      throw error;
    }
  }

  return {
    runTask: (task) => {
      const result = latestTask.then(() => executeTask(task));
      latestTask = result.catch(() => undefined);
      return result;
    },
    closeConnection: () => {
      isClosed = true;
    },
    isClosed: () => isClosed,
  };
}
