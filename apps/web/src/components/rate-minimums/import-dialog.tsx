import { IconUpload } from "@tabler/icons-react";
import { useState } from "react";

import { FileField } from "@/components/files/file-field";
import { Button } from "@/components/ui/button";
import { Dialog, DialogActions } from "@/components/ui/dialog";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { TextField } from "@/components/ui/text-field";
import type { RateCardPreview, RateMinimum } from "@dailies/api/types.gen";
import { useRateCardForm } from "@dailies/client/rate-minimums/forms";

import { ImportPreview } from "./import-preview";

function ImportSteps({ schedule, onDone }: { schedule: RateMinimum[]; onDone: () => void }) {
  const [preview, setPreview] = useState<RateCardPreview | null>(null);
  const form = useRateCardForm(setPreview);

  function discardPreview() {
    setPreview(null);
    // A browser refuses to send a file that was edited after it was chosen.
    form.resetField("file");
  }

  if (preview) {
    return (
      <ImportPreview
        preview={preview}
        schedule={schedule}
        onBack={discardPreview}
        onDone={onDone}
      />
    );
  }
  return (
    <Form form={form}>
      <form.Field name="file">
        {(field) => (
          <FileField
            field={field}
            label="CSV file"
            hint="With columns for the role, its minimum day rate and the date that it starts."
            accept=".csv,.tsv,.txt"
          />
        )}
      </form.Field>
      <form.Field name="effectiveFrom">
        {(field) => (
          <TextField
            field={field}
            label="Start date"
            type="date"
            hint="For rows with no date of their own."
            isOptional
          />
        )}
      </form.Field>
      <FormError form={form} />
      <DialogActions>
        <SubmitButton form={form}>Preview</SubmitButton>
      </DialogActions>
    </Form>
  );
}

export function ImportDialog({ schedule }: { schedule: RateMinimum[] }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Dialog
      open={isOpen}
      onOpenChange={setIsOpen}
      trigger={
        <Button variant="primary" icon={IconUpload}>
          Import rate card
        </Button>
      }
      title="Import a rate card"
      description="Nothing is stored until you confirm."
      className="sm:max-w-2xl"
    >
      <ImportSteps schedule={schedule} onDone={() => setIsOpen(false)} />
    </Dialog>
  );
}
