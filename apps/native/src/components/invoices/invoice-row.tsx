import { AmountRow } from "@/components/payments/amount-row";
import { Section } from "@/components/ui/section";
import { StatusTag } from "@/components/ui/status-tag";
import type { Invoice } from "@dailies/api/types.gen";
import { INVOICE_LABELS, useInvoiceRow } from "@dailies/client/invoices/labels";

export function InvoiceRow({ invoice }: { invoice: Invoice }) {
  const { name, subject, reference, date, amount, status, tone } = useInvoiceRow(invoice);
  return (
    <AmountRow
      href={`/invoices/${invoice.id}`}
      title={name}
      amount={amount}
      subtitle={subject}
      reference={reference}
      date={date}
    >
      <StatusTag tone={tone} label={status} />
    </AmountRow>
  );
}

export function InvoicesSection({ invoices }: { invoices: Invoice[] }) {
  if (invoices.length === 0) return null;
  return (
    <Section title={INVOICE_LABELS.invoices}>
      {invoices.map((invoice) => (
        <InvoiceRow key={invoice.id} invoice={invoice} />
      ))}
    </Section>
  );
}
