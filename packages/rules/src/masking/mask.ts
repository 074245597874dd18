import { findCapitalisedAddresses, findEmailAddresses } from "./email-addresses";
import { normaliseText, type Span, toSourceSpan } from "./normalise";
import {
  findAmbiguousPhoneNumbers,
  findDisguisedUkNumbers,
  findPhoneNumbers,
} from "./phone-numbers";

export const HIDDEN_CONTACT = "[hidden until booked]";

/** Masking one contact can delimit an adjacent one. The limit keeps the total time linear. */
const MAX_PASS_COUNT = 4;

/**
 * Addresses are first, because a local part can contain a phone number. Stricter phone formats
 * precede looser ones, which could otherwise match across a number and the date beside it.
 */
const SPAN_FINDERS = [
  findEmailAddresses,
  findCapitalisedAddresses,
  findPhoneNumbers,
  findDisguisedUkNumbers,
  findAmbiguousPhoneNumbers,
];

/** `findSpans` receives normalised text and returns ascending spans that do not overlap. */
function maskSpans(text: string, findSpans: (normalisedText: string) => Span[]): string {
  const normalised = normaliseText(text);
  let masked = "";
  let index = 0;
  for (const span of findSpans(normalised.text)) {
    const { start, end } = toSourceSpan(normalised, span);
    masked += text.slice(index, start) + HIDDEN_CONTACT;
    index = end;
  }
  return masked + text.slice(index);
}

/**
 * Replaces every phone number and e-mail address in `text` with `HIDDEN_CONTACT`, and leaves all
 * other characters as typed. Each candidate inspects a bounded window, so the time is linear.
 */
export function maskContactDetails(text: string): string {
  let masked = text;
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
    const previous = masked;
    masked = SPAN_FINDERS.reduce(maskSpans, previous);
    if (masked === previous) break;
  }
  return masked;
}
