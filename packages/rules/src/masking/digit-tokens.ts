import type { Span } from "./normalise";
import { buildAlternation, getTextAfter, getTextBefore } from "./patterns";

/** A run of numerals, a number phrase ("double oh") or one look-alike letter. */
export interface DigitToken extends Span {
  digits: string;
  isSpelled: boolean;
}

const UNIT_WORDS = "zero one two three four five six seven eight nine";
const TEEN_WORDS =
  "ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen";
const TENS_WORDS = "twenty thirty forty fifty sixty seventy eighty ninety";
const UNIT_ALIASES = {
  oh: 0,
  nought: 0,
  naught: 0,
  nil: 0,
  won: 1,
  too: 2,
  to: 2,
  for: 4,
  ate: 8,
  niner: 9,
};
const LOOK_ALIKES = { o: 0, i: 1, l: 1, z: 2, s: 5, b: 8 };

const WORD_VALUES = new Map<string, number>([
  ...`${UNIT_WORDS} ${TEEN_WORDS}`.split(" ").map((word, index) => [word, index] as const),
  ...TENS_WORDS.split(" ").map((word, index) => [word, 20 + index * 10] as const),
  ...Object.entries({ ...UNIT_ALIASES, ...LOOK_ALIKES }),
]);

const UNIT = buildAlternation(`${Object.keys(UNIT_ALIASES).join(" ")} ${UNIT_WORDS}`);
const NON_ZERO_UNIT = buildAlternation(UNIT_WORDS.replace("zero", ""));
const TWO_DIGITS = `(?:${buildAlternation(TEEN_WORDS)}|${buildAlternation(TENS_WORDS)}(?:[ -]?${NON_ZERO_UNIT}(?!t[ey]| hundred))?)`;
const LOOK_ALIKE = `[${Object.keys(LOOK_ALIKES).join("")}]`;

const NUMBER_WORD = new RegExp(`double|treble|triple|hundred|and|${TWO_DIGITS}|${UNIT}`, "gi");
const HOMOPHONE = /^(?:too?|for)$/i;
const ENDS_WITH_UNIT = new RegExp(`\\b${UNIT} $`, "i");
const STARTS_WITH_OTHER_WORD = new RegExp(`^ (?!(?:${UNIT}|double|treble|triple)\\b)`, "i");
const LOOK_ALIKE_WORD = new RegExp(`^${LOOK_ALIKE}+$`, "i");
const TOKEN = new RegExp(
  [
    `(double|treble|triple)[ -]?(${UNIT}|[\\do])`,
    `(${NON_ZERO_UNIT}|\\d)[ -]?hundred(?: and (${TWO_DIGITS}|${NON_ZERO_UNIT}))?`,
    TWO_DIGITS,
    UNIT,
    // The first of two UK numbers that have no separator between them.
    "0\\d{10}(?=0\\d{10}(?!\\d))",
    "\\d+",
    LOOK_ALIKE,
  ].join("|"),
  "g",
);

/** Returns `word` with each letter that cannot represent a digit replaced by a space. */
function eraseNonNumericLetters(word: string, index: number, text: string): string {
  const textAfter = getTextAfter(text, index + word.length);
  const isPreposition =
    HOMOPHONE.test(word) &&
    (!ENDS_WITH_UNIT.test(getTextBefore(text, index)) || STARTS_WITH_OTHER_WORD.test(textAfter));
  if (!isPreposition && word.replace(NUMBER_WORD, "") === "") return word;
  const isBeforeDigit = /^\d/.test(textAfter);
  const isBesideDigit = isBeforeDigit || /\d/.test(text.charAt(index - 1));
  if (isBesideDigit && LOOK_ALIKE_WORD.test(word)) return word;
  const isPronoun = word === "I" && /^(?:'| [a-z]{2})/.test(textAfter);
  if (/^[oOIl]+$/.test(word) && !isPronoun) return word;
  // In "callO77OO", the capital starts the number.
  const suffix = isBeforeDigit && /[a-z]O$/.test(word) ? "O" : "";
  return suffix.padStart(word.length);
}

/** Parses one numeral, one look-alike letter, or words for a number below 100. */
function parseNumberPhrase(phrase: string): number {
  const words: string[] = phrase.replace(/ty[ -]?/, "ty ").match(/\w+/g) ?? [];
  return words.reduce((sum, word) => sum + (WORD_VALUES.get(word) ?? Number(word)), 0);
}

function parseDigits(match: RegExpExecArray): string {
  const [phrase, multiplier, repeated, hundreds, remainder = ""] = match;
  if (repeated) return String(parseNumberPhrase(repeated)).repeat(multiplier === "double" ? 2 : 3);
  if (hundreds) return String(parseNumberPhrase(hundreds) * 100 + parseNumberPhrase(remainder));
  return /^\d/.test(phrase) ? phrase : String(parseNumberPhrase(phrase));
}

export function findDigitTokens(text: string): DigitToken[] {
  const numericText = text.replace(/[a-z]+/gi, eraseNonNumericLetters).toLowerCase();
  return Array.from(numericText.matchAll(TOKEN), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
    digits: parseDigits(match),
    isSpelled: /[a-z]{2}/.test(match[0]),
  }));
}
