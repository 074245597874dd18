import { type Icon, IconCalendar, IconClock, IconMapPin, IconReceipt } from "@tabler/icons-react";
import type { ReactNode } from "react";

import { BackLink } from "@/components/ui/back-link";
import { Fact, PageHeader } from "@/components/ui/page-header";
import type { Shoot } from "@dailies/api/types.gen";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import { listShootFacts, type ShootFactKind } from "@dailies/client/shoots/labels";
import { useToday } from "@dailies/client/time/hooks";

const FACT_ICONS: Record<ShootFactKind, Icon> = {
  dates: IconCalendar,
  callTime: IconClock,
  location: IconMapPin,
  poNumber: IconReceipt,
};

export function ShootHeader({ shoot, actions }: { shoot: Shoot; actions?: ReactNode }) {
  const facts = listShootFacts(shoot, useToday());
  return (
    <PageHeader
      title={shoot.name}
      eyebrow={<BackLink to="/shoots">{SCREEN_TITLES.shoots}</BackLink>}
      actions={actions}
    >
      {facts.map(({ kind, text }) => (
        <Fact key={kind} icon={FACT_ICONS[kind]}>
          {text}
        </Fact>
      ))}
    </PageHeader>
  );
}
