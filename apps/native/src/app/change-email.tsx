import { useState } from "react";

import { CodesScreen } from "@/components/email-changes/codes-screen";
import { Field } from "@/components/ui/field";
import { FormScreen } from "@/components/ui/form-screen";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import type { EmailChange } from "@dailies/api/types.gen";
import { useAccount } from "@dailies/client/accounts/queries";
import { useEmailChangeForm } from "@dailies/client/email-changes/forms";
import { EMAIL_CHANGE_LABELS } from "@dailies/client/email-changes/labels";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export default function ChangeEmailScreen() {
  const { email } = useAccount();
  const [change, setChange] = useState<EmailChange | null>(null);
  const form = useEmailChangeForm(setChange);
  if (change) return <CodesScreen change={change} onRestart={() => setChange(null)} />;
  return (
    <FormScreen
      form={form}
      title={SCREEN_TITLES.changeEmail}
      subtitle={EMAIL_CHANGE_LABELS.introduction}
      submitLabel={EMAIL_CHANGE_LABELS.sendCodes}
    >
      <Field label={EMAIL_CHANGE_LABELS.oldEmail}>
        <Text variant="muted">{email}</Text>
      </Field>
      <form.Field name="email">
        {(field) => (
          <TextField
            field={field}
            label={EMAIL_CHANGE_LABELS.newEmail}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </form.Field>
    </FormScreen>
  );
}
