import { View } from "react-native";
import { twJoin } from "tailwind-merge";

import { formatLineAmount, type PriceTable } from "@dailies/client/payments/price-lines";
import { formatMoney } from "@dailies/rules/money";

import { Text } from "./text";

const SIZE_CLASSES = {
  md: { group: "mb-2.5 gap-1.5 pb-2.5", line: "text-sm", total: "font-strong" },
  lg: { group: "mb-3 gap-3 pb-3", line: "", total: "font-display text-3xl" },
};

interface PriceLinesProps extends PriceTable {
  size?: keyof typeof SIZE_CLASSES;
}

export function PriceLines({ groups, totalLabel, totalPence, size = "md" }: PriceLinesProps) {
  const classes = SIZE_CLASSES[size];
  return (
    <View>
      {groups.map((lines, groupIndex) => (
        <View key={groupIndex} className={twJoin("border-line border-b", classes.group)}>
          {lines.map((line, lineIndex) => (
            <View key={lineIndex} accessible className="flex-row gap-4">
              <Text variant="muted" className={twJoin("flex-1", classes.line)}>
                {line.label}
              </Text>
              <Text className={twJoin("tabular-nums", classes.line)}>{formatLineAmount(line)}</Text>
            </View>
          ))}
        </View>
      ))}
      <View accessible className="flex-row flex-wrap items-center justify-between gap-x-4">
        <Text variant="strong">{totalLabel}</Text>
        <Text className={twJoin("tabular-nums", classes.total)}>{formatMoney(totalPence)}</Text>
      </View>
    </View>
  );
}
