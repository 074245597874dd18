import { useState } from "react";

import { OfferDatesField } from "@/components/pencils/offer-dates-field";
import { DayRateField } from "@/components/rate-minimums/day-rate-field";
import { Button } from "@/components/ui/button";
import { SegmentedField } from "@/components/ui/segmented";
import { Sheet } from "@/components/ui/sheet";
import { SubmitButton } from "@/components/ui/submit-button";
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
    <>
      <form.Field name="dates">
        {(field) => <OfferDatesField field={field} days={days} hint={datesHint} />}
      </form.Field>
      <form.Field name="dayRatePence">
        {(field) => <DayRateField field={field} grade={props.pencil.job.grade} />}
      </form.Field>
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
}

function RenewalForm(props: ProposalFormProps) {
  const { form, label, hint, submitLabel } = useRenewalForm(props);
  return (
    <>
      <form.Field name="hours">
        {(field) => (
          <SegmentedField field={field} label={label} options={EXPIRY_OPTIONS} hint={hint} />
        )}
      </form.Field>
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
}

export function ProposalSheet({ pencil }: { pencil: Pencil }) {
  const [isOpen, setIsOpen] = useState(false);
  const proposal = useAvailableProposal(pencil);
  const ProposalForm = proposal === "counter" ? CounterForm : RenewalForm;
  const closeSheet = () => setIsOpen(false);
  if (proposal === null) return null;

  return (
    <>
      <Button
        label={PROPOSAL_LABELS[proposal]}
        variant="secondary"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={PROPOSAL_LABELS[proposal]} isOpen={isOpen} onClose={closeSheet}>
        <ProposalForm pencil={pencil} onSuccess={closeSheet} />
      </Sheet>
    </>
  );
}
