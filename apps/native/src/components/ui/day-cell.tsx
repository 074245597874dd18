import { View } from "react-native";

import { DAY_STATE_LABELS, type DayState } from "@dailies/rules/availability";
import { formatLongDay, getDayOfMonth } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";

import { DayTile } from "./day-tile";
import { Touchable } from "./touchable";

interface DayCellProps {
  date: IsoDate;
  state: DayState;
  isSelected?: boolean;
  /** With `onPress` the cell fills a month grid column; without, it is a small read-only tile. */
  onPress?: () => void;
}

export function DayCell({ date, state, isSelected = false, onPress }: DayCellProps) {
  const label = `${formatLongDay(date)}, ${DAY_STATE_LABELS[state]}`;
  const text = String(getDayOfMonth(date));

  if (!onPress) {
    return (
      <View accessible role="img" aria-label={label}>
        <DayTile state={state} text={text} className="h-8 w-full" />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      haptic="selection"
      onPress={onPress}
    >
      <DayTile state={state} text={text} className="h-12 w-full" />
      {isSelected && (
        <View className="rounded-control border-foreground absolute -inset-[3px] border-2" />
      )}
    </Touchable>
  );
}
