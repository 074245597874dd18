import { router } from "expo-router";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { LinkRow } from "@/components/ui/link-row";
import { Screen } from "@/components/ui/screen";
import { StatusTag } from "@/components/ui/status-tag";
import { PAYMENT_RESULT_TONES, type ShootCheckoutSummary } from "@dailies/client/shoots/payment";

export function ShootCheckout({ summary }: { summary: ShootCheckoutSummary }) {
  const { shootId, title, description, rows, canRetry } = summary;
  const footer = (
    <>
      {canRetry && (
        <Button
          label="Try again"
          role="link"
          onPress={() => router.dismissTo(`/shoots/${shootId}/pay`)}
        />
      )}
      <Button
        label="Back to shoot"
        role="link"
        variant={canRetry ? "secondary" : "primary"}
        onPress={() => router.dismissTo(`/shoots/${shootId}`)}
      />
    </>
  );
  return (
    <Screen eyebrow="Payment" title={title} subtitle={description} footer={footer}>
      <View className="gap-2.5">
        {rows.map(({ booking, result }) => (
          <LinkRow
            key={booking.id}
            href={
              result.nextStep === "booking"
                ? `/bookings/${booking.id}`
                : `/pencils/${booking.pencilId}`
            }
            title={booking.pencil.crew.displayName}
            subtitle={result.description}
          >
            <View className="mt-1 flex-row">
              <StatusTag label={result.title} tone={PAYMENT_RESULT_TONES[result.kind]} />
            </View>
          </LinkRow>
        ))}
      </View>
    </Screen>
  );
}
