import { NegotiationNotices } from "@/components/negotiations/negotiation-notices";
import { MessageButton } from "@/components/threads/message-button";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { PriceLines } from "@/components/ui/price-lines";
import { cn } from "@/lib/cn";
import type { Pencil } from "@dailies/api/types.gen";
import { buildCostTable } from "@dailies/client/payments/price-lines";
import { isPencilActive } from "@dailies/client/pencils/actions";
import { formatPencilStatus } from "@dailies/client/pencils/labels";
import { listProductionCardLines } from "@dailies/client/pencils/production-card";
import { useCountdown, useToday } from "@dailies/client/time/hooks";

import { PencilActions } from "./pencil-actions";
import { PencilLink } from "./pencil-link";

function StatusRow({ pencil }: { pencil: Pencil }) {
  const { description } = useCountdown(pencil.expiresAt);
  return (
    <div className="flex items-baseline justify-between gap-3">
      <p
        className={cn(
          "eyebrow text-muted",
          pencil.status === "held" && "text-primary",
          pencil.status === "booked" && "text-booked",
        )}
      >
        {formatPencilStatus(pencil)}
      </p>
      {isPencilActive(pencil) && (
        <span role="timer" className="text-muted shrink-0 text-[0.8125rem]">
          {description}
        </span>
      )}
    </div>
  );
}

export function ProductionPencilCard({ pencil }: { pencil: Pencil }) {
  const { userId, displayName, photoUrl } = pencil.crew;
  const lines = listProductionCardLines(pencil, useToday());
  const avatar = <Avatar id={userId} name={displayName} photoUrl={photoUrl} />;

  return (
    <Card className="flex flex-col gap-3.5">
      <StatusRow pencil={pencil} />
      <PencilLink pencil={pencil} leading={avatar} title={displayName} lines={lines} />
      {pencil.status === "held" && <PriceLines {...buildCostTable(pencil)} />}
      <NegotiationNotices pencil={pencil} />
      <PencilActions pencil={pencil}>
        <MessageButton jobId={pencil.jobId} crewUserId={userId} className="grow" />
      </PencilActions>
    </Card>
  );
}
