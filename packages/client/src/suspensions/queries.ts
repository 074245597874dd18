import type { Client } from "../client";
import { definePagedQuery } from "../paging";

export function getPeopleQuery({ http }: Client, query: string) {
  return definePagedQuery(["/staff/people", query], (cursor, signal) =>
    http.GET("/staff/people", { params: { query: { cursor, query } }, signal }),
  );
}
