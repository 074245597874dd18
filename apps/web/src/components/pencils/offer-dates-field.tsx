import { Checkbox } from "@base-ui/react/checkbox";
import { IconCheck } from "@tabler/icons-react";

import { Button } from "@/components/ui/button";
import { DAY_STATE_CLASSES } from "@/components/ui/day-cell";
import { FieldError } from "@/components/ui/field-error";
import { cn } from "@/lib/cn";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { groupDaysByMonth } from "@dailies/client/crew/availability";
import { type FormField, getFieldError } from "@dailies/client/forms/field";
import { bindAllOfferDays, bindOfferDay, type OfferDay } from "@dailies/client/pencils/offer-terms";
import { formatShortDay } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";

function DayCheckbox({ day, field }: { day: OfferDay; field: FormField<IsoDate[]> }) {
  const { name, isSelected, isDisabled, toggleSelected } = bindOfferDay(day, field);
  return (
    <Checkbox.Root
      aria-label={name}
      checked={isSelected}
      disabled={isDisabled}
      onCheckedChange={toggleSelected}
      className={cn(
        "data-checked:inset-ring-foreground flex h-12 cursor-pointer flex-col items-center justify-center rounded-lg text-xs select-none data-checked:inset-ring-2 data-disabled:cursor-not-allowed",
        DAY_STATE_CLASSES[day.state],
        "no-underline",
      )}
    >
      <span
        className={cn(
          "flex items-center gap-1 font-semibold",
          day.state === "unavailable" && "line-through",
        )}
      >
        {isSelected && <IconCheck aria-hidden stroke={3} className="size-3" />}
        {formatShortDay(day.date)}
      </span>
      {day.label}
    </Checkbox.Root>
  );
}

interface OfferDatesFieldProps {
  field: FormField<IsoDate[]>;
  days: readonly OfferDay[];
  hint: string;
}

export function OfferDatesField({ field, days, hint }: OfferDatesFieldProps) {
  const error = getFieldError(field);
  const allDays = bindAllOfferDays(days, field);
  return (
    <fieldset data-invalid={error && ""} className="min-w-0 space-y-2">
      <legend className="mb-1 font-medium">{COMMON_LABELS.dates}</legend>
      {allDays && (
        <Button size="sm" onClick={allDays.toggleAll}>
          {allDays.label}
        </Button>
      )}
      {groupDaysByMonth(days).map((group) => (
        <div key={group.month}>
          <p className="text-muted mb-1 text-xs">{group.month}</p>
          <div className="relative grid grid-cols-[repeat(auto-fill,minmax(4.75rem,1fr))] gap-1">
            {group.days.map((day) => (
              <DayCheckbox key={day.date} day={day} field={field} />
            ))}
          </div>
        </div>
      ))}
      {error ? (
        <FieldError>{error}</FieldError>
      ) : (
        <p aria-live="polite" className="text-muted text-[0.8125rem]">
          {hint}
        </p>
      )}
    </fieldset>
  );
}
