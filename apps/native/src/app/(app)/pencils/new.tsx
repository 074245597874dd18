import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";

import { OfferForm } from "@/components/pencils/offer-form";
import { OfferJobChooser } from "@/components/pencils/offer-job-chooser";
import { QueryScreen } from "@/components/ui/query-boundary";
import { FormSkeleton } from "@/components/ui/skeleton";
import { useClient } from "@dailies/client/context";
import { PENCIL_LABELS } from "@dailies/client/pencils/labels";
import { getOfferContextQuery } from "@dailies/client/pencils/offer-context";

function OfferLoader({ jobId, userId }: { jobId: string; userId: string }) {
  const query = useQuery(getOfferContextQuery(useClient(), jobId, userId));
  return (
    <QueryScreen title={PENCIL_LABELS.pencil} query={query} skeleton={<FormSkeleton />}>
      {(context) => <OfferForm context={context} />}
    </QueryScreen>
  );
}

export default function OfferPencilScreen() {
  const { userId, jobId, grade } = useLocalSearchParams<{
    userId: string;
    jobId?: string;
    grade?: string;
  }>();
  if (jobId) return <OfferLoader jobId={jobId} userId={userId} />;
  return (
    <OfferJobChooser
      crewGrade={grade}
      onChoose={(chosenJobId) => router.setParams({ jobId: chosenJobId })}
    />
  );
}
