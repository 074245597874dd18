import type { Device } from "@/device/device";

import { createBrowserDevice } from "./browser/browser-device";

const POLL_INTERVAL_MS = 20;
const IDLE_TIMEOUT_MS = 2000;

/** One cold start of the app. */
export interface Launch {
  device: Device;
  path: string;
  /** Resolves with true once no request is pending, or with false after `IDLE_TIMEOUT_MS`. */
  waitForIdle(): Promise<boolean>;
}

export function createLaunch(): Launch {
  // Read now, before a route guard can replace the address.
  const path = location.pathname + location.search;
  let pendingRequestCount = 0;

  const fetchAndCount: Device["fetch"] = (request, options) => {
    pendingRequestCount++;
    return fetch(request, options).finally(() => pendingRequestCount--);
  };

  async function waitForIdle(): Promise<boolean> {
    for (let waitedMs = 0; waitedMs < IDLE_TIMEOUT_MS; waitedMs += POLL_INTERVAL_MS) {
      // One response often leads to another request, so the count must stay at zero.
      const wasIdle = pendingRequestCount === 0;
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      if (wasIdle && pendingRequestCount === 0) return true;
    }
    return false;
  }

  return { device: { ...createBrowserDevice(path), fetch: fetchAndCount }, path, waitForIdle };
}
