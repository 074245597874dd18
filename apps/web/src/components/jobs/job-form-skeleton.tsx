import { CardSkeleton, FormSkeleton, PageHeaderSkeleton } from "@/components/ui/skeleton";

/** Fields beside a calendar, as in the forms for a job and for a new shoot. */
export function JobFormSkeleton() {
  return (
    <div className="mx-auto max-w-5xl">
      <PageHeaderSkeleton />
      <div className="grid grid-cols-1 gap-x-10 gap-y-5 lg:grid-cols-[minmax(0,1fr)_24rem]">
        <FormSkeleton fieldCount={5} />
        <CardSkeleton className="h-96" />
      </div>
    </div>
  );
}
