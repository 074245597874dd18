import { View } from "react-native";

import { Checkbox } from "@/components/ui/checkbox";
import { Field } from "@/components/ui/field";
import { BLOCK_LABELS, listWeekdayToggles } from "@dailies/client/day-blocks/block-form";
import { type FormField, getFieldError } from "@dailies/client/forms/field";

export function WeekdaysField({ field }: { field: FormField<number[]> }) {
  return (
    <Field label={BLOCK_LABELS.weekdays} error={getFieldError(field)}>
      <View role="group" aria-label={BLOCK_LABELS.weekdays} className="flex-row flex-wrap">
        {listWeekdayToggles(field).map((toggle) => (
          <View key={toggle.label} className="w-1/2">
            <Checkbox {...toggle} />
          </View>
        ))}
      </View>
    </Field>
  );
}
