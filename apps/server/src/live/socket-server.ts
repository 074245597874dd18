import { createAdapter } from "@socket.io/postgres-adapter";
import type { Pool } from "pg";
import { type DefaultEventsMap, Server, type Socket } from "socket.io";

import type { Actor } from "@dailies/core/context";
import type { Logger } from "@dailies/logger/logger";
import { LIMITS } from "@dailies/rules/limits";

interface SocketData {
  /** The actor at the time of the handshake. */
  actor: Actor;
  /** The handshake's credentials, from which `auth.findActor` reads the current actor. */
  credentials: Headers;
}

export type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;
export type LiveSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

export function createSocketServer(adapterPool: Pool, logger: Logger): SocketServer {
  return new Server({
    serveClient: false,
    maxHttpBufferSize: LIMITS.socketFrameBytes,
    adapter: createAdapter(adapterPool, {
      errorHandler: (error) => logger.warn({ err: error }, "Live event delivery failed"),
    }),
  });
}
