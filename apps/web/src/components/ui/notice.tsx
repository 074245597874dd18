import { type Icon, IconInfoCircle } from "@tabler/icons-react";
import type { ReactNode, Ref } from "react";

import { cn } from "@/lib/cn";
import { type Tone, TONE_CLASSES } from "@dailies/theme/classes";

interface NoticeProps {
  ref?: Ref<HTMLDivElement>;
  tone?: Tone;
  icon?: Icon;
  action?: ReactNode;
  className?: string;
  children: ReactNode;
}

/** An inline message. Screen readers announce a `danger` notice at once. */
export function Notice({
  ref,
  tone = "neutral",
  icon: NoticeIcon = IconInfoCircle,
  action,
  className,
  children,
}: NoticeProps) {
  return (
    <div
      ref={ref}
      role={tone === "danger" ? "alert" : undefined}
      className={cn(
        "rounded-control flex flex-wrap items-center gap-y-3 px-3.5 py-3",
        TONE_CLASSES[tone],
        className,
      )}
    >
      <div className="flex min-w-0 grow basis-56 gap-2.5">
        <NoticeIcon aria-hidden className="mt-px size-4.5 shrink-0" />
        <div className="text-foreground min-w-0">{children}</div>
      </div>
      {/* The margin aligns a wrapped action with the text. */}
      <div className="*:border-foreground/25 ml-7 flex flex-wrap gap-2 *:border empty:hidden">
        {action}
      </div>
    </div>
  );
}
