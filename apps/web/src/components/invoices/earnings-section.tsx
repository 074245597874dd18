import { useSuspenseQuery } from "@tanstack/react-query";

import { ButtonLink } from "@/components/ui/button";
import { Card, CardList } from "@/components/ui/card";
import { DetailSection } from "@/components/ui/detail-layout";
import { useClient } from "@dailies/client/context";
import { describeTaxYear, EARNINGS_TEXT, INVOICE_LABELS } from "@dailies/client/invoices/labels";
import { getInvoiceTotalsQuery } from "@dailies/client/invoices/queries";

export function EarningsSection() {
  const { taxYears } = useSuspenseQuery(getInvoiceTotalsQuery(useClient())).data;
  return (
    <DetailSection title={EARNINGS_TEXT.title}>
      {taxYears.length === 0 ? (
        <Card className="text-muted">{EARNINGS_TEXT.empty}</Card>
      ) : (
        <>
          <CardList>
            {taxYears.map(describeTaxYear).map(({ label, amount, vatNote }) => (
              <li key={label} className="flex items-center justify-between gap-3 px-4.5 py-3.5">
                <div>
                  <p className="font-semibold">{label}</p>
                  {vatNote && <p className="text-muted text-[0.8125rem]">{vatNote}</p>}
                </div>
                <p className="font-display text-2xl tabular-nums">{amount}</p>
              </li>
            ))}
          </CardList>
          <p className="text-muted text-[0.8125rem]">{EARNINGS_TEXT.note}</p>
          <ButtonLink to="/inbox" search={{ tab: "invoices" }}>
            {INVOICE_LABELS.viewAll}
          </ButtonLink>
        </>
      )}
    </DetailSection>
  );
}
