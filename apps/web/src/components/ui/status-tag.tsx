import type { ComponentProps } from "react";

import { cn } from "@/lib/cn";
import { type Tone, TONE_CLASSES } from "@dailies/theme/classes";

export function StatusTag({
  tone = "neutral",
  className,
  ...props
}: ComponentProps<"span"> & { tone?: Tone }) {
  return (
    <span
      className={cn(
        "eyebrow inline-flex shrink-0 items-center gap-1 rounded-md px-2 py-1",
        TONE_CLASSES[tone],
        className,
      )}
      {...props}
    />
  );
}
