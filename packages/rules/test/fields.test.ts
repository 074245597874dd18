import fc from "fast-check";
import { expect, test } from "vitest";

import { parsePhoneNumber, parsePostcode, parseShowreelUrl, parseVatNumber } from "../src/fields";
import { assertProperty } from "./properties";

test.each([
  ["sl00nh", "SL0 0NH"],
  [" SL0  0nh ", "SL0 0NH"],
  ["ec1v9bd", "EC1V 9BD"],
  ["sl0", "SL0"],
  ["", null],
  ["90210", null],
  ["SL0 0N", null],
])("parses the postcode %j as %j", (text, expected) => {
  expect(parsePostcode(text)).toBe(expected);
});

test.each([
  ["+44 (0)7700 900123", "07700 900123"],
  ["0044 7700-900-123", "07700 900123"],
  ["(020) 7946.0123", "020 7946 0123"],
  ["\u202a+44 7700 900123\u202c", "07700 900123"],
  ["+1 (213) 555-0142", "+12135550142"],
  ["+33 (0)1 99 00 12 34", "+33199001234"],
  ["(0)7700 900123", "07700 900123"],
  ["07700 90012", null],
  ["+44 7700 9001234", null],
  ["ring me", null],
  ["", null],
])("parses the phone number %j as %j", (text, expected) => {
  expect(parsePhoneNumber(text)).toBe(expected);
});

test("every UK prefix gives the same mobile number", () => {
  const prefixArbitrary = fc.constantFrom("0", "+44", "+44 (0)", "0044 ", "+44 0");
  assertProperty(
    fc.property(prefixArbitrary, fc.stringMatching(/^\d{3}$/), (prefix, suffix) => {
      expect(parsePhoneNumber(`${prefix}7700 900 ${suffix}`)).toBe(`07700 900${suffix}`);
    }),
  );
});

test.each([
  ["gb 980 7806 84", "GB980780684"],
  ["980780684", "GB980780684"],
  ["XI 980 7806 84 001", "XI980780684001"],
  ["GB98078068", null],
  ["FR980780684", null],
])("parses the VAT number %j as %j", (text, expected) => {
  expect(parseVatNumber(text)).toBe(expected);
});

test.each([
  ["vimeo.com/123", "https://vimeo.com/123"],
  [" HTTP://Example.com/Reel ", "http://example.com/Reel"],
  ["example.com:8443/reel", "https://example.com:8443/reel"],
])("parses the showreel %j as %j", (text, expected) => {
  expect(parseShowreelUrl(text)).toBe(expected);
});

test.each([
  "",
  "my reel",
  "javascript:alert(1)",
  "mailto:sam@example.com",
  "sam@example.com",
  "tel:07700900123",
  "https://sam:secret@example.com",
  "wa.me/447700900123",
  "https://wa.me./447700900123",
  "https://API.WhatsApp.com/send",
  "07700900123",
])("rejects the showreel %j", (text) => {
  expect(parseShowreelUrl(text)).toBeNull();
});

test("parsing a showreel is idempotent", () => {
  assertProperty(
    fc.property(fc.webUrl({ withQueryParameters: true }), (text) => {
      const url = parseShowreelUrl(text);
      fc.pre(url !== null);
      expect(parseShowreelUrl(url!)).toBe(url);
    }),
  );
});

test.each(["example.com/07700-900123", "example.com/?reply=sam%40example.com"])(
  "parseShowreelUrl refuses the contact details in %s",
  (url) => {
    expect(parseShowreelUrl(url)).toBeNull();
  },
);

test.each(["vimeo.com/1012345678/0123456789", "youtube.com/@sam.focus"])(
  "parseShowreelUrl accepts the video id or handle in %s",
  (url) => {
    expect(parseShowreelUrl(url)).toBe(`https://${url}`);
  },
);
