import type { PencilStatus } from "@dailies/rules/pencils";

/** Socket.IO payloads from server to client, by event name. Each is emitted after its commit. */
export interface LiveEventPayloads {
  "pencil:update": { pencilId: string; jobId: string; status: PencilStatus };
  /** Data visible to the user changed. Clients refetch their active queries. */
  "data:update": Record<string, never>;
}

export type LiveEventName = keyof LiveEventPayloads;
