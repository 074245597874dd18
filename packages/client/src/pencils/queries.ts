import type { Client } from "../client";
import { definePagedQuery } from "../paging";

export function getPencilsQuery({ http }: Client, filter: { jobId: string }) {
  return definePagedQuery(["/pencils", filter], (cursor, signal) =>
    http.GET("/pencils", { params: { query: { ...filter, cursor } }, signal }),
  );
}

export function getPencilQuery({ api }: Client, id: string) {
  return api.queryOptions("get", "/pencils/{id}", { params: { path: { id } } });
}
