import { View } from "react-native";

import { LinkRow } from "@/components/ui/link-row";
import { Section } from "@/components/ui/section";
import { StatusTag } from "@/components/ui/status-tag";
import { Text } from "@/components/ui/text";
import type { Invoice } from "@dailies/api/types.gen";
import { INVOICE_LABELS, useInvoiceRow } from "@dailies/client/invoices/labels";

export function InvoiceRow({ invoice }: { invoice: Invoice }) {
  const { name, subject, reference, date, amount, status, tone } = useInvoiceRow(invoice);
  const trailing = (
    <View className="items-end gap-1.5">
      <Text variant="strong" className="tabular-nums">
        {amount}
      </Text>
      <View>
        <StatusTag tone={tone} label={status} />
      </View>
    </View>
  );
  return (
    <LinkRow href={`/invoices/${invoice.id}`} title={name} subtitle={subject} trailing={trailing}>
      <Text variant="caption">{reference}</Text>
      <Text variant="caption">{date}</Text>
    </LinkRow>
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
