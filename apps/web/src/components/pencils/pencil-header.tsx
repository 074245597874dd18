import { IconCalendar, IconMapPin } from "@tabler/icons-react";

import { ButtonLink } from "@/components/ui/button";
import { Fact, PageHeader } from "@/components/ui/page-header";
import type { Pencil } from "@dailies/api/types.gen";
import { canViewJobs } from "@dailies/client/accounts/permissions";
import { useAccount } from "@dailies/client/accounts/queries";
import { JOB_LABELS } from "@dailies/client/jobs/labels";
import { useToday } from "@dailies/client/time/hooks";
import { summariseDates } from "@dailies/rules/date-format";

/** The header of a pencil's page and of its booking's page. */
export function PencilHeader({ pencil, eyebrow }: { pencil: Pencil; eyebrow: string }) {
  const dates = summariseDates(pencil.dates, useToday());
  const account = useAccount();
  return (
    <PageHeader
      eyebrow={eyebrow}
      title={pencil.job.title}
      actions={
        canViewJobs(account) && (
          <ButtonLink to="/jobs/$id" params={{ id: pencil.jobId }} size="sm">
            {JOB_LABELS.view}
          </ButtonLink>
        )
      }
    >
      <Fact icon={IconCalendar}>{dates}</Fact>
      <Fact icon={IconMapPin}>{pencil.job.town}</Fact>
    </PageHeader>
  );
}
