import type { JobInput } from "@dailies/api/jobs";
import type { Job } from "@dailies/api/types.gen";
import type { IsoDate } from "@dailies/rules/dates";
import { listCurrentDates } from "@dailies/rules/shoots";

import {
  formatMoneyText,
  normaliseTimeText,
  parseIntegerText,
  parseMoneyText,
} from "../forms/text-values";

export interface JobValues extends Pick<
  JobInput,
  "title" | "department" | "grade" | "dates" | "postcode" | "description" | "status"
> {
  callTime: string;
  dayRatePence: string;
  places: string;
  isUnlisted: boolean;
  poNumber: string;
}

type JobFields = Pick<Job, Exclude<keyof JobValues, "status"> | "supersededDates">;

export const EMPTY_JOB_VALUES: JobValues = {
  title: "",
  department: "",
  grade: "",
  dates: [],
  callTime: "",
  postcode: "",
  dayRatePence: "",
  description: "",
  places: "1",
  isUnlisted: false,
  poNumber: "",
  status: "open",
};

export function toJobValues(job: JobFields): JobValues {
  return {
    title: job.title,
    department: job.department,
    grade: job.grade,
    dates: job.dates,
    callTime: job.callTime ?? "",
    postcode: job.postcode,
    dayRatePence: formatMoneyText(job.dayRatePence),
    description: job.description,
    places: String(job.places),
    isUnlisted: job.isUnlisted,
    poNumber: job.poNumber ?? "",
    status: "open",
  };
}

/** Copies `job` with only its current dates from `today` onwards. */
export function toDuplicateJobValues(job: JobFields, today: IsoDate): JobValues {
  const dates = listCurrentDates({ supersededDates: [], ...job });
  return { ...toJobValues(job), dates: dates.filter((date) => date >= today) };
}

export function toJobInput(values: JobValues) {
  return {
    ...values,
    callTime: normaliseTimeText(values.callTime) || null,
    dayRatePence: parseMoneyText(values.dayRatePence),
    places: parseIntegerText(values.places),
  };
}
