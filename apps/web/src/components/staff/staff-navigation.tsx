import { useQuery } from "@tanstack/react-query";
import { Link } from "@tanstack/react-router";

import { CountBadge } from "@/components/ui/count-badge";
import { useClient } from "@dailies/client/context";
import { getStaffQueueCountsQuery } from "@dailies/client/staff-queues/queries";

import { STAFF_SECTIONS, type StaffSection } from "./sections";

function SectionLink({ to, label, icon: SectionIcon, queues }: StaffSection) {
  const { data: counts } = useQuery(getStaffQueueCountsQuery(useClient()));
  const waitingCount = queues?.reduce((sum, queue) => sum + (counts?.[queue] ?? 0), 0) ?? 0;
  return (
    <Link
      to={to}
      activeOptions={{ includeSearch: false }}
      className="rounded-control text-muted hover:text-foreground [&[aria-current]]:bg-raised [&[aria-current]]:text-foreground flex min-h-11 items-center gap-1 px-1 transition-colors max-sm:justify-center max-sm:text-[0.8125rem] sm:gap-2.5 sm:px-3 [&[aria-current]]:font-semibold"
    >
      <SectionIcon aria-hidden stroke={1.6} className="size-4.5 shrink-0 max-lg:hidden" />
      {label}
      <CountBadge count={waitingCount} className="lg:ml-auto" />
      {waitingCount > 0 && <span className="sr-only">waiting</span>}
    </Link>
  );
}

export function StaffNavigation() {
  return (
    <nav aria-label="Staff console" className="self-start lg:sticky lg:top-22">
      <p className="eyebrow text-muted mb-3 lg:mt-3 lg:px-3">Staff console</p>
      <div className="grid grid-cols-[repeat(3,auto)] sm:flex sm:flex-wrap sm:gap-1 lg:flex-col">
        {STAFF_SECTIONS.map((section) => (
          <SectionLink key={section.to} {...section} />
        ))}
      </div>
    </nav>
  );
}
