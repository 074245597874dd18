import { CardSkeleton, PageHeaderSkeleton, Skeleton } from "@/components/ui/skeleton";

export function PaymentSkeleton() {
  return (
    <div className="mx-auto max-w-lg">
      <PageHeaderSkeleton />
      <div className="flex items-center gap-3">
        <Skeleton className="size-10.5 rounded-full" />
        <Skeleton className="h-3.5 w-44" />
      </div>
      <CardSkeleton className="my-5 h-64" />
      <Skeleton className="rounded-control h-12" />
    </div>
  );
}
