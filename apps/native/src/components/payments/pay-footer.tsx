import IconCreditCard from "@tabler/icons-react-native/IconCreditCard";
import { View } from "react-native";

import { AlertText } from "@/components/ui/alert-text";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { usePayBooking } from "@/payments/use-pay-booking";
import type { BookingDetail } from "@dailies/api/types.gen";
import { useAddPlace } from "@dailies/client/jobs/mutations";
import { usePaymentConfirmation } from "@dailies/client/payments/confirmation";
import { PAYMENT_LABELS } from "@dailies/client/payments/labels";

export function PayFooter({ booking }: { booking: BookingDetail }) {
  const { payLabel, canPay } = usePaymentConfirmation(booking);
  const { pay, isPending, notice } = usePayBooking(booking);
  const addPlace = useAddPlace(booking.pencil.jobId);
  return (
    <>
      {notice && (
        <View className="rounded-control bg-danger-tint gap-1 px-3.5 py-3">
          <AlertText message={notice.title} className="font-strong" />
          {notice.description ? <Text className="text-sm">{notice.description}</Text> : null}
        </View>
      )}
      {notice?.canAddPlace && (
        <Button
          label={PAYMENT_LABELS.addPlace}
          variant="secondary"
          isPending={addPlace.isPending}
          onPress={() => addPlace.mutate()}
        />
      )}
      <Button
        label={payLabel}
        icon={IconCreditCard}
        disabled={!canPay}
        isPending={isPending}
        onPress={pay}
      />
    </>
  );
}
