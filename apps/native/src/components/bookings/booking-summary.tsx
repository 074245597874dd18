import { router } from "expo-router";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { PriceLines } from "@/components/ui/price-lines";
import { StatusTag } from "@/components/ui/status-tag";
import { Text } from "@/components/ui/text";
import type { Booking } from "@dailies/api/types.gen";
import { useBookingPriceTable } from "@dailies/client/bookings/price";
import { useBookingSummary } from "@dailies/client/bookings/summary";
import { getBookingTag } from "@dailies/client/bookings/tag";
import { PENCIL_LABELS } from "@dailies/client/pencils/labels";
import { useToday } from "@dailies/client/time/hooks";

export function BookingSummary({ booking }: { booking: Booking }) {
  const { title, description } = useBookingSummary(booking);
  const tag = getBookingTag(booking, useToday());
  const priceTable = useBookingPriceTable(booking);
  return (
    <Card className="gap-2">
      <StatusTag tone={tag.tone} label={tag.label} />
      <Text variant="heading" role="heading" className="text-xl">
        {title}
      </Text>
      <Text variant="caption">{description}</Text>
      {booking.paidAt === null ? (
        <Button
          label={PENCIL_LABELS.view}
          role="link"
          variant="secondary"
          size="small"
          onPress={() => router.navigate(`/pencils/${booking.pencilId}`)}
        />
      ) : (
        <View className="border-line mt-1 border-t pt-2.5">
          <PriceLines {...priceTable} groups={[]} />
        </View>
      )}
    </Card>
  );
}
