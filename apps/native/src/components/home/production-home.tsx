import IconLayoutGrid from "@tabler/icons-react-native/IconLayoutGrid";
import IconMovie from "@tabler/icons-react-native/IconMovie";
import { View } from "react-native";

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

import { UrgentHoldPrompt } from "./urgent-hold-prompt";

/** Above the list, the prompts would push every job off a small screen. */
const JOB_COUNT_BEFORE_PROMPTS = 2;

export function ProductionHome() {
  const pushPrompt = usePushPrompt();
  const { company } = useAccount();
  const { status, setStatus, list, emptyText } = useProductionJobs();
  const today = useToday();
  const jobBeforePrompts = list.items.slice(0, JOB_COUNT_BEFORE_PROMPTS).at(-1);
  const prompts = (
    <>
      {pushPrompt.isVisible && (
        <PushPrompt
          reason="Know the moment crew apply, answer a pencil or send a message."
          onAnswer={pushPrompt.dismissPrompt}
        />
      )}
      <ReviewPrompt />
    </>
  );
  return (
    <ListScreen
      eyebrow={company?.name}
      title={SCREEN_TITLES.jobs}
      action={<NotificationsButton />}
      list={list}
      getKey={(job) => job.id}
      renderItem={(job) => (
        <View className="gap-2.5">
          <JobRow job={job} tag={getJobStatusTag(job, today)} summary={formatJobCounts(job)} />
          {job === jobBeforePrompts && prompts}
        </View>
      )}
      empty={
        <View className="gap-2.5">
          <EmptyState icon={IconMovie} {...emptyText} />
          {prompts}
        </View>
      }
      footer={<PostJobButton />}
    >
      <UrgentHoldPrompt />
      <LinkRow
        href="/shoots"
        icon={IconLayoutGrid}
        title={SCREEN_TITLES.shoots}
        subtitle="Crew many roles at once"
      />

      <Segmented
        label={JOB_LABELS.statusFilter}
        options={JOB_STATUS_FILTERS}
        value={status}
        onChange={setStatus}
      />
    </ListScreen>
  );
}
