import { focusManager } from "@tanstack/react-query";
import { useEffect, useMemo, useSyncExternalStore } from "react";

import type { Thread } from "@dailies/api/types.gen";

import { useAccount } from "../accounts/queries";
import { useClient } from "../context";
import { useIsOnline } from "../http/use-is-online";
import { type PagedList, usePagedList } from "../paging";
import { useToday } from "../time/hooks";
import { joinThread, refreshInbox } from "./cache";
import { buildMessageRows, type MessageRow } from "./message-rows";
import { useOutboxEntries } from "./provider";
import { getMessagesQuery } from "./queries";

/** Marks the thread read up to `sequence` while the app is in the foreground and online. */
function useMarkRead(id: string, sequence: number | undefined): void {
  const client = useClient();
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (sequence === undefined || !isOnline || !isForeground) return;
    client.http.POST("/threads/{id}/read", { params: { path: { id } }, body: { sequence } }).then(
      () => refreshInbox(client),
      // The thread stays unread until the next message, focus or reconnection.
      () => {},
    );
  }, [client, id, sequence, isOnline, isForeground]);
}

/** Returns the thread's stored and unsent messages, oldest first. `loadMore` loads earlier ones. */
export function useConversation(thread: Thread, isVisible = true): PagedList<MessageRow> {
  const client = useClient();
  const userId = useAccount().id;
  const today = useToday();
  const isOnline = useIsOnline();
  const list = usePagedList(getMessagesQuery(client, thread.id));
  const entries = useOutboxEntries(thread.id);

  useEffect(() => {
    void joinThread(client, thread.id);
    return client.live.subscribe("connect", () => joinThread(client, thread.id));
  }, [client, thread.id]);

  const lastReceived = list.items.find((message) => message.senderUserId !== userId);
  useMarkRead(thread.id, isVisible ? lastReceived?.sequence : undefined);

  const items = useMemo(
    () => buildMessageRows(list.items, entries, { thread, userId, today, isOnline }),
    [list.items, entries, thread, userId, today, isOnline],
  );
  return { ...list, items };
}
