import createFetchClient from "openapi-fetch";
import createQueryHooks from "openapi-react-query";

import { API_BASE_PATH } from "@dailies/api/http";
import type { paths } from "@dailies/api/types.gen";

import { createApiFetch, type GetToken } from "./http/api-fetch";
import { createConnection } from "./http/connection";
import { type Fetch, fetchWithTimeout } from "./http/timeout";
import { createLiveConnection } from "./live/live-connection";
import type { OpenLiveTransport } from "./live/transport";
import { createQueryClient, invalidateAllQueries } from "./query-client";
import { createServerClock } from "./time/server-clock";

const PROBE_TIMEOUT_MS = 5000;
const REFRESH_DELAY_MS = 100;

export interface ClientOptions {
  /** The server's origin, without a trailing slash. */
  baseUrl: string;
  openLiveTransport: OpenLiveTransport;
  /** Returns the bearer token. The website omits it and relies on its cookie. */
  getToken?: GetToken;
  onUnauthorized: () => void;
  /** Shows the message of a failed mutation that has no inline error. */
  onMutationError?: (message: string) => void;
  fetch?: Fetch;
}

export type Client = ReturnType<typeof createClient>;

export function createClient({
  baseUrl,
  openLiveTransport,
  getToken = () => null,
  onUnauthorized,
  onMutationError,
  fetch = globalThis.fetch,
}: ClientOptions) {
  const clock = createServerClock();
  const queryClient = createQueryClient(refreshQueries, onMutationError);
  const live = createLiveConnection({ baseUrl, getToken, openTransport: openLiveTransport });
  const connection = createConnection(async () => {
    const request = new Request(`${baseUrl}/api/health`);
    return (await fetchWithTimeout(fetch, request, PROBE_TIMEOUT_MS)).ok;
  });
  const wrapFetch = (transport: Fetch) =>
    createApiFetch({ fetch: transport, clock, connection, getToken, onUnauthorized });
  const http = createFetchClient<paths>({
    baseUrl: `${baseUrl}${API_BASE_PATH}`,
    fetch: wrapFetch(fetch),
  });

  const createdAtMs = Date.now();
  let hasConnected = false;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;

  /** Replaces a scheduled refresh, as when a mutation's live event arrives before its response. */
  function refreshQueries(): Promise<void> {
    clearTimeout(refreshTimer);
    refreshTimer = undefined;
    return invalidateAllQueries(queryClient);
  }

  /** Refetches active queries once for all calls within `REFRESH_DELAY_MS`. */
  function scheduleRefresh(): void {
    refreshTimer ??= setTimeout(refreshQueries, REFRESH_DELAY_MS);
  }

  live.subscribe("pencil:update", scheduleRefresh);
  live.subscribe("data:update", scheduleRefresh);
  // If the session has ended, the refetch receives the 401 that signs the user out.
  live.subscribe("rejected", scheduleRefresh);
  live.subscribe("disconnect", connection.checkServer);
  live.subscribe("connect", () => {
    connection.setOnline(true);
    if (hasConnected) scheduleRefresh();
    hasConnected = true;
  });
  // The first screen's queries start before the socket connects, so they can miss an event.
  live.subscribe("connection:ready", ({ idleMs }) => {
    if (idleMs <= Date.now() - createdAtMs) scheduleRefresh();
  });
  connection.subscribe(() => {
    if (!connection.isOnline()) return;
    live.reconnect();
    scheduleRefresh();
  });

  return {
    baseUrl,
    /** Typed calls that reject with an `ApiError`. */
    http,
    /** The same calls as TanStack Query options, through `api.queryOptions`. */
    api: createQueryHooks(http),
    /** Adds the session and the error handling of `http` to another transport. */
    wrapFetch,
    queryClient,
    clock,
    connection,
    live,
    scheduleRefresh,
    dispose(): void {
      clearTimeout(refreshTimer);
      connection.stopProbing();
      live.close();
      queryClient.clear();
    },
  };
}
