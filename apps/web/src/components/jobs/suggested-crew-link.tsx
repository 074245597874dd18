import { ButtonLink } from "@/components/ui/button";
import type { Job } from "@dailies/api/types.gen";
import { SEE_SUGGESTED_LABEL } from "@dailies/client/jobs/details";
import { canOfferPencil } from "@dailies/client/pencils/actions";
import { useToday } from "@dailies/client/time/hooks";

export function SuggestedCrewLink({ job }: { job: Job }) {
  const today = useToday();
  if (!canOfferPencil(job, today)) return null;
  return (
    <ButtonLink to="/jobs/$id" params={{ id: job.id }} search={{ tab: "suggested" }}>
      {SEE_SUGGESTED_LABEL}
    </ButtonLink>
  );
}
