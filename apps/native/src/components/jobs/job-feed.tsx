import IconMovie from "@tabler/icons-react-native/IconMovie";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListScreen } from "@/components/ui/list-screen";
import { Rating } from "@/components/ui/rating";
import type { ScreenProps } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { CREW_JOB_LABELS, CREW_JOB_VIEWS, useCrewJobs } from "@dailies/client/jobs/crew-jobs";

import { JobRow } from "./job-row";

const JOB_COUNT_BEFORE_PROMPT = 3;

interface JobFeedProps extends ScreenProps {
  travelRadiusMiles: number;
  /** Rendered after the first jobs, so that it does not push them down. */
  prompt: ReactNode;
}

/** A screen that ends in the crew member's jobs. `children` scroll above them. */
export function JobFeed({ travelRadiusMiles, prompt, children, ...screen }: JobFeedProps) {
  const { view, setView, list, heading, getTag, emptyText } = useCrewJobs(travelRadiusMiles);
  const jobBeforePrompt = list.items.slice(0, JOB_COUNT_BEFORE_PROMPT).at(-1);
  const emptyAction =
    view === "matching" ? (
      <Button
        label={CREW_JOB_LABELS.changeRadius}
        variant="secondary"
        size="small"
        onPress={() => router.navigate("/profile/edit?focus=radius")}
      />
    ) : (
      <Button
        label={CREW_JOB_LABELS.seeMatching}
        variant="secondary"
        size="small"
        onPress={() => setView("matching")}
      />
    );
  return (
    <ListScreen
      {...screen}
      list={list}
      getKey={(job) => job.id}
      renderItem={(job) => (
        <View className="gap-2.5">
          <JobRow job={job} tag={getTag(job)}>
            <View className="flex-row items-center gap-2">
              <Text numberOfLines={1} className="shrink text-sm">
                {job.company.name}
              </Text>
              {job.company.ratingCount > 0 && (
                <Rating average={job.company.ratingAvg} count={job.company.ratingCount} />
              )}
            </View>
          </JobRow>
          {job === jobBeforePrompt && prompt}
        </View>
      )}
      empty={
        <View className="gap-2.5">
          <EmptyState icon={IconMovie} action={emptyAction} {...emptyText} />
          {prompt}
        </View>
      }
    >
      {children}
      <View className="-mb-2.5">
        <Section title={heading}>
          <Segmented
            label={CREW_JOB_LABELS.views}
            options={CREW_JOB_VIEWS}
            value={view}
            onChange={setView}
          />
        </Section>
      </View>
    </ListScreen>
  );
}
