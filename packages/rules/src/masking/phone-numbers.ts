import { type DigitToken, findDigitTokens } from "./digit-tokens";
import type { Span } from "./normalise";
import { eraseOrdinaryNumbers } from "./ordinary-numbers";
import { getTextAfter, getTextBefore } from "./patterns";
import {
  isAmbiguousPhoneNumber,
  isDisguisedUkNumber,
  isPhoneNumber,
  type PhoneCandidate,
} from "./phone-formats";

const MIN_DIGIT_COUNT = 9;
const MAX_DIGIT_COUNT = 16;

const SEPARATOR =
  /^(?:[^a-z\d£$€%+&]{0,6}|x|[ ,([]{1,3}(?:dash|hyphen|dot|space|(?:and )?then|followed by)[ ,)\]]{1,3})$/i;
/** After an amount, as in "450 + 150", the sign is an addition. */
const PLUS_PREFIX = /(?:\+|(?<![\d%] ?)\+ |\bplus[ -]?)\(?$/i;
const UNOPENED_BRACKET = /^[^([]*[)\]]/;

type LocatedCandidate = PhoneCandidate & Span;

/** Groups the digit tokens of `text` into sequences that only separators divide. */
function findTokenSequences(text: string): DigitToken[][] {
  const remainingText = eraseOrdinaryNumbers(text);
  const sequences: DigitToken[][] = [];
  let previousEnd = 0;
  for (const token of findDigitTokens(remainingText)) {
    const sequence = sequences.at(-1);
    const gap = remainingText.slice(previousEnd, token.start);
    if (sequence && SEPARATOR.test(gap)) sequence.push(token);
    else sequences.push([token]);
    previousEnd = token.end;
  }
  return sequences;
}

/** Lists each prefix of `tokens` whose digit count suits a phone number, longest first. */
function listCandidates(text: string, tokens: readonly DigitToken[]): LocatedCandidate[] {
  const digitsStart = tokens[0]?.start ?? 0;
  const textBefore = getTextBefore(text, digitsStart);
  const plusPrefix = PLUS_PREFIX.exec(textBefore)?.[0] ?? "";
  const candidates: LocatedCandidate[] = [];
  const groups: string[] = [];
  let digits = "";
  let isSpelled = false;
  let end = -1;
  for (const token of tokens) {
    digits += token.digits;
    if (digits.length > MAX_DIGIT_COUNT) break;
    groups.push(token.start === end ? `${groups.pop()}${token.digits}` : token.digits);
    isSpelled ||= token.isSpelled;
    end = token.end;
    if (digits.length < MIN_DIGIT_COUNT) continue;
    // Before a national number, "plus" is a conjunction.
    const hasPlus = plusPrefix !== "" && !/^0[1-9]/.test(digits);
    const start = hasPlus ? digitsStart - plusPrefix.length : digitsStart;
    candidates.unshift({
      start,
      end,
      digits,
      groups: [...groups],
      hasPlus,
      isSpelled,
      text: text.slice(start, end),
      textBefore,
      textAfter: getTextAfter(text, end),
    });
  }
  return candidates;
}

/** Extends `span` over the opening bracket in "(0161) 496 0321" or "(+44) 7700 900123". */
function includeOpeningBracket(text: string, { start, end }: Span): Span {
  const hasBracket =
    /[([]/.test(text.charAt(start - 1)) && UNOPENED_BRACKET.test(text.slice(start, end));
  return { start: hasBracket ? start - 1 : start, end };
}

function findMatchingCandidates(
  text: string,
  isMatch: (candidate: PhoneCandidate) => boolean,
): Span[] {
  const spans: Span[] = [];
  for (const tokens of findTokenSequences(text)) {
    for (const [index, token] of tokens.entries()) {
      if (token.start < (spans.at(-1)?.end ?? 0)) continue;
      const candidates = listCandidates(text, tokens.slice(index, index + MAX_DIGIT_COUNT));
      const match = candidates.find(isMatch);
      if (match) spans.push(includeOpeningBracket(text, match));
    }
  }
  return spans;
}

export function findPhoneNumbers(text: string): Span[] {
  return findMatchingCandidates(text, isPhoneNumber);
}

export function findDisguisedUkNumbers(text: string): Span[] {
  return findMatchingCandidates(text, isDisguisedUkNumber);
}

/** Finds numbers in ambiguous formats, which count only when they span a whole token sequence. */
export function findAmbiguousPhoneNumbers(text: string): Span[] {
  return findTokenSequences(text).flatMap((tokens) => {
    const [longest] = listCandidates(text, tokens);
    const isMatch =
      longest && longest.end === tokens.at(-1)?.end && isAmbiguousPhoneNumber(longest);
    return isMatch ? [includeOpeningBracket(text, longest)] : [];
  });
}
