import { ActivityIndicator, type ActivityIndicatorProps } from "react-native";

import { type ThemeColor, useThemeColor } from "@/hooks/use-theme-color";

interface SpinnerProps extends ActivityIndicatorProps {
  color?: ThemeColor;
}

export function Spinner({ color = "muted", ...props }: SpinnerProps) {
  return <ActivityIndicator aria-label="Loading" color={useThemeColor(color)} {...props} />;
}
