import { router, useLocalSearchParams } from "expo-router";

import { OptionalFields, RequiredFields } from "@/components/shoots/details-fields";
import { ShootQueryScreen } from "@/components/shoots/shoot-query-screen";
import { FormScreen } from "@/components/ui/form-screen";
import type { Shoot } from "@dailies/api/types.gen";
import { useEditShootForm } from "@dailies/client/shoots/shoot-form";

const TITLE = "Edit shoot";

function EditShootForm({ shoot }: { shoot: Shoot }) {
  const { form, subtitle } = useEditShootForm(shoot, () => router.dismissTo(`/shoots/${shoot.id}`));
  return (
    <FormScreen title={TITLE} subtitle={subtitle} form={form} submitLabel="Save changes">
      <RequiredFields form={form} />
      <OptionalFields form={form} />
    </FormScreen>
  );
}

export default function EditShootScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ShootQueryScreen id={id} title={TITLE}>
      {(shoot) => <EditShootForm shoot={shoot} />}
    </ShootQueryScreen>
  );
}
