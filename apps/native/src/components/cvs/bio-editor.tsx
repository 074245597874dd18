import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { SubmitButton } from "@/components/ui/submit-button";
import { TextField } from "@/components/ui/text-field";
import { useDevice } from "@/device/device";
import { useUnsavedChangesGuard } from "@/hooks/use-unsaved-changes-guard";
import { useBioForm } from "@dailies/client/cvs/forms";
import { CV_LABELS, CV_SECTIONS } from "@dailies/client/cvs/labels";

export function BioEditor({ bio }: { bio: string }) {
  const { toasts } = useDevice();
  const { form, hint } = useBioForm(bio, toasts.showSuccess);
  useUnsavedChangesGuard(form.hasUnsavedChanges);
  return (
    <Section title={CV_SECTIONS.bio.title}>
      <Card>
        <form.Field name="bio">
          {(field) => (
            <TextField
              field={field}
              label={CV_LABELS.bio}
              hint={hint}
              placeholder={CV_SECTIONS.bio.description}
              multiline
            />
          )}
        </form.Field>
        <SubmitButton form={form} label={CV_LABELS.saveBio} variant="secondary" size="small" />
      </Card>
    </Section>
  );
}
