import { useMemo } from "react";

import type { PdfViewProps } from "@/device/pdf-view";

/** Shows the document in the browser's own PDF viewer. */
export function PdfView({ fileName, bytes }: PdfViewProps) {
  const url = useMemo(
    () => URL.createObjectURL(new Blob([bytes], { type: "application/pdf" })),
    [bytes],
  );
  return (
    <object
      aria-label={fileName}
      data={`${url}#toolbar=0&view=FitH`}
      type="application/pdf"
      className="flex-1"
    />
  );
}
