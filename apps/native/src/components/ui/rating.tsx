import IconStarFilled from "@tabler/icons-react-native/IconStarFilled";
import { View } from "react-native";

import { formatCount } from "@dailies/rules/text";

import { Icon } from "./icon";
import { Text } from "./text";

export function Rating({ average, count }: { average: number; count: number }) {
  if (count === 0) return <Text variant="caption">New</Text>;
  return (
    <View
      accessible
      role="img"
      aria-label={`Rated ${average.toFixed(1)} out of 5 from ${formatCount(count, "review")}`}
      className="flex-row items-center gap-1"
    >
      <Icon icon={IconStarFilled} color="primary" size={14} />
      <Text className="text-sm">{average.toFixed(1)}</Text>
      <Text variant="caption">({count})</Text>
    </View>
  );
}
