import { IconBell } from "@tabler/icons-react";

import { HeaderPopover } from "@/components/shell/header-popover";
import { ButtonLink } from "@/components/ui/button";
import { CountBadge } from "@/components/ui/count-badge";
import { getBellLabel } from "@dailies/client/notifications/labels";
import { useUnreadCount } from "@dailies/client/notifications/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

import { MarkAllReadButton } from "./mark-all-read-button";
import { NotificationList } from "./notification-list";

export function NotificationBell() {
  const unreadCount = useUnreadCount();
  return (
    <HeaderPopover
      label={getBellLabel(unreadCount)}
      triggerContent={
        <>
          <IconBell aria-hidden stroke={1.75} />
          <CountBadge count={unreadCount} className="absolute -top-1 -right-1" />
        </>
      }
      className="w-100 flex-col open:flex"
    >
      {(close) => (
        <>
          <div className="flex min-h-13 shrink-0 items-center justify-between border-b pr-2 pl-4">
            <h2 className="font-display text-lg">{SCREEN_TITLES.notifications}</h2>
            <MarkAllReadButton variant="ghost" />
          </div>
          <div className="max-h-104 overflow-y-auto">
            <NotificationList className="rounded-none border-0" onOpen={close} />
          </div>
          <div className="grid border-t p-1.5">
            <ButtonLink to="/notifications" variant="ghost" size="sm" onClick={close}>
              See all
            </ButtonLink>
          </div>
        </>
      )}
    </HeaderPopover>
  );
}
