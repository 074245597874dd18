import { useState } from "react";

import type { Job } from "@dailies/api/types.gen";

import { getCrewJobTag } from "../applications/tags";
import { useCalendarQuery } from "../calendar/queries";
import { useClient } from "../context";
import { usePagedList } from "../paging";
import { useToday } from "../time/hooks";
import { getFeedQuery, getJobsQuery } from "./queries";

export const CREW_JOB_LABELS = {
  changeRadius: "Change radius",
  seeMatching: "See matching jobs",
  views: "Jobs to show",
};

export const CREW_JOB_VIEWS = [
  { value: "matching", label: "Matching" },
  { value: "applied", label: "Applied to" },
] as const;

type CrewJobView = (typeof CREW_JOB_VIEWS)[number]["value"];

const NO_CREW_JOBS: Record<CrewJobView, { title: string; description: string }> = {
  matching: {
    title: "No matching jobs yet — widen your radius",
    description: "Jobs in your department appear here as soon as they are posted.",
  },
  applied: {
    title: "No applications yet",
    description: "Apply to a matching job and follow it here.",
  },
};

export function useCrewJobs(travelRadiusMiles: number) {
  const client = useClient();
  const [view, setView] = useState<CrewJobView>("matching");
  const list = usePagedList(view === "matching" ? getFeedQuery(client) : getJobsQuery(client));
  const today = useToday();
  const { data: calendar } = useCalendarQuery(today);
  const getTag = (job: Job) => getCrewJobTag(job, today, calendar?.pencils);
  const heading =
    view === "matching" ? `Jobs within ${travelRadiusMiles} miles` : "Jobs you applied to";
  return { view, setView, list, heading, getTag, emptyText: NO_CREW_JOBS[view] };
}
