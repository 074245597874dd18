import { useState } from "react";
import { toast } from "sonner";

import { Button, type ButtonProps } from "@/components/ui/button";
import { Dialog, DialogActions } from "@/components/ui/dialog";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { TextareaField } from "@/components/ui/text-field";
import { type ReasonAction, useReasonForm } from "@dailies/client/cancellations/forms";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { DEFAULT_CANCEL_LABEL } from "@dailies/client/confirmation";

interface ReasonDialogProps extends Pick<ButtonProps, "variant"> {
  action: ReasonAction;
}

export function ReasonDialog({ action, variant }: ReasonDialogProps) {
  const { title, description, hint, submitLabel } = action;
  const [isOpen, setIsOpen] = useState(false);
  const form = useReasonForm(action, (message) => {
    setIsOpen(false);
    if (message) toast.success(message);
  });
  return (
    <Dialog
      open={isOpen}
      onOpenChange={setIsOpen}
      trigger={<Button variant={variant}>{title}</Button>}
      title={title}
      description={description}
    >
      <Form form={form}>
        <form.Field name="reason">
          {(field) => <TextareaField field={field} label={COMMON_LABELS.reason} hint={hint} />}
        </form.Field>
        <FormError form={form} />
        <DialogActions cancelLabel={DEFAULT_CANCEL_LABEL}>
          <SubmitButton form={form}>{submitLabel}</SubmitButton>
        </DialogActions>
      </Form>
    </Dialog>
  );
}
