import { IconMessages } from "@tabler/icons-react";
import { Link } from "@tanstack/react-router";

import { Avatar } from "@/components/ui/avatar";
import { ButtonLink } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { cn } from "@/lib/cn";
import type { Thread } from "@dailies/api/types.gen";
import { useClient } from "@dailies/client/context";
import { usePagedList } from "@dailies/client/paging";
import { useCounterpart } from "@dailies/client/pencils/parties";
import { useEmptyInboxText, useThreadPreview } from "@dailies/client/threads/list";
import { getThreadsQuery } from "@dailies/client/threads/queries";

import { UnreadBadge } from "./unread-badge";

function ThreadRow({ thread }: { thread: Thread }) {
  const counterpart = useCounterpart(thread);
  const preview = useThreadPreview(thread);
  return (
    <li>
      <Link
        to="/threads/$id"
        params={{ id: thread.id }}
        className="hover:bg-raised/60 relative flex items-center gap-3 px-4 py-3.5 transition-colors"
      >
        <Avatar {...counterpart} />
        <span className="flex min-w-0 flex-1 flex-col">
          <span className="flex items-baseline justify-between gap-3">
            <span className="truncate text-[0.9375rem] font-semibold">{counterpart.name}</span>
            <span className="text-muted shrink-0 text-[0.8125rem]">{preview.time}</span>
          </span>
          <span className="text-muted truncate text-[0.8125rem]">{thread.job.title}</span>
          <span className="mt-0.5 flex items-center gap-3">
            <span
              className={cn(
                "flex-1 truncate",
                thread.unreadCount > 0 ? "font-semibold" : "text-muted",
                preview.hasFailure && "text-danger",
              )}
            >
              {preview.text}
            </span>
            <UnreadBadge count={thread.unreadCount} />
          </span>
        </span>
      </Link>
    </li>
  );
}

export function ThreadList() {
  const list = usePagedList(getThreadsQuery(useClient()));
  const { link, ...emptyText } = useEmptyInboxText();
  const action = (
    <ButtonLink to={link.path} variant="primary">
      {link.label}
    </ButtonLink>
  );
  return (
    <PagedList
      list={list}
      empty={<EmptyState icon={IconMessages} action={action} {...emptyText} />}
    >
      {(threads) => (
        <CardList aria-label="Conversations">
          {threads.map((thread) => (
            <ThreadRow key={thread.id} thread={thread} />
          ))}
        </CardList>
      )}
    </PagedList>
  );
}
