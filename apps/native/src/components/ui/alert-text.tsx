import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { twMerge } from "tailwind-merge";

import { Text } from "./text";

/** Shows `message` and announces it, because iOS has no live regions. */
export function AlertText({
  message,
  className,
}: {
  message: string | undefined;
  className?: string;
}) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" variant="caption" className={twMerge("text-danger", className)}>
      {message}
    </Text>
  );
}
