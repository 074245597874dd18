import type { Client } from "../client";
import { definePagedQuery } from "../paging";
import type { CrewFilters, CrewSearchFilters } from "./filters";

export function getSuggestedCrewQuery({ http }: Client, jobId: string, filters: CrewFilters) {
  return definePagedQuery(["/jobs/{id}/suggested-crew", jobId, filters], (cursor, signal) =>
    http.GET("/jobs/{id}/suggested-crew", {
      params: { path: { id: jobId }, query: { ...filters, cursor } },
      signal,
    }),
  );
}

export function getCrewSearchQuery({ http }: Client, filters: CrewSearchFilters) {
  return definePagedQuery(["/crew", filters], (cursor, signal) =>
    http.GET("/crew", { params: { query: { ...filters, cursor } }, signal }),
  );
}

/** With `jobId`, availability and distance are for that job. */
export function getCrewProfileQuery({ api }: Client, userId: string, jobId?: string) {
  return api.queryOptions("get", "/crew/{userId}", {
    params: { path: { userId }, query: { jobId } },
  });
}
