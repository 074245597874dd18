import { Link } from "@tanstack/react-router";

import { NegotiationNotices } from "@/components/negotiations/negotiation-notices";
import { MessageButton } from "@/components/threads/message-button";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { CountdownRing } from "@/components/ui/countdown-ring";
import { PriceLines } from "@/components/ui/price-lines";
import { cn } from "@/lib/cn";
import type { Pencil } from "@dailies/api/types.gen";
import { isPencilActive } from "@dailies/client/pencils/actions";
import { usePencilCard } from "@dailies/client/pencils/card";
import { formatPencilStatus } from "@dailies/client/pencils/labels";
import { useCountdown } from "@dailies/client/time/hooks";

import { PencilActions } from "./pencil-actions";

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

export function PencilCard({ pencil }: { pencil: Pencil }) {
  const card = usePencilCard(pencil);
  return (
    <Card className="flex flex-col gap-3.5">
      {card.hasStatusRow && <StatusRow pencil={pencil} />}
      <Link
        to="/pencils/$id"
        params={{ id: pencil.id }}
        className="group flex items-center gap-3 rounded-md"
      >
        {card.hasCountdownRing ? (
          <CountdownRing start={pencil.createdAt} deadline={pencil.expiresAt} />
        ) : (
          <Avatar {...card.counterpart} />
        )}
        <span className="flex min-w-0 flex-col">
          <span className="text-[0.9375rem] font-semibold group-hover:underline">{card.title}</span>
          {card.lines.map((line) => (
            <span key={line} className="text-muted text-[0.8125rem]">
              {line}
            </span>
          ))}
        </span>
      </Link>
      {card.costTable && <PriceLines {...card.costTable} />}
      <NegotiationNotices pencil={pencil} />
      {card.hasActions && (
        <PencilActions pencil={pencil}>
          {card.hasMessageButton && (
            <MessageButton jobId={pencil.jobId} crewUserId={pencil.crewUserId} className="grow" />
          )}
        </PencilActions>
      )}
    </Card>
  );
}
