import { IconDownload } from "@tabler/icons-react";
import { useState } from "react";

import { Button } from "@/components/ui/button";
import { Dialog, DialogActions } from "@/components/ui/dialog";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { SelectField } from "@/components/ui/select";
import { TextField } from "@/components/ui/text-field";
import { saveFile } from "@/lib/save-file";
import { EXPORT_TEXT, useExportForm } from "@dailies/client/invoices/export-form";
import { INVOICE_LABELS } from "@dailies/client/invoices/labels";

export function ExportDialog() {
  const [isOpen, setIsOpen] = useState(false);
  const { form, periodField, isCustomPeriod } = useExportForm((file) => {
    saveFile(file);
    setIsOpen(false);
  });
  const trigger = (
    <Button size="sm" icon={IconDownload}>
      {INVOICE_LABELS.export}
    </Button>
  );
  return (
    <Dialog open={isOpen} onOpenChange={setIsOpen} trigger={trigger} {...EXPORT_TEXT}>
      <Form form={form}>
        <form.Field name="period">
          {(field) => <SelectField field={field} {...periodField} />}
        </form.Field>
        {isCustomPeriod && (
          <div className="grid gap-5 sm:grid-cols-2">
            <form.Field name="from">
              {(field) => <TextField field={field} type="date" label={INVOICE_LABELS.firstDate} />}
            </form.Field>
            <form.Field name="to">
              {(field) => <TextField field={field} type="date" label={INVOICE_LABELS.lastDate} />}
            </form.Field>
          </div>
        )}
        <FormError form={form} />
        <DialogActions>
          <SubmitButton form={form}>{INVOICE_LABELS.exportCsv}</SubmitButton>
        </DialogActions>
      </Form>
    </Dialog>
  );
}
