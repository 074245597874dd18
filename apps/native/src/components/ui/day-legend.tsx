import { View } from "react-native";

import { DAY_STATE_LABELS, DAY_STATES } from "@dailies/rules/availability";

import { DayTile } from "./day-tile";
import { Text } from "./text";

export function DayLegend() {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-between gap-x-1 gap-y-2">
      {DAY_STATES.map((state) => (
        <View key={state} className="flex-row items-center gap-1.5">
          <DayTile state={state} className="size-3.5 rounded-sm" />
          <Text variant="caption" className="text-xs">
            {DAY_STATE_LABELS[state]}
          </Text>
        </View>
      ))}
    </View>
  );
}
