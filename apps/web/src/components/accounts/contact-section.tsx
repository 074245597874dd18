import { toast } from "sonner";

import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { SettingsSection } from "@/components/ui/settings-section";
import { TextField } from "@/components/ui/text-field";
import { UnsavedChangesGuard } from "@/components/ui/unsaved-changes-guard";
import { CONTACT_PRIVACY_NOTE, useContactForm } from "@dailies/client/accounts/contact-form";
import { useAccount } from "@dailies/client/accounts/queries";

export function ContactSection() {
  const { email } = useAccount();
  const { form, hasNameField } = useContactForm(toast.success);
  return (
    <SettingsSection title="Contact details" description={CONTACT_PRIVACY_NOTE}>
      <Form form={form}>
        <dl>
          <dt className="font-medium">E-mail address</dt>
          <dd className="text-muted mt-1">{email}</dd>
        </dl>
        <div className="grid gap-5 sm:grid-cols-2">
          {hasNameField && (
            <form.Field name="name">
              {(field) => (
                <TextField field={field} label="Your name" autoComplete="name" isOptional />
              )}
            </form.Field>
          )}
          <form.Field name="phone">
            {(field) => (
              <TextField
                field={field}
                label="Phone number"
                type="tel"
                autoComplete="tel"
                isOptional
              />
            )}
          </form.Field>
        </div>
        <FormError form={form} />
        <SubmitButton form={form} className="sm:self-start">
          Save contact details
        </SubmitButton>
      </Form>
      <UnsavedChangesGuard form={form} />
    </SettingsSection>
  );
}
