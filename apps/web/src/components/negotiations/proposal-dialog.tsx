import { useState } from "react";

import { OfferDatesField } from "@/components/pencils/offer-dates-field";
import { DayRateField } from "@/components/rate-minimums/day-rate-field";
import { Button } from "@/components/ui/button";
import { Dialog, DialogActions } from "@/components/ui/dialog";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { RadioField } from "@/components/ui/radio-group";
import type { Pencil } from "@dailies/api/types.gen";
import {
  type ProposalFormProps,
  useCounterForm,
  useRenewalForm,
} from "@dailies/client/negotiations/forms";
import { PROPOSAL_LABELS, useAvailableProposal } from "@dailies/client/negotiations/proposals";
import { EXPIRY_OPTIONS } from "@dailies/client/pencils/offer-terms";

function CounterForm(props: ProposalFormProps) {
  const { form, days, datesHint, submitLabel } = useCounterForm(props);
  return (
    <Form form={form}>
      <form.Field name="dates">
        {(field) => <OfferDatesField field={field} days={days} hint={datesHint} />}
      </form.Field>
      <form.Field name="dayRatePence">
        {(field) => <DayRateField field={field} grade={props.pencil.job.grade} />}
      </form.Field>
      <FormError form={form} />
      <DialogActions>
        <SubmitButton form={form}>{submitLabel}</SubmitButton>
      </DialogActions>
    </Form>
  );
}

function RenewalForm(props: ProposalFormProps) {
  const { form, label, hint, submitLabel } = useRenewalForm(props);
  return (
    <Form form={form}>
      <form.Field name="hours">
        {(field) => <RadioField field={field} label={label} options={EXPIRY_OPTIONS} hint={hint} />}
      </form.Field>
      <FormError form={form} />
      <DialogActions>
        <SubmitButton form={form}>{submitLabel}</SubmitButton>
      </DialogActions>
    </Form>
  );
}

export function ProposalDialog({ pencil }: { pencil: Pencil }) {
  const [isOpen, setIsOpen] = useState(false);
  const proposal = useAvailableProposal(pencil);
  if (proposal === null) return null;

  const ProposalForm = proposal === "counter" ? CounterForm : RenewalForm;
  const label = PROPOSAL_LABELS[proposal];
  return (
    <Dialog
      title={label}
      open={isOpen}
      onOpenChange={setIsOpen}
      trigger={
        <Button variant="ghost" className="-my-1.5">
          {label}
        </Button>
      }
    >
      <ProposalForm pencil={pencil} onSuccess={() => setIsOpen(false)} />
    </Dialog>
  );
}
