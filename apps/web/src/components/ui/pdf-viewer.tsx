import { useQuery } from "@tanstack/react-query";
import { useId } from "react";

import { ErrorState } from "./error-state";
import { Skeleton } from "./skeleton";

interface PdfViewerProps {
  /** The accessible name. A change of `title` loads the document again. */
  title: string;
  loadBytes: () => Promise<Uint8Array>;
}

export function PdfViewer({ title, loadBytes }: PdfViewerProps) {
  const {
    data: canvases,
    error,
    refetch,
  } = useQuery({
    queryKey: ["pdf-pages", useId(), title],
    async queryFn() {
      const [{ renderPdfPages }, bytes] = await Promise.all([
        import("@/lib/render-pdf"),
        loadBytes(),
      ]);
      return renderPdfPages(bytes);
    },
    staleTime: "static",
    gcTime: 0,
  });

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!canvases) return <Skeleton className="aspect-210/297" />;
  return (
    <section
      aria-label={title}
      ref={(section) => section?.replaceChildren(...canvases)}
      className="flex flex-col gap-4 *:w-full *:rounded-md"
    />
  );
}
