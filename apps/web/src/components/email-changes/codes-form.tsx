import { useNavigate } from "@tanstack/react-router";
import { toast } from "sonner";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { SettingsRow } from "@/components/ui/settings-section";
import { TextField } from "@/components/ui/text-field";
import { focusElement } from "@/lib/focus-element";
import type { EmailChange } from "@dailies/api/types.gen";
import { useEmailChangeCodesForm } from "@dailies/client/email-changes/forms";
import {
  describeRecipient,
  EMAIL_CHANGE_CODE_FIELDS,
  EMAIL_CHANGE_LABELS,
} from "@dailies/client/email-changes/labels";

export function CodesForm({ change, onRestart }: { change: EmailChange; onRestart: () => void }) {
  const navigate = useNavigate();
  const form = useEmailChangeCodesForm((message) => {
    toast.success(message);
    return navigate({ to: "/settings", replace: true });
  });
  return (
    <div className="flex flex-col gap-5">
      <Card>
        <Form form={form}>
          {EMAIL_CHANGE_CODE_FIELDS.map(({ name, recipient, label }, index) => (
            <form.Field key={name} name={name}>
              {(field) => (
                <TextField
                  ref={index === 0 ? focusElement : undefined}
                  field={field}
                  label={label}
                  hint={describeRecipient(change[recipient])}
                  inputMode="numeric"
                  autoComplete="one-time-code"
                  inputClassName="font-mono tracking-[0.4em]"
                />
              )}
            </form.Field>
          ))}
          <p>{EMAIL_CHANGE_LABELS.effect}</p>
          <FormError form={form} />
          <SubmitButton form={form} className="sm:self-start">
            {EMAIL_CHANGE_LABELS.confirm}
          </SubmitButton>
        </Form>
      </Card>
      <SettingsRow action={<Button onClick={onRestart}>{EMAIL_CHANGE_LABELS.restart}</Button>}>
        <p className="text-muted">{EMAIL_CHANGE_LABELS.restartHint}</p>
      </SettingsRow>
    </div>
  );
}
