import { View } from "react-native";
import { twJoin } from "tailwind-merge";

import { Icon, type IconComponent } from "./icon";
import { Text } from "./text";

const TONES = {
  neutral: { container: "bg-raised", text: "text-muted", color: "muted" },
  primary: { container: "bg-primary-tint", text: "text-primary", color: "primary" },
  free: { container: "bg-free-tint", text: "text-free", color: "free" },
  booked: { container: "bg-booked-tint", text: "text-booked", color: "booked" },
  danger: { container: "bg-danger-tint", text: "text-danger", color: "danger" },
} as const;

interface StatusTagProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: IconComponent;
}

export function StatusTag({ label, tone = "neutral", icon }: StatusTagProps) {
  const { container, text, color } = TONES[tone];
  return (
    <View
      className={twJoin("flex-row items-center gap-1 self-start rounded-md px-2 py-1", container)}
    >
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant="eyebrow" className={text}>
        {label}
      </Text>
    </View>
  );
}
