import type { Context } from "@dailies/core/context";

import type { Auth } from "../auth/create-auth";
import { isCrossOrigin } from "../guards/cross-origin";
import { toErrorResponse } from "../http/errors";
import { requireActor } from "../orpc/context";
import { getSessionRoom, getUserRoom } from "./live-events";
import type { LiveSocket, SocketServer } from "./socket-server";

/** A browser attaches cookies to any page's WebSocket, so they count only from our own origin. */
function readCredentials({ auth, headers }: LiveSocket["handshake"], publicUrl: string): Headers {
  if (typeof auth.token === "string" && /^[!-~]+$/.test(auth.token)) {
    return new Headers({ authorization: `Bearer ${auth.token}` });
  }
  const { cookie } = headers;
  return new Headers(cookie && !isCrossOrigin(headers, publicUrl) ? { cookie } : {});
}

/** Authenticates each handshake. A refused client's `connect_error` has an ErrorBody as `data`. */
export function acceptConnections(io: SocketServer, context: Context, auth: Auth): void {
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

  // Handlers of client-to-server events are registered on `socket` in this listener.
  io.on("connection", (socket) => {
    const { userId, sessionId } = socket.data.actor;
    void socket.join([getUserRoom(userId), getSessionRoom(sessionId)]);
  });
}
