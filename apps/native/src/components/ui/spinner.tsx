import { ActivityIndicator, type ActivityIndicatorProps } from "react-native";

import { type ThemeColor, useThemeColor } from "@/hooks/use-theme-color";
import { COMMON_LABELS } from "@dailies/client/common-labels";

interface SpinnerProps extends ActivityIndicatorProps {
  color?: ThemeColor;
}

export function Spinner({ color = "muted", ...props }: SpinnerProps) {
  return (
    <ActivityIndicator aria-label={COMMON_LABELS.loading} color={useThemeColor(color)} {...props} />
  );
}
