import { toast } from "sonner";

import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { TextField } from "@/components/ui/text-field";
import { useInviteForm } from "@dailies/client/colleagues/forms";
import { COLLEAGUE_LABELS } from "@dailies/client/colleagues/labels";

export function InviteForm() {
  const form = useInviteForm(toast.success);
  return (
    <Form form={form} className="gap-4">
      <form.Field name="email">
        {(field) => (
          <TextField
            field={field}
            label={COLLEAGUE_LABELS.inviteEmail}
            type="email"
            autoComplete="off"
            hint={COLLEAGUE_LABELS.inviteHint}
          />
        )}
      </form.Field>
      <FormError form={form} />
      <SubmitButton form={form}>{COLLEAGUE_LABELS.sendInvitation}</SubmitButton>
    </Form>
  );
}
