import { expect, test } from "vitest";

import { getTextPreview } from "../src/use-expandable-text";

test("a long text is cut at a word boundary", () => {
  expect(getTextPreview("Studio days, lunch provided. ".repeat(10), 16)).toBe("Studio days…");
});

test("a text slightly over the preview length is shown whole", () => {
  expect(getTextPreview("Studio days, lunch provided.", 16)).toBe("Studio days, lunch provided.");
});

test("a text of many short lines is cut by its line count", () => {
  expect(getTextPreview("Lens\n".repeat(50), 400).split("\n").length).toBeLessThanOrEqual(8);
});

test("a cut does not split a surrogate pair", () => {
  expect(getTextPreview("🎬".repeat(100), 3)).toBe("🎬🎬🎬…");
});
