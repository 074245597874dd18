import type { Pencil } from "@dailies/api/types.gen";

import { useClient } from "../context";
import { type PagedList, usePagedList } from "../paging";
import { getPencilsQuery } from "../pencils/queries";

/** Returns a job's open pencils. Held ones come first, because they are ready to be paid. */
export function useOpenJobPencils(jobId: string): PagedList<Pencil> {
  const list = usePagedList(getPencilsQuery(useClient(), { jobId, openOnly: true }));
  const heldPencils = list.items.filter((pencil) => pencil.status === "held");
  const otherPencils = list.items.filter((pencil) => pencil.status !== "held");
  return { ...list, items: [...heldPencils, ...otherPencils] };
}
