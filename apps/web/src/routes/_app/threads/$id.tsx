import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { Conversation } from "@/components/threads/conversation";
import { ConversationSkeleton } from "@/components/threads/conversation-skeleton";
import { ThreadSections } from "@/components/threads/thread-sections";
import { CardSkeleton } from "@/components/ui/skeleton";
import { useClient } from "@dailies/client/context";
import { getMessagesQuery, getThreadQuery } from "@dailies/client/threads/queries";

export const Route = createFileRoute("/_app/threads/$id")({
  loader: async ({ context: { client }, params }) => {
    void client.queryClient.prefetchInfiniteQuery(getMessagesQuery(client, params.id));
    await client.queryClient.ensureQueryData(getThreadQuery(client, params.id));
  },
  pendingComponent: ThreadSkeleton,
  component: ThreadPage,
});

const LAYOUT_CLASSES =
  "grid grid-cols-1 items-start gap-7 md:-mb-20 lg:grid-cols-[minmax(0,1fr)_24rem]";

function ThreadSkeleton() {
  return (
    <div className={LAYOUT_CLASSES}>
      <ConversationSkeleton />
      <CardSkeleton className="h-72" />
    </div>
  );
}

function ThreadPage() {
  const { id } = Route.useParams();
  const { data: thread } = useSuspenseQuery(getThreadQuery(useClient(), id));
  return (
    <div className={LAYOUT_CLASSES}>
      <Conversation thread={thread} />
      <ThreadSections thread={thread} />
    </div>
  );
}
