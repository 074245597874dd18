// pdfkit has no font fallback and no bidirectional ordering, so it is given one run at a time.

import createBidi from "bidi-js";
import { LineBreaker } from "linebreak";

import { type FontVariant, selectFont } from "./fonts";

/** Text that has one font and one direction. */
export interface TextRun {
  text: string;
  font: string;
}

interface LineOptions {
  variant: FontVariant;
  maxWidth: number;
  measureRuns(runs: TextRun[]): number;
}

/** pdfkit draws a run of these scripts from right to left, and any other from left to right. */
const RIGHT_TO_LEFT_PATTERN = /[\p{scx=Arabic}\p{sc=Hebrew}]/u;

const bidi = createBidi();
const graphemeSegmenter = new Intl.Segmenter();

/** Splits `line` into runs, ordered from left to right. */
function splitRuns(line: string, variant: FontVariant, direction: "ltr" | "rtl"): TextRun[] {
  const embedding = bidi.getEmbeddingLevels(line, direction);
  const runs: (TextRun & { index: number; key: string })[] = [];
  for (const { segment, index } of graphemeSegmenter.segment(line)) {
    const level = embedding.levels[index] ?? 0;
    const isRightToLeft = level % 2 === 1;
    const text = (isRightToLeft && bidi.getMirroredCharacter(segment)) || segment;
    const font = selectFont(text, variant);
    // A grapheme that runs against its script, such as an Arabic digit, forms a run of its own.
    const key =
      isRightToLeft === RIGHT_TO_LEFT_PATTERN.test(text) ? `${font}:${level}` : `${index}`;
    const previous = runs.at(-1);
    if (previous?.key === key) previous.text += text;
    else runs.push({ text, font, index, key });
  }
  const visualOrder = bidi.getReorderedIndices(line, embedding);
  return runs.sort((a, b) => visualOrder.indexOf(a.index) - visualOrder.indexOf(b.index));
}

/** Wraps `paragraph` at `maxWidth`, and returns the runs of each line. */
export function layOutParagraph(
  paragraph: string,
  { variant, maxWidth, measureRuns }: LineOptions,
): TextRun[][] {
  const direction = bidi.getEmbeddingLevels(paragraph).paragraphs[0]?.level ? "rtl" : "ltr";
  const measureText = (text: string) => measureRuns(splitRuns(text, variant, direction));
  const unwrappedRuns = splitRuns(paragraph, variant, direction);
  if (measureRuns(unwrappedRuns) <= maxWidth) return [unwrappedRuns];

  // A word that is wider than a line may break after any grapheme.
  const fragments = [...new LineBreaker(paragraph)].flatMap(({ substring }) =>
    measureText(substring.trimEnd()) <= maxWidth
      ? substring
      : Array.from(graphemeSegmenter.segment(substring), ({ segment }) => segment),
  );
  const lines: { text: string; width: number }[] = [];
  for (const text of fragments) {
    const line = lines.at(-1);
    if (line && line.width + measureText(text.trimEnd()) <= maxWidth) {
      line.text += text;
      line.width += measureText(text);
    } else {
      lines.push({ text, width: measureText(text) });
    }
  }
  return lines.map(({ text }) => splitRuns(text.trimEnd(), variant, direction));
}
