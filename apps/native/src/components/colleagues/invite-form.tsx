import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { SubmitButton } from "@/components/ui/submit-button";
import { TextField } from "@/components/ui/text-field";
import { useDevice } from "@/device/device";
import { useInviteForm } from "@dailies/client/colleagues/forms";
import { COLLEAGUES_TEXT } from "@dailies/client/colleagues/labels";

export function InviteForm() {
  const form = useInviteForm(useDevice().toasts.showSuccess);
  return (
    <Section title="Invite a colleague">
      <Card className="gap-4">
        <form.Field name="email">
          {(field) => (
            <TextField
              field={field}
              label="Colleague’s e-mail address"
              hint={COLLEAGUES_TEXT.inviteHint}
              inputMode="email"
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="send"
              onSubmitEditing={form.submit}
            />
          )}
        </form.Field>
        <SubmitButton form={form} label="Send invitation" />
      </Card>
    </Section>
  );
}
