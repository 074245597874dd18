import { View } from "react-native";
import { twJoin } from "tailwind-merge";

import { DayTile } from "@/components/ui/day-tile";
import { Text } from "@/components/ui/text";
import type { DayAvailability } from "@dailies/api/types.gen";
import { buildAvailabilityBar, MAX_LABELLED_DAY_COUNT } from "@dailies/client/crew/availability";

import { LabelledDays } from "./availability-days";

/** Availability in a list row, whose height must not grow with the number of `days`. */
export function AvailabilitySummary({ days }: { days: readonly DayAvailability[] }) {
  if (days.length <= MAX_LABELLED_DAY_COUNT) return <LabelledDays days={days} />;

  const { segments, headline, exceptions } = buildAvailabilityBar(days);
  return (
    <View className="w-full">
      <View aria-hidden className="mb-1.5 flex-row gap-px">
        {segments.map(({ state, dayCount }, index) => (
          <View key={index} style={{ flex: dayCount }}>
            <DayTile
              state={state}
              className={twJoin("h-4 w-full rounded-sm", state === "free" && "bg-free/35")}
            />
          </View>
        ))}
      </View>
      <Text className="text-sm">{headline}</Text>
      {exceptions.map((text) => (
        <Text key={text} variant="caption">
          {text}
        </Text>
      ))}
    </View>
  );
}
