import type { Icon as TablerIcon } from "@tabler/icons-react-native";
import { View } from "react-native";

import { type ThemeColor, useThemeColor } from "@/hooks/use-theme-color";

export type IconComponent = TablerIcon;

interface IconProps {
  icon: IconComponent;
  color?: ThemeColor;
  size?: number;
}

export function Icon({ icon: Glyph, color = "muted", size = 20 }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph color={useThemeColor(color)} size={size} strokeWidth={1.75} />
    </View>
  );
}
