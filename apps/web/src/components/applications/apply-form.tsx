import { toast } from "sonner";

import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { TextareaField } from "@/components/ui/text-field";
import { UnsavedChangesGuard } from "@/components/ui/unsaved-changes-guard";
import type { Job } from "@dailies/api/types.gen";
import { useApplyForm } from "@dailies/client/applications/apply-form";
import { APPLICATION_LABELS, describeJobPay } from "@dailies/client/applications/labels";

export function ApplyForm({ job }: { job: Job }) {
  const { form, noteHint } = useApplyForm(job.id, toast.success);
  return (
    <>
      <Form form={form} className="gap-4">
        <p>{describeJobPay(job)}</p>
        <form.Field name="note">
          {(field) => (
            <TextareaField
              field={field}
              label={APPLICATION_LABELS.note}
              hint={noteHint}
              isOptional
            />
          )}
        </form.Field>
        <FormError form={form} />
        <SubmitButton form={form}>{APPLICATION_LABELS.apply}</SubmitButton>
      </Form>
      <UnsavedChangesGuard form={form} />
    </>
  );
}
