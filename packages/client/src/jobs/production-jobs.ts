import { useState } from "react";

import type { JobStatus } from "@dailies/rules/jobs";

import { useClient } from "../context";
import { usePagedList } from "../paging";
import { getJobsQuery } from "./queries";

type StatusFilter = JobStatus | "all";

export const JOB_STATUS_FILTERS: readonly { value: StatusFilter; label: string }[] = [
  { value: "all", label: "All" },
  { value: "open", label: "Open" },
  { value: "draft", label: "Drafts" },
  { value: "filled", label: "Filled" },
  { value: "cancelled", label: "Cancelled" },
];

const NO_PRODUCTION_JOBS: Record<StatusFilter, { title: string; description: string }> = {
  all: {
    title: "No jobs yet",
    description: "Post a job to see who is free nearby and pencil them.",
  },
  open: {
    title: "No open jobs",
    description: "A published job stays here until it is filled or its dates have passed.",
  },
  draft: { title: "No drafts", description: "Save a job as a draft to finish it later." },
  filled: { title: "No filled jobs", description: "A job moves here once every place is booked." },
  cancelled: { title: "No cancelled jobs", description: "Jobs that you cancel are kept here." },
};

export function useProductionJobs() {
  const [status, setStatus] = useState<StatusFilter>("all");
  const list = usePagedList(getJobsQuery(useClient(), status === "all" ? undefined : status));
  return { status, setStatus, list, emptyText: NO_PRODUCTION_JOBS[status] };
}
