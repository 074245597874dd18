import { DAY_STATE_CLASSES } from "@/components/ui/day-cell";
import { cn } from "@/lib/cn";
import type { DayAvailability } from "@dailies/api/types.gen";
import { buildAvailabilityBar, MAX_LABELLED_DAY_COUNT } from "@dailies/client/crew/availability";

import { LabelledDays } from "./availability-days";

/** Availability in a list row, whose height must not grow with the number of `days`. */
export function AvailabilitySummary({ days }: { days: readonly DayAvailability[] }) {
  if (days.length <= MAX_LABELLED_DAY_COUNT) return <LabelledDays days={days} />;

  const { segments, headline, exceptions } = buildAvailabilityBar(days);
  return (
    <div className="text-muted w-full text-[0.8125rem]">
      <div aria-hidden className="mb-1.5 flex h-4 gap-px">
        {segments.map(({ state, dayCount }, index) => (
          <span
            key={index}
            style={{ flexGrow: dayCount }}
            className={cn(
              "basis-0 rounded-sm",
              DAY_STATE_CLASSES[state],
              state === "free" && "bg-free/35",
            )}
          />
        ))}
      </div>
      <p className="text-foreground">{headline}</p>
      {exceptions.map((text) => (
        <p key={text}>{text}</p>
      ))}
    </div>
  );
}
