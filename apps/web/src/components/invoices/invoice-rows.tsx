import { Link } from "@tanstack/react-router";

import { CardList } from "@/components/ui/card";
import { DetailSection } from "@/components/ui/detail-layout";
import { StatusTag } from "@/components/ui/status-tag";
import type { Invoice } from "@dailies/api/types.gen";
import { INVOICE_LABELS, useInvoiceRow } from "@dailies/client/invoices/labels";

function InvoiceRow({ invoice }: { invoice: Invoice }) {
  const { name, subject, reference, date, amount, status, tone } = useInvoiceRow(invoice);
  return (
    <li>
      <Link
        to="/invoices/$id"
        params={{ id: invoice.id }}
        className="hover:bg-raised flex items-center gap-3 px-4 py-3.5"
      >
        <div className="text-muted min-w-0 flex-1 text-[0.8125rem]">
          <p className="text-foreground text-[0.9375rem] font-semibold">{name}</p>
          <p>{subject}</p>
          <p className="flex flex-wrap gap-x-3">
            <span>{reference}</span> <span>{date}</span>
          </p>
        </div>
        <div className="flex shrink-0 flex-col items-end gap-1.5">
          <span className="font-semibold tabular-nums">{amount}</span>
          <StatusTag tone={tone}>{status}</StatusTag>
        </div>
      </Link>
    </li>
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
