import { useState } from "react";

import { OfferDatesField } from "@/components/pencils/offer-dates-field";
import { DayRateField } from "@/components/rate-minimums/day-rate-field";
import { Button } from "@/components/ui/button";
import { SegmentedField } from "@/components/ui/segmented";
import { Sheet, type SheetProps } from "@/components/ui/sheet";
import { SubmitButton } from "@/components/ui/submit-button";
import type { Pencil } from "@dailies/api/types.gen";
import {
  type ProposalFormProps,
  useCounterForm,
  useRenewalForm,
} from "@dailies/client/negotiations/forms";
import { PROPOSAL_LABELS, useAvailableProposal } from "@dailies/client/negotiations/proposals";
import { EXPIRY_OPTIONS } from "@dailies/client/pencils/offer-terms";

/** A form renders its own sheet, because a closed sheet discards the state of its children. */
interface ProposalSheetFormProps extends ProposalFormProps {
  sheet: Omit<SheetProps, "children">;
}

function CounterForm({ sheet, ...props }: ProposalSheetFormProps) {
  const { form, days, datesHint, submitLabel } = useCounterForm(props);
  return (
    <Sheet {...sheet}>
      <form.Field name="dates">
        {(field) => <OfferDatesField field={field} days={days} hint={datesHint} />}
      </form.Field>
      <form.Field name="dayRatePence">
        {(field) => <DayRateField field={field} grade={props.pencil.job.grade} />}
      </form.Field>
      <SubmitButton form={form} label={submitLabel} />
    </Sheet>
  );
}

function RenewalForm({ sheet, ...props }: ProposalSheetFormProps) {
  const { form, label, hint, submitLabel } = useRenewalForm(props);
  return (
    <Sheet {...sheet}>
      <form.Field name="hours">
        {(field) => (
          <SegmentedField field={field} label={label} options={EXPIRY_OPTIONS} hint={hint} />
        )}
      </form.Field>
      <SubmitButton form={form} label={submitLabel} />
    </Sheet>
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
      <ProposalForm
        pencil={pencil}
        onSuccess={closeSheet}
        sheet={{ title: PROPOSAL_LABELS[proposal], isOpen, onClose: closeSheet }}
      />
    </>
  );
}
