import IconRosetteDiscountCheck from "@tabler/icons-react-native/IconRosetteDiscountCheck";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { BADGE_LABELS, type BadgeType } from "@dailies/rules/badges";

export function VerifiedBadges({ types }: { types: readonly BadgeType[] }) {
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {types.map((type) => (
        <View key={type} className="flex-row items-center gap-1">
          <Icon icon={IconRosetteDiscountCheck} color="free" size={16} />
          <Text variant="caption">{BADGE_LABELS[type]}</Text>
        </View>
      ))}
    </View>
  );
}
