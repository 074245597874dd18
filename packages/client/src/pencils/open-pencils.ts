import type { Pencil } from "@dailies/api/types.gen";
import { LIMITS } from "@dailies/rules/limits";
import { isAwaitingPayment } from "@dailies/rules/pencils";

import type { Client } from "../client";
import { useClient } from "../context";
import { defineSinglePageQuery, fetchAllPages, type PagedList, usePagedList } from "../paging";
import { getPencilsQuery } from "./queries";

/** More cards would push the job feed off a phone's first screen. */
const HOME_PENCIL_COUNT = 2;

/** Reads every page, because callers sort and search the result. Expiry keeps the list short. */
export function fetchOpenPencils({ http }: Client, jobId: string | undefined, signal: AbortSignal) {
  const query = { jobId, openOnly: true, limit: LIMITS.pageSize };
  return fetchAllPages((cursor) =>
    http.GET("/pencils", { params: { query: { ...query, cursor } }, signal }),
  );
}

/** Holds all the open pencils of the user, or of one job, as a single page. */
export function getOpenPencilsQuery(client: Client, jobId?: string) {
  return defineSinglePageQuery(["/pencils", { jobId, openOnly: true }], (signal) =>
    fetchOpenPencils(client, jobId, signal),
  );
}

/** True while the crew member has an offer or a request for more time to answer. */
function needsAnswer(pencil: Pencil): boolean {
  if (pencil.isCapturing) return false;
  return pencil.renewalHours !== null || (pencil.status === "offered" && !pencil.counterOffer);
}

function compareExpiry(first: Pencil, second: Pencil): number {
  return Date.parse(first.expiresAt) - Date.parse(second.expiresAt);
}

/** Lists the holds that a production can pay for, ordered by soonest expiry. */
export function listPayableHolds(pencils: Pencil[]): Pencil[] {
  return pencils.filter(isAwaitingPayment).sort(compareExpiry);
}

/** Puts the pencils that need an answer first, then orders by soonest expiry. */
export function sortByUrgency(pencils: Pencil[]): Pencil[] {
  return [...pencils].sort(
    (first, second) =>
      Number(needsAnswer(second)) - Number(needsAnswer(first)) || compareExpiry(first, second),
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

/** Returns all of a job's pencils: the open ones as `useOpenJobPencils` orders them, then the rest. */
export function useJobPencils(jobId: string): PagedList<Pencil> {
  const list = usePagedList(getPencilsQuery(useClient(), { jobId }));
  // `list` is paged by age, so a hold may be on a page that has not loaded.
  const openList = useOpenJobPencils(jobId);
  if (list.isPending || openList.isPending) return { ...list, items: [], isPending: true };

  const openIds = new Set(openList.items.map((pencil) => pencil.id));
  const otherPencils = list.items.filter((pencil) => !openIds.has(pencil.id));
  return { ...list, items: [...openList.items, ...otherPencils] };
}
