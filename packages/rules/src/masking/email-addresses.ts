import { DISGUISED_PUNCTUATION, readEmailDomain, SPACED_LETTERS } from "./email-domains";
import type { Span } from "./normalise";
import { buildWordPattern, getTextBefore } from "./patterns";

const AT_SIGN =
  / {0,3}[([{<*"] ?(?:at|@) ?[)\]}>*"] {0,3}| {0,3}@ {0,3}| ?[_-]at[_-] ?| {1,3}at(?: sign| symbol)? {1,3}/gi;
/** Forms of the sign that are also a preposition, as in "reel at ..." and "2 days @ ...". */
const PREPOSITION = /^(?: +(?:at +|@ *)|[_-]at[_-])$/i;

const ATOM = "[a-z\\d]+(?:[._%+'-]{1,2}[a-z\\d]+)*_?";
const LAST_ATOM = new RegExp(`(?<![a-z\\d])(?:(?<!')${SPACED_LETTERS}|${ATOM})$`, "i");
const LAST_PUNCTUATION = new RegExp(`(?:${DISGUISED_PUNCTUATION}|[ _-]{1,2}plus[ _-]{1,2})$`, "i");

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
const HANDLE_LABEL = buildWordPattern("follow ig insta instagram tiktok");
/** An inflected word, as in "Permits at example.org" or "Looked at example.org". */
const INFLECTION_SUFFIX = /[a-z]{3}(?:[^aius]s|[^elmr]ed|ing|tion|ment)$/i;
/** Mailbox names that are ordinary nouns elsewhere, as in "email kit at example dot com". */
const EMAIL_VERB_WITH_OBJECT = /\be-?mail:? (?:kit|hire|rates|work|stills|tickets)$/i;
const CLAUSE_START = /(?:^|[^a-z ]) *$/i;
const ADDRESS_INTRODUCTION =
  /\b(?:e-?mail|mail|line|note|thanks|cheers|address|contact|message|try|use|cc|ping|to|on|at|is|it'?s|i'm|or|and|me|via|from|just)(?:'s)?[ :-]*$/i;
/** Only the capitals divide this form, as in "samATexampleDOTcom". */
const CAPITALISED_ADDRESS =
  /(?<![\w.])[A-Z]?[a-z\d._]{1,64}AT[a-z\d-]{1,63}(?:(?:DOT|\.)[a-z]{2,12}){1,3}/g;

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
  const isObjectOfEmail = EMAIL_VERB_WITH_OBJECT.test(getTextBefore(text, match.index));
  if (NON_NAME_WORD.test(localPart) && !isObjectOfEmail) return null;
  if (HANDLE_LABEL.test(localPart) && !domain.impliesEmail) return null;
  const textBefore = getTextBefore(text, span.start);
  // "sam at example.com" and "lenses at example.com" differ only in their context.
  const isAddress =
    domain.impliesEmail ||
    atSign.includes("@") ||
    /[a-z][._+\d]/i.test(localPart) ||
    ADDRESS_INTRODUCTION.test(textBefore) ||
    (CLAUSE_START.test(textBefore) && !INFLECTION_SUFFIX.test(localPart));
  return isAddress ? span : null;
}

export function findCapitalisedAddresses(text: string): Span[] {
  return Array.from(text.matchAll(CAPITALISED_ADDRESS), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

export function findEmailAddresses(text: string): Span[] {
  const spans: Span[] = [];
  for (const match of text.matchAll(AT_SIGN)) {
    const span = readAddress(text, match, spans.at(-1)?.end ?? 0);
    if (span) spans.push(span);
  }
  return spans;
}
