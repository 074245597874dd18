import { PageHeaderSkeleton, Skeleton } from "@/components/ui/skeleton";
import { COMMON_LABELS } from "@dailies/client/common-labels";

const SECTION_COUNT = 3;

/** The shape of a page of `SettingsSection`s. */
export function SettingsSkeleton() {
  return (
    <div aria-busy className="mx-auto max-w-4xl">
      <output className="sr-only">{COMMON_LABELS.loading}</output>
      <PageHeaderSkeleton />
      {Array.from({ length: SECTION_COUNT }, (_, index) => (
        <div key={index} className="grid gap-x-10 gap-y-4 border-t py-7 lg:grid-cols-[16rem_1fr]">
          <div className="space-y-3">
            <Skeleton className="h-6 w-32" />
            <Skeleton className="h-3 w-56" />
          </div>
          <Skeleton className="rounded-card bg-card h-36" />
        </div>
      ))}
    </div>
  );
}
