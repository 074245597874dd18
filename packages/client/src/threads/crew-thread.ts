import type { ThreadInput } from "@dailies/api/threads";
import type { Job } from "@dailies/api/types.gen";

import { useAccount } from "../accounts/queries";
import { useClient } from "../context";
import { usePagedList } from "../paging";
import { getPencilsQuery } from "../pencils/queries";

/** Identifies the crew member's thread for `job` if they have applied or been pencilled. */
export function useCrewThreadInput(job: Job): ThreadInput | null {
  const crewUserId = useAccount().id;
  const pencils = usePagedList(getPencilsQuery(useClient(), { jobId: job.id }));
  return job.application || pencils.items.length > 0 ? { jobId: job.id, crewUserId } : null;
}
