import { router } from "expo-router";
import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { StatusTag } from "@/components/ui/status-tag";
import { Text } from "@/components/ui/text";
import type { Job } from "@dailies/api/types.gen";
import { describeJob } from "@dailies/client/jobs/labels";
import { useToday } from "@dailies/client/time/hooks";
import { formatRate } from "@dailies/rules/money";

interface JobRowProps {
  job: Job;
  tag: ComponentProps<typeof StatusTag> | null;
  /** Shown beside `tag`. */
  summary?: string;
  /** Rendered below the dates. */
  children?: ReactNode;
}

export function JobRow({ job, tag, summary, children }: JobRowProps) {
  const today = useToday();
  return (
    <Card className="gap-0.5 py-3.5" onPress={() => router.navigate(`/jobs/${job.id}`)}>
      <View className="flex-row gap-3">
        <Text variant="strong" className="flex-1">
          {job.title}
        </Text>
        <Text variant="strong" className="tabular-nums">
          {formatRate(job.dayRatePence)}
        </Text>
      </View>
      <Text variant="caption">{describeJob(job, today)}</Text>
      {children}
      {tag && (
        <View className="mt-2 flex-row flex-wrap items-center gap-2.5">
          <StatusTag {...tag} />
          {summary ? <Text className="text-sm">{summary}</Text> : null}
        </View>
      )}
    </Card>
  );
}
