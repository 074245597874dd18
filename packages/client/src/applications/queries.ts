import type { Client } from "../client";
import { definePagedQuery } from "../paging";

export function getApplicantsQuery({ http }: Client, jobId: string) {
  return definePagedQuery(["/jobs/{id}/applications", jobId], (cursor, signal) =>
    http.GET("/jobs/{id}/applications", {
      params: { path: { id: jobId }, query: { cursor } },
      signal,
    }),
  );
}
