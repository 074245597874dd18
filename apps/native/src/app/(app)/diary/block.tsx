import { Checkbox } from "@/components/ui/checkbox";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { DatesField } from "@/components/ui/date-picker";
import { Field } from "@/components/ui/field";
import { FormScreen } from "@/components/ui/form-screen";
import { SegmentedField } from "@/components/ui/segmented";
import { SelectField } from "@/components/ui/select";
import { TextField } from "@/components/ui/text-field";
import { useDevice } from "@/device/device";
import { useGoBack } from "@/hooks/use-go-back";
import {
  BLOCK_DESCRIPTION,
  BLOCK_KIND_OPTIONS,
  listWeekdayToggles,
  useBlockForm,
} from "@dailies/client/day-blocks/block-form";
import { getFieldError } from "@dailies/client/forms/field";

export default function BlockScreen() {
  const { toasts } = useDevice();
  const goBack = useGoBack();
  const { form, fromOptions, toOptions, declineConsent } = useBlockForm(() => {
    toasts.showSuccess("Block saved");
    goBack();
  });
  return (
    <FormScreen
      eyebrow="Calendar"
      title="Block days"
      subtitle={BLOCK_DESCRIPTION}
      form={form}
      submitLabel="Save block"
    >
      <form.Field name="kind">
        {(field) => <SegmentedField field={field} label="When" options={BLOCK_KIND_OPTIONS} />}
      </form.Field>
      {form.values.kind === "dates" && (
        <form.Field name="dates">
          {(field) => <DatesField field={field} label="Dates" />}
        </form.Field>
      )}
      {form.values.kind === "weekly" && (
        <>
          <form.Field name="weekdays">
            {(field) => (
              <Field label="Weekdays" error={getFieldError(field)}>
                <ChipGroup label="Weekdays">
                  {listWeekdayToggles(field).map((toggle) => (
                    <Chip key={toggle.label} {...toggle} />
                  ))}
                </ChipGroup>
              </Field>
            )}
          </form.Field>
          <form.Field name="from">
            {(field) => <SelectField field={field} label="From" options={fromOptions} />}
          </form.Field>
          <form.Field name="to">
            {(field) => <SelectField field={field} label="Until" options={toOptions} />}
          </form.Field>
        </>
      )}
      {declineConsent && <Checkbox {...declineConsent} />}
      <form.Field name="note">
        {(field) => <TextField field={field} label="Private note" isOptional />}
      </form.Field>
    </FormScreen>
  );
}
