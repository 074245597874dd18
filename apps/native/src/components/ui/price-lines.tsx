import { View } from "react-native";

import { Card } from "./card";
import { Text } from "./text";

interface PriceLine {
  label: string;
  /** Formatted for display, such as "£400.00" or "None". */
  value: string;
}

interface PriceLinesProps {
  /** A divider follows each group. */
  groups: readonly (readonly PriceLine[])[];
  total: PriceLine;
}

export function PriceLines({ groups, total }: PriceLinesProps) {
  return (
    <Card>
      {groups.map((lines, groupIndex) => (
        <View key={groupIndex} className="border-line gap-3 border-b pb-3">
          {lines.map((line, lineIndex) => (
            <View key={lineIndex} accessible className="flex-row gap-4">
              <Text variant="muted" className="flex-1">
                {line.label}
              </Text>
              <Text className="tabular-nums">{line.value}</Text>
            </View>
          ))}
        </View>
      ))}
      <View accessible className="flex-row flex-wrap items-center justify-between gap-x-4">
        <Text variant="strong">{total.label}</Text>
        <Text variant="heading" className="text-3xl tabular-nums">
          {total.value}
        </Text>
      </View>
    </Card>
  );
}
