import type { ComponentProps } from "react";

import { cn } from "@/lib/cn";

export function SectionLabel({ className, children, ...props }: ComponentProps<"h2">) {
  return (
    <h2 className={cn("eyebrow text-muted", className)} {...props}>
      {children}
    </h2>
  );
}
