import { expect, test } from "vitest";

import { JobInput } from "@dailies/api/jobs";

import { toDuplicateJobValues, toJobInput, toJobValues } from "../src/jobs/job-values";

const JOB = {
  title: "Brand film",
  department: "camera",
  grade: "1st-ac",
  dates: ["2027-03-03", "2027-03-04"],
  callTime: null,
  postcode: "SL0 0NH",
  dayRatePence: 1250_50,
  description: "Two studio days.",
  places: 2,
  isUnlisted: true,
  poNumber: "PO-1042",
};

test("an unedited form submits the job unchanged", () => {
  expect(JobInput.parse(toJobInput(toJobValues(JOB)))).toEqual({ ...JOB, status: "open" });
});

test.each(["07:30", "7:30", "7.30", "0730", " 730 "])("call time %j becomes 07:30", (callTime) => {
  expect(toJobInput({ ...toJobValues(JOB), callTime }).callTime).toBe("07:30");
});

test.each([
  ["7am", "07:00"],
  ["7.30 PM", "19:30"],
  ["12am", "00:00"],
  ["12:15pm", "12:15"],
])("call time %j becomes %s", (callTime, expected) => {
  expect(toJobInput({ ...toJobValues(JOB), callTime }).callTime).toBe(expected);
});

test.each(["7", "13pm", "25:00", "dawn"])("call time %j is refused", (callTime) => {
  const result = JobInput.safeParse(toJobInput({ ...toJobValues(JOB), callTime }));
  expect(result.error?.issues).toMatchObject([{ path: ["callTime"] }]);
});

test("a duplicate keeps only the dates from today onwards", () => {
  expect(toDuplicateJobValues(JOB, "2027-03-04").dates).toEqual(["2027-03-04"]);
});

test("a duplicate leaves out the dates that the job's shoot has moved from", () => {
  const job = { ...JOB, dates: ["2027-03-03", "2027-03-10"], supersededDates: ["2027-03-03"] };
  expect(toDuplicateJobValues(job, "2027-03-01").dates).toEqual(["2027-03-10"]);
});
