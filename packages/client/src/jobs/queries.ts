import type { JobStatus } from "@dailies/rules/jobs";

import type { Client } from "../client";
import { definePagedQuery } from "../paging";

/** A production's own jobs or, for crew, the jobs applied to. */
export function getJobsQuery({ http }: Client, status?: JobStatus) {
  // An unfilled job keeps the status "open" after its last date.
  const upcomingOnly = status === "open";
  return definePagedQuery(["/jobs", { status }], (cursor, signal) =>
    http.GET("/jobs", { params: { query: { status, upcomingOnly, cursor } }, signal }),
  );
}

export function getFeedQuery({ http }: Client) {
  return definePagedQuery(["/feed"], (cursor, signal) =>
    http.GET("/feed", { params: { query: { cursor } }, signal }),
  );
}

export function getJobQuery({ api }: Client, id: string) {
  return api.queryOptions("get", "/jobs/{id}", { params: { path: { id } } });
}
