import { Link } from "@tanstack/react-router";

import { cn } from "@/lib/cn";
import type { Notification } from "@dailies/api/types.gen";
import { useMarkOpened } from "@dailies/client/notifications/mutations";
import { useNow } from "@dailies/client/time/hooks";
import { formatInstant } from "@dailies/rules/date-format";

interface NotificationRowProps {
  notification: Notification;
  onOpen?: () => void;
}

export function NotificationRow({ notification, onOpen }: NotificationRowProps) {
  const { title, body, path, isRead, createdAt } = notification;
  const now = useNow();
  const markOpened = useMarkOpened();

  function handleClick() {
    markOpened(notification);
    onOpen?.();
  }

  return (
    <li>
      <Link
        to={path}
        onClick={handleClick}
        className="hover:bg-raised/60 relative flex gap-3 px-4 py-3.5 transition-colors"
      >
        <span className={cn("mt-1.5 size-2 shrink-0 rounded-full", !isRead && "bg-primary")}>
          {!isRead && <span className="sr-only">Unread:</span>}
        </span>
        <span className="flex min-w-0 flex-1 flex-col gap-0.5">
          <span className={cn(!isRead && "font-semibold")}>{title}</span>
          <span className="text-muted text-[0.8125rem]">{body}</span>
          <time dateTime={createdAt} className="eyebrow text-muted mt-1">
            {formatInstant(new Date(createdAt), now)}
          </time>
        </span>
      </Link>
    </li>
  );
}
