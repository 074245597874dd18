import { IconDownload } from "@tabler/icons-react";
import { createFileRoute, useCanGoBack, useRouter } from "@tanstack/react-router";

import { Button, ButtonAnchor } from "@/components/ui/button";
import { PageHeader } from "@/components/ui/page-header";
import { PdfViewer } from "@/components/ui/pdf-viewer";
import { getCallSheetPdfPath } from "@dailies/client/call-sheets/files";
import { CALL_SHEET_LABELS } from "@dailies/client/call-sheets/labels";
import { getCallSheetPdfQuery } from "@dailies/client/call-sheets/queries";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { useClient } from "@dailies/client/context";

export const Route = createFileRoute("/_app/call-sheets/$id/pdf")({
  // The server renders the PDF on request, which hovering over a link must not cause.
  preload: false,
  loader: ({ context: { client }, params }) => {
    void client.queryClient.prefetchQuery(getCallSheetPdfQuery(client, params.id));
  },
  component: CallSheetPdfPage,
});

function CallSheetPdfPage() {
  const { id } = Route.useParams();
  const client = useClient();
  const router = useRouter();
  const canGoBack = useCanGoBack();
  const actions = (
    <>
      {canGoBack && <Button onClick={() => router.history.back()}>{COMMON_LABELS.back}</Button>}
      <ButtonAnchor variant="primary" icon={IconDownload} href={getCallSheetPdfPath(id)} download>
        Download PDF
      </ButtonAnchor>
    </>
  );
  return (
    <div className="mx-auto max-w-3xl">
      <PageHeader title={CALL_SHEET_LABELS.callSheet} eyebrow="PDF" actions={actions} />
      <PdfViewer
        title="Call sheet PDF"
        loadBytes={() => client.queryClient.fetchQuery(getCallSheetPdfQuery(client, id))}
      />
    </div>
  );
}
