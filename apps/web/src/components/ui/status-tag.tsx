import type { ComponentProps } from "react";

import { cn } from "@/lib/cn";

export const TONE_CLASSES = {
  neutral: "bg-raised text-muted",
  primary: "bg-primary-tint text-primary",
  free: "bg-free-tint text-free",
  booked: "bg-booked-tint text-booked",
  danger: "bg-danger-tint text-danger",
};

export type Tone = keyof typeof TONE_CLASSES;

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
