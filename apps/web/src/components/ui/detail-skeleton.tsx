import { DetailLayout } from "./detail-layout";
import { CardSkeleton, ListSkeleton, PageHeaderSkeleton } from "./skeleton";

export function DetailSkeleton() {
  return (
    <>
      <PageHeaderSkeleton />
      <DetailLayout summary={<CardSkeleton className="h-64" />}>
        <ListSkeleton rowCount={1} />
        <CardSkeleton className="h-56" />
      </DetailLayout>
    </>
  );
}
