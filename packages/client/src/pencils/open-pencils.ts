import type { Pencil } from "@dailies/api/types.gen";

import type { Client } from "../client";
import { useClient } from "../context";
import { type PagedList, usePagedList } from "../paging";
import { getPencilsQuery } from "./queries";

export function getOpenPencilsQuery(client: Client) {
  return getPencilsQuery(client, { openOnly: true });
}

/** Returns the user's open pencils, with the loaded ones ordered by soonest expiry. */
export function useOpenPencils(): PagedList<Pencil> {
  const list = usePagedList(getOpenPencilsQuery(useClient()));
  const items = [...list.items].sort((a, b) => Date.parse(a.expiresAt) - Date.parse(b.expiresAt));
  return { ...list, items };
}

/** Returns a job's open pencils. Held ones come first, because they are ready to be paid. */
export function useOpenJobPencils(jobId: string): PagedList<Pencil> {
  const list = usePagedList(getPencilsQuery(useClient(), { jobId, openOnly: true }));
  const heldPencils = list.items.filter((pencil) => pencil.status === "held");
  const otherPencils = list.items.filter((pencil) => pencil.status !== "held");
  return { ...list, items: [...heldPencils, ...otherPencils] };
}
