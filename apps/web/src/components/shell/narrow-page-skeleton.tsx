import { PageSkeleton } from "@/components/ui/skeleton";

/** The shape of a page with one centred column. */
export function NarrowPageSkeleton() {
  return (
    <div className="mx-auto max-w-2xl">
      <PageSkeleton />
    </div>
  );
}
