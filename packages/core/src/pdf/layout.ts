import {
  COLORS,
  drawText,
  ensureSpace,
  measureTextHeight,
  type PdfText,
  type TextBox,
} from "./text";

// Lengths are in points.
export const PAGE_MARGIN = 50;
/** The width of an A4 page between its margins. */
const CONTENT_WIDTH = 495;
const COLUMN_GAP = 12;
/** Keeps a label on the same page as the first line below it. */
const MIN_PARAGRAPHS_HEIGHT = 36;
const CELL_PADDING = 4;

interface Column extends Pick<TextBox, "align"> {
  /** The fraction of `CONTENT_WIDTH` that the column takes. */
  widthRatio: number;
}

/** One column's paragraphs within a row. */
export interface Cell extends Column {
  paragraphs: PdfText[];
}

function getTextWidth({ widthRatio }: Column): number {
  return widthRatio * CONTENT_WIDTH - COLUMN_GAP;
}

function measureRowHeight(document: PDFKit.PDFDocument, cells: Cell[]): number {
  const heights = cells.map((cell) =>
    cell.paragraphs.reduce(
      (sum, paragraph) => sum + measureTextHeight(document, paragraph, getTextWidth(cell)),
      0,
    ),
  );
  return Math.max(...heights);
}

/** Draws a horizontal line from `startRatio` of the content's width to the right margin. */
export function drawRule(
  document: PDFKit.PDFDocument,
  { color = COLORS.line, startRatio = 0 } = {},
): void {
  document
    .moveTo(PAGE_MARGIN + startRatio * CONTENT_WIDTH, document.y)
    .lineTo(PAGE_MARGIN + CONTENT_WIDTH, document.y)
    .lineWidth(0.5)
    .stroke(color);
}

/** Draws `cells` side by side on one page, and moves `document.y` below the tallest. */
export function drawRow(document: PDFKit.PDFDocument, cells: Cell[]): void {
  const height = measureRowHeight(document, cells);
  ensureSpace(document, height);
  const top = document.y;
  let left = PAGE_MARGIN;
  for (const cell of cells) {
    const x = cell.align === "right" ? left + COLUMN_GAP : left;
    document.y = top;
    for (const paragraph of cell.paragraphs) {
      drawText(document, paragraph, { x, width: getTextWidth(cell), align: cell.align });
    }
    left += cell.widthRatio * CONTENT_WIDTH;
  }
  document.y = top + height;
}

/** Draws full-width paragraphs that may continue over several pages. */
export function drawParagraphs(document: PDFKit.PDFDocument, paragraphs: PdfText[]): void {
  ensureSpace(document, MIN_PARAGRAPHS_HEIGHT);
  for (const paragraph of paragraphs) {
    drawText(document, paragraph, { x: PAGE_MARGIN, width: CONTENT_WIDTH });
  }
}

export function createLabel(text: string): PdfText {
  return { text: text.toUpperCase(), style: "label" };
}

export interface TableColumn<Row> extends Column {
  heading: string;
  getText(row: Row): string;
}

/**
 * Draws a table whose headings repeat on each page. A row is never split between pages, and the
 * last row goes on a page that has `trailingHeight` left below it.
 */
export function drawTable<Row>(
  document: PDFKit.PDFDocument,
  columns: TableColumn<Row>[],
  rows: Row[],
  { trailingHeight = 0 } = {},
): void {
  const headingCells = columns.map((column) => ({
    ...column,
    paragraphs: [createLabel(column.heading)],
  }));
  const measurePaddedHeight = (cells: Cell[]) =>
    measureRowHeight(document, cells) + 2 * CELL_PADDING;

  function drawRuledRow(cells: Cell[], color: string) {
    document.y += CELL_PADDING;
    drawRow(document, cells);
    document.y += CELL_PADDING;
    drawRule(document, { color });
  }

  for (const [index, row] of rows.entries()) {
    const cells = columns.map((column) => ({
      ...column,
      paragraphs: [{ text: column.getText(row) }],
    }));
    const headingHeight = index === 0 ? measurePaddedHeight(headingCells) : 0;
    const reservedHeight = index === rows.length - 1 ? trailingHeight : 0;
    const isOnNewPage = ensureSpace(
      document,
      headingHeight + measurePaddedHeight(cells) + reservedHeight,
    );
    if (index === 0 || isOnNewPage) drawRuledRow(headingCells, COLORS.text);
    drawRuledRow(cells, COLORS.line);
  }
}
