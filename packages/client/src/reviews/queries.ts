import type { Client } from "../client";
import { definePagedQuery } from "../paging";

export function getPendingReviewsQuery({ http }: Client) {
  return definePagedQuery(["/reviews/pending"], (cursor, signal) =>
    http.GET("/reviews/pending", { params: { query: { cursor } }, signal }),
  );
}

export function getOwnReviewsQuery({ http }: Client, direction: "received" | "written") {
  const path = `/reviews/${direction}` as const;
  return definePagedQuery([path], (cursor, signal) =>
    http.GET(path, { params: { query: { cursor } }, signal }),
  );
}

const PROFILE_PAGE_SIZE = 5;

export function getCrewReviewsQuery({ http }: Client, userId: string) {
  return definePagedQuery(["/crew/{userId}/reviews", userId], (cursor, signal) =>
    http.GET("/crew/{userId}/reviews", {
      params: { path: { userId }, query: { cursor, limit: PROFILE_PAGE_SIZE } },
      signal,
    }),
  );
}

export function getCompanyReviewsQuery({ http }: Client, id: string) {
  return definePagedQuery(["/companies/{id}/reviews", id], (cursor, signal) =>
    http.GET("/companies/{id}/reviews", { params: { path: { id }, query: { cursor } }, signal }),
  );
}

export function getCompanyRatingQuery({ api }: Client, id: string) {
  return api.queryOptions("get", "/companies/{id}/rating", { params: { path: { id } } });
}
