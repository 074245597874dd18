import { cn } from "@/lib/cn";
import { COMMON_LABELS } from "@dailies/client/common-labels";

export function Skeleton({ className }: { className?: string }) {
  return (
    <div
      aria-hidden
      className={cn("bg-raised max-w-full rounded-md motion-safe:animate-pulse", className)}
    />
  );
}

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <div aria-busy className="rounded-card bg-card relative divide-y border">
      <output className="sr-only">{COMMON_LABELS.loading}</output>
      {Array.from({ length: rowCount }, (_, index) => (
        <div key={index} className="flex items-center gap-3 px-4 py-3.5">
          <Skeleton className="size-10.5 shrink-0 rounded-full" />
          <div className="min-w-0 flex-1 space-y-2">
            <Skeleton className="h-3.5 w-44" />
            <Skeleton className="h-3 w-72" />
          </div>
        </div>
      ))}
    </div>
  );
}

export function PageHeaderSkeleton() {
  return (
    <div aria-busy className="mb-7 space-y-3">
      <Skeleton className="h-3 w-28" />
      <Skeleton className="h-10 w-96" />
    </div>
  );
}

export function PageSkeleton() {
  return (
    <>
      <PageHeaderSkeleton />
      <ListSkeleton />
    </>
  );
}
