import type { LiveEvents } from "@dailies/core/ports/live-events";

import type { SocketServer } from "./socket-server";

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function createLiveEvents(io: SocketServer): LiveEvents {
  return {
    emit(userIds, name, payload) {
      // Socket.IO treats an empty list of rooms as every socket.
      if (userIds.length === 0) return;
      io.to(userIds.map(getUserRoom)).emit<string>(name, payload);
    },
    disconnect(target) {
      const room =
        "sessionId" in target ? getSessionRoom(target.sessionId) : getUserRoom(target.userId);
      io.in(room).disconnectSockets(true);
    },
  };
}
