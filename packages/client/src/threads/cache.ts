import type { Message } from "@dailies/api/types.gen";

import type { Client } from "../client";
import { sendEvent } from "./events";
import { getMessagesQuery, getThreadsQuery, getUnreadMessageCountQuery } from "./queries";

// Messages are frequent, so they update their own queries instead of refetching all active ones.

export function refreshInbox(client: Client): void {
  for (const { queryKey } of [getThreadsQuery(client), getUnreadMessageCountQuery(client)]) {
    void client.queryClient.invalidateQueries({ queryKey });
  }
}

function getCachedSequence(client: Client, threadId: string): number | undefined {
  const data = client.queryClient.getQueryData(getMessagesQuery(client, threadId).queryKey);
  return data && (data.pages[0]?.items[0]?.sequence ?? 0);
}

/** Adds `message` to its thread's cached history, and refetches that if any may be missing. */
export function receiveMessage(client: Client, message: Message): void {
  const { queryClient } = client;
  const { queryKey } = getMessagesQuery(client, message.threadId);
  const cachedSequence = getCachedSequence(client, message.threadId) ?? 0;
  refreshInbox(client);
  if (message.sequence <= cachedSequence) return;

  const state = queryClient.getQueryState(queryKey);
  const isComplete =
    state?.fetchStatus === "idle" &&
    !state.isInvalidated &&
    message.sequence === cachedSequence + 1;
  // A response in flight may predate `message`, and would overwrite it.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(
    queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) =>
          index === 0 ? { ...page, items: [message, ...page.items] } : page,
        ),
      },
  );
  if (!isComplete) void queryClient.invalidateQueries({ queryKey });
}

/** Refetches the thread's history if the server holds later messages than the cache. */
export async function joinThread(client: Client, threadId: string): Promise<void> {
  const result = await sendEvent(client, "thread:join", { threadId });
  const cachedSequence = getCachedSequence(client, threadId);
  if (!result?.ok || cachedSequence === undefined || cachedSequence >= result.lastSequence) return;
  const { queryKey } = getMessagesQuery(client, threadId);
  await client.queryClient.invalidateQueries({ queryKey });
}
