import type { ReactNode } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import type { DayState } from "@dailies/rules/availability";

import { Hatching } from "./hatching";
import { Text } from "./text";

const STATE_CLASSES: Record<DayState, { tile: string; text: string }> = {
  free: { tile: "bg-free-tint", text: "text-free" },
  pencilled: { tile: "border border-primary/60", text: "font-strong text-primary" },
  booked: { tile: "bg-booked", text: "font-strong text-background" },
  unavailable: { tile: "bg-raised", text: "text-muted line-through" },
};

export const TILE_MAX_FONT_SCALE = 1.3;

interface DayTileProps {
  state: DayState;
  text?: ReactNode;
  className?: string;
  textClassName?: string;
}

/** A decorative square in the style of `state`. `DayCell` adds the date and accessible name. */
export function DayTile({ state, text, className, textClassName }: DayTileProps) {
  const classes = STATE_CLASSES[state];
  return (
    <View
      className={twMerge(
        "size-11 items-center justify-center overflow-hidden rounded-lg",
        classes.tile,
        className,
      )}
    >
      {state === "pencilled" && <Hatching />}
      <Text
        className={twMerge(classes.text, textClassName)}
        maxFontSizeMultiplier={TILE_MAX_FONT_SCALE}
      >
        {text}
      </Text>
    </View>
  );
}
