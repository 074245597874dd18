import { DetailList } from "@/components/ui/detail-list";
import { ExpandableText } from "@/components/ui/expandable-text";
import { Section } from "@/components/ui/section";
import type { Job } from "@dailies/api/types.gen";
import { listJobDetails } from "@dailies/client/jobs/details";
import { JOB_LABELS } from "@dailies/client/jobs/labels";
import { useToday } from "@dailies/client/time/hooks";

export function JobAbout({ job }: { job: Job }) {
  const today = useToday();
  return (
    <Section title={JOB_LABELS.about}>
      {job.description ? <ExpandableText text={job.description} /> : null}
      <DetailList details={listJobDetails(job, today)} />
    </Section>
  );
}
