import { DISGUISED_PUNCTUATION, readEmailDomain, SPACED_LETTERS } from "./email-domains";
import type { Span } from "./normalise";
import { buildWordPattern, getTextBefore } from "./patterns";

const AT_SIGN =
  / {0,3}[([{<*] ?(?:at|@) ?[)\]}>*] {0,3}| {0,3}@ {0,3}| ?[_-]at[_-] ?| {1,3}at(?: sign| symbol)? {1,3}/gi;
/** Forms of the sign that are also a preposition, as in "reel at ..." and "2 days @ ...". */
const PREPOSITION = /^(?: +(?:at +|@ *)|[_-]at[_-])$/i;

const ATOM = "[a-z\\d]+(?:[._%+'-]{1,2}[a-z\\d]+)*_?";
const LAST_ATOM = new RegExp(`(?<![a-z\\d])(?:(?<!')${SPACED_LETTERS}|${ATOM})$`, "i");
const LAST_PUNCTUATION = new RegExp(`(?:${DISGUISED_PUNCTUATION})$`, "i");

/** Words that precede the preposition "at" and are not anybody's local part. */
const NON_NAME_WORD = buildWordPattern(`i me us you him her them it we they this that these those
  is are was were be been am [a-z]+'(?:s|m|re|ll) up out on in over off back here there now also all
  both and or but not only just still more one online live look looks see seen meet find found check
  book buy bought pay park hire rent order apply register sign log login stay start arrive get go
  watch view read download upload works? job based hosted posted listed booked hired worked uploaded
  available cheaper (?:look|work|park|shoot|film|stay|meet|stream)ing (?:show)?reels? portfolio
  (?:web)?site page profile cv credits stills photos pics footage clips? trailer samples examples
  details specs? lists? rates prices? tickets? forms? links? files? maps? directions manual menu
  terms stock kit gear schedule sheets? forecast weather guidance updates? account lunch today
  tomorrow`);
/** The start of a clause, or a word that introduces an address. */
const ADDRESS_INTRODUCTION =
  /(?:^|[^a-z ]|\b(?:e-?mail|mail|address|contact|message|try|use|cc|ping|to|on|at|is|it'?s|i'm|or|and|me|via|from|just)(?:'s)?) *$/i;

/** Returns the local part at the end of `textBefore`, or "" when there is none. */
function readLocalPart(textBefore: string): string {
  let start = textBefore.length;
  let atom = LAST_ATOM.exec(textBefore);
  while (atom) {
    start = atom.index;
    const punctuation = LAST_PUNCTUATION.exec(textBefore.slice(0, start));
    atom = punctuation && LAST_ATOM.exec(textBefore.slice(0, punctuation.index));
  }
  return textBefore.slice(start);
}

/** Reads the address around the at sign in `match`. The address starts at or after `minStart`. */
function readAddress(text: string, match: RegExpExecArray, minStart: number): Span | null {
  const [atSign] = match;
  const isExplicit = !PREPOSITION.test(atSign);
  const domain = readEmailDomain(text, match.index + atSign.length, isExplicit);
  if (!domain || match.index <= minStart) return null;
  const localPart = readLocalPart(getTextBefore(text, match.index).slice(minStart - match.index));
  if (localPart === "") return null;

  const span = { start: match.index - localPart.length, end: domain.end };
  if (isExplicit) return span;
  if (NON_NAME_WORD.test(localPart)) return null;
  // "sam at example.com" and "lenses at example.com" differ only in their context.
  const isAddress =
    domain.impliesEmail ||
    atSign.includes("@") ||
    /[a-z][._+\d]/i.test(localPart) ||
    ADDRESS_INTRODUCTION.test(getTextBefore(text, span.start));
  return isAddress ? span : null;
}

export function findEmailAddresses(text: string): Span[] {
  const spans: Span[] = [];
  for (const match of text.matchAll(AT_SIGN)) {
    const span = readAddress(text, match, spans.at(-1)?.end ?? 0);
    if (span) spans.push(span);
  }
  return spans;
}
