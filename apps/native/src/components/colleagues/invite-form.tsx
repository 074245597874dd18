import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { SubmitButton } from "@/components/ui/submit-button";
import { TextField } from "@/components/ui/text-field";
import { useDevice } from "@/device/device";
import { useUnsavedChangesGuard } from "@/hooks/use-unsaved-changes-guard";
import { useInviteForm } from "@dailies/client/colleagues/forms";
import { COLLEAGUE_LABELS } from "@dailies/client/colleagues/labels";

export function InviteForm() {
  const form = useInviteForm(useDevice().toasts.showSuccess);
  useUnsavedChangesGuard(form.hasUnsavedChanges);
  return (
    <Section title={COLLEAGUE_LABELS.inviteTitle}>
      <Card className="gap-4">
        <form.Field name="email">
          {(field) => (
            <TextField
              field={field}
              label={COLLEAGUE_LABELS.inviteEmail}
              hint={COLLEAGUE_LABELS.inviteHint}
              inputMode="email"
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="send"
              onSubmitEditing={form.submit}
            />
          )}
        </form.Field>
        <SubmitButton form={form} label={COLLEAGUE_LABELS.sendInvitation} />
      </Card>
    </Section>
  );
}
