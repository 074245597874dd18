import { expect, test } from "vitest";

import { getRedirectPath, parseReturnPath } from "../src/accounts/paths";

test.each([
  { role: null, isSetupComplete: false, path: "/home", expected: "/role" },
  { role: null, isSetupComplete: false, path: "/settings", expected: null },
  { role: "crew", isSetupComplete: false, path: "/role", expected: "/profile/edit" },
  { role: "crew", isSetupComplete: false, path: "/profile/edit", expected: null },
  { role: "production", isSetupComplete: false, path: "/jobs/new", expected: "/company" },
  { role: "crew", isSetupComplete: true, path: "/role", expected: "/home" },
  { role: "crew", isSetupComplete: true, path: "/calendar", expected: null },
] as const)(
  "role $role with setup $isSetupComplete on $path redirects to $expected",
  ({ path, expected, ...account }) => {
    expect(getRedirectPath(account, path)).toBe(expected);
  },
);

test("a return path keeps its query", () => {
  expect(parseReturnPath("/crew?grade=gaffer")).toBe("/crew?grade=gaffer");
});

test.each(["https://other.test", "//other.test", "/\\other.test", 7])(
  "%j is not a return path",
  (value) => {
    expect(parseReturnPath(value)).toBeUndefined();
  },
);
