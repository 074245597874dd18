import type { LiveEventPayloads } from "@dailies/api/live";

import type { GetToken } from "../http/api-fetch";
import type { LiveTransport, OpenLiveTransport } from "./transport";

/** The server's events, and the transport's own life cycle. */
interface EventPayloads extends LiveEventPayloads {
  connect: undefined;
  disconnect: undefined;
  rejected: undefined;
}

interface LiveConnectionOptions {
  baseUrl: string;
  getToken: GetToken;
  openTransport: OpenLiveTransport;
}

/** Owns the transport of the current session. Subscriptions outlive any one transport. */
export function createLiveConnection({ baseUrl, getToken, openTransport }: LiveConnectionOptions) {
  const listeners = new Set<(name: string, payload: unknown) => void>();
  let currentTransport: Promise<LiveTransport> | null = null;

  function dispatchEvent(name: string, payload?: unknown): void {
    for (const listener of listeners) listener(name, payload);
  }

  async function connectTransport(): Promise<LiveTransport> {
    return openTransport({
      baseUrl,
      token: await getToken(),
      onEvent: dispatchEvent,
      onConnect: () => dispatchEvent("connect"),
      onDisconnect: () => dispatchEvent("disconnect"),
      onRejected: () => dispatchEvent("rejected"),
    });
  }

  return {
    open(): void {
      currentTransport ??= connectTransport();
    },
    reconnect(): void {
      void currentTransport?.then((transport) => transport.reconnect?.());
    },
    close(): void {
      void currentTransport?.then((transport) => transport.close());
      currentTransport = null;
    },
    async send(name: string, payload: unknown): Promise<unknown> {
      if (!currentTransport) throw new Error(`Cannot send "${name}": the connection is closed.`);
      return (await currentTransport).send(name, payload);
    },
    subscribe<Name extends keyof EventPayloads>(
      name: Name,
      onEvent: (payload: EventPayloads[Name]) => void,
    ): () => void {
      const handleEvent = (eventName: string, payload: unknown) => {
        // Payloads arrive untyped from the network. The server emits them by the same map.
        if (eventName === name) onEvent(payload as EventPayloads[Name]);
      };
      listeners.add(handleEvent);
      return () => void listeners.delete(handleEvent);
    },
  };
}
