import IconStarFilled from "@tabler/icons-react-native/IconStarFilled";
import { View } from "react-native";

import { describeRating, formatRating, UNRATED_LABEL } from "@dailies/client/reviews/rating";

import { Icon } from "./icon";
import { Text } from "./text";

export function Rating({ average, count }: { average: number; count: number }) {
  if (count === 0) return <Text variant="caption">{UNRATED_LABEL}</Text>;
  return (
    <View
      accessible
      role="img"
      aria-label={describeRating(average, count)}
      className="flex-row items-center gap-1"
    >
      <Icon icon={IconStarFilled} color="primary" size={14} />
      <Text className="text-sm">{formatRating(average)}</Text>
      <Text variant="caption">({count})</Text>
    </View>
  );
}
