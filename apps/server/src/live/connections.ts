import { isCrossOrigin } from "../guards/cross-origin";
import { toErrorResponse } from "../http/errors";
import { requireActor } from "../orpc/context";
import { getSessionRoom, getUserRoom } from "./live-events";
import type { LiveSocket, SocketServer } from "./socket-server";
import { handleThreadEvents, type LiveDependencies } from "./threads";

/** A browser attaches cookies to any page's WebSocket, so they count only from our own origin. */
function readCredentials({ auth, headers }: LiveSocket["handshake"], publicUrl: string): Headers {
  if (typeof auth.token === "string" && /^[!-~]+$/.test(auth.token)) {
    return new Headers({ authorization: `Bearer ${auth.token}` });
  }
  const { cookie } = headers;
  return new Headers(cookie && !isCrossOrigin(headers, publicUrl) ? { cookie } : {});
}

/** Authenticates each handshake. A refused client's `connect_error` has an ErrorBody as `data`. */
export function acceptConnections(io: SocketServer, dependencies: LiveDependencies): void {
  const { context, auth } = dependencies;
  const { settings, logger } = context;

  io.use(async (socket, next) => {
    try {
      const credentials = readCredentials(socket.handshake, settings.publicUrl);
      const actor = await requireActor({ settings, findActor: () => auth.findActor(credentials) });
      socket.data = { actor, credentials };
      next();
    } catch (error) {
      const { body } = toErrorResponse(error, logger);
      next(Object.assign(new Error(body.message), { data: body }));
    }
  });

  io.on("connection", (socket) => {
    const { userId, sessionId } = socket.data.actor;
    void socket.join([getUserRoom(userId), getSessionRoom(sessionId)]);
    handleThreadEvents(socket, dependencies);
  });
}
