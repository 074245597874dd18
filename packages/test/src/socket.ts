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

/** Resolves once connected, and rejects with the `connect_error` of a refused handshake. */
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
  });
  return Object.assign(socket, {
    listEvents: (name: string) =>
      events.filter((event) => event.name === name).map((event) => event.payload),
  });
}
