import IconBriefcase from "@tabler/icons-react-native/IconBriefcase";

import { DetailList } from "@/components/ui/detail-list";
import { LinkRow } from "@/components/ui/link-row";
import { Section } from "@/components/ui/section";
import type { Pencil } from "@dailies/api/types.gen";
import { JOB_LABELS } from "@dailies/client/jobs/labels";
import { PENCIL_LABELS } from "@dailies/client/pencils/labels";
import { listPencilTerms } from "@dailies/client/pencils/terms";
import { useToday } from "@dailies/client/time/hooks";

export function TermsSection({ pencil, hasCallSheet }: { pencil: Pencil; hasCallSheet?: boolean }) {
  const terms = listPencilTerms(pencil, useToday(), { hasCallSheet });
  return (
    <Section title={PENCIL_LABELS.terms}>
      <DetailList details={terms} />
      <LinkRow href={`/jobs/${pencil.jobId}`} icon={IconBriefcase} title={JOB_LABELS.view} />
    </Section>
  );
}
