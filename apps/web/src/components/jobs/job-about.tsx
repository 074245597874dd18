import { CardSection } from "@/components/ui/card-section";
import { ExpandableText } from "@/components/ui/expandable-text";
import { TermList } from "@/components/ui/term-list";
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
      <TermList terms={listJobDetails(job, today)} />
    </CardSection>
  );
}
