import { expect, test } from "vitest";

import { formatPencilHolders } from "../src/calendar/decline-pencils";
import { buildPencil } from "./support/records";

test("the holders after the fifth are counted instead of named", () => {
  const pencils = Array.from({ length: 100 }, () => buildPencil());
  expect(formatPencilHolders(pencils)).toMatch(/ and 95 more$/);
});
