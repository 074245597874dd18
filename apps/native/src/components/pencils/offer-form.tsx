import IconCreditCard from "@tabler/icons-react-native/IconCreditCard";

import { DayRateField } from "@/components/rate-minimums/day-rate-field";
import { Card } from "@/components/ui/card";
import { FormScreen } from "@/components/ui/form-screen";
import { Note } from "@/components/ui/note";
import { PriceLines } from "@/components/ui/price-lines";
import { Screen } from "@/components/ui/screen";
import { SegmentedField } from "@/components/ui/segmented";
import { useDevice } from "@/device/device";
import { useGoBack } from "@/hooks/use-go-back";
import { buildCostTable } from "@dailies/client/payments/price-lines";
import { getOfferTitle, PENCIL_LABELS } from "@dailies/client/pencils/labels";
import type { OfferContext } from "@dailies/client/pencils/offer-context";
import { useOfferForm } from "@dailies/client/pencils/offer-form";
import { EXPIRY_OPTIONS } from "@dailies/client/pencils/offer-terms";

import { KitField } from "./kit-field";
import { OfferDatesField } from "./offer-dates-field";

export function OfferForm({ context }: { context: OfferContext }) {
  const { toasts } = useDevice();
  const goBack = useGoBack();
  const { form, ...offer } = useOfferForm(context, (message) => {
    toasts.showSuccess(message);
    goBack();
  });
  const header = { title: getOfferTitle(context.crew.displayName), subtitle: offer.summary };
  const datesField = (
    <form.Field name="dates">
      {(field) => <OfferDatesField field={field} days={offer.days} hint={offer.datesHint} />}
    </form.Field>
  );

  if (!offer.canOffer) return <Screen {...header}>{datesField}</Screen>;

  return (
    <FormScreen {...header} form={form} submitLabel={PENCIL_LABELS.offer}>
      {datesField}
      <form.Field name="dayRatePence">
        {(field) => <DayRateField field={field} grade={context.job.grade} />}
      </form.Field>
      {offer.kitOptions.length > 0 && <KitField options={offer.kitOptions} />}
      <form.Field name="expiresInHours">
        {(field) => (
          <SegmentedField
            field={field}
            label={PENCIL_LABELS.expiry}
            options={EXPIRY_OPTIONS}
            hint={offer.expiryHint}
          />
        )}
      </form.Field>
      {offer.quote && (
        <Card>
          <PriceLines {...buildCostTable(offer.quote)} />
        </Card>
      )}
      <Note icon={IconCreditCard}>{offer.paymentNote}</Note>
    </FormScreen>
  );
}
