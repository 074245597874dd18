import { Pressable, type PressableProps } from "react-native";
import { twMerge } from "tailwind-merge";

import { useDevice } from "@/device/device";
import type { HapticEffect } from "@/device/haptics";

export interface TouchableProps extends Omit<PressableProps, "onPress"> {
  onPress: () => unknown;
  haptic?: HapticEffect;
}

/** The base of every pressable control: a role, pressed feedback and an optional haptic. */
export function Touchable({
  onPress,
  haptic,
  role = "button",
  className,
  ...props
}: TouchableProps) {
  const { haptics } = useDevice();

  function handlePress() {
    if (haptic) haptics.play(haptic);
    onPress();
  }

  return (
    <Pressable
      role={role}
      className={twMerge("active:opacity-70", props.disabled && "opacity-50", className)}
      onPress={handlePress}
      {...props}
    />
  );
}
