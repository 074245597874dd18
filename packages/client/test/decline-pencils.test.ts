import { expect, test } from "vitest";

import { listOpenPencilsOn, listPencilHolders } from "../src/calendar/decline-pencils";
import { buildPencil } from "./support/records";

test("the holders after the fifth are counted instead of named", () => {
  const pencils = Array.from({ length: 100 }, () => buildPencil());
  expect(listPencilHolders(pencils).slice(5)).toEqual(["95 more"]);
});

test("the pencils to decline are listed in date order", () => {
  const later = buildPencil({ dates: ["2027-03-03"] });
  const earlier = buildPencil({ dates: ["2027-02-24"] });
  const calendar = { items: [], pencils: [later, earlier] };
  expect(listOpenPencilsOn(calendar, ["2027-02-24", "2027-03-03"])).toEqual([earlier, later]);
});
