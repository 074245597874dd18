import { toast } from "sonner";

import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { TextField } from "@/components/ui/text-field";
import { useInviteForm } from "@dailies/client/colleagues/forms";
import { COLLEAGUES_TEXT } from "@dailies/client/colleagues/labels";

export function InviteForm() {
  const form = useInviteForm(toast.success);
  return (
    <Form form={form} className="gap-4">
      <form.Field name="email">
        {(field) => (
          <TextField
            field={field}
            label="Colleague’s e-mail address"
            type="email"
            autoComplete="off"
            hint={COLLEAGUES_TEXT.inviteHint}
          />
        )}
      </form.Field>
      <FormError form={form} />
      <SubmitButton form={form}>Send invitation</SubmitButton>
    </Form>
  );
}
