import { Link } from "@tanstack/react-router";
import type { ReactNode } from "react";

import { MessageButton } from "@/components/threads/message-button";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { CountdownRing } from "@/components/ui/countdown-ring";
import { PriceLines } from "@/components/ui/price-lines";
import { cn } from "@/lib/cn";
import type { Pencil } from "@dailies/api/types.gen";
import { buildCostTable } from "@dailies/client/payments/price-lines";
import { isPencilActive } from "@dailies/client/pencils/actions";
import {
  formatPencilStatus,
  listCrewCardLines,
  listProductionCardLines,
} from "@dailies/client/pencils/labels";
import { useCounterpart, useIsCrew } from "@dailies/client/pencils/parties";
import { useCountdown, useToday } from "@dailies/client/time/hooks";

import { PencilActions } from "./pencil-actions";

interface PencilLinkProps {
  pencilId: string;
  leading: ReactNode;
  title: string;
  lines: string[];
}

function PencilLink({ pencilId, leading, title, lines }: PencilLinkProps) {
  return (
    <Link
      to="/pencils/$id"
      params={{ id: pencilId }}
      className="group flex items-center gap-3 rounded-md"
    >
      {leading}
      <span className="flex min-w-0 flex-col">
        <span className="text-[0.9375rem] font-semibold group-hover:underline">{title}</span>
        {lines.map((line) => (
          <span key={line} className="text-muted text-[0.8125rem]">
            {line}
          </span>
        ))}
      </span>
    </Link>
  );
}

function TimeRemaining({ deadline }: { deadline: string }) {
  const { label } = useCountdown(deadline);
  return (
    <span role="timer" className="text-muted shrink-0 text-[0.8125rem]">
      {label} left
    </span>
  );
}

function CrewPencilCard({ pencil }: { pencil: Pencil }) {
  const counterpart = useCounterpart(pencil);
  const lines = listCrewCardLines(pencil, useToday());
  const leading = isPencilActive(pencil) ? (
    <CountdownRing start={pencil.createdAt} deadline={pencil.expiresAt} />
  ) : (
    <Avatar {...counterpart} />
  );
  return (
    <Card className="flex flex-col gap-3.5">
      <PencilLink pencilId={pencil.id} leading={leading} title={pencil.job.title} lines={lines} />
      {pencil.status === "offered" && <PencilActions pencil={pencil} />}
    </Card>
  );
}

function ProductionPencilCard({ pencil }: { pencil: Pencil }) {
  const counterpart = useCounterpart(pencil);
  const lines = listProductionCardLines(pencil, useToday());
  const isHeld = pencil.status === "held";
  return (
    <Card className="flex flex-col gap-3.5">
      <div className="flex items-baseline justify-between gap-3">
        <p
          className={cn(
            "eyebrow text-muted",
            isHeld && "text-primary",
            pencil.status === "booked" && "text-booked",
          )}
        >
          {formatPencilStatus(pencil)}
        </p>
        {isPencilActive(pencil) && <TimeRemaining deadline={pencil.expiresAt} />}
      </div>
      <PencilLink
        pencilId={pencil.id}
        leading={<Avatar {...counterpart} />}
        title={counterpart.name}
        lines={lines}
      />
      {isHeld && <PriceLines {...buildCostTable(pencil)} />}
      <PencilActions pencil={pencil}>
        <MessageButton jobId={pencil.jobId} crewUserId={pencil.crewUserId} className="grow" />
      </PencilActions>
    </Card>
  );
}

export function PencilCard({ pencil }: { pencil: Pencil }) {
  return useIsCrew() ? (
    <CrewPencilCard pencil={pencil} />
  ) : (
    <ProductionPencilCard pencil={pencil} />
  );
}
