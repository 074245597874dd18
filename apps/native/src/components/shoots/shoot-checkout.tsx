import { router } from "expo-router";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { LinkRow } from "@/components/ui/link-row";
import { ListScreen } from "@/components/ui/list-screen";
import { StatusTag } from "@/components/ui/status-tag";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { toLoadedList } from "@dailies/client/paging";
import { PAYMENT_LABELS } from "@dailies/client/payments/labels";
import { PAYMENT_RESULT_TONES, type ShootCheckoutSummary } from "@dailies/client/shoots/checkout";
import { SHOOT_LABELS } from "@dailies/client/shoots/labels";

export function ShootCheckout({ summary }: { summary: ShootCheckoutSummary }) {
  const { shootId, title, description, rows, canRetry } = summary;
  const footer = (
    <>
      {canRetry && (
        <Button
          label={COMMON_LABELS.tryAgain}
          role="link"
          onPress={() => router.dismissTo(`/shoots/${shootId}/pay`)}
        />
      )}
      <Button
        label={SHOOT_LABELS.back}
        role="link"
        variant={canRetry ? "secondary" : "primary"}
        onPress={() => router.dismissTo(`/shoots/${shootId}`)}
      />
    </>
  );
  return (
    <ListScreen
      eyebrow={PAYMENT_LABELS.payment}
      title={title}
      subtitle={description}
      footer={footer}
      list={toLoadedList(rows)}
      getKey={({ booking }) => booking.id}
      renderItem={({ booking, result, path }) => (
        <LinkRow href={path} title={booking.pencil.crew.displayName} subtitle={result.description}>
          <View className="mt-1 flex-row">
            <StatusTag label={result.title} tone={PAYMENT_RESULT_TONES[result.kind]} />
          </View>
        </LinkRow>
      )}
    />
  );
}
