import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { PdfDocument, PdfSkeleton, SharePdfButton } from "@/components/ui/pdf-document";
import { QueryBoundary, QueryScreen } from "@/components/ui/query-boundary";
import { ScreenFrame } from "@/components/ui/screen-frame";
import { ScreenHeader } from "@/components/ui/screen-header";
import type { Invoice } from "@dailies/api/types.gen";
import { BOOKING_LABELS } from "@dailies/client/bookings/labels";
import { useClient } from "@dailies/client/context";
import type { DownloadedFile } from "@dailies/client/http/read-file";
import { toInvoiceFile, useInvoiceRow } from "@dailies/client/invoices/labels";
import { getInvoicePdfQuery, getInvoiceQuery } from "@dailies/client/invoices/queries";

interface InvoiceViewerProps {
  invoice: Invoice;
  pdfQuery: UseQueryResult<DownloadedFile["bytes"]>;
}

function InvoiceViewer({ invoice, pdfQuery }: InvoiceViewerProps) {
  const { name, reference, amount, status } = useInvoiceRow(invoice);
  const file = pdfQuery.data && toInvoiceFile(invoice, pdfQuery.data);
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={BOOKING_LABELS.view}
        role="link"
        variant="secondary"
        className="grow"
        onPress={() => router.navigate(`/bookings/${invoice.bookingId}`)}
      />
      <SharePdfButton file={file} className="grow" />
    </View>
  );
  return (
    <ScreenFrame footer={footer}>
      <View className="flex-1 gap-4 px-5">
        <ScreenHeader eyebrow={reference} title={amount} subtitle={`${name} · ${status}`} />
        <QueryBoundary query={pdfQuery} skeleton={<PdfSkeleton />}>
          {(bytes) => <PdfDocument file={toInvoiceFile(invoice, bytes)} />}
        </QueryBoundary>
      </View>
    </ScreenFrame>
  );
}

export default function InvoiceScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const client = useClient();
  const query = useQuery(getInvoiceQuery(client, id));
  const pdfQuery = useQuery(getInvoicePdfQuery(client, id));
  return (
    <QueryScreen title="Invoice" query={query} skeleton={<PdfSkeleton />}>
      {(invoice) => <InvoiceViewer invoice={invoice} pdfQuery={pdfQuery} />}
    </QueryScreen>
  );
}
