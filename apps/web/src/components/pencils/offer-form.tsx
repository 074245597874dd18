import { DayRateField } from "@/components/rate-minimums/day-rate-field";
import { Checkbox } from "@/components/ui/checkbox";
import { DialogActions } from "@/components/ui/dialog";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { PriceLines } from "@/components/ui/price-lines";
import { RadioField } from "@/components/ui/radio-group";
import { buildCostTable } from "@dailies/client/payments/price-lines";
import type { OfferContext } from "@dailies/client/pencils/offer-context";
import { EXPIRY_OPTIONS, useOfferForm } from "@dailies/client/pencils/offer-form";

import { OfferDatesField } from "./offer-dates-field";

interface OfferFormProps {
  context: OfferContext;
  onSuccess: (message: string) => void;
}

export function OfferForm({ context, onSuccess }: OfferFormProps) {
  const { form, ...offer } = useOfferForm(context, onSuccess);
  return (
    <Form form={form} className="gap-4">
      <p className="text-muted -mt-3.5">{offer.summary}</p>
      <form.Field name="dates">
        {(field) => <OfferDatesField field={field} days={offer.days} hint={offer.datesHint} />}
      </form.Field>
      <form.Field name="dayRatePence">
        {(field) => <DayRateField field={field} grade={context.job.grade} />}
      </form.Field>
      {offer.kitOptions.length > 0 && (
        <fieldset className="min-w-0">
          <legend className="font-medium">Kit</legend>
          {offer.kitOptions.map(({ label, isSelected, setSelected }, index) => (
            <Checkbox
              key={index}
              label={label}
              checked={isSelected}
              onCheckedChange={setSelected}
            />
          ))}
        </fieldset>
      )}
      <form.Field name="expiresInHours">
        {(field) => (
          <RadioField
            field={field}
            label="Hold for"
            options={EXPIRY_OPTIONS}
            hint={offer.expiryHint}
          />
        )}
      </form.Field>
      {offer.quote && (
        <div className="rounded-control bg-background p-3.5">
          <PriceLines {...buildCostTable(offer.quote)} />
          <p className="text-muted mt-2 text-[0.8125rem]">{offer.paymentNote}</p>
        </div>
      )}
      <FormError form={form} />
      <DialogActions>
        <SubmitButton form={form} disabled={!offer.canOffer}>
          Offer pencil
        </SubmitButton>
      </DialogActions>
    </Form>
  );
}
