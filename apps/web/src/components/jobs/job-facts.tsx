import {
  type Icon,
  IconCalendar,
  IconClock,
  IconCurrencyPound,
  IconEyeOff,
  IconMapPin,
} from "@tabler/icons-react";

import { Fact } from "@/components/ui/page-header";
import type { Job } from "@dailies/api/types.gen";
import { type JobFactKind, listJobFacts } from "@dailies/client/jobs/details";
import { useToday } from "@dailies/client/time/hooks";

const FACT_ICONS: Record<JobFactKind, Icon> = {
  dates: IconCalendar,
  callTime: IconClock,
  location: IconMapPin,
  rate: IconCurrencyPound,
  unlisted: IconEyeOff,
};

export function JobFacts({ job }: { job: Job }) {
  return listJobFacts(job, useToday()).map(({ kind, text }) => (
    <Fact key={kind} icon={FACT_ICONS[kind]}>
      {text}
    </Fact>
  ));
}
