import { SERVER_TIME_HEADER } from "@dailies/api/http";
import type { ErrorBody } from "@dailies/api/types.gen";

import type { ServerClock } from "../time/server-clock";
import { ApiError, UNEXPECTED_ERROR_MESSAGE } from "./api-error";
import type { Connection } from "./connection";
import { type Fetch, fetchWithTimeout, REQUEST_TIMEOUT_MS } from "./timeout";

const GATEWAY_STATUSES = new Set([502, 503, 504]);

const UNREACHABLE: ErrorBody = {
  code: "UNREACHABLE",
  message: "Dailies can’t be reached. Check your connection and try again.",
};
const WRITE_BLOCKED: ErrorBody = {
  code: "OFFLINE",
  message: "You’re offline, so nothing was changed. Try again when you’re back online.",
};
const UNEXPECTED: ErrorBody = { code: "UNEXPECTED", message: UNEXPECTED_ERROR_MESSAGE };

export type GetToken = () => string | null | Promise<string | null>;

interface ApiFetchOptions {
  fetch: Fetch;
  clock: ServerClock;
  connection: Connection;
  getToken: GetToken;
  onUnauthorized: () => void;
}

/** Returns null for a body that our server did not write, such as a proxy's error page. */
async function readErrorBody(response: Response): Promise<ErrorBody | null> {
  const body = await response.json().catch(() => null);
  return typeof body?.code === "string" && typeof body.message === "string" ? body : null;
}

/** openapi-fetch copies extra call options onto the request, so an upload can pass `timeoutMs`. */
function getTimeoutMs(request: Request): number {
  return "timeoutMs" in request ? Number(request.timeoutMs) : REQUEST_TIMEOUT_MS;
}

/** Builds the fetch function for openapi-fetch. It rejects with an `ApiError` on any failure. */
export function createApiFetch(options: ApiFetchOptions) {
  const { fetch, clock, connection, getToken, onUnauthorized } = options;

  async function sendRequest(request: Request): Promise<Response> {
    try {
      return await fetchWithTimeout(fetch, request, getTimeoutMs(request));
    } catch (error) {
      if (error instanceof ApiError || request.signal.aborted) throw error;
      connection.setOnline(false);
      throw new ApiError(null, UNREACHABLE);
    }
  }

  return async function fetchApi(request: Request): Promise<Response> {
    if (request.method !== "GET" && !connection.isOnline()) throw new ApiError(null, WRITE_BLOCKED);

    const token = await getToken();
    if (token !== null) request.headers.set("Authorization", `Bearer ${token}`);
    const response = await sendRequest(request);

    const serverTime = response.headers.get(SERVER_TIME_HEADER);
    if (serverTime !== null) {
      clock.setTime(new Date(serverTime));
      // The response may have left the server before the connection was lost.
      if (!connection.isOnline()) void connection.checkServer();
    }
    if (response.ok) return response;

    const body = await readErrorBody(response);
    if (body === null && GATEWAY_STATUSES.has(response.status)) {
      connection.setOnline(false);
      throw new ApiError(null, UNREACHABLE);
    }
    // A late 401 for a previous token must not end the current session.
    if (response.status === 401 && token === (await getToken())) onUnauthorized();
    throw new ApiError(response.status, body ?? UNEXPECTED);
  };
}
