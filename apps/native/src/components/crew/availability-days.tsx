import { View } from "react-native";

import { DayCell } from "@/components/ui/day-cell";
import { DayTile } from "@/components/ui/day-tile";
import { Text } from "@/components/ui/text";
import type { DayAvailability } from "@dailies/api/types.gen";
import {
  describeDay,
  formatDayState,
  groupDaysByMonth,
  MAX_LABELLED_DAY_COUNT,
  summariseAvailability,
} from "@dailies/client/crew/availability";
import type { DayState } from "@dailies/rules/availability";
import { formatShortDay } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";

export function LabelledDayTile({
  date,
  state,
  label,
}: {
  date: IsoDate;
  state: DayState;
  label: string;
}) {
  return (
    <DayTile
      state={state}
      text={`${formatShortDay(date)}\n${label}`}
      className="size-auto min-h-11 min-w-16"
      textClassName="px-1.5 py-1 text-center text-xs"
    />
  );
}

export function AvailabilityDays({ days }: { days: readonly DayAvailability[] }) {
  if (days.length <= MAX_LABELLED_DAY_COUNT) {
    return (
      <View className="shrink flex-row flex-wrap gap-1">
        {days.map((day) => (
          <View key={day.date} accessible role="img" aria-label={describeDay(day)}>
            <LabelledDayTile date={day.date} state={day.state} label={formatDayState(day)} />
          </View>
        ))}
      </View>
    );
  }

  return groupDaysByMonth(days).map((group) => (
    <View key={group.month} className="w-full gap-1.5">
      <Text variant="caption">
        {group.month}: {summariseAvailability(group.days)}
      </Text>
      <View className="flex-row flex-wrap gap-1">
        {group.days.map(({ date, state }) => (
          <DayCell key={date} date={date} state={state} />
        ))}
      </View>
    </View>
  ));
}
