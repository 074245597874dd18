import { Keyboard } from "react-native";
import { twMerge } from "tailwind-merge";

import { getControlClasses } from "./field";
import { Icon, type IconComponent } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface DisclosureButtonProps {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon: IconComponent;
  error?: string;
  disabled?: boolean;
  onPress: () => void;
}

/** A button in the shape of an input, for a value that is chosen in a sheet. */
export function DisclosureButton({
  label,
  valueText,
  placeholder,
  icon,
  error,
  disabled,
  onPress,
}: DisclosureButtonProps) {
  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={`${label}, ${valueText ?? placeholder}`}
      className={twMerge(getControlClasses(error), "flex-row items-center gap-2 px-3.5 py-2")}
      disabled={disabled}
      onPress={handlePress}
    >
      <Text variant={valueText ? "body" : "muted"} className="flex-1">
        {valueText ?? placeholder}
      </Text>
      <Icon icon={icon} />
    </Touchable>
  );
}
