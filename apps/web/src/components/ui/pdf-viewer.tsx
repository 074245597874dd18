import { useQuery } from "@tanstack/react-query";
import { useId } from "react";

import { COMMON_LABELS } from "@dailies/client/common-labels";

import { ErrorState } from "./error-state";
import { Skeleton } from "./skeleton";

interface PdfViewerProps {
  /** The accessible name. A change of `title` loads the document again. */
  title: string;
  loadBytes: () => Promise<Uint8Array>;
  maxPageCount?: number;
}

export function PdfViewer({ title, loadBytes, maxPageCount }: PdfViewerProps) {
  const { data, error, refetch } = useQuery({
    queryKey: ["pdf-pages", useId(), title],
    async queryFn() {
      const [{ renderPdfPages }, bytes] = await Promise.all([
        import("@/lib/render-pdf"),
        loadBytes(),
      ]);
      return renderPdfPages(bytes, maxPageCount);
    },
    staleTime: "static",
    gcTime: 0,
  });

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!data) {
    return (
      <div aria-busy>
        <output className="sr-only">{COMMON_LABELS.loading}</output>
        <Skeleton className="aspect-210/297" />
      </div>
    );
  }

  const { canvases, pageCount } = data;
  return (
    <>
      <section
        aria-label={title}
        ref={(section) => section?.replaceChildren(...canvases)}
        className="flex flex-col gap-4 *:w-full *:rounded-md"
      />
      {pageCount > canvases.length && (
        <p className="text-muted p-4 text-center">
          These are the first {canvases.length} of {pageCount} pages.
        </p>
      )}
    </>
  );
}
