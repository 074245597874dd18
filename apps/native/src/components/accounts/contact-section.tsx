import { Card } from "@/components/ui/card";
import { Field } from "@/components/ui/field";
import { Section } from "@/components/ui/section";
import { SubmitButton } from "@/components/ui/submit-button";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useDevice } from "@/device/device";
import { useUnsavedChangesGuard } from "@/hooks/use-unsaved-changes-guard";
import { useContactForm } from "@dailies/client/accounts/contact-form";
import { useAccount } from "@dailies/client/accounts/queries";

import { PhoneField } from "./phone-field";

export function ContactSection() {
  const { toasts } = useDevice();
  const { email } = useAccount();
  const { form, hasNameField } = useContactForm(toasts.showSuccess);
  useUnsavedChangesGuard(form.hasUnsavedChanges);

  return (
    <Section title="Contact details">
      <Card className="gap-4">
        <Field label="E-mail address">
          <Text variant="muted">{email}</Text>
        </Field>
        {hasNameField && (
          <form.Field name="name">
            {(field) => (
              <TextField
                field={field}
                label="Your name"
                autoComplete="name"
                autoCapitalize="words"
              />
            )}
          </form.Field>
        )}
        <form.Field name="phone">{(field) => <PhoneField field={field} />}</form.Field>
        <SubmitButton form={form} label="Save contact details" variant="secondary" />
      </Card>
    </Section>
  );
}
