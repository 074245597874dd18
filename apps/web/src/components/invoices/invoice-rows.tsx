import { AmountRow } from "@/components/payments/amount-row";
import { CardList } from "@/components/ui/card";
import { DetailSection } from "@/components/ui/detail-layout";
import { StatusTag } from "@/components/ui/status-tag";
import type { Invoice } from "@dailies/api/types.gen";
import { INVOICE_LABELS, useInvoiceRow } from "@dailies/client/invoices/labels";

function InvoiceRow({ invoice }: { invoice: Invoice }) {
  const { name, subject, reference, date, amount, status, tone } = useInvoiceRow(invoice);
  return (
    <AmountRow
      link={{ to: "/invoices/$id", params: { id: invoice.id } }}
      title={name}
      amount={amount}
      subtitle={subject}
      facts={[reference, date]}
    >
      <StatusTag tone={tone}>{status}</StatusTag>
    </AmountRow>
  );
}

export function InvoiceRows({ invoices }: { invoices: Invoice[] }) {
  return (
    <CardList>
      {invoices.map((invoice) => (
        <InvoiceRow key={invoice.id} invoice={invoice} />
      ))}
    </CardList>
  );
}

export function InvoicesSection({ invoices }: { invoices: Invoice[] }) {
  if (invoices.length === 0) return null;
  return (
    <DetailSection title={INVOICE_LABELS.invoices}>
      <InvoiceRows invoices={invoices} />
    </DetailSection>
  );
}
