import fc from "fast-check";
import { expect, test } from "vitest";

import { LIMITS } from "../../src/limits";
import { HIDDEN_CONTACT, maskContactDetails } from "../../src/masking/mask";
import { assertProperty } from "../properties";
import { contactArbitrary, fragmentsArbitrary, ordinaryPhraseArbitrary } from "./arbitraries";

test("masking replaces exactly the contact in a message", () => {
  assertProperty(
    fc.property(
      ordinaryPhraseArbitrary,
      contactArbitrary,
      ordinaryPhraseArbitrary,
      (before, contact, after) => {
        expect(maskContactDetails(`${before}, try ${contact} about ${after}`)).toBe(
          `${before}, try ${HIDDEN_CONTACT} about ${after}`,
        );
      },
    ),
  );
});

test("masking replaces two contacts separately", () => {
  assertProperty(
    fc.property(
      contactArbitrary,
      contactArbitrary,
      fc.constantFrom(" or ", ", ", " / ", "\n"),
      (first, second, separator) => {
        expect(maskContactDetails(first + separator + second)).toBe(
          HIDDEN_CONTACT + separator + HIDDEN_CONTACT,
        );
      },
    ),
  );
});

test("masking leaves adjacent dates, call times, rates and lens sets unchanged", () => {
  assertProperty(
    fc.property(
      fc.array(ordinaryPhraseArbitrary, { maxLength: 3 }),
      fc.constantFrom(" ", ", ", " and ", "\n"),
      (phrases, separator) => {
        const text = phrases.join(separator);
        expect(maskContactDetails(text)).toBe(text);
      },
    ),
  );
});

test("masking is idempotent", () => {
  assertProperty(
    fc.property(fragmentsArbitrary, (text) => {
      const masked = maskContactDetails(text);
      expect(maskContactDetails(masked)).toBe(masked);
    }),
  );
});

test("masking preserves arbitrary Unicode around a contact", () => {
  assertProperty(
    fc.property(fc.string({ unit: "binary" }), (text) => {
      expect(maskContactDetails(`${text} try 07700 900123 thanks ${text}`)).toBe(
        `${text} try ${HIDDEN_CONTACT} thanks ${text}`,
      );
    }),
  );
});

test.each(["0", "0 ", "a", " ", "a.", "a@", "a at ", "a dot ", "oh ", "+", "0700 ", "\u200b"])(
  "masking finds a contact after a description of repeated %j",
  (fragment) => {
    const padding = "".padEnd(LIMITS.descriptionLength, fragment);
    expect(maskContactDetails(`${padding} ring 07700 900123`)).toBe(
      `${padding} ring ${HIDDEN_CONTACT}`,
    );
  },
);
