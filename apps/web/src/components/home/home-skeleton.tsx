import { DetailLayout } from "@/components/ui/detail-layout";
import { CardSkeleton, ListSkeleton, PageHeaderSkeleton, Skeleton } from "@/components/ui/skeleton";
import { useIsCrew } from "@dailies/client/accounts/queries";

export function HomeSkeleton() {
  const isCrew = useIsCrew();
  const jobs = (
    <div>
      <Skeleton className="mt-3 mb-7 h-4 w-48" />
      <ListSkeleton rowCount={6} hasAvatar={false} />
    </div>
  );
  return (
    <>
      <PageHeaderSkeleton />
      {isCrew ? (
        <DetailLayout summary={<CardSkeleton className="h-42" />}>{jobs}</DetailLayout>
      ) : (
        jobs
      )}
    </>
  );
}
