import { IconMessages } from "@tabler/icons-react";
import type { Ref } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import type { Thread } from "@dailies/api/types.gen";
import { isListEmpty } from "@dailies/client/paging";
import { useCounterpart } from "@dailies/client/pencils/parties";
import { useConversation } from "@dailies/client/threads/conversation";
import { getEmptyThreadText, THREAD_LABELS } from "@dailies/client/threads/labels";

import { MessagesSkeleton } from "./conversation-skeleton";
import { MessageBubble } from "./message-bubble";

export function MessageList({ thread, ref }: { thread: Thread; ref: Ref<HTMLDivElement> }) {
  const list = useConversation(thread);
  const emptyText = getEmptyThreadText(useCounterpart(thread).name);

  return (
    // A reversed column scrolls from its end, so it stays at the latest message as rows are added.
    <div
      ref={ref}
      role="log"
      aria-label={THREAD_LABELS.messages}
      // oxlint-disable-next-line jsx-a11y/no-noninteractive-tabindex -- Keyboard users scroll it.
      tabIndex={0}
      className="flex min-h-0 flex-1 flex-col-reverse overflow-y-auto p-4 -outline-offset-2"
    >
      {isListEmpty(list) && (
        <EmptyState icon={IconMessages} className="my-auto border-0" {...emptyText} />
      )}
      <div className="flex flex-col gap-3">
        {list.isPending && <MessagesSkeleton />}
        {list.error && <ErrorState error={list.error} onRetry={list.retry} />}
        {list.hasMore && !list.error && (
          <Button
            size="sm"
            className="self-center"
            isPending={list.isLoadingMore}
            onClick={list.loadMore}
          >
            Show earlier messages
          </Button>
        )}
        <ol className="flex flex-col gap-2.5">
          {list.items.map((row) => (
            <MessageBubble key={row.key} row={row} />
          ))}
        </ol>
      </div>
    </div>
  );
}
