import {
  createContext,
  createElement,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useSyncExternalStore,
} from "react";

import { useAccount } from "../accounts/queries";
import { useClient } from "../context";
import type { KeyValueStore } from "../key-value-store";
import { receiveMessage, refreshInbox } from "./cache";
import { createOutbox, type Outbox } from "./outbox";
import { createThreadStorage, type OutboxEntry, type ThreadStorage } from "./storage";

const ThreadsContext = createContext<{ outbox: Outbox; storage: ThreadStorage } | null>(null);

/** Runs the signed-in user's outbox and receives their messages, whichever screen is open. */
export function ThreadsProvider({
  store,
  children,
}: {
  store: KeyValueStore;
  children: ReactNode;
}) {
  const client = useClient();
  const userId = useAccount().id;
  const value = useMemo(() => {
    const storage = createThreadStorage(store, userId);
    return { storage, outbox: createOutbox(client, storage) };
  }, [client, store, userId]);

  useEffect(() => value.outbox.start(), [value]);
  useEffect(
    () => client.live.subscribe("message:new", (message) => receiveMessage(client, message)),
    [client],
  );
  useEffect(() => client.live.subscribe("thread:read", () => refreshInbox(client)), [client]);

  return createElement(ThreadsContext, { value }, children);
}

export function useThreadsContext() {
  const value = use(ThreadsContext);
  if (value === null) throw new Error("useThreadsContext requires a ThreadsProvider ancestor.");
  return value;
}

/** Returns the unsent messages of `threadId`, oldest first. */
export function useOutboxEntries(threadId: string): OutboxEntry[] {
  const { outbox } = useThreadsContext();
  const entries = useSyncExternalStore(outbox.subscribe, outbox.getEntries);
  return useMemo(() => entries.filter((entry) => entry.threadId === threadId), [entries, threadId]);
}
