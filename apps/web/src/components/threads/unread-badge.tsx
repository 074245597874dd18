import { CountBadge } from "@/components/ui/count-badge";
import { useUnreadMessageCount } from "@dailies/client/threads/queries";

export function UnreadBadge({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <>
      <CountBadge count={count} className="shrink-0" />
      <span className="sr-only">unread</span>
    </>
  );
}

export function InboxBadge() {
  return <UnreadBadge count={useUnreadMessageCount()} />;
}
