import { CardSection } from "@/components/ui/card-section";
import { DetailList } from "@/components/ui/detail-list";
import { ExpandableText } from "@/components/ui/expandable-text";
import type { Job } from "@dailies/api/types.gen";
import { listJobDetails } from "@dailies/client/jobs/details";
import { JOB_LABELS } from "@dailies/client/jobs/labels";
import { useToday } from "@dailies/client/time/hooks";

export function JobAbout({ job }: { job: Job }) {
  const today = useToday();
  return (
    <CardSection title={JOB_LABELS.about}>
      {job.description && (
        <ExpandableText text={job.description} className="border-b pb-3.5 leading-relaxed" />
      )}
      <DetailList details={listJobDetails(job, today)} />
    </CardSection>
  );
}
