import type { Job } from "@dailies/api/types.gen";
import { isPencilOpen } from "@dailies/rules/pencils";

import { findApplicationNotice } from "../applications/labels";
import { isApplicationPending } from "../applications/pending";
import { useClient } from "../context";
import { usePagedList } from "../paging";
import { getPencilsQuery } from "../pencils/queries";
import { useToday } from "../time/hooks";

/** Returns where the crew member stands on `job`. Without a `notice`, they can apply. */
export function useCrewJob(job: Job) {
  const { items } = usePagedList(getPencilsQuery(useClient(), { jobId: job.id }));
  const pencils = items.filter(
    ({ status, isRefunded }) => isPencilOpen(status) || (status === "booked" && !isRefunded),
  );
  const { application } = job;

  return {
    pencils,
    notice: findApplicationNotice(job, pencils, useToday()),
    withdrawableId: application && isApplicationPending(job, application) ? application.id : null,
  };
}
