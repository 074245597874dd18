import type { Pencil } from "@dailies/api/types.gen";
import { LIMITS } from "@dailies/rules/limits";

import type { Client } from "../client";
import { useClient } from "../context";
import { readData } from "../http/read-data";
import { definePagedQuery, type PagedList, usePagedList } from "../paging";

/** More cards would push the job feed off a phone's first screen. */
const HOME_PENCIL_COUNT = 2;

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

/** True while the crew member has an offer or a request for more time to answer. */
function needsAnswer(pencil: Pencil): boolean {
  if (pencil.isCapturing) return false;
  return pencil.renewalHours !== null || (pencil.status === "offered" && !pencil.counterOffer);
}

/** Puts the pencils that need an answer first, then orders by soonest expiry. */
export function sortByUrgency(pencils: Pencil[]): Pencil[] {
  return [...pencils].sort(
    (first, second) =>
      Number(needsAnswer(second)) - Number(needsAnswer(first)) ||
      Date.parse(first.expiresAt) - Date.parse(second.expiresAt),
  );
}

/** Returns the crew member's open pencils, most urgent first. */
export function useOpenPencils(): PagedList<Pencil> {
  const list = usePagedList(getOpenPencilsQuery(useClient()));
  return { ...list, items: sortByUrgency(list.items) };
}

/** Returns the text of Home's link to all `pencils`, or null if Home shows them all. */
export function getAllPencilsLabel(pencils: Pencil[]): string | null {
  if (pencils.length <= HOME_PENCIL_COUNT) return null;
  const label = `See all ${pencils.length} pencils`;
  const unansweredCount = pencils.filter(needsAnswer).length;
  return unansweredCount > HOME_PENCIL_COUNT ? `${label} · ${unansweredCount} to answer` : label;
}

export function useHomePencils() {
  const list = useOpenPencils();
  return {
    list: { ...list, items: list.items.slice(0, HOME_PENCIL_COUNT) },
    allPencilsLabel: getAllPencilsLabel(list.items),
  };
}

/** Returns a job's open pencils. Held ones come first, because they are ready to be paid. */
export function useOpenJobPencils(jobId: string): PagedList<Pencil> {
  const list = usePagedList(getOpenPencilsQuery(useClient(), jobId));
  const heldPencils = list.items.filter((pencil) => pencil.status === "held");
  const otherPencils = list.items.filter((pencil) => pencil.status !== "held");
  return { ...list, items: [...heldPencils, ...otherPencils] };
}
