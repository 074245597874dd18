import IconBuildingBank from "@tabler/icons-react-native/IconBuildingBank";
import IconClock from "@tabler/icons-react-native/IconClock";
import IconLockOpen from "@tabler/icons-react-native/IconLockOpen";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Note } from "@/components/ui/note";
import { PriceLines } from "@/components/ui/price-lines";
import type { BookingDetail } from "@dailies/api/types.gen";
import { usePaymentConfirmation } from "@dailies/client/payments/confirmation";
import { useItemisedTable } from "@dailies/client/payments/price-lines";

import { Payee } from "./payee";

export function PaymentConfirmation({ booking }: { booking: BookingDetail }) {
  const { payeeNote, contactNote, expiryNote } = usePaymentConfirmation(booking);
  const price = useItemisedTable({ ...booking.pencil, price: booking });
  return (
    <>
      <Payee pencil={booking.pencil} />
      <View className="gap-2.5">
        <Card>
          <PriceLines {...price.table} size="lg" />
        </Card>
        {price.isFoldable && (
          <Button
            label={price.toggleLabel}
            variant="secondary"
            size="small"
            onPress={price.toggleLines}
          />
        )}
      </View>
      <View className="gap-2.5">
        <Note icon={IconBuildingBank}>{payeeNote}</Note>
        <Note icon={IconLockOpen}>{contactNote}</Note>
        <Note icon={IconClock}>{expiryNote}</Note>
      </View>
    </>
  );
}
