import { IconChecks } from "@tabler/icons-react";

import { Button, type ButtonProps } from "@/components/ui/button";
import { NOTIFICATION_LABELS } from "@dailies/client/notifications/labels";
import { useMarkNotificationsRead } from "@dailies/client/notifications/mutations";
import { useUnreadCount } from "@dailies/client/notifications/queries";

export function MarkAllReadButton({ variant }: Pick<ButtonProps, "variant">) {
  const unreadCount = useUnreadCount();
  const markRead = useMarkNotificationsRead();
  if (unreadCount === 0) return null;
  return (
    <Button
      variant={variant}
      size="sm"
      icon={IconChecks}
      isPending={markRead.isPending}
      onClick={() => markRead.mutate({})}
    >
      {NOTIFICATION_LABELS.markAllRead}
    </Button>
  );
}
