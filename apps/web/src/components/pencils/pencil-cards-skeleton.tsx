import { Card } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";
import { COMMON_LABELS } from "@dailies/client/common-labels";

const CARD_COUNT = 4;

export function PencilCardsSkeleton() {
  return (
    <div aria-busy className="relative grid grid-cols-1 gap-2.5 md:grid-cols-2">
      <output className="sr-only">{COMMON_LABELS.loading}</output>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} className="space-y-4">
          <div className="flex items-center gap-3">
            <Skeleton className="size-15 shrink-0 rounded-full" />
            <div className="min-w-0 flex-1 space-y-3 py-1">
              <Skeleton className="h-4 w-40" />
              <Skeleton className="h-3 w-28" />
              <Skeleton className="h-3 w-48" />
            </div>
          </div>
          <Skeleton className="rounded-control h-10" />
        </Card>
      ))}
    </div>
  );
}
