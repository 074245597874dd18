import { expect, test } from "vitest";

import { renderMail } from "../../src/mail/layout";

const SETTINGS = {
  operator: { name: "Dailies Ltd", address: "London", email: "help@example.com", vatNumber: null },
};

test("a mail escapes markup in every part of the HTML body", () => {
  const markup = '"><b>';
  const link = { label: markup, url: `https://example.com/${markup}` };
  const { html } = renderMail(SETTINGS, {
    heading: markup,
    paragraphs: [markup],
    code: markup,
    button: link,
    footer: markup,
    footerLink: link,
  });

  expect(html).toContain("&#34;&#62;&#60;b&#62;");
  expect(html).not.toContain("<b>");
});

test("the text body holds the content as typed, with the button's address", () => {
  const { text } = renderMail(SETTINGS, {
    heading: "Siân O'Neill <b>",
    paragraphs: ["Łukasz & co"],
    button: { label: "View pencil", url: "https://example.com/pencils/1" },
    footer: "You have an account.",
  });

  expect(text.trim().split("\n\n")).toEqual([
    "Siân O'Neill <b>",
    "Łukasz & co",
    "View pencil: https://example.com/pencils/1",
    "You have an account.",
    "Dailies Ltd, London",
  ]);
});
