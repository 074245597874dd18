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

interface ListSkeletonProps {
  rowCount?: number;
  hasAvatar?: boolean;
  avatarClassName?: string;
}

export function ListSkeleton({
  rowCount = 4,
  hasAvatar = true,
  avatarClassName,
}: ListSkeletonProps) {
  return (
    <div aria-busy className="rounded-card bg-card relative divide-y border">
      <output className="sr-only">{COMMON_LABELS.loading}</output>
      {Array.from({ length: rowCount }, (_, index) => (
        <div key={index} className="flex items-center gap-3 px-4 py-3.5">
          {hasAvatar && (
            <Skeleton className={cn("size-10.5 shrink-0 rounded-full", avatarClassName)} />
          )}
          <div className="min-w-0 flex-1 space-y-2">
            <Skeleton className="h-3.5 w-44" />
            <Skeleton className="h-3 w-72" />
          </div>
        </div>
      ))}
    </div>
  );
}

export function FormSkeleton({ fieldCount = 4 }: { fieldCount?: number }) {
  return (
    <div aria-busy className="relative flex min-w-0 flex-col gap-5">
      <output className="sr-only">{COMMON_LABELS.loading}</output>
      {Array.from({ length: fieldCount }, (_, index) => (
        <div key={index} className="space-y-2.5">
          <Skeleton className="h-4 w-28" />
          <Skeleton className="rounded-control bg-card h-11 border" />
        </div>
      ))}
    </div>
  );
}

/** `className` sets the height. */
export function CardSkeleton({ className }: { className: string }) {
  return (
    <div className={cn("rounded-card bg-card min-w-0 space-y-3.5 border p-4.5", className)}>
      <Skeleton className="h-3 w-24" />
      <Skeleton className="h-3.5 w-3/4" />
      <Skeleton className="h-3.5 w-1/2" />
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
