import IconMovie from "@tabler/icons-react-native/IconMovie";

import { PostJobButton } from "@/components/jobs/post-job-button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { ListScreen } from "@/components/ui/list-screen";
import { useClient } from "@dailies/client/context";
import { describeJob } from "@dailies/client/jobs/labels";
import { getJobsQuery } from "@dailies/client/jobs/queries";
import { usePagedList } from "@dailies/client/paging";
import {
  CHOOSE_JOB_TEXT,
  CHOOSE_JOB_TITLE,
  NO_OPEN_JOBS,
} from "@dailies/client/pencils/offer-context";
import { useToday } from "@dailies/client/time/hooks";

export function OfferJobChooser({ onChoose }: { onChoose: (jobId: string) => void }) {
  const list = usePagedList(getJobsQuery(useClient(), "open"));
  const today = useToday();
  return (
    <ListScreen
      title={CHOOSE_JOB_TITLE}
      subtitle={CHOOSE_JOB_TEXT}
      list={list}
      getKey={(job) => job.id}
      renderItem={(job) => (
        <ListRow
          title={job.title}
          subtitle={describeJob(job, today)}
          onPress={() => onChoose(job.id)}
        />
      )}
      empty={<EmptyState icon={IconMovie} {...NO_OPEN_JOBS} />}
      footer={<PostJobButton />}
    />
  );
}
