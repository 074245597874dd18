import { router, useLocalSearchParams } from "expo-router";

import { OptionalFields, RequiredFields } from "@/components/shoots/details-fields";
import { RolesEditor } from "@/components/shoots/roles-editor";
import { ShootQueryScreen } from "@/components/shoots/shoot-query-screen";
import { DatesField } from "@/components/ui/date-picker";
import { FormScreen } from "@/components/ui/form-screen";
import { FormSkeleton } from "@/components/ui/skeleton";
import { SwitchField } from "@/components/ui/switch";
import type { Shoot } from "@dailies/api/types.gen";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { SHOOT_LABELS } from "@dailies/client/shoots/labels";
import { SHOOT_FIELD_TEXT, useNewShootForm } from "@dailies/client/shoots/shoot-form";

function NewShootForm({ template }: { template?: Shoot }) {
  const { form, subtitle } = useNewShootForm(template, ({ id }) => router.replace(`/shoots/${id}`));
  return (
    <FormScreen
      title={SHOOT_LABELS.newShoot}
      subtitle={subtitle}
      form={form}
      submitLabel={SHOOT_LABELS.create}
    >
      <RequiredFields form={form} />
      <form.Field name="dates">
        {(field) => <DatesField field={field} label={COMMON_LABELS.dates} />}
      </form.Field>
      <RolesEditor form={form} />
      <OptionalFields form={form} />
      <form.Field name="isUnlisted">
        {(field) => <SwitchField field={field} {...SHOOT_FIELD_TEXT.isUnlisted} />}
      </form.Field>
    </FormScreen>
  );
}

export default function NewShootScreen() {
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  if (!templateId) return <NewShootForm />;
  return (
    <ShootQueryScreen id={templateId} title={SHOOT_LABELS.newShoot} skeleton={<FormSkeleton />}>
      {(template) => <NewShootForm template={template} />}
    </ShootQueryScreen>
  );
}
