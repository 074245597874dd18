import { router } from "expo-router";

import { DayRateField } from "@/components/rate-minimums/day-rate-field";
import { RoleFields } from "@/components/roles/role-fields";
import { DatesField } from "@/components/ui/date-picker";
import { FormScreen } from "@/components/ui/form-screen";
import { SwitchField } from "@/components/ui/switch";
import { TextField } from "@/components/ui/text-field";
import { useDevice } from "@/device/device";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { JOB_FIELD_TEXT, type JobFormSource, useJobForm } from "@dailies/client/jobs/job-form";
import { JOB_LABELS } from "@dailies/client/jobs/labels";

export function JobForm(source: JobFormSource) {
  const { toasts } = useDevice();
  const { form, saveDraft, canUnlist, ...screen } = useJobForm(source, ({ id }, message) => {
    toasts.showSuccess(message);
    if (source.job) router.dismissTo(`/jobs/${id}`);
    else router.replace(`/jobs/${id}`);
  });

  return (
    <FormScreen
      {...screen}
      form={form}
      secondarySubmit={saveDraft ? { label: JOB_LABELS.saveDraft, submit: saveDraft } : undefined}
    >
      <form.Field name="title">
        {(field) => <TextField field={field} {...JOB_FIELD_TEXT.title} />}
      </form.Field>
      <form.Field name="department">
        {(departmentField) => (
          <form.Field name="grade">
            {(gradeField) => (
              <RoleFields departmentField={departmentField} gradeField={gradeField} />
            )}
          </form.Field>
        )}
      </form.Field>
      <form.Field name="dayRatePence">
        {(field) => <DayRateField field={field} grade={form.values.grade} />}
      </form.Field>
      <form.Field name="dates">
        {(field) => <DatesField field={field} label={COMMON_LABELS.dates} />}
      </form.Field>
      <form.Field name="postcode">
        {(field) => (
          <TextField
            field={field}
            autoCapitalize="characters"
            autoCorrect={false}
            {...JOB_FIELD_TEXT.postcode}
          />
        )}
      </form.Field>
      <form.Field name="callTime">
        {(field) => (
          <TextField
            field={field}
            keyboardType="numbers-and-punctuation"
            {...JOB_FIELD_TEXT.callTime}
            isOptional
          />
        )}
      </form.Field>
      <form.Field name="places">
        {(field) => <TextField field={field} inputMode="numeric" {...JOB_FIELD_TEXT.places} />}
      </form.Field>
      <form.Field name="description">
        {(field) => (
          <TextField field={field} multiline {...JOB_FIELD_TEXT.description} isOptional />
        )}
      </form.Field>
      <form.Field name="poNumber">
        {(field) => (
          <TextField
            field={field}
            autoCapitalize="characters"
            autoCorrect={false}
            {...JOB_FIELD_TEXT.poNumber}
            isOptional
          />
        )}
      </form.Field>
      {canUnlist && (
        <form.Field name="isUnlisted">
          {(field) => <SwitchField field={field} {...JOB_FIELD_TEXT.isUnlisted} />}
        </form.Field>
      )}
    </FormScreen>
  );
}
