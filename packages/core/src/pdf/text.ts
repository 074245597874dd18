import { createRequire } from "node:module";

export const COLORS = {
  text: "#16181d",
  muted: "#5c616b",
  line: "#dcdee3",
  accent: "#f7d046",
};

const FONT_SPECIFIERS = {
  sans: "@expo-google-fonts/dm-sans/400Regular/DMSans_400Regular.ttf",
  sansStrong: "@expo-google-fonts/dm-sans/600SemiBold/DMSans_600SemiBold.ttf",
  serif: "@expo-google-fonts/dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf",
  extended: "@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf",
  extendedStrong: "@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf",
};

const TEXT_STYLES = {
  title: { font: "serif", size: 30, color: COLORS.text },
  heading: { font: "sansStrong", size: 13, color: COLORS.text },
  strong: { font: "sansStrong", size: 10, color: COLORS.text },
  body: { font: "sans", size: 10, color: COLORS.text },
  label: { font: "sansStrong", size: 7.5, color: COLORS.muted },
  caption: { font: "sans", size: 8, color: COLORS.muted },
} as const;

/** Matches a character that the DM fonts lack, such as a Greek, Cyrillic or Vietnamese letter. */
const EXTENDED_CHARACTER_PATTERN = /[^\s -ſ–—‘’“”•…€™−]/u;

export interface PdfText {
  text: string;
  style?: keyof typeof TEXT_STYLES;
}

export interface TextBox {
  x: number;
  width: number;
  align?: "left" | "right";
}

/** pdfkit reads a registered font's file on first use. */
export function registerFonts(document: PDFKit.PDFDocument): void {
  const { resolve } = createRequire(import.meta.url);
  for (const [name, specifier] of Object.entries(FONT_SPECIFIERS)) {
    document.registerFont(name, resolve(specifier));
  }
}

/** Selects the font, size and colour of `style`, and returns `text` in the form that is drawn. */
function applyStyle(document: PDFKit.PDFDocument, { text, style = "body" }: PdfText): string {
  const { font, size, color } = TEXT_STYLES[style];
  // The fonts have no glyph for a tab or a carriage return.
  const printableText = text
    .normalize()
    .replace(/\r\n?/g, "\n")
    .replace(/[^\S\n]/g, " ");
  const extendedFont = font === "sans" ? "extended" : "extendedStrong";
  document
    .font(EXTENDED_CHARACTER_PATTERN.test(printableText) ? extendedFont : font)
    .fontSize(size)
    .fillColor(color);
  return printableText;
}

export function measureTextHeight(
  document: PDFKit.PDFDocument,
  content: PdfText,
  width: number,
): number {
  return document.heightOfString(applyStyle(document, content), { width });
}

/** Draws `content` at `document.y`, and moves `document.y` below it. */
export function drawText(
  document: PDFKit.PDFDocument,
  content: PdfText,
  { x, width, align }: TextBox,
): void {
  document.text(applyStyle(document, content), x, document.y, { width, align });
}
