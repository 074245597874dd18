import { toast } from "sonner";

import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { SettingsSection } from "@/components/ui/settings-section";
import { TextareaField } from "@/components/ui/text-field";
import { UnsavedChangesGuard } from "@/components/ui/unsaved-changes-guard";
import { useBioForm } from "@dailies/client/cvs/forms";
import { CV_LABELS, CV_SECTIONS } from "@dailies/client/cvs/labels";

export function BioEditor({ bio }: { bio: string }) {
  const { form, hint } = useBioForm(bio, toast.success);
  return (
    <SettingsSection {...CV_SECTIONS.bio}>
      <Form form={form}>
        <form.Field name="bio">
          {(field) => <TextareaField field={field} label={CV_LABELS.bio} hint={hint} />}
        </form.Field>
        <FormError form={form} />
        <SubmitButton form={form} variant="secondary" className="sm:self-start">
          {CV_LABELS.saveBio}
        </SubmitButton>
      </Form>
      <UnsavedChangesGuard form={form} />
    </SettingsSection>
  );
}
