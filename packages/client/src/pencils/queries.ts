import type { Pencil } from "@dailies/api/types.gen";

import type { Client } from "../client";
import { useClient } from "../context";
import { definePagedQuery, type PagedList, usePagedList } from "../paging";

interface PencilFilter {
  jobId?: string;
  openOnly?: boolean;
}

export function getPencilsQuery({ http }: Client, filter: PencilFilter) {
  return definePagedQuery(["/pencils", filter], (cursor, signal) =>
    http.GET("/pencils", { params: { query: { ...filter, cursor } }, signal }),
  );
}

export function getOpenPencilsQuery(client: Client) {
  return getPencilsQuery(client, { openOnly: true });
}

export function getPencilQuery({ api }: Client, id: string) {
  return api.queryOptions("get", "/pencils/{id}", { params: { path: { id } } });
}

/** Returns the user's open pencils, with the loaded ones ordered by soonest expiry. */
export function useOpenPencils(): PagedList<Pencil> {
  const list = usePagedList(getOpenPencilsQuery(useClient()));
  const items = [...list.items].sort((a, b) => Date.parse(a.expiresAt) - Date.parse(b.expiresAt));
  return { ...list, items };
}
