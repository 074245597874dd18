import { View } from "react-native";
import { twJoin } from "tailwind-merge";

import { type Tone, TONE_CLASSES } from "@dailies/theme/classes";

import { Icon, type IconComponent } from "./icon";
import { Text } from "./text";

interface StatusTagProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function StatusTag({ label, tone = "neutral", icon }: StatusTagProps) {
  const [backgroundClass, textClass] = TONE_CLASSES[tone];
  return (
    <View
      className={twJoin(
        "flex-row items-center gap-1 self-start rounded-md px-2 py-1",
        backgroundClass,
      )}
    >
      {icon && <Icon icon={icon} color={tone === "neutral" ? "muted" : tone} size={14} />}
      <Text variant="eyebrow" className={textClass}>
        {label}
      </Text>
    </View>
  );
}
