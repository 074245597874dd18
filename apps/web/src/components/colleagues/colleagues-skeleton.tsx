import { DetailLayout } from "@/components/ui/detail-layout";
import { CardSkeleton, ListSkeleton, PageHeaderSkeleton, Skeleton } from "@/components/ui/skeleton";

export function ColleaguesSkeleton() {
  return (
    <div className="mx-auto max-w-5xl">
      <PageHeaderSkeleton />
      <Skeleton className="-mt-3 mb-14 h-4 w-120" />
      <DetailLayout summary={<CardSkeleton className="h-44" />}>
        <ListSkeleton rowCount={3} />
      </DetailLayout>
    </div>
  );
}
