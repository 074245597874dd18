import { useQuery } from "@tanstack/react-query";

import { useClient } from "../context";
import { getJobQuery } from "../jobs/queries";
import { canOfferPencil } from "../pencils/actions";
import { useToday } from "../time/hooks";

/** Returns the job for each action on a profile opened from `jobId`. Undefined lets the user choose. */
export function useActionJobIds(jobId: string | undefined) {
  const { data: job } = useQuery({
    ...getJobQuery(useClient(), jobId ?? ""),
    enabled: jobId !== undefined,
  });
  return {
    messageJobId: job?.status === "draft" ? undefined : jobId,
    offerJobId: canOfferPencil(job, useToday()) ? jobId : undefined,
  };
}
