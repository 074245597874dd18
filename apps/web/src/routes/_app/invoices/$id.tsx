import { IconDownload } from "@tabler/icons-react";
import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { ButtonAnchor, ButtonLink } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DetailLayout } from "@/components/ui/detail-layout";
import { DetailList } from "@/components/ui/detail-list";
import { PageHeader } from "@/components/ui/page-header";
import { PdfViewer } from "@/components/ui/pdf-viewer";
import { CardSkeleton, PageHeaderSkeleton, Skeleton } from "@/components/ui/skeleton";
import { StatusTag } from "@/components/ui/status-tag";
import { useAccount } from "@dailies/client/accounts/queries";
import { BOOKING_LABELS } from "@dailies/client/bookings/labels";
import { useClient } from "@dailies/client/context";
import { listInvoiceDetails, useInvoiceRow } from "@dailies/client/invoices/labels";
import { getInvoicePdfQuery, getInvoiceQuery } from "@dailies/client/invoices/queries";
import { getInvoicePdfPath, INVOICE_KIND_LABELS } from "@dailies/rules/invoices";

export const Route = createFileRoute("/_app/invoices/$id")({
  loader: ({ context: { client }, params }) => {
    void client.queryClient.prefetchQuery(getInvoicePdfQuery(client, params.id));
    return client.queryClient.ensureQueryData(getInvoiceQuery(client, params.id));
  },
  pendingComponent: InvoiceSkeleton,
  component: InvoicePage,
});

function InvoiceSkeleton() {
  return (
    <>
      <PageHeaderSkeleton />
      <DetailLayout summary={<CardSkeleton className="h-72" />}>
        <Skeleton className="aspect-210/297" />
      </DetailLayout>
    </>
  );
}

function InvoicePage() {
  const { id } = Route.useParams();
  const client = useClient();
  const { isStaff } = useAccount();
  const { data: invoice } = useSuspenseQuery(getInvoiceQuery(client, id));
  const { subject, reference, amount, status, tone } = useInvoiceRow(invoice);
  const summary = (
    <Card className="flex flex-col gap-4">
      <div className="flex flex-wrap items-center justify-between gap-3">
        <p className="font-display text-3xl tabular-nums">{amount}</p>
        <StatusTag tone={tone}>{status}</StatusTag>
      </div>
      <DetailList details={listInvoiceDetails(invoice)} />
      <div className="flex flex-col gap-2">
        <ButtonAnchor variant="primary" icon={IconDownload} href={getInvoicePdfPath(id)} download>
          Download PDF
        </ButtonAnchor>
        <ButtonLink
          to={isStaff ? "/staff/bookings/$id" : "/bookings/$id"}
          params={{ id: invoice.bookingId }}
        >
          {BOOKING_LABELS.view}
        </ButtonLink>
      </div>
    </Card>
  );
  return (
    <>
      <PageHeader eyebrow={INVOICE_KIND_LABELS[invoice.kind]} title={invoice.number}>
        {subject}
      </PageHeader>
      <DetailLayout summary={summary}>
        <PdfViewer
          title={reference}
          loadBytes={() => client.queryClient.fetchQuery(getInvoicePdfQuery(client, id))}
        />
      </DetailLayout>
    </>
  );
}
