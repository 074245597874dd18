import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { StatusTag } from "@/components/ui/status-tag";
import type { BookingDetail } from "@dailies/api/types.gen";
import { useWithdrawCancellation } from "@dailies/client/cancellations/forms";
import { CANCELLATION_LABELS } from "@dailies/client/cancellations/labels";
import { useCancellationSummary } from "@dailies/client/cancellations/summary";

import { AnswerDialog } from "./answer-dialog";

export function CancellationCard({ booking }: { booking: BookingDetail }) {
  const summary = useCancellationSummary(booking);
  const withdrawal = useWithdrawCancellation(booking.id);
  if (!summary) return null;
  return (
    <section aria-label="Cancellation">
      <Card className="flex flex-col gap-3.5">
        <StatusTag tone={summary.tone} className="self-start">
          {summary.status}
        </StatusTag>
        {summary.statements.map(({ label, text }) => (
          <div key={label}>
            <p className="font-semibold">{label}</p>
            {text && (
              <blockquote className="border-input mt-1.5 border-l-2 pl-3 whitespace-pre-line">
                {text}
              </blockquote>
            )}
          </div>
        ))}
        {summary.description && <p className="text-muted">{summary.description}</p>}
        {summary.action === "answer" && <AnswerDialog booking={booking} />}
        {summary.action === "withdraw" && (
          <Button isPending={withdrawal.isPending} onClick={() => withdrawal.mutate()}>
            {CANCELLATION_LABELS.withdraw}
          </Button>
        )}
      </Card>
    </section>
  );
}
