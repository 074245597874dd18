import { FILE_EXTENSION } from "./ordinary-numbers";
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
  ' {0,2}[([{<*"] ?(?:dot|\\.|underscore|dash|hyphen) ?[)\\]}>*"] {0,2}|[ _-]{1,2}(?:d[o0]t|full stop|underscore|dash|hyphen)[ _-]{1,2}| {1,2}\\. {0,2}';
export const SPACED_LETTERS = "(?:[a-z\\d] ){1,30}[a-z\\d](?![a-z\\d'])";

const LABEL = `(${SPACED_LETTERS}|[a-z\\d]+(?:-(?!dot-)[a-z\\d]+)*)`;
/** A space or comma also ends a clause, so it joins labels only before an unmistakable suffix. */
const LOOSE_DOT = "(?:[.,] ?| dot| point | period | )(?=(?:com|co[ .]{1,2}uk|co dot uk)\\b)";
const FIRST_LABEL = new RegExp(`^()${LABEL}`, "i");
const NEXT_LABEL = new RegExp(
  `^(${DISGUISED_PUNCTUATION}|${LOOSE_DOT}| plus (?=[a-z]+ dot )|\\.)${LABEL}`,
  "i",
);
const SPACED_UK_LABEL = /^(\.? )(uk)\b/i;
/** The second word of a dictated host, as in "example films dot com". */
const SPACED_HOST_LABEL = /^( )([a-z]+)(?= dot (?:com|co|org|net)\b)/i;
const FILE_SUFFIX = buildWordPattern(FILE_EXTENSION);

const COMMON_SUFFIX = buildWordPattern("com co uk org net");
/** Omits country codes that are English words, as in "crew at base.in the morning". */
const OTHER_SUFFIX = buildWordPattern(`edu gov info biz io tv me fm film media studio studios video
  productions pictures agency london scot wales cymru email online photography pro app dev xyz eu ie
  fr de es nl ch se dk fi pl pt cz ca au nz za jp br mx example test invalid`);
const MAIL_PROVIDER = buildWordPattern(`g-?mail googlemail hotmail icloud protonmail btinternet
  ymail fastmail gmx`);
/** Mail providers whose names are also employers or ordinary words. */
const AMBIGUOUS_PROVIDER = buildWordPattern("outlook yahoo aol proton");
const WEBSITE = buildWordPattern(`www vimeo youtube imdb instagram linkedin facebook wetransfer
  dropbox frame google drive docs maps what3words gov amazon ebay`);

function matchNextLabel(textAfter: string, labels: DomainLabel[]): RegExpExecArray | null {
  const match = NEXT_LABEL.exec(textAfter);
  if (match) return match;
  if (labels.length === 1) return SPACED_HOST_LABEL.exec(textAfter);
  return /^(?:co|org)$/i.test(labels.at(-1)?.name ?? "") ? SPACED_UK_LABEL.exec(textAfter) : null;
}

function readLabels(text: string, start: number): DomainLabel[] {
  const labels: DomainLabel[] = [];
  let end = start;
  let match = FIRST_LABEL.exec(getTextAfter(text, end));
  while (match && labels.length < MAX_LABEL_COUNT) {
    const [matchedText, separator = "", name = ""] = match;
    end += matchedText.length;
    labels.push({ name: name.replaceAll(" ", ""), separator, end });
    match = matchNextLabel(getTextAfter(text, end), labels);
  }
  return labels;
}

function isSuffix({ name, separator }: DomainLabel, isExplicit: boolean): boolean {
  // In "rehearse at base.film at 3", the word after the full stop starts a sentence.
  const startsSentence =
    separator === "." && (/^[A-Z][a-z]/.test(name) || (!isExplicit && name.length > 3));
  return COMMON_SUFFIX.test(name) || (OTHER_SUFFIX.test(name) && !startsSentence);
}

/** Returns the label that ends the domain, or undefined when `labels` do not form a domain. */
function findLastLabel(labels: DomainLabel[], isExplicit: boolean): DomainLabel | undefined {
  const [host, ...rest] = labels;
  if (!host || !/[a-z]/i.test(host.name)) return undefined;
  const labelsFromEnd = rest.reverse();
  const suffix = labelsFromEnd.find((label) => isSuffix(label, isExplicit));
  if (suffix) return suffix;
  if (MAIL_PROVIDER.test(host.name) || AMBIGUOUS_PROVIDER.test(host.name)) return host;
  // Any suffix can follow an explicit sign. A leading digit indicates a file, as in "logo@2x.png".
  if (!isExplicit || /^\d/.test(host.name)) return undefined;
  return labelsFromEnd.find(
    ({ name }) =>
      OTHER_SUFFIX.test(name) ||
      (/^(?:[a-z]{2,}|[A-Z]{2,})$/.test(name) && !FILE_SUFFIX.test(name)),
  );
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
  const hasPathOrAtSign = /^(?:@\w|\/(?!0\d)\w)/.test(getTextAfter(text, lastLabel.end));
  // Alone, "uk" and "co" are more often words, as in "Jess at production.uk leg only".
  const endsWithWord = /^[a-z]+\.(?:uk|co)$/i.test(text.slice(start, lastLabel.end));
  if (!isExplicit && (WEBSITE.test(hostName) || hasPathOrAtSign || endsWithWord)) return null;
  const isDisguised = labels.some(
    ({ separator, end }) => end <= lastLabel.end && separator.length > 2,
  );
  return { end: lastLabel.end, impliesEmail: isDisguised || MAIL_PROVIDER.test(hostName) };
}
