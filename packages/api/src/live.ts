import type { PencilStatus } from "@dailies/rules/pencils";

import type { ErrorBody, Message } from "./types.gen";

/** Socket.IO payloads from server to client, by event name. Each is emitted after its commit. */
export interface LiveEventPayloads {
  /** Sent on connection. The user has had no event for at least `idleMs`. */
  "connection:ready": { idleMs: number };
  "pencil:update": { pencilId: string; jobId: string; status: PencilStatus };
  "message:new": Message;
  /** The user read a thread, possibly on another device. */
  "thread:read": { threadId: string };
  /** Data visible to the user changed. Clients refetch their active queries. */
  "data:update": Record<string, never>;
}

export type LiveEventName = keyof LiveEventPayloads;

/** What the server acknowledges for each client-to-server event that it accepts. */
export interface ClientEventResults {
  "thread:join": { lastSequence: number };
  "message:send": { message: Message };
}

/** `status` is the HTTP status that the same failure would have. */
export type Acknowledgement<Result> =
  | ({ ok: true } & Result)
  | { ok: false; status: number; error: ErrorBody };
