import { View } from "react-native";
import { type ColorFormat, CountdownCircleTimer } from "react-native-countdown-circle-timer";

import { useThemeColor } from "@/hooks/use-theme-color";
import { useCountdown } from "@dailies/client/time/hooks";

import { Text } from "./text";

interface CountdownRingProps {
  /** The ISO instant at which the ring was full. */
  start: string;
  /** The ISO instant at which the ring is empty. */
  deadline: string;
  size?: number;
}

export function CountdownRing({ start, deadline, size = 60 }: CountdownRingProps) {
  const { label, description, remainingMs } = useCountdown(deadline);
  // Uniwind resolves tokens to hex strings; the library types them as template literals.
  const color = useThemeColor("primary") as ColorFormat;
  const trailColor = useThemeColor("raised") as ColorFormat;

  return (
    <View accessible role="timer" aria-label={description}>
      {/* The library's own timer counts animation frames, which drift in the background. It stays
          paused, and `key` redraws it from the deadline each minute. */}
      <CountdownCircleTimer
        key={remainingMs}
        duration={(Date.parse(deadline) - Date.parse(start)) / 1000}
        initialRemainingTime={remainingMs / 1000}
        size={size}
        strokeWidth={4}
        rotation="counterclockwise"
        colors={color}
        trailColor={trailColor}
      >
        {() => (
          <Text variant="strong" className="text-[13px]" maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        )}
      </CountdownCircleTimer>
    </View>
  );
}
