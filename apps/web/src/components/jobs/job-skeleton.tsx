import { CardSkeleton, ListSkeleton, PageHeaderSkeleton, Skeleton } from "@/components/ui/skeleton";
import { useIsCrew } from "@dailies/client/accounts/queries";

export function JobSkeleton() {
  const isCrew = useIsCrew();
  return (
    <>
      <PageHeaderSkeleton />
      <Skeleton className="-mt-3 mb-8 h-4 w-80" />
      {isCrew ? (
        <div className="grid grid-cols-1 items-start gap-6 md:grid-cols-[minmax(0,1fr)_23rem]">
          <CardSkeleton className="h-64" />
          <CardSkeleton className="h-52" />
        </div>
      ) : (
        <div className="grid grid-cols-1 items-start gap-6 xl:grid-cols-[minmax(0,1fr)_20rem]">
          <div>
            <Skeleton className="mb-7 h-4 w-60" />
            <ListSkeleton rowCount={6} />
          </div>
          <CardSkeleton className="h-64" />
        </div>
      )}
    </>
  );
}
