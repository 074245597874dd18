import { io, type Socket } from "socket.io-client";

export interface SocketCredentials {
  token?: string;
  /** Handshake headers, such as `cookie` and `origin`. */
  headers?: Record<string, string>;
}

export type TestSocket = Socket & {
  /** Returns the payloads received so far for the event `name`. Use it with `expect.poll`. */
  listEvents(name: string): any[];
};

/** Resolves once connected. Rejects if the handshake is refused or the transport closes during it. */
export async function connectSocket(
  serverUrl: string,
  { token, headers }: SocketCredentials,
): Promise<TestSocket> {
  const socket = io(serverUrl, {
    auth: { token },
    extraHeaders: headers,
    transports: ["websocket"],
    forceNew: true,
    reconnection: false,
  });
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));

  await new Promise<void>((resolve, reject) => {
    socket.once("connect", resolve);
    socket.once("connect_error", reject);
    // A transport that closes after it opened emits `disconnect`, and never `connect_error`.
    socket.once("disconnect", (reason) => reject(new Error(`Handshake interrupted: ${reason}`)));
  });
  return Object.assign(socket, {
    listEvents: (name: string) =>
      events.filter((event) => event.name === name).map((event) => event.payload),
  });
}
