import { useState } from "react";

import { Button } from "@/components/ui/button";
import { SegmentedField } from "@/components/ui/segmented";
import { Sheet } from "@/components/ui/sheet";
import { SubmitButton } from "@/components/ui/submit-button";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useDevice } from "@/device/device";
import { useUnsavedChangesGuard } from "@/hooks/use-unsaved-changes-guard";
import type { BookingDetail } from "@dailies/api/types.gen";
import { useIsCrew } from "@dailies/client/accounts/queries";
import { useAnswerForm } from "@dailies/client/cancellations/forms";
import { CANCELLATION_LABELS, getAnswerText } from "@dailies/client/cancellations/labels";
import { COMMON_LABELS } from "@dailies/client/common-labels";

export function AnswerButton({ booking }: { booking: BookingDetail }) {
  const { title, description, decisionField } = getAnswerText(booking, useIsCrew());
  const { toasts } = useDevice();
  const form = useAnswerForm(booking.id, toasts.showSuccess);
  const [isOpen, setIsOpen] = useState(false);
  useUnsavedChangesGuard(form.hasUnsavedChanges);
  return (
    <>
      <Button label={title} size="small" onPress={() => setIsOpen(true)} />
      <Sheet
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={<SubmitButton form={form} label={CANCELLATION_LABELS.sendAnswer} />}
      >
        <Text variant="muted">{description}</Text>
        <form.Field name="isAgreed">
          {(field) => <SegmentedField field={field} {...decisionField} />}
        </form.Field>
        <form.Field name="answer">
          {(field) => <TextField field={field} label={COMMON_LABELS.note} isOptional multiline />}
        </form.Field>
      </Sheet>
    </>
  );
}
