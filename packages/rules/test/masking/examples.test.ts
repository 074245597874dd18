import { expect, test } from "vitest";

import { HIDDEN_CONTACT, maskContactDetails } from "../../src/masking/mask";
import examples from "../fixtures/contact-masking.json" with { type: "json" };
import contactMessages from "../fixtures/contact-messages.json" with { type: "json" };
import ordinaryMessages from "../fixtures/ordinary-messages.json" with { type: "json" };

test.each(examples.cases)("$text is masked as $expected", ({ text, expected }) => {
  expect(maskContactDetails(text)).toBe(expected);
});

test.each(contactMessages.messages)(
  "masking replaces exactly the marked spans of %j",
  (markedText) => {
    const text = markedText.replace(/[«»]/g, "");
    expect(maskContactDetails(text)).toBe(markedText.replace(/«.*?»/g, HIDDEN_CONTACT));
  },
);

test.each(ordinaryMessages.messages)("masking leaves %j unchanged", (text) => {
  expect(maskContactDetails(text)).toBe(text);
});
