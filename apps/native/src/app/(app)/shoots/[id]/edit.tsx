import { router, useLocalSearchParams } from "expo-router";

import { OptionalFields, RequiredFields } from "@/components/shoots/details-fields";
import { ShootQueryScreen } from "@/components/shoots/shoot-query-screen";
import { FormScreen } from "@/components/ui/form-screen";
import { FormSkeleton } from "@/components/ui/skeleton";
import { useDevice } from "@/device/device";
import type { Shoot } from "@dailies/api/types.gen";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { SHOOT_LABELS } from "@dailies/client/shoots/labels";
import { useEditShootForm } from "@dailies/client/shoots/shoot-form";

function EditShootForm({ shoot }: { shoot: Shoot }) {
  const { toasts } = useDevice();
  const { form, subtitle } = useEditShootForm(shoot, () => {
    toasts.showSuccess(SHOOT_LABELS.saved);
    router.dismissTo(`/shoots/${shoot.id}`);
  });
  return (
    <FormScreen
      title={SHOOT_LABELS.edit}
      subtitle={subtitle}
      form={form}
      submitLabel={COMMON_LABELS.saveChanges}
    >
      <RequiredFields form={form} />
      <OptionalFields form={form} />
    </FormScreen>
  );
}

export default function EditShootScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ShootQueryScreen id={id} title={SHOOT_LABELS.edit} skeleton={<FormSkeleton />}>
      {(shoot) => <EditShootForm shoot={shoot} />}
    </ShootQueryScreen>
  );
}
