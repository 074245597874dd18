import { IconChevronLeft } from "@tabler/icons-react";
import { useRef } from "react";

import { Avatar } from "@/components/ui/avatar";
import { ButtonAnchor, ButtonLink } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { DocumentTitle } from "@/components/ui/page-header";
import type { ThreadDetail } from "@dailies/api/types.gen";
import { useCounterpart } from "@dailies/client/pencils/parties";

import { Composer } from "./composer";
import { CONVERSATION_CLASSES } from "./conversation-skeleton";
import { MessageList } from "./message-list";
import { SECTIONS_ID } from "./thread-sections";

export function Conversation({ thread }: { thread: ThreadDetail }) {
  const counterpart = useCounterpart(thread);
  const listRef = useRef<HTMLDivElement>(null);
  return (
    <Card className={CONVERSATION_CLASSES}>
      <DocumentTitle title={`${counterpart.name} · ${thread.job.title}`} />
      <div className="flex items-center gap-3 border-b py-3 pr-4 pl-2">
        <ButtonLink
          to="/inbox"
          variant="ghost"
          size="icon"
          icon={IconChevronLeft}
          aria-label="Back to Inbox"
          className="-mr-1.5"
        />
        <Avatar {...counterpart} className="max-sm:hidden" />
        <div className="min-w-0 flex-1">
          <h1 className="font-display truncate text-xl sm:text-2xl">{counterpart.name}</h1>
          <p className="text-muted truncate text-[0.8125rem]">{thread.job.title}</p>
        </div>
        <ButtonAnchor href={`#${SECTIONS_ID}`} size="sm" className="lg:hidden">
          Details
        </ButtonAnchor>
      </div>
      <MessageList ref={listRef} thread={thread} />
      <div className="border-t p-3">
        {thread.closedReason === null ? (
          <Composer thread={thread} onSend={() => listRef.current?.scrollTo({ top: 0 })} />
        ) : (
          <Notice>{thread.closedReason}</Notice>
        )}
      </div>
    </Card>
  );
}
