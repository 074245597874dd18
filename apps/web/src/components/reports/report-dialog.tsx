import { IconFlag } from "@tabler/icons-react";
import { useState } from "react";
import { toast } from "sonner";

import { Button } from "@/components/ui/button";
import { Dialog, DialogActions } from "@/components/ui/dialog";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { SelectField } from "@/components/ui/select";
import { TextareaField } from "@/components/ui/text-field";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import {
  getReportLabel,
  REPORT_LABELS,
  REPORT_REASON_OPTIONS,
  type ReportSubject,
} from "@dailies/client/reports/labels";
import { useReportForm } from "@dailies/client/reports/report-form";

function ReportForm({ subject, onSent }: { subject: ReportSubject; onSent: () => void }) {
  const form = useReportForm(subject, (message) => {
    toast.success(message);
    onSent();
  });
  return (
    <Form form={form}>
      <form.Field name="reason">
        {(field) => (
          <SelectField field={field} label={COMMON_LABELS.reason} options={REPORT_REASON_OPTIONS} />
        )}
      </form.Field>
      <form.Field name="details">
        {(field) => (
          <TextareaField
            field={field}
            label={REPORT_LABELS.details}
            hint={REPORT_LABELS.detailsHint}
            isOptional
          />
        )}
      </form.Field>
      <FormError form={form} />
      <DialogActions>
        <SubmitButton form={form}>{REPORT_LABELS.submit}</SubmitButton>
      </DialogActions>
    </Form>
  );
}

interface ReportDialogProps extends ReportSubject {
  isIconOnly?: boolean;
  className?: string;
}

export function ReportDialog({ isIconOnly = false, className, ...subject }: ReportDialogProps) {
  const [isOpen, setIsOpen] = useState(false);
  const label = getReportLabel(subject.subjectType);
  return (
    <Dialog
      open={isOpen}
      onOpenChange={setIsOpen}
      title={label}
      description={REPORT_LABELS.summary}
      trigger={
        <Button
          variant="ghost"
          size={isIconOnly ? "icon" : "sm"}
          icon={IconFlag}
          className={className}
        >
          <span className={isIconOnly ? "sr-only" : undefined}>{label}</span>
        </Button>
      }
    >
      <ReportForm subject={subject} onSent={() => setIsOpen(false)} />
    </Dialog>
  );
}
