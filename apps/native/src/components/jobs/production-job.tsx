import IconInfoCircle from "@tabler/icons-react-native/IconInfoCircle";
import IconLayoutGrid from "@tabler/icons-react-native/IconLayoutGrid";
import { router } from "expo-router";
import { useState } from "react";

import { ApplicantList } from "@/components/applications/applicant-list";
import { SuggestedCrew } from "@/components/crew/suggested-crew";
import { Button } from "@/components/ui/button";
import { LinkRow } from "@/components/ui/link-row";
import { Note } from "@/components/ui/note";
import type { ScreenProps } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import type { Job } from "@dailies/api/types.gen";
import type { CrewFilters } from "@dailies/client/crew/filters";
import { findJobStatusNote } from "@dailies/client/jobs/details";
import { useHoldPrompt } from "@dailies/client/jobs/hold-prompt";
import { JOB_LABELS } from "@dailies/client/jobs/labels";
import { getJobTabs, type JobTab } from "@dailies/client/jobs/tabs";
import { useToday } from "@dailies/client/time/hooks";

import { JobActions } from "./job-actions";
import { JobFacts } from "./job-facts";
import { JobPencils } from "./job-pencils";

export function ProductionJob({ job, requestedTab }: { job: Job; requestedTab?: JobTab }) {
  const [filters, setFilters] = useState<CrewFilters>({});
  const today = useToday();
  const { tabs, tab } = getJobTabs(job, requestedTab, today);
  const statusNote = findJobStatusNote(job, today);
  const holdPrompt = useHoldPrompt(job.id);

  function renderFooter() {
    if (job.status === "draft") {
      return (
        <Button
          label={JOB_LABELS.reviewDraft}
          onPress={() => router.navigate(`/jobs/${job.id}/edit`)}
        />
      );
    }
    if (job.status === "cancelled") {
      return (
        <Button
          label={JOB_LABELS.duplicate}
          onPress={() => router.navigate(`/jobs/new?templateId=${job.id}`)}
        />
      );
    }
    if (!holdPrompt || tab === "pencils") return null;
    return (
      <>
        <Text variant="caption">{holdPrompt.text}</Text>
        <Button
          label={holdPrompt.label}
          role="link"
          onPress={() => router.navigate(holdPrompt.path)}
        />
      </>
    );
  }

  const screen: ScreenProps = {
    title: job.title,
    action: <JobActions job={job} />,
    footer: renderFooter(),
    children: (
      <>
        <JobFacts job={job} />
        {job.shootName ? (
          <LinkRow href={`/shoots/${job.shootId}`} icon={IconLayoutGrid} title={job.shootName} />
        ) : null}
        {statusNote !== null && <Note icon={IconInfoCircle}>{statusNote}</Note>}
        <Segmented
          label={JOB_LABELS.tabs}
          options={tabs}
          value={tab}
          onChange={(nextTab) => router.setParams({ tab: nextTab })}
        />
      </>
    ),
  };

  if (tab === "applicants") return <ApplicantList job={job} {...screen} />;
  if (tab === "pencils") return <JobPencils job={job} {...screen} />;
  return <SuggestedCrew job={job} filters={filters} onChange={setFilters} {...screen} />;
}
