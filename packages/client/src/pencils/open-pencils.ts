import type { Pencil } from "@dailies/api/types.gen";
import { LIMITS } from "@dailies/rules/limits";

import type { Client } from "../client";
import { useClient } from "../context";
import { readData } from "../http/read-data";
import { definePagedQuery, type PagedList, usePagedList } from "../paging";

/** Reads every page, because callers sort and search the result. Expiry keeps the list short. */
export async function fetchOpenPencils(
  { http }: Client,
  jobId: string | undefined,
  signal: AbortSignal,
) {
  const pencils: Pencil[] = [];
  let cursor: string | undefined;
  do {
    const query = { jobId, openOnly: true, limit: LIMITS.pageSize, cursor };
    const page = await readData(http.GET("/pencils", { params: { query }, signal }));
    pencils.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return pencils;
}

/** Holds all the open pencils of the user, or of one job, as a single page. */
export function getOpenPencilsQuery(client: Client, jobId?: string) {
  return definePagedQuery(["/pencils", { jobId, openOnly: true }], async (_cursor, signal) => ({
    data: { items: await fetchOpenPencils(client, jobId, signal), nextCursor: null },
  }));
}

/** Returns the user's open pencils, ordered by soonest expiry. */
export function useOpenPencils(): PagedList<Pencil> {
  const list = usePagedList(getOpenPencilsQuery(useClient()));
  const items = [...list.items].sort((a, b) => Date.parse(a.expiresAt) - Date.parse(b.expiresAt));
  return { ...list, items };
}

/** Returns a job's open pencils. Held ones come first, because they are ready to be paid. */
export function useOpenJobPencils(jobId: string): PagedList<Pencil> {
  const list = usePagedList(getOpenPencilsQuery(useClient(), jobId));
  const heldPencils = list.items.filter((pencil) => pencil.status === "held");
  const otherPencils = list.items.filter((pencil) => pencil.status !== "held");
  return { ...list, items: [...heldPencils, ...otherPencils] };
}
