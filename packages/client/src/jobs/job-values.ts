import type { JobInput } from "@dailies/api/jobs";
import type { Job } from "@dailies/api/types.gen";
import type { IsoDate } from "@dailies/rules/dates";

import { formatMoneyText, parseIntegerText, parseMoneyText } from "../forms/text-values";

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

type JobFields = Pick<Job, Exclude<keyof JobValues, "status">>;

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

/** Copies `job` without its dates before `today`, which a new job cannot have. */
export function toDuplicateJobValues(job: JobFields, today: IsoDate): JobValues {
  return { ...toJobValues(job), dates: job.dates.filter((date) => date >= today) };
}

/** Converts "7:30", "7.30" and "0730" to "07:30". Other text is left for the schema to refuse. */
export function normaliseTimeText(text: string): string {
  const [, hours, minutes] = /^(\d{1,2})[:.]?(\d{2})$/.exec(text) ?? [];
  return hours === undefined ? text : `${hours.padStart(2, "0")}:${minutes}`;
}

export function toJobInput(values: JobValues) {
  return {
    ...values,
    callTime: normaliseTimeText(values.callTime.trim()) || null,
    dayRatePence: parseMoneyText(values.dayRatePence),
    places: parseIntegerText(values.places),
  };
}
