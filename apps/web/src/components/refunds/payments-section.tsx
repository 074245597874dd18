import { CardList } from "@/components/ui/card";
import { DetailSection } from "@/components/ui/detail-layout";
import type { StaffPayment } from "@dailies/api/types.gen";
import { PAYMENT_STATUS_LABELS } from "@dailies/client/refunds/labels";
import { useNow } from "@dailies/client/time/hooks";
import { formatInstant } from "@dailies/rules/date-format";
import { formatMoney } from "@dailies/rules/money";

export function PaymentsSection({ payments }: { payments: StaffPayment[] }) {
  const now = useNow();
  if (payments.length === 0) return null;
  return (
    <DetailSection title="Card payments">
      <CardList>
        {payments.map(({ id, status, totalPence, statusChangedAt }) => (
          <li key={id} className="px-4 py-3.5">
            <p className="flex justify-between gap-3 font-semibold">
              {PAYMENT_STATUS_LABELS[status]}
              <span className="shrink-0 tabular-nums">{formatMoney(totalPence)}</span>
            </p>
            <p className="text-muted text-[0.8125rem]">
              Since {formatInstant(new Date(statusChangedAt), now)}
            </p>
            <details className="text-muted text-[0.8125rem]">
              <summary className="hover:text-foreground w-fit cursor-pointer py-1 pointer-coarse:py-3.5">
                Payment reference
              </summary>
              <p className="text-foreground font-mono text-xs select-all">{id}</p>
            </details>
          </li>
        ))}
      </CardList>
    </DetailSection>
  );
}
