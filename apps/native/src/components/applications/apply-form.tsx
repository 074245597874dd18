import IconBuildingBank from "@tabler/icons-react-native/IconBuildingBank";
import type { ReactNode } from "react";

import { SafetyActions } from "@/components/reports/safety-actions";
import { FormScreen } from "@/components/ui/form-screen";
import { Note } from "@/components/ui/note";
import { TextField } from "@/components/ui/text-field";
import { useDevice } from "@/device/device";
import type { Job } from "@dailies/api/types.gen";
import { useApplyForm } from "@dailies/client/applications/apply-form";
import { APPLICATION_LABELS, describeJobPay } from "@dailies/client/applications/labels";

/** The screen of a job that is open to an application. `children` describe the job. */
export function ApplyForm({ job, children }: { job: Job; children: ReactNode }) {
  const { toasts } = useDevice();
  const { form, noteHint } = useApplyForm(job.id, toasts.showSuccess);
  return (
    <FormScreen
      eyebrow={job.company.name}
      title={job.title}
      form={form}
      submitLabel={APPLICATION_LABELS.apply}
    >
      {children}
      <Note icon={IconBuildingBank}>{describeJobPay(job)}</Note>
      <form.Field name="note">
        {(field) => (
          <TextField
            field={field}
            label={APPLICATION_LABELS.note}
            hint={noteHint}
            isOptional
            multiline
          />
        )}
      </form.Field>
      <SafetyActions counterpart={job.company} jobId={job.id} />
    </FormScreen>
  );
}
