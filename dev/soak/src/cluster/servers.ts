import { setTimeout as sleep } from "node:timers/promises";

import type { Monitor } from "../monitor";
import type { Random } from "../random";
import { type HttpRequest, type HttpResponse, sendHttpRequest } from "./http";
import type { ServerProcess } from "./server-process";

const POLL_INTERVAL_MS = 20;
const RESTART_TIMEOUT_MS = 120_000;

/** Balances requests over the server processes, and reports failures that no fault explains. */
export function createServers(monitor: Monitor, random: Random) {
  let processes: ServerProcess[] = [];
  const listRunning = () => processes.filter((server) => server.isRunning());

  async function pickServerUrl(): Promise<string> {
    const deadline = Date.now() + RESTART_TIMEOUT_MS;
    while (listRunning().length === 0) {
      if (Date.now() > deadline) throw new Error(`No server ran for ${RESTART_TIMEOUT_MS} ms`);
      await sleep(POLL_INTERVAL_MS);
    }
    return random.pickItem(listRunning()).url;
  }

  /** Runs `call` against a random server. A connection error gives the status 0. */
  async function callServer<Body>(
    description: string,
    call: (serverUrl: string) => Promise<HttpResponse<Body>>,
  ): Promise<HttpResponse<Body>> {
    const wasAllowed = monitor.trackWindows();
    const serverUrl = await pickServerUrl();
    try {
      const response = await call(serverUrl);
      if (response.status >= 500 && !wasAllowed("server_error")) {
        monitor.reportViolation("No request gets a 500 outside a database fault", description);
      }
      return response;
    } catch (error) {
      if (!wasAllowed("connection_error")) {
        monitor.reportViolation(
          "Every request to a running server is answered",
          `${description}: ${error}`,
        );
      }
      return { status: 0 };
    }
  }

  return {
    listRunning,
    callServer,
    addProcess(server: ServerProcess): void {
      processes = [...listRunning(), server];
    },
    sendRequest: <Body>(path: string, request: HttpRequest) =>
      callServer(`${request.method} ${path}`, (url) => sendHttpRequest<Body>(url + path, request)),
  };
}
