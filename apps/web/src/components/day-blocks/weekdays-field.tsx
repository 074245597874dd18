import { ToggleChip } from "@/components/ui/chip";
import { FieldError } from "@/components/ui/field-error";
import { BLOCK_LABELS, listWeekdayToggles } from "@dailies/client/day-blocks/block-form";
import { type FormField, getFieldError } from "@dailies/client/forms/field";

export function WeekdaysField({ field }: { field: FormField<number[]> }) {
  const error = getFieldError(field);
  return (
    <fieldset className="min-w-0 space-y-1.5">
      <legend className="font-medium">{BLOCK_LABELS.weekdays}</legend>
      {/* In a grid, one day's tick does not move the next day. */}
      <div
        data-invalid={error && ""}
        className="grid grid-cols-2 gap-2 *:justify-center sm:grid-cols-4"
      >
        {listWeekdayToggles(field).map(({ label, value, onChange }) => (
          <ToggleChip key={label} pressed={value} onPressedChange={onChange}>
            {label}
          </ToggleChip>
        ))}
      </div>
      {error && <FieldError>{error}</FieldError>}
    </fieldset>
  );
}
