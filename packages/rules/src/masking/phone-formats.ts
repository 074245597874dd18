import {
  hasExplicitReferenceLabel,
  hasReferenceLabel,
  isCallTime,
  isNumberList,
  hasReferenceMention,
} from "./ordinary-numbers";
import { buildAlternation, buildWordPattern } from "./patterns";

export interface PhoneCandidate {
  digits: string;
  /** `digits`, split at the typed separators. */
  groups: string[];
  hasPlus: boolean;
  isSpelled: boolean;
  text: string;
  textBefore: string;
  textAfter: string;
}

const UK_SUBSCRIBER = "(?:[137]\\d{9}|2[03489]\\d{8}|5[56]\\d{8}|8[047]\\d{8}|9[018]\\d{8})";
const UK_NATIONAL = new RegExp(`^0${UK_SUBSCRIBER}$`);
const UK_INTERNATIONAL = new RegExp(`^(?:00|011)?440?${UK_SUBSCRIBER}$`);
const UK_LANDLINE_GROUPS =
  /^0(?:2\d-\d{4}-\d{4}|(?:1\d1|11\d|20\d)-\d{3}-\d{4}|1\d{3}-\d{3}-?\d{3})$/;
/** The first two groups of this format can also be clock times. */
const UK_TIME_LIKE_GROUPS = /^0(?:7\d\d|20\d|11\d) \d{4} \d{3}$/;
const SPELLED_LEADING_ZERO = /^(?:oh|zero|nought)/i;
const UK_GROUPING = buildWordPattern("11 5-6 5-3-3 5-2-2-2 4-3-4 4-7 3-4-4 3-8");

/** Country codes with their national formats. A known length separates adjacent numbers. */
const COUNTRY_FORMATS = [
  { codes: "1", national: "[2-9]\\d{9}" },
  { codes: "7 30 52 57 90 91 92 234", national: "[1-9]\\d{9}" },
  { codes: "27 31 33 34 40 41 48 51 56 61 212 254 351 380 420 421", national: "[1-9]\\d{8}" },
  { codes: "45 47 65 356 370 371 852 974", national: "[1-9]\\d{7}" },
  { codes: "32 36 353 359 385 971 972", national: "[1-9]\\d{7,8}" },
  { codes: "46 64 81 82", national: "[1-9]\\d{7,9}" },
  { codes: "39 43 49 55 86 358", national: "[1-9]\\d{6,10}" },
  { codes: "354", national: "[1-9]\\d{6}" },
  { codes: "44", national: "[1-9]\\d{8,9}" },
];
const KNOWN_COUNTRY_CODE = new RegExp(
  `^${buildAlternation(COUNTRY_FORMATS.map(({ codes }) => codes).join(" "))}`,
);
const KNOWN_COUNTRY_NUMBER = buildWordPattern(
  COUNTRY_FORMATS.map(({ codes, national }) => `${buildAlternation(codes)}0?${national}`).join(" "),
);

/** UK formats without the leading zero, matched against hyphen-joined groups. */
const UNPREFIXED_UK_FORMATS = Object.values({
  mobile: /^7(?:(?:-\d){9}|\d(?:-\d\d){4}|\d\d-\d{3}-\d{4})$/,
  landline: /^(?:2[03489]-\d{4}-\d{4}|(?:1\d1|11\d)-\d{3}-\d{4}|1\d{3}-\d{6})$/,
});
const FOREIGN_NATIONAL_FORMATS = Object.values({
  northAmerican: /^(?:1-)?[2-9]\d\d-[2-9]\d\d-\d{4}$/,
  otherNational:
    /^0[1-9](?:(?:-\d\d){4}|\d\d-\d{3}-\d{3}|\d-\d{3}-\d{4}|-\d{4}-\d{4}|\d{3}-\d{5})$/,
});

const PHONE_WORD = buildAlternation(`call ring phone telephone tel text txt mobile mob cell dial
  landline whatsapp signal sms fax office (?:my|his|her|our|new|contact)\\s(?:number|num|no)
  (?:me|us|him|her|i'm)\\s(?:on|at)`);
const PHONE_LABEL = new RegExp(
  `\\b${PHONE_WORD}(?:'s| (?:me|us|on|at|is|number|no)){0,3}[ .:(-]{0,3}$`,
  "i",
);
const PHONE_CONTEXT = new RegExp(
  `^\\W*$|\\b(?:${PHONE_WORD}|number|try|reach|contact|us|usa|la|nyc?|states)\\b`,
  "i",
);
/** A list can be followed by an unrelated number, so only its first groups are compared. */
const LIST_SAMPLE_LENGTH = 5;
/** Eleven digits in more groups than this are mostly single digits, not days of the month. */
const MAX_DAY_LIST_LENGTH = 9;
const DAY_OF_MONTH = /^(?:0?[1-9]|[12]\d|3[01])$/;
const TWO_CLOCK_TIMES = /^(?:[01]\d[0-5]\d-){2}/;
/** The letters of a code such as "DLY-7123456789". */
const CODE_PREFIX = /[A-Z][_/-]?$/;
/** In this trade, "call" alone usually introduces a time. */
const BARE_CALL_LABEL = /\bcall\W*$/i;
const JOINED_TO_NUMBER = /\d[._/:-]?$/;

function isDayList(groups: string[]): boolean {
  return groups.length <= MAX_DAY_LIST_LENGTH && groups.every((group) => DAY_OF_MONTH.test(group));
}

function isInternationalNumber({ digits, groups, hasPlus, textBefore }: PhoneCandidate): boolean {
  const number = digits.replace(/^00/, "");
  if (hasPlus) {
    if (KNOWN_COUNTRY_CODE.test(number)) return KNOWN_COUNTRY_NUMBER.test(number);
    return /^[2-9]\d{8,12}$/.test(number) && !isNumberList(groups);
  }
  // In "Oh, 07700 900123", the two zeros are not an exit code.
  const hasExitCode = /^(?:00|0-0-)/.test(groups.join("-"));
  const hasPrefix =
    UK_INTERNATIONAL.test(digits) || (hasExitCode && KNOWN_COUNTRY_NUMBER.test(number));
  const isList = isNumberList(groups) && !/^(?:00)?44$/.test(groups[0] ?? "");
  return hasPrefix && !isList && !hasReferenceLabel(textBefore);
}

function isUkNumber({ digits, groups, text, textBefore }: PhoneCandidate): boolean {
  if (!UK_NATIONAL.test(digits)) return false;
  if (SPELLED_LEADING_ZERO.test(text)) return true;
  // Nobody groups a reference like a mobile number, so a label does not exempt this grouping.
  if (/^07\d{3}-/.test(groups.join("-"))) return true;
  if (UK_LANDLINE_GROUPS.test(groups.join("-"))) return !hasExplicitReferenceLabel(textBefore);
  const grouping = groups.map((group) => group.length).join("-");
  return UK_GROUPING.test(grouping) && !isNumberList(groups) && !hasReferenceLabel(textBefore);
}

function isTimeLikeUkNumber({ groups, text, textBefore, textAfter }: PhoneCandidate): boolean {
  return (
    UK_TIME_LIKE_GROUPS.test(text) &&
    !groups.slice(0, 2).every(isCallTime) &&
    !isNumberList(groups) &&
    // In "0730 0161 496 0321", the number starts at the second group.
    !/^ \d{4}/.test(textAfter) &&
    !hasReferenceLabel(textBefore)
  );
}

function isRegroupedUkNumber({ digits, groups, isSpelled, textBefore }: PhoneCandidate): boolean {
  if (!UK_NATIONAL.test(digits) || isCallTime(groups[0] ?? "")) return false;
  if (isSpelled) return true;
  return (
    !isDayList(groups) &&
    !isNumberList(groups.slice(0, LIST_SAMPLE_LENGTH)) &&
    !TWO_CLOCK_TIMES.test(groups.join("-")) &&
    !JOINED_TO_NUMBER.test(textBefore) &&
    !hasReferenceLabel(textBefore)
  );
}

function isUkMobileWithoutZero({ digits, groups, textBefore, textAfter }: PhoneCandidate): boolean {
  return (
    digits.length === 10 &&
    /^7[1-9]\d\d-?\d{3}-?\d{3}$/.test(groups.join("-")) &&
    !(isNumberList(groups) && digits.endsWith("0")) &&
    !JOINED_TO_NUMBER.test(textBefore) &&
    !CODE_PREFIX.test(textBefore) &&
    !hasReferenceLabel(textBefore) &&
    (groups.length > 1 || !hasReferenceMention(`${textBefore} ${textAfter}`))
  );
}

/** Detects formats that identify a phone number even when other numbers are adjacent. */
export function isPhoneNumber(candidate: PhoneCandidate): boolean {
  return isInternationalNumber(candidate) || isUkNumber(candidate) || isTimeLikeUkNumber(candidate);
}

/** Detects a UK number that has an unconventional grouping or no leading zero. */
export function isDisguisedUkNumber(candidate: PhoneCandidate): boolean {
  return isRegroupedUkNumber(candidate) || isUkMobileWithoutZero(candidate);
}

/** Detects formats that part of a longer list of numbers could match by chance. */
export function isAmbiguousPhoneNumber(candidate: PhoneCandidate): boolean {
  const { digits, groups, hasPlus, isSpelled, textBefore } = candidate;
  if (isNumberList(groups.slice(0, LIST_SAMPLE_LENGTH)) || hasReferenceLabel(textBefore)) {
    return false;
  }
  if (isCallTime(groups[0] ?? "")) return false;
  if (isDayList(groups) && /^[1-3]\d,/.test(candidate.text)) return false;
  const isCallTimeLabel = groups.length > 1 && BARE_CALL_LABEL.test(textBefore);
  if (PHONE_LABEL.test(textBefore) && !isCallTimeLabel) return true;
  if (digits.length >= 10 && (hasPlus || (isSpelled && /^[07]/.test(digits)))) return true;
  const matchesFormat = (format: RegExp) => format.test(groups.join("-"));
  if (UNPREFIXED_UK_FORMATS.some(matchesFormat)) return true;
  const hasPhoneContext = /[.)-]/.test(candidate.text) || PHONE_CONTEXT.test(textBefore);
  return hasPhoneContext && FOREIGN_NATIONAL_FORMATS.some(matchesFormat);
}
