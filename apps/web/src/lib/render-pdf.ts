// The default build of PDF.js supports only the latest browsers.
import { getDocument, GlobalWorkerOptions } from "pdfjs-dist/legacy/build/pdf.mjs";

/** Canvas pixels for each point of the page, which keeps text sharp on a high-density screen. */
const RENDER_SCALE = 2.5;

GlobalWorkerOptions.workerSrc = new URL(
  "pdfjs-dist/legacy/build/pdf.worker.min.mjs",
  import.meta.url,
).href;

/** Scanned pages need these. PDF.js imports them by name from one directory; see vite.config.ts. */
const IMAGE_DECODER_URLS = [
  new URL("pdfjs-dist/wasm/jbig2_nowasm_fallback.js", import.meta.url),
  new URL("pdfjs-dist/wasm/openjpeg_nowasm_fallback.js", import.meta.url),
];

/**
 * Returns the document's `pageCount`, and a canvas for each of its first `maxPageCount` pages.
 * A canvas's fallback content is the page's text, for screen readers.
 */
export async function renderPdfPages(bytes: Uint8Array, maxPageCount = Infinity) {
  const loadingTask = getDocument({
    // PDF.js transfers `data` to its worker, so it gets a copy.
    data: bytes.slice(),
    // The content security policy does not allow WebAssembly.
    useWasm: false,
    wasmUrl: new URL(".", IMAGE_DECODER_URLS[0]).href,
  });
  try {
    const pdf = await loadingTask.promise;
    const canvases = [];
    for (let pageNumber = 1; pageNumber <= Math.min(pdf.numPages, maxPageCount); pageNumber++) {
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
    return { canvases, pageCount: pdf.numPages };
  } finally {
    await loadingTask.destroy();
  }
}
