import IconSquare from "@tabler/icons-react-native/IconSquare";
import IconSquareCheckFilled from "@tabler/icons-react-native/IconSquareCheckFilled";
import { View } from "react-native";

import { Icon } from "./icon";
import type { ToggleProps } from "./switch";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface CheckboxProps extends ToggleProps {
  /** Shows only the box, as in a list row. `label` remains the accessible name. */
  isLabelHidden?: boolean;
}

export function Checkbox({ label, hint, value, onChange, disabled, isLabelHidden }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      haptic="selection"
      disabled={disabled}
      className="min-h-11 min-w-11 flex-row items-center justify-center gap-3"
      onPress={() => onChange(!value)}
    >
      <Icon
        icon={value ? IconSquareCheckFilled : IconSquare}
        color={value ? "primary" : "muted"}
        size={26}
      />
      {!isLabelHidden && (
        <View className="flex-1">
          <Text>{label}</Text>
          {hint ? <Text variant="caption">{hint}</Text> : null}
        </View>
      )}
    </Touchable>
  );
}
