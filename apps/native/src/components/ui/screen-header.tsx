import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

export interface ScreenHeaderProps {
  /** To colour one word, nest `<Text variant="title" className="text-free">`. */
  title?: ReactNode;
  /** The small upper-case line above the title. */
  eyebrow?: string;
  subtitle?: string;
  /** A control beside the title. */
  action?: ReactNode;
}

export function ScreenHeader({ title, eyebrow, subtitle, action }: ScreenHeaderProps) {
  if (!title) return null;
  return (
    <View className="gap-1">
      {eyebrow ? <Text variant="eyebrow">{eyebrow}</Text> : null}
      <View className="flex-row items-start gap-2">
        <Text variant="title" role="heading" className="flex-1">
          {title}
        </Text>
        {action}
      </View>
      {subtitle ? <Text variant="muted">{subtitle}</Text> : null}
    </View>
  );
}
