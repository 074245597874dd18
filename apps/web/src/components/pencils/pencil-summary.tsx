import { NegotiationNotices } from "@/components/negotiations/negotiation-notices";
import { ProposalDialog } from "@/components/negotiations/proposal-dialog";
import { Card } from "@/components/ui/card";
import { CountdownRing } from "@/components/ui/countdown-ring";
import { PriceLines } from "@/components/ui/price-lines";
import { StatusTag } from "@/components/ui/status-tag";
import type { Pencil } from "@dailies/api/types.gen";
import { usePriceTable } from "@dailies/client/payments/price-lines";
import { isPencilActive } from "@dailies/client/pencils/actions";
import { formatPencilStatus, PENCIL_STATUS_TONES } from "@dailies/client/pencils/labels";
import { usePencilSummary } from "@dailies/client/pencils/summary";
import { isPencilOpen } from "@dailies/rules/pencils";

import { PencilActions } from "./pencil-actions";

export function PencilSummary({ pencil }: { pencil: Pencil }) {
  const { title, description } = usePencilSummary(pencil);
  const priceTable = usePriceTable(pencil);
  return (
    <Card className="flex flex-col gap-4">
      <div className="flex items-center justify-between gap-4">
        <div aria-live="polite" className="min-w-0">
          <StatusTag tone={PENCIL_STATUS_TONES[pencil.status]}>
            {formatPencilStatus(pencil)}
          </StatusTag>
          <h2 className="font-display mt-2.5 text-xl">{title}</h2>
        </div>
        {isPencilActive(pencil) && (
          <CountdownRing start={pencil.createdAt} deadline={pencil.expiresAt} />
        )}
      </div>
      <p className="text-muted -mt-1.5">{description}</p>
      {isPencilOpen(pencil.status) && <PriceLines {...priceTable} className="border-t pt-4" />}
      <NegotiationNotices pencil={pencil} />
      <PencilActions pencil={pencil} />
      <ProposalDialog pencil={pencil} />
    </Card>
  );
}
