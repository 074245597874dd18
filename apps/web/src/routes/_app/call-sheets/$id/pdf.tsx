import { IconDownload } from "@tabler/icons-react";
import { createFileRoute } from "@tanstack/react-router";

import { ButtonAnchor } from "@/components/ui/button";
import { PageHeader } from "@/components/ui/page-header";
import { PdfViewer } from "@/components/ui/pdf-viewer";
import { getCallSheetPdfPath } from "@dailies/client/call-sheets/files";
import { CALL_SHEET_LABELS } from "@dailies/client/call-sheets/labels";
import { getCallSheetPdfQuery } from "@dailies/client/call-sheets/queries";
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
  const downloadLink = (
    <ButtonAnchor variant="primary" icon={IconDownload} href={getCallSheetPdfPath(id)} download>
      Download PDF
    </ButtonAnchor>
  );
  return (
    <div className="mx-auto max-w-3xl">
      <PageHeader title={CALL_SHEET_LABELS.callSheet} eyebrow="PDF" actions={downloadLink} />
      <PdfViewer
        key={id}
        title="Call sheet PDF"
        loadBytes={() => client.queryClient.fetchQuery(getCallSheetPdfQuery(client, id))}
      />
    </div>
  );
}
