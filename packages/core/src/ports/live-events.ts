import type { LiveEventName, LiveEventPayloads } from "@dailies/api/live";

export interface LiveEvents {
  /** Sends an event to every socket of `userIds`, on every server. Delivery is best effort. */
  emit<Name extends LiveEventName>(
    userIds: string[],
    name: Name,
    payload: LiveEventPayloads[Name],
  ): void;
  /** Closes the sockets of one session or of all sessions of one user, on every server. */
  disconnect(target: { sessionId: string } | { userId: string }): void;
}
