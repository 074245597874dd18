import { PageHeaderSkeleton, Skeleton } from "@/components/ui/skeleton";

export function PaymentSkeleton() {
  return (
    <div className="mx-auto max-w-lg">
      <PageHeaderSkeleton />
      <Skeleton className="rounded-card h-72" />
    </div>
  );
}
