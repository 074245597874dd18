import { useState } from "react";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Sheet } from "@/components/ui/sheet";
import { SubmitButton } from "@/components/ui/submit-button";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useDevice } from "@/device/device";
import { useUnsavedChangesGuard } from "@/hooks/use-unsaved-changes-guard";
import type { BookingDetail } from "@dailies/api/types.gen";
import { useReasonForm, useRequestAction } from "@dailies/client/cancellations/forms";
import { CANCELLATION_PROMPT } from "@dailies/client/cancellations/labels";
import { canRequestCancellation } from "@dailies/client/cancellations/summary";
import { COMMON_LABELS } from "@dailies/client/common-labels";

function RequestButton({ booking }: { booking: BookingDetail }) {
  const { toasts } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const action = useRequestAction(booking);
  const form = useReasonForm(action, (message) => message && toasts.showSuccess(message));
  useUnsavedChangesGuard(form.hasUnsavedChanges);
  return (
    <>
      <Button
        label={action.title}
        variant="secondary"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={action.title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={<SubmitButton form={form} label={action.submitLabel} />}
      >
        <Text variant="muted">{action.description}</Text>
        <form.Field name="reason">
          {(field) => (
            <TextField field={field} label={COMMON_LABELS.reason} hint={action.hint} multiline />
          )}
        </form.Field>
      </Sheet>
    </>
  );
}

export function CancellationPrompt({ booking }: { booking: BookingDetail }) {
  if (!canRequestCancellation(booking)) return null;
  return (
    <Section title="Cancellation">
      <Card>
        <Text variant="caption">{CANCELLATION_PROMPT}</Text>
        <RequestButton booking={booking} />
      </Card>
    </Section>
  );
}
