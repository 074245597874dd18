import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import { type AddressInfo, isIPv6 } from "node:net";

import { UNAVAILABLE_BODY } from "./errors";

/** Longer than the 60-second idle timeout of common proxies, so that the proxy closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface Listener {
  httpServer: Server;
  url: string;
  setRequestHandler(handler: RequestListener): void;
  /** Refuses new connections and resolves once the requests in flight are answered. */
  close(): Promise<void>;
}

const respondUnavailable: RequestListener = (_request, response) => {
  response.writeHead(503, { "content-type": "application/json" });
  response.end(JSON.stringify(UNAVAILABLE_BODY));
};

async function closeGracefully(httpServer: Server): Promise<void> {
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await new Promise((resolve) => httpServer.close(resolve));
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/**
 * Binds `port`, or a free port if it is 0, so that the address is known before the server is
 * configured. Requests get 503 until a handler is set.
 */
export async function openListener(host: string, port: number): Promise<Listener> {
  let handleRequest = respondUnavailable;
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    (request, response) => handleRequest(request, response),
  );
  await once(httpServer.listen(port, host), "listening");

  // `address()` is a string only for a Unix socket.
  const address = httpServer.address() as AddressInfo;
  return {
    httpServer,
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}`,
    setRequestHandler(handler) {
      handleRequest = handler;
    },
    close: () => closeGracefully(httpServer),
  };
}
