import { IconPlus } from "@tabler/icons-react";
import { useState } from "react";
import { toast } from "sonner";

import { RoleFields } from "@/components/roles/role-fields";
import { Button } from "@/components/ui/button";
import { Dialog, DialogActions } from "@/components/ui/dialog";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { MoneyField, TextField } from "@/components/ui/text-field";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { useRateMinimumForm } from "@dailies/client/rate-minimums/forms";

function MinimumForm({ onSuccess }: { onSuccess: () => void }) {
  const form = useRateMinimumForm(null, (message) => {
    toast.success(message);
    onSuccess();
  });
  return (
    <Form form={form}>
      <form.Field name="department">
        {(departmentField) => (
          <form.Field name="grade">
            {(gradeField) => (
              <RoleFields departmentField={departmentField} gradeField={gradeField} />
            )}
          </form.Field>
        )}
      </form.Field>
      <div className="grid gap-5 sm:grid-cols-2">
        <form.Field name="minDayRatePence">
          {(field) => <MoneyField field={field} label="Minimum day rate" />}
        </form.Field>
        <form.Field name="effectiveFrom">
          {(field) => <TextField field={field} label="Start date" type="date" />}
        </form.Field>
      </div>
      <FormError form={form} />
      <DialogActions>
        <SubmitButton form={form}>{COMMON_LABELS.save}</SubmitButton>
      </DialogActions>
    </Form>
  );
}

export function AddMinimumDialog() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Dialog
      open={isOpen}
      onOpenChange={setIsOpen}
      trigger={<Button icon={IconPlus}>Add minimum</Button>}
      title="Add a minimum"
      description="From its start date, it replaces the role’s previous minimum."
    >
      <MinimumForm onSuccess={() => setIsOpen(false)} />
    </Dialog>
  );
}
