import { buffer } from "node:stream/consumers";

import { drawRow, PAGE_MARGIN } from "./layout";
import { COLORS } from "./text";

const FOOTER_HEIGHT = 20;
const ACCENT_BAR_HEIGHT = 6;

interface PdfOptions {
  fileName: string;
  title: string;
  author: string;
  /** Also determines the file's id, so that equal input gives equal bytes. */
  createdAt: Date;
  /** One line, drawn on every page beside the page number. */
  footer: string;
}

function decoratePages(document: PDFKit.PDFDocument, footer: string): void {
  const pageCount = document.bufferedPageRange().count;
  for (let index = 0; index < pageCount; index++) {
    const page = document.switchToPage(index);
    document.rect(0, 0, page.width, ACCENT_BAR_HEIGHT).fill(COLORS.accent);
    // Text inside the bottom margin would start a new page.
    page.margins.bottom = 0;
    document.y = page.height - PAGE_MARGIN;
    drawRow(document, [
      { widthRatio: 0.8, paragraphs: [{ text: footer, style: "caption" }] },
      {
        widthRatio: 0.2,
        align: "right",
        paragraphs: [{ text: `Page ${index + 1} of ${pageCount}`, style: "caption" }],
      },
    ]);
  }
}

/** Renders an A4 document with the content that `drawContent` draws. */
export async function renderPdf(
  options: PdfOptions,
  drawContent: (document: PDFKit.PDFDocument) => void,
): Promise<File> {
  // Imported on first use, so that an idle server does not hold pdfkit in memory.
  const { default: PdfDocument } = await import("pdfkit");
  const document = new PdfDocument({
    size: "A4",
    margins: {
      top: PAGE_MARGIN,
      left: PAGE_MARGIN,
      right: PAGE_MARGIN,
      bottom: PAGE_MARGIN + FOOTER_HEIGHT,
    },
    bufferPages: true,
    lang: "en-GB",
    displayTitle: true,
    info: { Title: options.title, Author: options.author, CreationDate: options.createdAt },
  });

  drawContent(document);
  decoratePages(document, options.footer);
  document.end();
  return new File([await buffer(document)], options.fileName, { type: "application/pdf" });
}
