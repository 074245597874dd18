import { usePrefetchInfiniteQuery, useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";

import { Conversation } from "@/components/threads/conversation";
import { MessagesSkeleton } from "@/components/threads/messages-skeleton";
import { ThreadHeader, type ThreadPane } from "@/components/threads/thread-header";
import { ThreadSections } from "@/components/threads/thread-sections";
import { QueryScreen } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { ScreenFrame } from "@/components/ui/screen-frame";
import type { ThreadDetail } from "@dailies/api/types.gen";
import { useClient } from "@dailies/client/context";
import { THREAD_LABELS } from "@dailies/client/threads/labels";
import { getMessagesQuery, getThreadQuery } from "@dailies/client/threads/queries";

function ThreadPanes({ thread }: { thread: ThreadDetail }) {
  // A route parameter, so that a link to the open thread returns to its messages.
  const { pane = "messages" } = useLocalSearchParams<{ pane?: ThreadPane }>();
  const setPane = (nextPane: ThreadPane) => router.setParams({ pane: nextPane });
  const header = <ThreadHeader thread={thread} pane={pane} onPaneChange={setPane} />;
  return (
    <ScreenFrame topBar={header}>
      {pane === "messages" ? (
        <Conversation thread={thread} />
      ) : (
        <Screen topBar={false}>
          <ThreadSections thread={thread} />
        </Screen>
      )}
    </ScreenFrame>
  );
}

export default function ThreadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const client = useClient();
  const query = useQuery(getThreadQuery(client, id));
  usePrefetchInfiniteQuery(getMessagesQuery(client, id));
  return (
    <QueryScreen title={THREAD_LABELS.messages} query={query} skeleton={<MessagesSkeleton />}>
      {(thread) => <ThreadPanes key={thread.id} thread={thread} />}
    </QueryScreen>
  );
}
