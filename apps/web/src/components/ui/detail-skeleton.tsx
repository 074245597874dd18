import { DetailLayout } from "./detail-layout";
import { ListSkeleton, PageHeaderSkeleton, Skeleton } from "./skeleton";

export function DetailSkeleton() {
  return (
    <>
      <PageHeaderSkeleton />
      <DetailLayout summary={<Skeleton className="rounded-card h-64" />}>
        <ListSkeleton />
      </DetailLayout>
    </>
  );
}
