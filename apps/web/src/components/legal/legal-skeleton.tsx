import { NarrowPageSkeleton } from "@/components/shell/narrow-page-skeleton";
import { PageLayout } from "@/components/shell/page-layout";
import { Skeleton } from "@/components/ui/skeleton";

const SECTION_COUNT = 4;

export function LegalSkeleton() {
  return (
    <PageLayout>
      <NarrowPageSkeleton>
        {Array.from({ length: SECTION_COUNT }, (_, index) => (
          <div key={index} className="space-y-3 border-t py-6">
            <Skeleton className="h-6 w-40" />
            <Skeleton className="h-3.5" />
            <Skeleton className="h-3.5 w-2/3" />
          </div>
        ))}
      </NarrowPageSkeleton>
    </PageLayout>
  );
}
