import IconBriefcase from "@tabler/icons-react-native/IconBriefcase";

import { Card } from "@/components/ui/card";
import { DetailList } from "@/components/ui/detail-list";
import { ExpandableText } from "@/components/ui/expandable-text";
import { LinkRow } from "@/components/ui/link-row";
import { Section } from "@/components/ui/section";
import type { Pencil } from "@dailies/api/types.gen";
import { canViewJobs } from "@dailies/client/accounts/permissions";
import { useAccount } from "@dailies/client/accounts/queries";
import { CREW_LABELS } from "@dailies/client/crew/labels";
import { JOB_LABELS } from "@dailies/client/jobs/labels";
import { PENCIL_LABELS } from "@dailies/client/pencils/labels";
import { formatPencilKit, listPencilTerms } from "@dailies/client/pencils/terms";
import { useToday } from "@dailies/client/time/hooks";

export function TermsSection({ pencil, hasCallSheet }: { pencil: Pencil; hasCallSheet?: boolean }) {
  const terms = listPencilTerms(pencil, useToday(), { hasCallSheet });
  const kit = formatPencilKit(pencil);
  const account = useAccount();
  return (
    <>
      <Section title={PENCIL_LABELS.terms}>
        <DetailList details={terms} />
        {canViewJobs(account) && (
          <LinkRow href={`/jobs/${pencil.jobId}`} icon={IconBriefcase} title={JOB_LABELS.view} />
        )}
      </Section>
      {kit ? (
        <Section title={CREW_LABELS.kit}>
          <Card>
            <ExpandableText text={kit} />
          </Card>
        </Section>
      ) : null}
    </>
  );
}
