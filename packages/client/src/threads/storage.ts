import type { MessageInput } from "@dailies/api/threads";

import type { KeyValueStore } from "../key-value-store";

const KEY_PREFIX = "threads:";

export interface OutboxEntry extends MessageInput {
  /** Orders the entries. A timestamp could not, because the device clock can move back. */
  position: number;
  /** The server's user-facing refusal. Null while the entry waits to be sent. */
  failure: string | null;
}

export type ThreadStorage = ReturnType<typeof createThreadStorage>;

/**
 * Stores the unsent messages and drafts of `userId`. Each has its own key, so two browser tabs
 * never overwrite each other's entries.
 */
export function createThreadStorage(store: KeyValueStore, userId: string) {
  const entryPrefix = `${KEY_PREFIX}${userId}:outbox:`;
  const draftPrefix = `${KEY_PREFIX}${userId}:draft:`;

  function readEntry(key: string): OutboxEntry | null {
    return JSON.parse(store.get(key) ?? "null");
  }

  return {
    listEntries: (): OutboxEntry[] =>
      store
        .listKeys()
        .filter((key) => key.startsWith(entryPrefix))
        .flatMap((key) => readEntry(key) ?? [])
        .sort((a, b) => a.position - b.position),
    findEntry: (clientId: string) => readEntry(entryPrefix + clientId),
    saveEntry: (entry: OutboxEntry) =>
      store.set(entryPrefix + entry.clientId, JSON.stringify(entry)),
    deleteEntry: (clientId: string) => store.delete(entryPrefix + clientId),
    getDraft: (threadId: string) => store.get(draftPrefix + threadId) ?? "",
    saveDraft(threadId: string, text: string): void {
      if (text === "") store.delete(draftPrefix + threadId);
      else store.set(draftPrefix + threadId, text);
    },
    subscribe: store.subscribe,
  };
}

/** Deletes every user's unsent messages and drafts. */
export function clearThreadStorage(store: KeyValueStore): void {
  for (const key of store.listKeys()) {
    if (key.startsWith(KEY_PREFIX)) store.delete(key);
  }
}
