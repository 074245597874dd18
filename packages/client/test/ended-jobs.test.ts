import { expect, test } from "vitest";

import { findJobStatusNote } from "../src/jobs/details";
import { getJobTabs } from "../src/jobs/tabs";
import { canOfferPencil } from "../src/pencils/actions";
import { buildPencil } from "./support/records";

const LAST_DATE = "2027-03-04";
const NEXT_DATE = "2027-03-05";
const { job: JOB } = buildPencil({ dates: ["2027-03-03", LAST_DATE] });

test("a pencil can be offered until the job's last date has passed", () => {
  expect(canOfferPencil(JOB, LAST_DATE)).toBe(true);
  expect(canOfferPencil(JOB, NEXT_DATE)).toBe(false);
});

test("an open job has a status note only once it has ended", () => {
  expect(findJobStatusNote(JOB, LAST_DATE)).toBeNull();
  expect(findJobStatusNote(JOB, NEXT_DATE)).toContain("dates have passed");
});

test("a link to an ended job's suggestions opens its pencils", () => {
  const { tab, tabs } = getJobTabs(JOB, "suggested", NEXT_DATE);
  expect(tab).toBe("pencils");
  expect(tabs.map(({ value }) => value)).toEqual(["applicants", "pencils"]);
});
