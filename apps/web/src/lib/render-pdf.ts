// The default build of PDF.js supports only the latest browsers.
import { getDocument, GlobalWorkerOptions } from "pdfjs-dist/legacy/build/pdf.mjs";

/** Canvas pixels for each point of the page, which keeps text sharp on a high-density screen. */
const RENDER_SCALE = 2.5;

GlobalWorkerOptions.workerSrc = new URL(
  "pdfjs-dist/legacy/build/pdf.worker.min.mjs",
  import.meta.url,
).href;

/** Returns a canvas for each page. Its fallback content is the page's text, for screen readers. */
export async function renderPdfPages(bytes: Uint8Array): Promise<HTMLCanvasElement[]> {
  // PDF.js transfers `data` to its worker, so it gets a copy.
  const loadingTask = getDocument({ data: bytes.slice() });
  try {
    const pdf = await loadingTask.promise;
    const canvases = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const page = await pdf.getPage(pageNumber);
      const viewport = page.getViewport({ scale: RENDER_SCALE });
      const { items } = await page.getTextContent();
      const canvas = document.createElement("canvas");
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      canvas.textContent = items.map((item) => ("str" in item ? item.str : "")).join(" ");
      await page.render({ canvas, viewport }).promise;
      canvases.push(canvas);
    }
    return canvases;
  } finally {
    await loadingTask.destroy();
  }
}
