import IconCreditCard from "@tabler/icons-react-native/IconCreditCard";
import IconPencilOff from "@tabler/icons-react-native/IconPencilOff";
import { router } from "expo-router";
import { View } from "react-native";

import { AlertText } from "@/components/ui/alert-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Checkbox } from "@/components/ui/checkbox";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { ListScreen } from "@/components/ui/list-screen";
import { Note } from "@/components/ui/note";
import { PriceLines } from "@/components/ui/price-lines";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { usePayBookings } from "@/payments/use-pay-bookings";
import type { BookingDetail, Shoot } from "@dailies/api/types.gen";
import { toLoadedList } from "@dailies/client/paging";
import { PAYMENT_TITLE } from "@dailies/client/payments/labels";
import { SHOOT_LABELS } from "@dailies/client/shoots/labels";
import {
  describePaymentChoice,
  type HoldOption,
  NO_HOLDS,
  SHOOT_PAYMENT_NOTE,
  useShootPayment,
} from "@dailies/client/shoots/payment";

function HoldRow({ option }: { option: HoldOption }) {
  const { id, crew } = option.pencil;
  if (option.problem) {
    return (
      <ListRow
        title={crew.displayName}
        subtitle={option.caption}
        onPress={() => router.navigate(`/pencils/${id}/pay`)}
      >
        <Text className="text-danger text-sm">{option.problem}</Text>
      </ListRow>
    );
  }
  return (
    <ListRow
      title={`${crew.displayName} · ${option.total}`}
      subtitle={option.caption}
      trailing={
        <Checkbox
          isLabelHidden
          label={option.label}
          value={option.isSelected}
          onChange={option.setSelected}
        />
      }
    >
      <Text variant="caption">{option.priceDetail}</Text>
    </ListRow>
  );
}

export function ShootPayment({ shoot, bookings }: { shoot: Shoot; bookings: BookingDetail[] }) {
  const { groups, table, checkoutInput, getNotice, payLabel, canPay } = useShootPayment(
    shoot,
    bookings,
  );
  const pay = usePayBookings(checkoutInput);
  const notice = getNotice(pay.error);

  if (groups.length === 0) {
    const action = (
      <Button
        label={SHOOT_LABELS.back}
        role="link"
        variant="secondary"
        size="small"
        onPress={() => router.dismissTo(`/shoots/${shoot.id}`)}
      />
    );
    return (
      <Screen eyebrow={shoot.name} title={PAYMENT_TITLE}>
        <EmptyState icon={IconPencilOff} action={action} {...NO_HOLDS} />
      </Screen>
    );
  }
  const footer = (
    <>
      {notice ? <AlertText message={notice} /> : null}
      <Button
        label={payLabel}
        icon={IconCreditCard}
        disabled={!canPay}
        isPending={pay.isPending}
        onPress={() => pay.mutate()}
      />
    </>
  );
  return (
    <ListScreen
      eyebrow={shoot.name}
      title={PAYMENT_TITLE}
      subtitle={describePaymentChoice(shoot)}
      footer={footer}
      list={toLoadedList(groups)}
      getKey={({ jobId }) => jobId}
      renderItem={({ title, options }) => (
        <View className="pb-2.5">
          <Section title={title}>
            {options.map((option) => (
              <HoldRow key={option.pencil.id} option={option} />
            ))}
          </Section>
        </View>
      )}
      listFooter={
        <View className="gap-5">
          <Card>
            <PriceLines {...table} size="lg" />
          </Card>
          <Note icon={IconCreditCard}>{SHOOT_PAYMENT_NOTE}</Note>
        </View>
      }
    />
  );
}
