import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { getRequestListener } from "@hono/node-server";
import { Hono, type MiddlewareHandler } from "hono";

import { createSandboxApp } from "./app";
import type { SandboxContext } from "./context";

interface SandboxServerOptions extends Omit<SandboxContext, "baseUrl"> {
  /** Defaults to a free port. */
  port?: number;
  /** Runs around every request, for fault injection. */
  middleware?: MiddlewareHandler;
}

/** Serves the sandbox provider alone on loopback. */
export async function startSandboxServer({
  port = 0,
  middleware,
  ...context
}: SandboxServerOptions) {
  const server = createServer().listen(port, "127.0.0.1");
  await once(server, "listening");
  // A listening TCP server always has an AddressInfo.
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const app = new Hono();
  if (middleware) app.use(middleware);
  app.route("/", createSandboxApp({ ...context, baseUrl: url }));
  server.on("request", getRequestListener(app.fetch));

  return {
    url,
    async stop() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
