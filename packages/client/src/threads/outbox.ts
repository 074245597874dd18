import type { MessageInput } from "@dailies/api/threads";

import type { Client } from "../client";
import { receiveMessage } from "./cache";
import { sendEvent } from "./events";
import type { OutboxEntry, ThreadStorage } from "./storage";

export const RETRY_DELAY_MS = 3000;

export type Outbox = ReturnType<typeof createOutbox>;

/** A server fault or an ended session is no verdict on the message, so it stays queued. */
function isRefusal(status: number): boolean {
  return status < 500 && status !== 401;
}

/**
 * Sends stored messages one at a time, oldest first. An entry is deleted only once acknowledged,
 * and the server ignores a repeated `clientId`, so each message is stored exactly once.
 */
export function createOutbox(client: Client, storage: ThreadStorage) {
  const listeners = new Set<() => void>();
  let entries = storage.listEntries();
  let isStarted = false;
  let isFlushing = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function reloadEntries(): void {
    entries = storage.listEntries();
    for (const listener of listeners) listener();
  }

  function scheduleFlush(): void {
    clearTimeout(retryTimer);
    if (isStarted) retryTimer = setTimeout(flushEntries, RETRY_DELAY_MS);
  }

  /** Returns false if `entry` must be sent again. */
  async function sendEntry(entry: OutboxEntry): Promise<boolean> {
    const { threadId, clientId, text } = entry;
    const result = await sendEvent(client, "message:send", { threadId, clientId, text });
    if (!isStarted || result === null) return false;
    if (result.ok) {
      receiveMessage(client, result.message);
      storage.deleteEntry(clientId);
      return true;
    }
    if (!isRefusal(result.status)) return false;
    // Another tab may have sent or discarded the entry in the meantime.
    if (storage.findEntry(clientId)) storage.saveEntry({ ...entry, failure: result.error.message });
    return true;
  }

  function findNextEntry(): OutboxEntry | undefined {
    if (!isStarted || !client.connection.isOnline()) return undefined;
    return storage.listEntries().find((entry) => entry.failure === null);
  }

  async function flushEntries(): Promise<void> {
    if (isFlushing) return;
    isFlushing = true;
    try {
      for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
        if (!(await sendEntry(entry))) return scheduleFlush();
        reloadEntries();
      }
    } finally {
      isFlushing = false;
    }
  }

  function handleOtherTabChange(): void {
    const previousCount = entries.length;
    reloadEntries();
    // This tab's socket may be disconnected, and miss the message that the other tab sent.
    if (entries.length < previousCount) client.scheduleRefresh();
    // The tab that queued an entry may close before it has sent it.
    scheduleFlush();
  }

  return {
    getEntries: () => entries,
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Adds `message` to the end of the queue. Passing a failed entry retries it. */
    enqueue(message: MessageInput): void {
      const position = (storage.listEntries().at(-1)?.position ?? 0) + 1;
      storage.saveEntry({ ...message, position, failure: null });
      reloadEntries();
      void flushEntries();
    },
    discard(clientId: string): void {
      storage.deleteEntry(clientId);
      reloadEntries();
    },
    /** Starts sending, and returns the function that stops it. */
    start(): () => void {
      isStarted = true;
      const subscriptions = [
        client.live.subscribe("connect", flushEntries),
        client.connection.subscribe(flushEntries),
        storage.subscribe?.(handleOtherTabChange),
      ];
      void flushEntries();
      return () => {
        isStarted = false;
        clearTimeout(retryTimer);
        for (const unsubscribe of subscriptions) unsubscribe?.();
      };
    },
  };
}
