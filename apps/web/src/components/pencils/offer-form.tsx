import { DayRateField } from "@/components/rate-minimums/day-rate-field";
import { DialogActions } from "@/components/ui/dialog";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import { PriceLines } from "@/components/ui/price-lines";
import { RadioField } from "@/components/ui/radio-group";
import { buildCostTable } from "@dailies/client/payments/price-lines";
import { PENCIL_LABELS } from "@dailies/client/pencils/labels";
import type { OfferContext } from "@dailies/client/pencils/offer-context";
import { useOfferForm } from "@dailies/client/pencils/offer-form";
import { EXPIRY_OPTIONS } from "@dailies/client/pencils/offer-terms";

import { KitField } from "./kit-field";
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
      {offer.kitOptions.length > 0 && <KitField options={offer.kitOptions} />}
      <form.Field name="expiresInHours">
        {(field) => (
          <RadioField
            field={field}
            label={PENCIL_LABELS.expiry}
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
          {PENCIL_LABELS.offer}
        </SubmitButton>
      </DialogActions>
    </Form>
  );
}
