import { ToggleChip } from "@/components/ui/chip";
import { FieldError } from "@/components/ui/field-error";
import { BLOCK_LABELS, listWeekdayToggles } from "@dailies/client/day-blocks/block-form";
import { type FormField, getFieldError } from "@dailies/client/forms/field";

export function WeekdaysField({ field }: { field: FormField<number[]> }) {
  const error = getFieldError(field);
  return (
    <fieldset className="min-w-0 space-y-1.5">
      <legend className="font-medium">{BLOCK_LABELS.weekdays}</legend>
      <div data-invalid={error && ""} className="flex flex-wrap gap-2">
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
