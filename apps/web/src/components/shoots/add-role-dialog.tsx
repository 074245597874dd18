import { IconPlus } from "@tabler/icons-react";
import { useState } from "react";

import { DayRateField } from "@/components/rate-minimums/day-rate-field";
import { RoleFields } from "@/components/roles/role-fields";
import { Button } from "@/components/ui/button";
import { Dialog, DialogActions } from "@/components/ui/dialog";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { TextField } from "@/components/ui/text-field";
import { SHOOT_LABELS } from "@dailies/client/shoots/labels";
import { ADD_ROLE_TEXT, useAddRoleForm } from "@dailies/client/shoots/role-form";
import { SHOOT_FIELD_TEXT } from "@dailies/client/shoots/shoot-form";

function AddRoleForm({ shootId, onSuccess }: { shootId: string; onSuccess: () => void }) {
  const form = useAddRoleForm(shootId, onSuccess);
  return (
    <Form form={form}>
      <form.Field name="department">
        {(department) => (
          <form.Field name="grade">
            {(grade) => <RoleFields departmentField={department} gradeField={grade} />}
          </form.Field>
        )}
      </form.Field>
      <div className="grid gap-5 sm:grid-cols-2">
        <form.Field name="places">
          {(field) => <TextField field={field} inputMode="numeric" {...SHOOT_FIELD_TEXT.places} />}
        </form.Field>
        <form.Field name="dayRatePence">
          {(field) => <DayRateField field={field} grade={form.values.grade} />}
        </form.Field>
      </div>
      <FormError form={form} />
      <DialogActions>
        <SubmitButton form={form}>{SHOOT_LABELS.addRole}</SubmitButton>
      </DialogActions>
    </Form>
  );
}

export function AddRoleDialog({ shootId }: { shootId: string }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Dialog
      open={isOpen}
      onOpenChange={setIsOpen}
      {...ADD_ROLE_TEXT}
      trigger={
        <Button size="sm" icon={IconPlus}>
          {SHOOT_LABELS.addRole}
        </Button>
      }
    >
      <AddRoleForm shootId={shootId} onSuccess={() => setIsOpen(false)} />
    </Dialog>
  );
}
