import { View, type ViewProps } from "react-native";
import { twMerge } from "tailwind-merge";

import { formatUnreadCount, getUnreadLabel } from "@dailies/client/notifications/labels";

import { Text } from "./text";

export function CountBadge({ count, className, ...props }: ViewProps & { count: number }) {
  if (count === 0) return null;
  return (
    <View className={twMerge("bg-primary min-w-4 rounded-full px-1", className)} {...props}>
      <Text
        aria-label={getUnreadLabel(count)}
        variant="strong"
        className="text-background text-center text-xs"
        maxFontSizeMultiplier={1.2}
      >
        {formatUnreadCount(count)}
      </Text>
    </View>
  );
}
