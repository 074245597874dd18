import { loadFont } from "./fonts";
import { layOutParagraph, type TextRun } from "./typesetting";

export const COLORS = {
  text: "#16181d",
  muted: "#5c616b",
  line: "#dcdee3",
  accent: "#f7d046",
};

/** Sizes and line heights are in points. */
const TEXT_STYLES = {
  title: { variant: "display", size: 30, lineHeight: 42.5, color: COLORS.text },
  heading: { variant: "strong", size: 13, lineHeight: 18.5, color: COLORS.text },
  strong: { variant: "strong", size: 10, lineHeight: 14.5, color: COLORS.text },
  body: { variant: "regular", size: 10, lineHeight: 14.5, color: COLORS.text },
  label: { variant: "strong", size: 7.5, lineHeight: 11.25, color: COLORS.muted },
  caption: { variant: "regular", size: 8, lineHeight: 12, color: COLORS.muted },
} as const;

export interface PdfText {
  text: string;
  style?: keyof typeof TEXT_STYLES;
}

export interface TextBox {
  x: number;
  width: number;
  align?: "left" | "right";
}

/** Splits `text` at its line breaks, and removes the characters for which fonts have no glyph. */
function splitParagraphs(text: string): string[] {
  if (text === "") return [];
  return text
    .normalize()
    .split(/\r\n|[\r\n]/)
    .map((paragraph) =>
      paragraph.replace(/\s/g, " ").replace(/[\p{Bidi_Control}\u00ad\u200b]/gu, ""),
    );
}

function measureRuns(document: PDFKit.PDFDocument, runs: TextRun[]): number {
  return runs.reduce(
    (sum, { text, font }) => sum + document.font(loadFont(font)).widthOfString(text),
    0,
  );
}

/** Selects the font size of `style`, and returns the runs of each line. */
function layOutText(
  document: PDFKit.PDFDocument,
  { text, style = "body" }: PdfText,
  maxWidth: number,
): TextRun[][] {
  const { variant, size } = TEXT_STYLES[style];
  document.fontSize(size);
  return splitParagraphs(text).flatMap((paragraph) =>
    layOutParagraph(paragraph, {
      variant,
      maxWidth,
      measureRuns: (runs) => measureRuns(document, runs),
    }),
  );
}

export function measureTextHeight(
  document: PDFKit.PDFDocument,
  content: PdfText,
  width: number,
): number {
  return (
    layOutText(document, content, width).length * TEXT_STYLES[content.style ?? "body"].lineHeight
  );
}

/** Starts a new page unless `height` fits on the current one. Returns true if it started one. */
export function ensureSpace(document: PDFKit.PDFDocument, height: number): boolean {
  if (document.y + height <= document.page.maxY()) return false;
  document.addPage();
  return true;
}

/** Draws `content` at `document.y`, and moves `document.y` below it. */
export function drawText(document: PDFKit.PDFDocument, content: PdfText, box: TextBox): void {
  const { size, lineHeight, color } = TEXT_STYLES[content.style ?? "body"];
  for (const runs of layOutText(document, content, box.width)) {
    ensureSpace(document, lineHeight);
    const top = document.y;
    let x = box.align === "right" ? box.x + box.width - measureRuns(document, runs) : box.x;
    document.fillColor(color);
    for (const run of runs) {
      document
        .font(loadFont(run.font))
        .text(run.text, x, top + size, { baseline: "alphabetic", lineBreak: false });
      x += measureRuns(document, [run]);
    }
    document.y = top + lineHeight;
  }
}
