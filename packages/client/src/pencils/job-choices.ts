import type { Job } from "@dailies/api/types.gen";
import type { IsoDate } from "@dailies/rules/dates";
import { LIMITS } from "@dailies/rules/limits";
import { getGradeName, isGradeInDepartment } from "@dailies/rules/roles";

import type { Client } from "../client";
import { useClient } from "../context";
import { describeJob } from "../jobs/labels";
import { defineSinglePageQuery, fetchAllPages, type PagedList, usePagedList } from "../paging";

/** Holds all the company's open jobs as a single page, so that they can be reordered. */
function getJobChoicesQuery({ http }: Client) {
  const query = { status: "open", upcomingOnly: true, limit: LIMITS.pageSize } as const;
  return defineSinglePageQuery(["/jobs", query], (signal) =>
    fetchAllPages((cursor) =>
      http.GET("/jobs", { params: { query: { ...query, cursor } }, signal }),
    ),
  );
}

/** Returns the jobs that a pencil can be for. Those in the department of `grade` come first. */
export function useJobChoices(grade: string | undefined): PagedList<Job> {
  const list = usePagedList(getJobChoicesQuery(useClient()));
  if (grade === undefined) return list;

  const isMatch = ({ department }: Job) => isGradeInDepartment({ department, grade });
  const otherJobs = list.items.filter((job) => !isMatch(job));
  return { ...list, items: [...list.items.filter(isMatch), ...otherJobs] };
}

/** Example: "1st AC · Wed 3 – Fri 5 March · Iver, SL0". */
export function describeJobChoice(job: Job, today: IsoDate): string {
  const description = describeJob(job, today);
  // The title of a shoot's job already names its grade.
  return job.shootId ? description : `${getGradeName(job.grade)} · ${description}`;
}
