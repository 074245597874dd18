import IconCalendar from "@tabler/icons-react-native/IconCalendar";
import IconCash from "@tabler/icons-react-native/IconCash";
import IconClock from "@tabler/icons-react-native/IconClock";
import IconEyeOff from "@tabler/icons-react-native/IconEyeOff";
import IconMapPin from "@tabler/icons-react-native/IconMapPin";
import { View } from "react-native";

import { Icon, type IconComponent } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Job } from "@dailies/api/types.gen";
import { type JobFactKind, listJobFacts } from "@dailies/client/jobs/details";
import { useToday } from "@dailies/client/time/hooks";

const FACT_ICONS: Record<JobFactKind, IconComponent> = {
  dates: IconCalendar,
  callTime: IconClock,
  location: IconMapPin,
  rate: IconCash,
  unlisted: IconEyeOff,
};

export function JobFacts({ job }: { job: Job }) {
  const facts = listJobFacts(job, useToday());
  return (
    <View className="-mt-2 flex-row flex-wrap gap-x-4 gap-y-1.5">
      {facts.map(({ kind, text }) => (
        <View key={kind} className="max-w-full flex-row items-center gap-1.5">
          <Icon icon={FACT_ICONS[kind]} size={17} />
          <Text variant="caption" className="shrink">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
