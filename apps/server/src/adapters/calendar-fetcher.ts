import fetch, { AbortError, FetchError } from "node-fetch";
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from "request-filtering-agent";

import {
  CalendarError,
  type CalendarFailure,
  type CalendarFetcher,
} from "@dailies/core/ports/outside-calendars";
import { LIMITS } from "@dailies/rules/limits";

const MAX_REDIRECT_COUNT = 5;
const DENIED_STATUSES = new Set([401, 403, 404, 410]);

interface CalendarFetcherOptions {
  timeoutMs?: number;
  maxBytes?: number;
  /** IP addresses to allow although they are not public. */
  allowIPAddressList?: string[];
}

function classifyError(error: unknown): CalendarFailure {
  if (error instanceof AbortError) return "timeout";
  return error instanceof FetchError && error.type === "max-size" ? "too_large" : "unreachable";
}

/** The agents check the resolved address of every connection, including those of redirects. */
export function createCalendarFetcher({
  timeoutMs = 10_000,
  maxBytes = LIMITS.calendarFileBytes,
  allowIPAddressList,
}: CalendarFetcherOptions = {}): CalendarFetcher {
  const httpAgent = new RequestFilteringHttpAgent({ allowIPAddressList });
  const httpsAgent = new RequestFilteringHttpsAgent({ allowIPAddressList });

  async function sendRequest(url: string) {
    const response = await fetch(url, {
      agent: ({ protocol }) => (protocol === "https:" ? httpsAgent : httpAgent),
      headers: { accept: "text/calendar, */*;q=0.5", "user-agent": "Dailies" },
      follow: MAX_REDIRECT_COUNT,
      size: maxBytes,
      signal: AbortSignal.timeout(timeoutMs),
    });
    return { status: response.status, body: new Uint8Array(await response.arrayBuffer()) };
  }

  return {
    async fetchCalendar(url) {
      const { status, body } = await sendRequest(url).catch((error: unknown) => {
        throw new CalendarError(classifyError(error));
      });
      if (status === 200) return body;
      throw new CalendarError(DENIED_STATUSES.has(status) ? "denied" : "unreachable");
    },
  };
}
