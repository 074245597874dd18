import { toast } from "sonner";

import { Button } from "@/components/ui/button";
import { Dialog, DialogActions } from "@/components/ui/dialog";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { TextareaField } from "@/components/ui/text-field";
import type { Person } from "@dailies/api/types.gen";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { useIsOnline } from "@dailies/client/http/use-is-online";
import { useSuspensionForm } from "@dailies/client/suspensions/suspension-form";

/** Render it only for an active person: it closes by unmounting once the person is suspended. */
export function SuspendDialog({ person, reportId }: { person: Person; reportId?: string }) {
  const isOnline = useIsOnline();
  const form = useSuspensionForm({ userId: person.id, reportId }, toast.success);
  const endedWork = person.companyName
    ? "Their company’s open jobs and pencils end, unless a colleague is still active."
    : "Their open pencils and applications end.";
  return (
    <Dialog
      title={`Suspend ${person.name}?`}
      description={`They are hidden at once and can no longer act. ${endedWork} Paid bookings stand.`}
      trigger={
        <Button disabled={!isOnline} variant="danger" size="sm">
          Suspend
        </Button>
      }
    >
      <Form form={form}>
        <form.Field name="reason">
          {(field) => (
            <TextareaField
              field={field}
              label={COMMON_LABELS.reason}
              hint="They will see this. Do not say who reported them."
            />
          )}
        </form.Field>
        <FormError form={form} />
        <DialogActions>
          <SubmitButton form={form} variant="danger">
            Suspend account
          </SubmitButton>
        </DialogActions>
      </Form>
    </Dialog>
  );
}
