import { buildWordPattern, getTextAfter } from "./patterns";

export interface EmailDomain {
  end: number;
  /** True when the domain is disguised or is a mail provider's, so it is unlikely to be a website. */
  impliesEmail: boolean;
}

interface DomainLabel {
  name: string;
  /** The typed text between the previous label and this one. */
  separator: string;
  end: number;
}

const MAX_LABEL_COUNT = 6;

/** Punctuation inside an address, written as a word, in brackets or between spaces. */
export const DISGUISED_PUNCTUATION =
  " {0,2}[([{<*] ?(?:dot|\\.|underscore|dash|hyphen) ?[)\\]}>*] {0,2}|[ _-]{1,2}(?:d[o0]t|point|period|full stop|underscore|dash|hyphen)[ _-]{1,2}| {1,2}\\. {0,2}";
export const SPACED_LETTERS = "(?:[a-z\\d] ){1,30}[a-z\\d](?![a-z\\d'])";

const LABEL = `(${SPACED_LETTERS}|[a-z\\d]+(?:-(?!dot-)[a-z\\d]+)*)`;
/** A space or comma also ends a clause, so it joins labels only before an unmistakable suffix. */
const LOOSE_DOT =
  "(?:[.,] ?| dot| )(?=(?:com|co[ .]{1,2}uk|co dot uk)\\b)|\\. (?=(?:uk|org|net)\\b)";
const FIRST_LABEL = new RegExp(`^()${LABEL}`, "i");
const NEXT_LABEL = new RegExp(`^(${DISGUISED_PUNCTUATION}|${LOOSE_DOT}|\\.)${LABEL}`, "i");
const SPACED_UK_LABEL = /^( )(uk)\b/i;

const COMMON_SUFFIX = buildWordPattern("com co uk org net");
const OTHER_SUFFIX = buildWordPattern(`edu gov info biz io tv me fm film media studio studios video
  productions pictures agency london scot wales cymru email online photography pro app dev xyz eu ie
  fr de es it nl be ch se no dk fi pl pt cz us ca au nz za in jp br mx example test invalid`);
const MAIL_PROVIDER = buildWordPattern(`g-?mail googlemail hotmail icloud protonmail btinternet
  ymail fastmail gmx`);
/** Mail providers whose names are also employers or ordinary words. */
const AMBIGUOUS_PROVIDER = buildWordPattern("outlook yahoo aol proton");
const WEBSITE = buildWordPattern(`www vimeo youtube imdb instagram linkedin facebook wetransfer
  dropbox frame google drive docs maps what3words gov amazon ebay`);

function readLabels(text: string, start: number): DomainLabel[] {
  const labels: DomainLabel[] = [];
  let end = start;
  let match = FIRST_LABEL.exec(getTextAfter(text, end));
  while (match && labels.length < MAX_LABEL_COUNT) {
    const [matchedText, separator = "", name = ""] = match;
    end += matchedText.length;
    labels.push({ name: name.replaceAll(" ", ""), separator, end });
    const textAfter = getTextAfter(text, end);
    match =
      NEXT_LABEL.exec(textAfter) ??
      (/^(?:co|org)$/i.test(name) ? SPACED_UK_LABEL.exec(textAfter) : null);
  }
  return labels;
}

function isSuffix({ name, separator }: DomainLabel): boolean {
  // In "base.It opens at 6", the capital starts a sentence.
  const startsSentence = separator === "." && /^[A-Z][a-z]/.test(name);
  return COMMON_SUFFIX.test(name) || (OTHER_SUFFIX.test(name) && !startsSentence);
}

/** Returns the label that ends the domain, or undefined when `labels` do not form a domain. */
function findLastLabel(labels: DomainLabel[], isExplicit: boolean): DomainLabel | undefined {
  const [host, ...rest] = labels;
  if (!host || !/[a-z]/i.test(host.name)) return undefined;
  const labelsFromEnd = rest.reverse();
  const suffix = labelsFromEnd.find(isSuffix);
  if (suffix) return suffix;
  if (MAIL_PROVIDER.test(host.name) || AMBIGUOUS_PROVIDER.test(host.name)) return host;
  // Any suffix can follow an explicit sign. A leading digit indicates a file, as in "logo@2x.png".
  if (!isExplicit || /^\d/.test(host.name)) return undefined;
  return labelsFromEnd.find(({ name }) => /^(?:[a-z]{2,}|[A-Z]{2,})$/.test(name));
}

/** Reads the domain at `start`. `isExplicit` means that the at sign cannot be a preposition. */
export function readEmailDomain(
  text: string,
  start: number,
  isExplicit: boolean,
): EmailDomain | null {
  const labels = readLabels(text, start);
  const lastLabel = findLastLabel(labels, isExplicit);
  if (!lastLabel) return null;
  const hostName = labels[0]?.name ?? "";
  const hasPathOrAtSign = /^[/@]\w/.test(getTextAfter(text, lastLabel.end));
  if (!isExplicit && (WEBSITE.test(hostName) || hasPathOrAtSign)) return null;
  const isDisguised = labels.some(
    ({ separator, end }) => end <= lastLabel.end && separator.length > 2,
  );
  return { end: lastLabel.end, impliesEmail: isDisguised || MAIL_PROVIDER.test(hostName) };
}
