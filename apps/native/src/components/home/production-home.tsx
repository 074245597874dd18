import IconLayoutGrid from "@tabler/icons-react-native/IconLayoutGrid";
import IconMovie from "@tabler/icons-react-native/IconMovie";

import { PushPrompt } from "@/components/alert-prefs/push-prompt";
import { usePushPrompt } from "@/components/alert-prefs/use-push-prompt";
import { JobRow } from "@/components/jobs/job-row";
import { PostJobButton } from "@/components/jobs/post-job-button";
import { NotificationsButton } from "@/components/notifications/notifications-button";
import { ReviewPrompt } from "@/components/reviews/review-prompt";
import { EmptyState } from "@/components/ui/empty-state";
import { LinkRow } from "@/components/ui/link-row";
import { ListScreen } from "@/components/ui/list-screen";
import { Segmented } from "@/components/ui/segmented";
import { useAccount } from "@dailies/client/accounts/queries";
import { formatJobCounts, getJobStatusTag, JOB_LABELS } from "@dailies/client/jobs/labels";
import { JOB_STATUS_FILTERS, useProductionJobs } from "@dailies/client/jobs/production-jobs";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import { useToday } from "@dailies/client/time/hooks";

export function ProductionHome() {
  const pushPrompt = usePushPrompt();
  const { company } = useAccount();
  const { status, setStatus, list, emptyText } = useProductionJobs();
  const today = useToday();
  return (
    <ListScreen
      eyebrow={company?.name}
      title={SCREEN_TITLES.jobs}
      action={<NotificationsButton />}
      list={list}
      getKey={(job) => job.id}
      renderItem={(job) => (
        <JobRow job={job} tag={getJobStatusTag(job, today)} summary={formatJobCounts(job)} />
      )}
      empty={<EmptyState icon={IconMovie} {...emptyText} />}
      footer={<PostJobButton />}
    >
      {pushPrompt.isVisible && (
        <PushPrompt
          reason="Know the moment crew apply, answer a pencil or send a message."
          onAnswer={pushPrompt.dismissPrompt}
        />
      )}
      <LinkRow
        href="/shoots"
        icon={IconLayoutGrid}
        title={SCREEN_TITLES.shoots}
        subtitle="Crew many roles at once"
      />
      <ReviewPrompt />
      <Segmented
        label={JOB_LABELS.statusFilter}
        options={JOB_STATUS_FILTERS}
        value={status}
        onChange={setStatus}
      />
    </ListScreen>
  );
}
