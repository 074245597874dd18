import { Chip, ChipGroup } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import { BLOCK_LABELS, listWeekdayToggles } from "@dailies/client/day-blocks/block-form";
import { type FormField, getFieldError } from "@dailies/client/forms/field";

export function WeekdaysField({ field }: { field: FormField<number[]> }) {
  return (
    <Field label={BLOCK_LABELS.weekdays} error={getFieldError(field)}>
      <ChipGroup label={BLOCK_LABELS.weekdays}>
        {listWeekdayToggles(field).map((toggle) => (
          <Chip key={toggle.label} {...toggle} />
        ))}
      </ChipGroup>
    </Field>
  );
}
