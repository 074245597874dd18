import { useMutation } from "@tanstack/react-query";

import type { ThreadInput } from "@dailies/api/threads";

import { useClient } from "../context";
import { readData } from "../http/read-data";
import { getThreadQuery } from "./queries";

/** Creates or finds a thread, then passes its id to `onOpen`. */
export function useOpenThread(onOpen: (threadId: string) => unknown) {
  const client = useClient();
  return useMutation({
    mutationFn: (body: ThreadInput) => readData(client.http.POST("/threads", { body })),
    meta: { skipsRefresh: true },
    onSuccess(thread) {
      client.queryClient.setQueryData(getThreadQuery(client, thread.id).queryKey, thread);
      return onOpen(thread.id);
    },
  });
}
