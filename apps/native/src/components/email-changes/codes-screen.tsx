import { router } from "expo-router";

import { Button } from "@/components/ui/button";
import { FormScreen } from "@/components/ui/form-screen";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useDevice } from "@/device/device";
import type { EmailChange } from "@dailies/api/types.gen";
import { useEmailChangeCodesForm } from "@dailies/client/email-changes/forms";
import {
  describeRecipient,
  EMAIL_CHANGE_CODE_FIELDS,
  EMAIL_CHANGE_LABELS,
} from "@dailies/client/email-changes/labels";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export function CodesScreen({ change, onRestart }: { change: EmailChange; onRestart: () => void }) {
  const { toasts } = useDevice();
  const form = useEmailChangeCodesForm((message) => {
    toasts.showSuccess(message);
    router.dismissTo("/settings");
  });
  return (
    <FormScreen
      form={form}
      title={SCREEN_TITLES.changeEmail}
      subtitle={EMAIL_CHANGE_LABELS.codesSent}
      submitLabel={EMAIL_CHANGE_LABELS.confirm}
    >
      {EMAIL_CHANGE_CODE_FIELDS.map(({ name, recipient, label }) => (
        <form.Field key={name} name={name}>
          {(field) => (
            <TextField
              field={field}
              label={label}
              hint={describeRecipient(change[recipient])}
              inputMode="numeric"
              autoComplete="one-time-code"
            />
          )}
        </form.Field>
      ))}
      <Text>{EMAIL_CHANGE_LABELS.effect}</Text>
      <Text variant="muted">{EMAIL_CHANGE_LABELS.restartHint}</Text>
      <Button label={EMAIL_CHANGE_LABELS.restart} variant="secondary" onPress={onRestart} />
    </FormScreen>
  );
}
