import { NegotiationNotices } from "@/components/negotiations/negotiation-notices";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { CountdownRing } from "@/components/ui/countdown-ring";
import type { Pencil } from "@dailies/api/types.gen";
import { isPencilActive } from "@dailies/client/pencils/actions";
import { listCrewCardLines } from "@dailies/client/pencils/crew-card";
import { useToday } from "@dailies/client/time/hooks";

import { PencilActions } from "./pencil-actions";
import { PencilLink } from "./pencil-link";

export function CrewPencilCard({ pencil }: { pencil: Pencil }) {
  const lines = listCrewCardLines(pencil, useToday());
  const leading = isPencilActive(pencil) ? (
    <CountdownRing start={pencil.createdAt} deadline={pencil.expiresAt} />
  ) : (
    <Avatar id={pencil.company.id} name={pencil.company.name} />
  );

  return (
    <Card className="flex flex-col justify-between gap-3.5">
      <PencilLink pencil={pencil} leading={leading} title={pencil.job.title} lines={lines} />
      <NegotiationNotices pencil={pencil} />
      {pencil.status === "offered" && <PencilActions pencil={pencil} />}
    </Card>
  );
}
