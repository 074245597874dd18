import { toast } from "sonner";

import { Button } from "@/components/ui/button";
import { Dialog, DialogActions } from "@/components/ui/dialog";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { RadioField } from "@/components/ui/radio-group";
import { TextareaField } from "@/components/ui/text-field";
import type { BookingDetail } from "@dailies/api/types.gen";
import { useIsCrew } from "@dailies/client/accounts/queries";
import { useAnswerForm } from "@dailies/client/cancellations/forms";
import { CANCELLATION_LABELS, getAnswerText } from "@dailies/client/cancellations/labels";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { DEFAULT_CANCEL_LABEL } from "@dailies/client/confirmation";

export function AnswerDialog({ booking }: { booking: BookingDetail }) {
  const { title, description, decisionField } = getAnswerText(booking, useIsCrew());
  const form = useAnswerForm(booking.id, toast.success);
  return (
    <Dialog
      trigger={<Button variant="primary">{title}</Button>}
      title={title}
      description={description}
    >
      <Form form={form}>
        <form.Field name="isAgreed">
          {(field) => <RadioField field={field} {...decisionField} />}
        </form.Field>
        <form.Field name="answer">
          {(field) => <TextareaField field={field} label={COMMON_LABELS.note} isOptional />}
        </form.Field>
        <FormError form={form} />
        <DialogActions cancelLabel={DEFAULT_CANCEL_LABEL}>
          <SubmitButton form={form}>{CANCELLATION_LABELS.sendAnswer}</SubmitButton>
        </DialogActions>
      </Form>
    </Dialog>
  );
}
