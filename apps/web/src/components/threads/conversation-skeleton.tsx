import { Card } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";

export const CONVERSATION_CLASSES =
  "flex h-[calc(100dvh-11.5rem)] min-h-96 flex-col p-0 md:h-[calc(100dvh-8.5rem)] lg:sticky lg:top-22";

export function MessagesSkeleton() {
  return (
    <div aria-busy className="flex flex-col gap-3">
      <Skeleton className="h-10 w-64 rounded-2xl" />
      <Skeleton className="h-10 w-48 self-end rounded-2xl" />
      <Skeleton className="h-16 w-80 rounded-2xl" />
    </div>
  );
}

export function ConversationSkeleton() {
  return (
    <Card className={CONVERSATION_CLASSES}>
      <div className="border-b p-6">
        <Skeleton className="h-7 w-44" />
      </div>
      <div className="mt-auto p-4">
        <MessagesSkeleton />
      </div>
      <div className="border-t p-3">
        <Skeleton className="rounded-control h-11" />
      </div>
    </Card>
  );
}
