import { toast } from "sonner";

import { ButtonLink } from "@/components/ui/button";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { SettingsRow, SettingsSection } from "@/components/ui/settings-section";
import { TextField } from "@/components/ui/text-field";
import { UnsavedChangesGuard } from "@/components/ui/unsaved-changes-guard";
import { useContactForm } from "@dailies/client/accounts/contact-form";
import { ACCOUNT_LABELS } from "@dailies/client/accounts/labels";
import { useAccount } from "@dailies/client/accounts/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

import { NameField } from "./name-field";

export function ContactSection() {
  const { email } = useAccount();
  const { form, hasNameField } = useContactForm(toast.success);
  return (
    <SettingsSection
      title={ACCOUNT_LABELS.contactTitle}
      description={hasNameField ? ACCOUNT_LABELS.contactWithNameNote : ACCOUNT_LABELS.contactNote}
    >
      <Form form={form}>
        <SettingsRow
          action={<ButtonLink to="/change-email">{SCREEN_TITLES.changeEmail}</ButtonLink>}
        >
          <dl>
            <dt className="font-medium">{ACCOUNT_LABELS.email}</dt>
            <dd className="text-muted mt-1">{email}</dd>
          </dl>
        </SettingsRow>
        <div className="grid gap-5 sm:grid-cols-2">
          {hasNameField && (
            <form.Field name="name">{(field) => <NameField field={field} isOptional />}</form.Field>
          )}
          <form.Field name="phone">
            {(field) => (
              <TextField
                field={field}
                label={ACCOUNT_LABELS.phone}
                type="tel"
                autoComplete="tel"
                isOptional
              />
            )}
          </form.Field>
        </div>
        <FormError form={form} />
        <SubmitButton form={form} className="sm:self-start">
          {ACCOUNT_LABELS.saveContact}
        </SubmitButton>
      </Form>
      <UnsavedChangesGuard form={form} />
    </SettingsSection>
  );
}
