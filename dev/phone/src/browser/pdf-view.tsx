import { useEffect, useRef } from "react";

import { useDevice } from "@/device/device";
import type { PdfViewProps } from "@/device/pdf-view";

import { createElement } from "./elements";

/** A mobile browser has no PDF viewer, so the pages are drawn with the dev server's PDF.js. */
async function drawPages(serverUrl: string, bytes: Uint8Array): Promise<HTMLCanvasElement[]> {
  const pdfjs = await import(/* @metro-ignore */ `${serverUrl}/dev/pdfjs/pdf.min.mjs`);
  pdfjs.GlobalWorkerOptions.workerSrc = `${serverUrl}/dev/pdfjs/pdf.worker.min.mjs`;
  const loadingTask = pdfjs.getDocument({ data: bytes.slice() });
  const pdf = await loadingTask.promise;

  const canvases = Array.from({ length: pdf.numPages }, () =>
    createElement("canvas", "mb-3 w-full"),
  );
  for (const [index, canvas] of canvases.entries()) {
    const page = await pdf.getPage(index + 1);
    const viewport = page.getViewport({ scale: devicePixelRatio });
    Object.assign(canvas, { width: viewport.width, height: viewport.height });
    await page.render({ canvas, viewport }).promise;
  }
  await loadingTask.destroy();
  return canvases;
}

export function PdfView({ fileName, bytes, onError }: PdfViewProps) {
  const { serverUrl } = useDevice();
  const pagesRef = useRef<HTMLElement>(null);
  useEffect(() => {
    drawPages(serverUrl, bytes)
      .then((canvases) => pagesRef.current?.replaceChildren(...canvases))
      .catch(onError);
  }, [serverUrl, bytes, onError]);
  // oxlint-disable-next-line jsx-a11y/no-noninteractive-tabindex -- Keyboard users scroll it.
  return <section tabIndex={0} ref={pagesRef} aria-label={fileName} className="overflow-y-auto" />;
}
