import { router, useLocalSearchParams } from "expo-router";

import { DayRateField } from "@/components/rate-minimums/day-rate-field";
import { RoleFields } from "@/components/roles/role-fields";
import { ShootQueryScreen } from "@/components/shoots/shoot-query-screen";
import { FormScreen } from "@/components/ui/form-screen";
import { FormSkeleton } from "@/components/ui/skeleton";
import { TextField } from "@/components/ui/text-field";
import type { Shoot } from "@dailies/api/types.gen";
import { SHOOT_LABELS } from "@dailies/client/shoots/labels";
import { ADD_ROLE_TEXT, useAddRoleForm } from "@dailies/client/shoots/role-form";
import { SHOOT_FIELD_TEXT } from "@dailies/client/shoots/shoot-form";

function AddRoleForm({ shoot: { id, name } }: { shoot: Shoot }) {
  const form = useAddRoleForm(id, () => router.dismissTo(`/shoots/${id}`));
  return (
    <FormScreen
      eyebrow={name}
      title={ADD_ROLE_TEXT.title}
      subtitle={ADD_ROLE_TEXT.description}
      form={form}
      submitLabel={SHOOT_LABELS.addRole}
    >
      <form.Field name="department">
        {(department) => (
          <form.Field name="grade">
            {(grade) => <RoleFields departmentField={department} gradeField={grade} />}
          </form.Field>
        )}
      </form.Field>
      <form.Field name="places">
        {(field) => <TextField field={field} inputMode="numeric" {...SHOOT_FIELD_TEXT.places} />}
      </form.Field>
      <form.Field name="dayRatePence">
        {(field) => <DayRateField field={field} grade={form.values.grade} />}
      </form.Field>
    </FormScreen>
  );
}

export default function AddRoleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ShootQueryScreen id={id} title={ADD_ROLE_TEXT.title} skeleton={<FormSkeleton />}>
      {(shoot) => <AddRoleForm shoot={shoot} />}
    </ShootQueryScreen>
  );
}
