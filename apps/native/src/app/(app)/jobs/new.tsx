import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";

import { JobForm } from "@/components/jobs/job-form";
import { QueryScreen } from "@/components/ui/query-boundary";
import { FormSkeleton } from "@/components/ui/skeleton";
import { useClient } from "@dailies/client/context";
import { JOB_LABELS } from "@dailies/client/jobs/labels";
import { getJobQuery } from "@dailies/client/jobs/queries";

function DuplicateJobForm({ templateId }: { templateId: string }) {
  const query = useQuery(getJobQuery(useClient(), templateId));
  return (
    <QueryScreen title={JOB_LABELS.newTitle} query={query} skeleton={<FormSkeleton />}>
      {(template) => <JobForm template={template} />}
    </QueryScreen>
  );
}

export default function PostJobScreen() {
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  return templateId ? <DuplicateJobForm templateId={templateId} /> : <JobForm />;
}
