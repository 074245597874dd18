import IconCheck from "@tabler/icons-react-native/IconCheck";
import type { ReactNode } from "react";
import { View } from "react-native";
import { twJoin } from "tailwind-merge";

import { Icon } from "./icon";
import type { ToggleProps } from "./switch";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ChipProps extends Omit<ToggleProps, "hint"> {
  role?: "checkbox" | "radio";
}

export function Chip({ label, value, onChange, disabled, role = "checkbox" }: ChipProps) {
  return (
    <Touchable
      role={role}
      aria-checked={value}
      haptic="selection"
      disabled={disabled}
      className={twJoin(
        "min-h-11 flex-row items-center gap-1.5 rounded-full border px-3.5",
        value ? "border-primary bg-primary-tint" : "border-input",
      )}
      onPress={() => onChange(!value)}
    >
      {value && <Icon icon={IconCheck} color="primary" size={16} />}
      <Text className={twJoin("text-sm", value && "text-primary")}>{label}</Text>
    </Touchable>
  );
}

interface ChipGroupProps {
  label: string;
  role?: "group" | "radiogroup";
  children: ReactNode;
}

export function ChipGroup({ label, role = "group", children }: ChipGroupProps) {
  return (
    <View role={role} aria-label={label} className="flex-row flex-wrap gap-2">
      {children}
    </View>
  );
}
