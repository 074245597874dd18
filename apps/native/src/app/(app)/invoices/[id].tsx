import IconShare2 from "@tabler/icons-react-native/IconShare2";
import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { QueryBoundary, QueryScreen } from "@/components/ui/query-boundary";
import { RetryRow } from "@/components/ui/retry-row";
import { ScreenFrame } from "@/components/ui/screen-frame";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useDevice } from "@/device/device";
import type { Invoice } from "@dailies/api/types.gen";
import { useClient } from "@dailies/client/context";
import type { DownloadedFile } from "@dailies/client/http/read-file";
import { toInvoiceFile, useInvoiceRow } from "@dailies/client/invoices/labels";
import { getInvoicePdfQuery, getInvoiceQuery } from "@dailies/client/invoices/queries";

function InvoiceDocument({ file }: { file: DownloadedFile }) {
  const { PdfView } = useDevice();
  const [error, setError] = useState<object | null>(null);
  if (error) return <RetryRow error={error} onRetry={() => setError(null)} />;
  return <PdfView fileName={file.fileName} bytes={file.bytes} onError={setError} />;
}

interface InvoiceViewerProps {
  invoice: Invoice;
  pdfQuery: UseQueryResult<DownloadedFile["bytes"]>;
}

function InvoiceViewer({ invoice, pdfQuery }: InvoiceViewerProps) {
  const { shareSheet } = useDevice();
  const { name, reference, amount, status } = useInvoiceRow(invoice);
  const file = pdfQuery.data && toInvoiceFile(invoice, pdfQuery.data);
  const sharing = useMutation({ mutationFn: shareSheet.shareFile, meta: { skipsRefresh: true } });
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="View booking"
        role="link"
        variant="secondary"
        className="grow"
        onPress={() => router.navigate(`/bookings/${invoice.bookingId}`)}
      />
      <Button
        label="Share PDF"
        icon={IconShare2}
        className="grow"
        disabled={!file}
        isPending={sharing.isPending}
        onPress={() => file && sharing.mutate(file)}
      />
    </View>
  );
  return (
    <ScreenFrame footer={footer}>
      <View className="flex-1 gap-4 px-5">
        <ScreenHeader overline={reference} title={amount} subtitle={`${name} · ${status}`} />
        <QueryBoundary query={pdfQuery}>
          {(bytes) => <InvoiceDocument file={toInvoiceFile(invoice, bytes)} />}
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
    <QueryScreen title="Invoice" query={query}>
      {(invoice) => <InvoiceViewer invoice={invoice} pdfQuery={pdfQuery} />}
    </QueryScreen>
  );
}
