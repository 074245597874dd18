import { CardSkeleton, ListSkeleton, PageHeaderSkeleton, Skeleton } from "@/components/ui/skeleton";

export function ProfileSkeleton() {
  return (
    <div className="mx-auto max-w-5xl">
      <div className="grid grid-cols-1 gap-x-5 gap-y-3 sm:mb-7 sm:grid-cols-[auto_minmax(0,1fr)]">
        <Skeleton className="size-20 rounded-full" />
        <PageHeaderSkeleton />
      </div>
      <div className="grid grid-cols-1 items-start gap-3.5 md:grid-cols-[minmax(0,1fr)_20rem] md:gap-x-6">
        <CardSkeleton className="h-32" />
        <CardSkeleton className="h-52 md:row-span-2" />
        <ListSkeleton rowCount={3} hasAvatar={false} />
      </div>
    </div>
  );
}
