import type { LiveEvents } from "@dailies/core/ports/live-events";

import { createIdleTimes } from "./idle-times";
import type { SocketServer } from "./socket-server";

const RELAY_EVENT = "live-event";

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function createLiveEvents(io: SocketServer): LiveEvents {
  const idleTimes = createIdleTimes();
  io.on("connection", (socket) => {
    socket.emit("connection:ready", { idleMs: idleTimes.getIdleMs(socket.data.actor.userId) });
  });

  function emitLocally(userIds: string[], name: string, payload: unknown): void {
    idleTimes.recordEvent(userIds);
    io.local.to(userIds.map(getUserRoom)).emit(name, payload);
  }
  io.on(RELAY_EVENT, emitLocally);

  return {
    emit(userIds, name, payload) {
      // Socket.IO treats an empty list of rooms as every socket.
      if (userIds.length === 0) return;
      // An ordinary broadcast reaches this server's sockets only after PostgreSQL has relayed it.
      emitLocally(userIds, name, payload);
      io.serverSideEmit(RELAY_EVENT, userIds, name, payload);
    },
    disconnect(target) {
      const room =
        "sessionId" in target ? getSessionRoom(target.sessionId) : getUserRoom(target.userId);
      io.in(room).disconnectSockets(true);
    },
  };
}
