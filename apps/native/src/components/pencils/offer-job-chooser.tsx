import IconMovie from "@tabler/icons-react-native/IconMovie";

import { PostJobButton } from "@/components/jobs/post-job-button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { ListScreen } from "@/components/ui/list-screen";
import { describeJobChoice, useJobChoices } from "@dailies/client/pencils/job-choices";
import {
  CHOOSE_JOB_TEXT,
  CHOOSE_JOB_TITLE,
  NO_OPEN_JOBS,
} from "@dailies/client/pencils/offer-context";
import { useToday } from "@dailies/client/time/hooks";

interface OfferJobChooserProps {
  crewGrade?: string;
  onChoose: (jobId: string) => void;
}

export function OfferJobChooser({ crewGrade, onChoose }: OfferJobChooserProps) {
  const list = useJobChoices(crewGrade);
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
          subtitle={describeJobChoice(job, today)}
          onPress={() => onChoose(job.id)}
        />
      )}
      empty={<EmptyState icon={IconMovie} action={<PostJobButton />} {...NO_OPEN_JOBS} />}
      footer={list.items.length > 0 && <PostJobButton variant="secondary" />}
    />
  );
}
