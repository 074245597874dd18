import { router } from "expo-router";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Field } from "@/components/ui/field";
import { Section } from "@/components/ui/section";
import { SubmitButton } from "@/components/ui/submit-button";
import { Text } from "@/components/ui/text";
import { useDevice } from "@/device/device";
import { useUnsavedChangesGuard } from "@/hooks/use-unsaved-changes-guard";
import { useContactForm } from "@dailies/client/accounts/contact-form";
import { ACCOUNT_LABELS } from "@dailies/client/accounts/labels";
import { useAccount } from "@dailies/client/accounts/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

import { NameField } from "./name-field";
import { PhoneField } from "./phone-field";

export function ContactSection() {
  const { toasts } = useDevice();
  const { email } = useAccount();
  const { form, hasNameField } = useContactForm(toasts.showSuccess);
  useUnsavedChangesGuard(form.hasUnsavedChanges);

  return (
    <Section title={ACCOUNT_LABELS.contactTitle}>
      <Card className="gap-4">
        <Field label={ACCOUNT_LABELS.email}>
          <Text variant="muted">{email}</Text>
        </Field>
        <Button
          role="link"
          label={SCREEN_TITLES.changeEmail}
          variant="secondary"
          onPress={() => router.push("/change-email")}
        />
        {hasNameField && (
          <form.Field name="name">{(field) => <NameField field={field} isOptional />}</form.Field>
        )}
        <form.Field name="phone">{(field) => <PhoneField field={field} />}</form.Field>
        <SubmitButton form={form} label={ACCOUNT_LABELS.saveContact} variant="secondary" />
      </Card>
    </Section>
  );
}
