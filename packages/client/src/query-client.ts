import { MutationCache, noop, type Query, QueryClient } from "@tanstack/react-query";

import { ApiError, getErrorMessage, hasStatus } from "./http/api-error";

declare module "@tanstack/react-query" {
  interface Register {
    mutationMeta: {
      /** The screen shows the error itself, so `onMutationError` is not called. */
      hasInlineError?: boolean;
      /** Active queries are not refetched on success, as when the session has ended. */
      skipsRefresh?: boolean;
    };
  }
}

/** Long enough that a route's preload, its loader and its components share one request. */
const STALE_TIME_MS = 5000;
const MAX_RETRY_COUNT = 1;

function isServerError(error: unknown): boolean {
  return error instanceof ApiError && error.status !== null && error.status >= 500;
}

export function createQueryClient(
  refreshQueries: () => Promise<void>,
  onMutationError?: (message: string) => void,
): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The default network mode pauses work while offline, which would queue writes silently.
      mutations: { networkMode: "always" },
      queries: {
        networkMode: "always",
        staleTime: STALE_TIME_MS,
        refetchOnWindowFocus: "always",
        retry: (failureCount, error) => isServerError(error) && failureCount < MAX_RETRY_COUNT,
      },
    },
    mutationCache: new MutationCache({
      // Awaited, so that a mutation stays pending until the screen shows its result.
      async onSuccess(_data, _variables, _result, mutation) {
        if (!mutation.meta?.skipsRefresh) await refreshQueries();
      },
      onError(error, _variables, _result, mutation) {
        if (hasStatus(error, 409)) void refreshQueries();
        if (mutation.meta?.hasInlineError || hasStatus(error, 401)) return;
        onMutationError?.(getErrorMessage(error));
      },
    }),
  });
}

/** TanStack Query restarts a running fetch only for an active query that already has data. */
function isFetchUninterruptible(query: Query): boolean {
  return query.state.data === undefined || !query.isActive();
}

/** Also invalidates the result of each running fetch, which may predate the change. */
export function invalidateAllQueries(queryClient: QueryClient): Promise<void> {
  const queries = queryClient
    .getQueryCache()
    .findAll({ fetchStatus: "fetching", predicate: isFetchUninterruptible });
  for (const { promise, queryKey } of queries) {
    promise?.then(() => queryClient.invalidateQueries({ queryKey, exact: true }), noop);
  }
  return queryClient.invalidateQueries();
}
