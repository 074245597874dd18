import type { ReactNode } from "react";
import { View } from "react-native";
import { twJoin } from "tailwind-merge";

import { Text } from "./text";

/** A longer title, such as a full name, would fill much of a small screen at the usual size. */
const MAX_LARGE_TITLE_LENGTH = 32;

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
  const isLong = typeof title === "string" && title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <View className="gap-1">
      {eyebrow ? <Text variant="eyebrow">{eyebrow}</Text> : null}
      <View className="flex-row items-start gap-2">
        <Text
          variant="title"
          role="heading"
          className={twJoin("min-w-0 flex-1", isLong && "text-[26px] leading-[32px]")}
        >
          {title}
        </Text>
        {action}
      </View>
      {subtitle ? <Text variant="muted">{subtitle}</Text> : null}
    </View>
  );
}
