import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { ErrorState } from "./ErrorState";

type QueryFallbackProps = { query: UseQueryResult; skeleton: ReactNode };

/** Stands in for a query without data: `skeleton` until its first failure, then the error. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  // A refetch clears `query.error`, so each poll would bring the skeleton back.
  const [latestError, setLatestError] = useState(query.error);
  if (query.error && query.error !== latestError) setLatestError(query.error);

  if (!latestError) return skeleton;
  return <ErrorState error={latestError} isRetrying={query.isFetching} onRetry={query.refetch} />;
}
