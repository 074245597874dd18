import { findCapitalisedAddresses, findEmailAddresses } from "./email-addresses";
import { normaliseText, type Span, toSourceSpan } from "./normalise";
import { findAmbiguousPhoneNumbers, findPhoneNumbers } from "./phone-numbers";

export const HIDDEN_CONTACT = "[hidden until booked]";

/** Addresses are first, because a local part can contain a phone number. */
const SPAN_FINDERS = [
  findEmailAddresses,
  findCapitalisedAddresses,
  findPhoneNumbers,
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
  return SPAN_FINDERS.reduce(maskSpans, text);
}
