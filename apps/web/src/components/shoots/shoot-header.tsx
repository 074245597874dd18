import { Link } from "@tanstack/react-router";

import { PageHeader } from "@/components/ui/page-header";
import type { Shoot } from "@dailies/api/types.gen";
import { useToday } from "@dailies/client/time/hooks";
import { summariseDates } from "@dailies/rules/date-format";

export function ShootHeader({ shoot }: { shoot: Shoot }) {
  return (
    <PageHeader title={shoot.name} eyebrow={<Link to="/home">Jobs</Link>}>
      {summariseDates(shoot.dates, useToday())}
    </PageHeader>
  );
}
