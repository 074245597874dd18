export interface LiveTransportOptions {
  baseUrl: string;
  /** Null on the website, where the cookie authenticates the handshake. */
  token: string | null;
  onEvent: (name: string, payload: unknown) => void;
  /** Called on the first connection and on every reconnection. */
  onConnect: () => void;
  onDisconnect: () => void;
  /** Called when the server refuses the handshake. */
  onRejected: () => void;
}

/** A connection to the server that reconnects by itself until it is closed. */
export interface LiveTransport {
  /** Resolves with the acknowledgement. Rejects when disconnected or on timeout. */
  send: (name: string, payload: unknown) => Promise<unknown>;
  /** Replaces a pending connection attempt with an immediate one. Does nothing when connected. */
  reconnect?: () => void;
  close: () => void;
}

export type OpenLiveTransport = (
  options: LiveTransportOptions,
) => LiveTransport | Promise<LiveTransport>;
