import { cn } from "@/lib/cn";
import { formatUnreadCount } from "@dailies/client/notifications/labels";

export function CountBadge({ count, className }: { count: number; className?: string }) {
  if (count === 0) return null;
  return (
    <span
      className={cn(
        "bg-primary text-background inline-flex h-4 min-w-4.5 items-center justify-center rounded-full px-1 text-[0.6875rem] font-bold",
        className,
      )}
    >
      {formatUnreadCount(count)}
    </span>
  );
}
