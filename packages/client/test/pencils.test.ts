import { expect, test } from "vitest";

import { getPrimaryAction, isPencilActive, listRemainingDates } from "../src/pencils/actions";
import { listCrewCardLines } from "../src/pencils/crew-card";
import { listProductionCardLines } from "../src/pencils/production-card";
import { summarisePencil } from "../src/pencils/summary";
import { buildPencil, NOW } from "./support/records";

test("a pencil whose payment is being captured offers no action", () => {
  const pencil = buildPencil({ isCapturing: true });

  expect(isPencilActive(pencil)).toBe(false);
  expect(getPrimaryAction(pencil, false, NOW)).toBeNull();
});

test("a pencil whose payment is being captured says so in place of its expiry", () => {
  expect(summarisePencil(buildPencil({ isCapturing: true }), true, NOW).title).toBe(
    "Payment is going through",
  );
});

test("the remaining dates exclude lost dates and those that have begun", () => {
  const pencil = buildPencil({
    status: "released",
    dates: ["2027-03-03", "2027-03-04", "2027-03-05"],
    lostDates: ["2027-03-05"],
  });

  expect(listRemainingDates(pencil, new Date("2027-03-03T23:00:00Z"))).toEqual(["2027-03-04"]);
});

test("a clash on every date offers nothing again", () => {
  const pencil = buildPencil({ status: "released", lostDates: ["2027-03-03", "2027-03-04"] });

  expect(getPrimaryAction(pencil, false, NOW)).toBeNull();
});

test("a production's card leaves the rank to its status line", () => {
  expect(listProductionCardLines(buildPencil({ rank: 2 }), "2027-03-01")).toEqual([
    "1st AC · both days",
  ]);
});

test("a crew member's card gives the dates a line of their own", () => {
  expect(listCrewCardLines(buildPencil(), "2027-03-01")).toEqual([
    "Held for Northlight",
    "Wed 3 – Thu 4 March",
    "£400\u00a0a\u00a0day · first pencil",
  ]);
});

test("a booking on the dates that its shoot has left names those dates", () => {
  const pencil = buildPencil({ status: "booked", rank: null });
  const job = { ...pencil.job, dates: ["2027-03-10", "2027-03-11"] };
  expect(listProductionCardLines({ ...pencil, job }, "2027-03-01")).toEqual([
    "1st AC · Wed 3 – Thu 4 March",
  ]);
});
