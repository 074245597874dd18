import { router, useLocalSearchParams } from "expo-router";

import { OfferJobChooser } from "@/components/pencils/offer-job-chooser";
import { useOpenThread } from "@dailies/client/threads/mutations";

export default function NewThreadScreen() {
  const { crewUserId, grade } = useLocalSearchParams<{ crewUserId: string; grade?: string }>();
  const openThread = useOpenThread((id) => router.replace(`/threads/${id}`));
  return (
    <OfferJobChooser
      crewGrade={grade}
      onChoose={(jobId) => openThread.mutate({ jobId, crewUserId })}
    />
  );
}
