import type { DownloadedFile } from "@dailies/client/http/read-file";

/** The props of a view that fills its parent with a scrollable, zoomable PDF. */
export interface PdfViewProps extends Pick<DownloadedFile, "fileName" | "bytes"> {
  onError: (error: object) => void;
}
