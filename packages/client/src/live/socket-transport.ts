import { io } from "socket.io-client";

import { REQUEST_TIMEOUT_MS } from "../http/timeout";
import type { LiveTransport, LiveTransportOptions } from "./transport";

const MANUAL_RECONNECT_DELAY_MS = 5000;

export function openSocketTransport(options: LiveTransportOptions): LiveTransport {
  const socket = io(options.baseUrl, {
    auth: options.token === null ? {} : { token: options.token },
    // HTTP long-polling would need sticky sessions when several servers run.
    transports: ["websocket"],
    forceNew: true,
  });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  /** Socket.IO does not reconnect after the server closes or refuses the connection. */
  function scheduleReconnect(): void {
    reconnectTimer = setTimeout(() => socket.connect(), MANUAL_RECONNECT_DELAY_MS);
  }

  socket.onAny(options.onEvent);
  socket.on("connect", options.onConnect);
  socket.on("disconnect", (reason) => {
    if (reason === "io client disconnect") return;
    options.onDisconnect();
    if (!socket.active) scheduleReconnect();
  });
  socket.on("connect_error", () => {
    if (socket.active) return;
    options.onRejected();
    scheduleReconnect();
  });

  return {
    async send(name, payload) {
      // Socket.IO would buffer the event and send it after the caller has given up.
      if (!socket.connected) throw new Error(`Cannot send "${name}": the socket is disconnected.`);
      return socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck(name, payload);
    },
    reconnect() {
      // An attempt that began offline can close without an error, and then waits for its timeout.
      if (!socket.connected) socket.disconnect().connect();
    },
    close() {
      clearTimeout(reconnectTimer);
      socket.disconnect();
    },
  };
}
