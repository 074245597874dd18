import IconFileInvoice from "@tabler/icons-react-native/IconFileInvoice";
import { useQuery } from "@tanstack/react-query";

import { LinkRow } from "@/components/ui/link-row";
import { ListRow } from "@/components/ui/list-row";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { TaxYearTotal } from "@dailies/api/types.gen";
import { useClient } from "@dailies/client/context";
import { describeTaxYear, EARNINGS_TEXT, INVOICE_LABELS } from "@dailies/client/invoices/labels";
import { getInvoiceTotalsQuery } from "@dailies/client/invoices/queries";

function TaxYearRows({ taxYears }: { taxYears: TaxYearTotal[] }) {
  if (taxYears.length === 0) return <Text variant="muted">{EARNINGS_TEXT.empty}</Text>;
  return (
    <>
      {taxYears.map(describeTaxYear).map(({ label, amount, vatNote }) => (
        <ListRow
          key={label}
          title={label}
          subtitle={vatNote}
          trailing={
            <Text variant="heading" className="tabular-nums">
              {amount}
            </Text>
          }
        />
      ))}
      <Text variant="caption">{EARNINGS_TEXT.note}</Text>
      <LinkRow href="/inbox?tab=invoices" icon={IconFileInvoice} title={INVOICE_LABELS.viewAll} />
    </>
  );
}

export function EarningsSection() {
  const query = useQuery(getInvoiceTotalsQuery(useClient()));
  return (
    <Section title={EARNINGS_TEXT.title}>
      <QueryBoundary query={query}>
        {({ taxYears }) => <TaxYearRows taxYears={taxYears} />}
      </QueryBoundary>
    </Section>
  );
}
