import { expect, test } from "vitest";

import { groupApplicants } from "../src/applications/groups";
import { findApplicationNotice } from "../src/applications/labels";
import { getCrewJobTag } from "../src/applications/tags";
import { buildPencil } from "./support/records";

const TODAY = "2027-03-01";
const { job, company } = buildPencil();
const JOB = { ...job, company, isUnlisted: false };

test("crew with no pencil can apply to an open job", () => {
  expect(findApplicationNotice(JOB, [], TODAY)).toBeNull();
});

test("crew who were pencilled directly are not asked to apply", () => {
  expect(findApplicationNotice(JOB, [{ status: "offered" }], TODAY)).toContain("has pencilled you");
});

test("crew who filled the job are told that they are booked", () => {
  expect(findApplicationNotice({ ...JOB, status: "filled" }, [{ status: "booked" }], TODAY)).toBe(
    "You’re booked for this job.",
  );
});

test.each([
  ["held", "Pencilled"],
  ["booked", "Booked"],
] as const)("a job on which the crew member has a %s pencil is tagged %s", (status, label) => {
  expect(getCrewJobTag(JOB, TODAY, [buildPencil({ status })])?.label).toBe(label);
});

test("a pencil on another job gives no tag", () => {
  expect(getCrewJobTag(JOB, TODAY, [buildPencil({ jobId: "other-job-id" })])).toBeNull();
});

test("declined and withdrawn applicants are grouped apart from active ones", () => {
  const statuses = ["declined", "applied", "withdrawn", "pencilled"] as const;

  expect(groupApplicants(statuses.map((status) => ({ status })))).toEqual({
    active: [{ status: "applied" }, { status: "pencilled" }],
    closed: [{ status: "declined" }, { status: "withdrawn" }],
  });
});
