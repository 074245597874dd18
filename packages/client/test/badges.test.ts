import { expect, test } from "vitest";

import { BadgeFormInput } from "@dailies/api/badges";

test("an empty badge form names the document and the expiry date at once", () => {
  const { error } = BadgeFormInput.safeParse({ type: "insurance", document: null, expiresOn: "" });
  expect(error?.issues.map((issue) => issue.path)).toEqual([["document"], ["expiresOn"]]);
});
