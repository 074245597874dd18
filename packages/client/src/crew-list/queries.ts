import type { Client } from "../client";
import { definePagedQuery } from "../paging";

export function getCrewListQuery({ http }: Client) {
  return definePagedQuery(["/crew-list"], (cursor, signal) =>
    http.GET("/crew-list", { params: { query: { cursor } }, signal }),
  );
}

export function getCrewListEntryQuery({ api }: Client, userId: string) {
  return api.queryOptions("get", "/crew-list/{userId}", { params: { path: { userId } } });
}
