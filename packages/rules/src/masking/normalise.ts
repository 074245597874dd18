/** A range of UTF-16 indexes. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

interface NormalisedText {
  text: string;
  /** The source span of each UTF-16 code unit in `text`. */
  sourceSpans: Span[];
}

const INVISIBLE_CHARACTER = /[\p{Cf}\u3164]/u;
/** Accents, variation selectors and the keycap mark belong to the preceding character. */
const COMBINING_MARK = /\p{M}/u;
const ASCII_EQUIVALENTS: [RegExp, string][] = [
  [/[\u2010-\u2015\u2212]/, "-"],
  [/[\u2018\u2019]/, "'"],
  [/[\u201c\u201d]/, '"'],
  [/\u3002/, "."],
  // Greek omicron and Cyrillic o.
  [/[\u039f\u041e]/, "O"],
  [/[\u03bf\u043e]/, "o"],
];
/** Digit sets that Unicode compatibility decomposition does not map to ASCII. */
const DIGIT_SETS = ["٠١٢٣٤٥٦٧٨٩", "۰۱۲۳۴۵۶۷۸۹", "०१२३४५६७८९", "⓿❶❷❸❹❺❻❼❽❾"];

function normaliseCharacter(character: string): string {
  const decomposed = character.normalize("NFKD").replace(/\p{M}/gu, "");
  if (/^[ -~]$/.test(decomposed)) return decomposed;
  const digitSet = DIGIT_SETS.find((digits) => digits.includes(character));
  if (digitSet) return String(digitSet.indexOf(character));
  return ASCII_EQUIVALENTS.find(([pattern]) => pattern.test(character))?.[1] ?? character;
}

/** Maps styled characters in `source` to ASCII, and removes invisible and combining ones. */
export function normaliseText(source: string): NormalisedText {
  const sourceSpans: Span[] = [];
  let text = "";
  let index = 0;
  for (const character of source) {
    const span = { start: index, end: index + character.length };
    index = span.end;
    if (COMBINING_MARK.test(character)) {
      const previousSpan = sourceSpans.at(-1);
      if (previousSpan) previousSpan.end = span.end;
    } else if (!INVISIBLE_CHARACTER.test(character)) {
      text += character <= "~" ? character : normaliseCharacter(character);
      while (sourceSpans.length < text.length) sourceSpans.push(span);
    }
  }
  return { text, sourceSpans };
}

export function toSourceSpan({ sourceSpans }: NormalisedText, { start, end }: Span): Span {
  const first = sourceSpans[start];
  const last = sourceSpans[end - 1];
  if (!first || !last) throw new RangeError(`Span ${start}-${end} is outside the normalised text`);
  return { start: first.start, end: last.end };
}
