import { DatesField } from "@/components/ui/date-picker";
import { FormScreen } from "@/components/ui/form-screen";
import { TextField } from "@/components/ui/text-field";
import { useDevice } from "@/device/device";
import { useGoBack } from "@/hooks/use-go-back";
import {
  OUTSIDE_PENCIL_DESCRIPTION,
  OUTSIDE_PENCIL_NOTE_HINT,
  useOutsidePencilForm,
} from "@dailies/client/outside-pencils/outside-pencil-form";

export default function OutsidePencilScreen() {
  const { toasts } = useDevice();
  const goBack = useGoBack();
  const form = useOutsidePencilForm(() => {
    toasts.showSuccess("Outside pencil saved");
    goBack();
  });
  return (
    <FormScreen
      eyebrow="Calendar"
      title="Outside pencil"
      subtitle={OUTSIDE_PENCIL_DESCRIPTION}
      form={form}
      submitLabel="Save outside pencil"
    >
      <form.Field name="note">
        {(field) => (
          <TextField field={field} label="Private note" hint={OUTSIDE_PENCIL_NOTE_HINT} />
        )}
      </form.Field>
      <form.Field name="dates">{(field) => <DatesField field={field} label="Dates" />}</form.Field>
    </FormScreen>
  );
}
