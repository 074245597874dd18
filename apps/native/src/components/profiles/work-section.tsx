import { SetupSection } from "@/components/accounts/setup-section";
import { DayRateField } from "@/components/rate-minimums/day-rate-field";
import { RoleFields } from "@/components/roles/role-fields";
import { TextField } from "@/components/ui/text-field";
import { PROFILE_HINTS, PROFILE_LABELS, PROFILE_SECTIONS } from "@dailies/client/profiles/labels";
import type { ProfileForm } from "@dailies/client/profiles/profile-form";

export function WorkSection({ form }: { form: ProfileForm }) {
  return (
    <SetupSection {...PROFILE_SECTIONS.work}>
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
      <form.Field name="showreelUrl">
        {(field) => (
          <TextField
            field={field}
            label={PROFILE_LABELS.showreel}
            isOptional
            hint={PROFILE_HINTS.showreelUrl}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </form.Field>
    </SetupSection>
  );
}
