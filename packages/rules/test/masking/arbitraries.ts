import fc from "fast-check";

import { formatRate } from "../../src/money";
import { dateArbitrary } from "../properties";

const DIGIT_WORDS = "oh one two three four five six seven eight nine".split(" ");
const FOCAL_LENGTHS = [12, 14, 16, 18, 21, 25, 27, 32, 35, 40, 50, 65, 75, 85, 100, 135, 180];
const DIGIT_STYLES: ((digit: string) => string)[] = [
  (digit) => digit,
  (digit) => digit.replace("0", "O").replace("1", "l"),
  (digit) => String.fromCodePoint(0xff10 + Number(digit)),
  (digit) => `${digit}\ufe0f\u20e3`,
];

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** The groups of a number in Ofcom's drama ranges, without the leading zero. */
const groupsArbitrary = fc
  .tuple(
    fc.constantFrom("7700 900", "7700 900 ", "20 7946 0", "161 496 0", "1632 960"),
    fc.stringMatching(/^\d{3}$/),
  )
  .map(([range, suffix]) => `${range}${suffix}`.split(" "));

const typedNumberArbitrary = fc
  .tuple(
    fc.constantFrom("0", "+44", "+44 ", "+44 (0)", "0044 "),
    groupsArbitrary,
    fc.constantFrom("", " ", "-", ".", " - ", "\u200b"),
    fc.constantFrom(...DIGIT_STYLES),
  )
  .map(([prefix, groups, separator, styleDigit]) =>
    `${prefix}${groups.join(separator)}`.replace(/\d/g, styleDigit),
  );

const spelledNumberArbitrary = groupsArbitrary.map((groups) =>
  Array.from(`0${groups.join("")}`, (digit) => DIGIT_WORDS[Number(digit)]).join(" "),
);

const addressArbitrary = fc
  .tuple(
    fc.constantFrom("sam", "sam.focus", "Jo_99", "al+jobs"),
    fc.constantFrom("@", " @ ", " at ", " [at] ", "(AT)"),
    fc.constantFrom("example.com", "example.co.uk", "mail.example.org"),
    fc.constantFrom(".", " dot ", " [dot] ", "(.)", " . "),
  )
  .map(([localPart, atSign, domain, dot]) => localPart + atSign + domain.replaceAll(".", dot));

export const contactArbitrary = fc.oneof(
  typedNumberArbitrary,
  spelledNumberArbitrary,
  addressArbitrary,
);

const callTimeArbitrary = fc
  .tuple(fc.nat(23), fc.constantFrom("00", "15", "30", "45"))
  .map(([hour, minutes]) => padTwoDigits(hour) + minutes);

const daysArbitrary = fc.subarray(
  Array.from({ length: 31 }, (_, index) => index + 1),
  { minLength: 1, maxLength: 10 },
);

export const ordinaryPhraseArbitrary = fc.oneof(
  fc.array(callTimeArbitrary, { minLength: 1, maxLength: 5 }).map((times) => times.join(" ")),
  fc
    .tuple(dateArbitrary, fc.constantFrom("/", ".", "-"))
    .map(([date, separator]) => date.split("-").reverse().join(separator)),
  daysArbitrary.map((days) => `${days.join(" ")} March`),
  daysArbitrary.map((days) => `free ${days.map(padTwoDigits).join(" ")}`),
  fc.subarray(FOCAL_LENGTHS, { minLength: 2 }).map((lengths) => `primes ${lengths.join(" ")}`),
  fc.integer({ min: 50_00, max: 20_000_00 }).map(formatRate),
  fc
    .tuple(fc.nat(23), fc.nat(59), fc.nat(59), fc.nat(24))
    .map((parts) => parts.map(padTwoDigits).join(":")),
);

export const fragmentsArbitrary = fc
  .array(
    fc.tuple(
      fc.oneof(
        contactArbitrary,
        ordinaryPhraseArbitrary,
        fc.nat().map(String),
        fc.constantFrom("at", "dot", "PO", "call", "com", "@", "+"),
      ),
      fc.constantFrom("", " ", ", ", ".", "\n"),
    ),
  )
  .map((fragments) => fragments.flat().join(""));
