import { buildAlternation } from "./patterns";

const DAY = "(?:0?[1-9]|[12]\\d|3[01])";
const MONTH = "(?:0?[1-9]|1[0-2])";
const MONTH_NAME = buildAlternation(`jan(?:uary)? feb(?:ruary)? mar(?:ch)? apr(?:il)? may june?
  july? aug(?:ust)? sept?(?:ember)? oct(?:ober)? nov(?:ember)? dec(?:ember)?`);
/** Call times are multiples of five minutes, which few groups of a phone number are. */
const CALL_TIME = "(?:[01]\\d|2[0-4])[0-5][05]";
const SPELLED_CALL_TIME = "(?:oh|zero) [a-z]{3,5} (?:hundred|fifteen|thirty|forty[ -]five)";
const LANDLINE_START =
  "(?:\\b0|44 ?(?:\\(0\\))?)(?:2\\d(?:[ .-]{1,3}\\d{4})?|(?:1\\d1|11\\d|20[378])[ .-]{1,3}\\d{3})[ .-]{1,3}";
const UNIT = buildAlternation(`st nd rd th hrs? hours? mins? days? nights? weeks? mm cm ft kg
  fps [kmg]?hz [mgt]b kw miles? crew quid pounds gbp`);
export const FILE_EXTENSION =
  buildAlternation(`mov mp[34] mxf wav r3d braw ari dng jpe?g png tiff? pdf
  xlsx? docx? csv zip xml edl ale cube txt`);

const ORDINARY_PATTERNS = Object.values({
  // A messaging link holds a phone number, so its path is not exempt.
  webAddress:
    "(?<![\\w-])(?!(?:wa|t|signal|whatsapp|telegram|viber)\\.)[a-z][a-z\\d-]{0,62}\\.(?:com|org|net|io|tv|tl|be|us|uk)/\\S{1,200}",
  fileName: `(?<![\\w-])[\\w-]{1,100}\\.${FILE_EXTENSION}\\b`,
  iban: "\\b[a-z]{2}\\d{2} ?[a-z]{4}(?: ?\\d){14}\\b",
  money: "[£$€] ?[1-9]\\d{0,5}(?:,\\d{3}){0,3}(?:\\.\\d\\d)?(?!\\d)",
  dateWithYear: `(?<![\\d+])(?:${DAY}[./-]${MONTH}[./-]20\\d\\d|20\\d\\d[./-]${MONTH}[./-]${DAY})(?!\\d)`,
  spacedDate: `(?<![\\d+])${DAY} ${MONTH} 20[23]\\d(?!\\d)`,
  compactDate: `(?<![\\d+])${DAY}(?:0[1-9]|1[0-2])20[23]\\d(?=[ _-]${CALL_TIME}\\b)`,
  slashedDate: `(?<!\\d/?)${DAY}/${MONTH}(?:/\\d\\d)?(?!/?\\d)`,
  dottedDate: `(?<!\\d\\.?)${DAY}\\.${MONTH}\\.\\d\\d(?!\\.?\\d)`,
  dashedDateOrSortCode: "(?<!\\d-?|\\d{3} )\\d\\d-\\d\\d-\\d\\d(?!-?\\d)",
  namedDate: `(?<!\\d)${DAY} ?${MONTH_NAME}\\b(?! (?:be|work))`,
  timeOrTimecode: "(?<!\\d:?)[0-2]?\\d(?:[:;][0-5]\\d){1,3}(?!:?\\d)",
  twelveHourTime: "(?<!\\d)(?:[1-9]|1[0-2])(?:[0-5][05])? ?[ap]m\\b",
  dottedTime: "(?<!\\d\\.?)[0-2]?\\d\\.[0-5][05](?!\\.?\\d)",
  // The lookbehind skips groups that follow an area code, as in "0115 496 0730 0800".
  callTimes: `(?<![\\d+]|${LANDLINE_START}|\\+\\d{1,3} (?:\\d{1,3} )?)${CALL_TIME}(?:[ ,/-]{1,3}${CALL_TIME}(?!\\d))+`,
  spelledCallTimes: `\\b${SPELLED_CALL_TIME}(?:,? ${SPELLED_CALL_TIME})+`,
  numberWordAsNoun: "\\b(?:the|a|this|that) (?:zero|one)(?=[,:.] ?\\d{3})",
  decimalFraction: "(?<![\\d.])0\\.\\d{5,15}",
  decimalList:
    "(?<![\\d.+])\\d{1,3}\\.\\d{1,3}(?:[\\s,/|-]{1,3}\\d{1,3}\\.\\d{1,3}(?!\\.?\\d)){2,}",
  coordinates: "(?<![\\d.])[1-9]\\d?\\.\\d{3,15}[ ,NS°]{1,5}[+-]?\\d{1,3}\\.\\d{3,15}(?!\\.?\\d)",
  quantity: `(?<!\\d)[1-9]\\d?\\s?${UNIT}\\b|(?<!\\d)\\d{3,4}${UNIT}\\b`,
}).map((source) => new RegExp(source, "gi"));

const REFERENCE_NAME = buildAlternation(`p\\.?o\\.?s? order invoices? inv vat company reg
  registration serials? s/?n imei ref reference policy account acct? a/c utr tracking consignment
  waybill awb dbs certificate cert licen[cs]e membership passport barcode ean isbn sku asset permit
  carnet quote receipt ticket claim confirmation id code passcode pin scenes? slates? takes? rolls?
  clips? cards? shots? frames? channels? episodes? (?:job|booking|case|part)(?=\\s(?:no|num|#))`);
const REFERENCE_FILLER = buildAlternation(`numbers? nos? num is was are reads will should be now
  's gb xi (?:on|for|of)\\s(?:(?:the|this|that|my)\\s)?[a-z]+`);
const REFERENCE_LABEL = new RegExp(
  `\\b${REFERENCE_NAME}(?:[ .:#]{0,3}${REFERENCE_FILLER}\\.?){0,4}[ :#=(/_-]{0,4}$`,
  "i",
);
const EXPLICIT_REFERENCE_LABEL =
  /\b(?:po|ref|reference|serial|s\/n|(?:invoice|order|policy|tracking) (?:no|number))(?: no| number)?(?: is)?\W{0,4}$/i;
const REFERENCE_MENTION = /\b(?:pos?|orders?|invoices?|serials?|ref|reference|policy|utr|vat)\b/i;
const WHOLE_CALL_TIME = new RegExp(`^${CALL_TIME}$`);

/** Overwrites dates, times, amounts and links with "%", keeping every index of `text`. */
export function eraseOrdinaryNumbers(text: string): string {
  return ORDINARY_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, (match) => "%".repeat(match.length)),
    text,
  );
}

/** Detects a label such as "PO" or "serial number is" at the end of `textBefore`. */
export function hasReferenceLabel(textBefore: string): boolean {
  return REFERENCE_LABEL.test(textBefore);
}

/** Like `hasReferenceLabel`, but ignores nouns that can end a clause, such as "the invoice". */
export function hasExplicitReferenceLabel(textBefore: string): boolean {
  return EXPLICIT_REFERENCE_LABEL.test(textBefore);
}

export function hasReferenceMention(text: string): boolean {
  return REFERENCE_MENTION.test(text);
}

export function isCallTime(group: string): boolean {
  return WHOLE_CALL_TIME.test(group);
}

function isRoundAmount(group: string): boolean {
  return !group.startsWith("0") && Number(group) % 5 === 0;
}

/** Detects ascending lists (dates, focal lengths, slates) and lists of round amounts (rates). */
export function isNumberList(groups: readonly string[]): boolean {
  if (groups.length < 3 || groups.some((group) => group.length > 4)) return false;
  const values = groups.map(Number);
  const steps = values.slice(1).map((value, index) => value - (values[index] ?? 0));
  // Three groups of a phone number often ascend by chance, but seldom in small steps.
  const maxStep = groups.length === 3 ? 50 : Infinity;
  return (
    steps.every((step) => step > 0 && step <= maxStep) ||
    groups.every((group, index) => isRoundAmount(group) || (index === 0 && isCallTime(group)))
  );
}
