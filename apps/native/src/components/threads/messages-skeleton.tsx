import { Skeleton } from "@/components/ui/skeleton";

export function MessagesSkeleton() {
  return (
    <>
      <Skeleton className="h-10 w-3/5 rounded-2xl" />
      <Skeleton className="h-10 w-1/2 self-end rounded-2xl" />
      <Skeleton className="h-16 w-4/5 rounded-2xl" />
    </>
  );
}
