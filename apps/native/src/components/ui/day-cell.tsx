import { View } from "react-native";

import { formatDayLabel } from "@dailies/client/calendar/day-label";
import type { DayState } from "@dailies/rules/availability";
import { getDayOfMonth } from "@dailies/rules/date-format";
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

export function SelectionRing() {
  return <View className="rounded-control border-foreground absolute -inset-[3px] border-2" />;
}

export function DayCell({ date, state, isSelected = false, onPress }: DayCellProps) {
  const label = formatDayLabel(date, state);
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
      {isSelected && <SelectionRing />}
    </Touchable>
  );
}
