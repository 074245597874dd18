import { type ReactElement, useState } from "react";
import { toast } from "sonner";

import { Dialog, DialogActions } from "@/components/ui/dialog";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { TextField } from "@/components/ui/text-field";
import type { Credit } from "@dailies/api/types.gen";
import { useCreditForm } from "@dailies/client/cvs/forms";
import { CV_LABELS, getCreditFormTitle } from "@dailies/client/cvs/labels";

function CreditForm({ credit, onSaved }: { credit?: Credit; onSaved: (message: string) => void }) {
  const form = useCreditForm(credit, onSaved);
  return (
    <Form form={form}>
      <form.Field name="title">
        {(field) => (
          <TextField field={field} label={CV_LABELS.creditTitle} hint={CV_LABELS.creditTitleHint} />
        )}
      </form.Field>
      <div className="grid gap-5 sm:grid-cols-[1fr_9rem]">
        <form.Field name="role">
          {(field) => <TextField field={field} label={CV_LABELS.creditRole} />}
        </form.Field>
        <form.Field name="year">
          {(field) => <TextField field={field} label={CV_LABELS.creditYear} inputMode="numeric" />}
        </form.Field>
      </div>
      <form.Field name="company">
        {(field) => <TextField field={field} label={CV_LABELS.creditCompany} isOptional />}
      </form.Field>
      <FormError form={form} />
      <DialogActions>
        <SubmitButton form={form}>{CV_LABELS.saveCredit}</SubmitButton>
      </DialogActions>
    </Form>
  );
}

export function CreditDialog({ credit, trigger }: { credit?: Credit; trigger: ReactElement }) {
  const [isOpen, setIsOpen] = useState(false);

  function handleSaved(message: string) {
    setIsOpen(false);
    toast.success(message);
  }

  return (
    <Dialog
      open={isOpen}
      onOpenChange={setIsOpen}
      trigger={trigger}
      title={getCreditFormTitle(credit)}
    >
      <CreditForm credit={credit} onSaved={handleSaved} />
    </Dialog>
  );
}
