import { useMutation } from "@tanstack/react-query";

import type { ThreadInput } from "@dailies/api/threads";
import type { ThreadDetail } from "@dailies/api/types.gen";

import type { Client } from "../client";
import { useClient } from "../context";
import { readData } from "../http/read-data";
import { getThreadQuery } from "./queries";

function findCachedThread({ queryClient }: Client, { jobId, crewUserId }: ThreadInput) {
  return queryClient
    .getQueriesData<ThreadDetail>({ queryKey: ["get", "/threads/{id}"] })
    .map(([, thread]) => thread)
    .find((thread) => thread?.jobId === jobId && thread.crewUserId === crewUserId);
}

async function openThread(client: Client, body: ThreadInput): Promise<string> {
  const cachedThread = findCachedThread(client, body);
  if (cachedThread) return cachedThread.id;
  const thread = await readData(client.http.POST("/threads", { body }));
  client.queryClient.setQueryData(getThreadQuery(client, thread.id).queryKey, thread);
  return thread.id;
}

/** Creates or finds a thread, then passes its id to `onOpen`. A cached thread opens offline. */
export function useOpenThread(onOpen: (threadId: string) => unknown) {
  const client = useClient();
  return useMutation({
    mutationFn: (input: ThreadInput) => openThread(client, input),
    meta: { skipsRefresh: true },
    onSuccess: (threadId) => onOpen(threadId),
  });
}
