import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import IconCreditCardOff from "@tabler/icons-react-native/IconCreditCardOff";
import { router } from "expo-router";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import {
  type CheckoutPayment,
  describePayment,
  NEXT_STEP_LABELS,
} from "@dailies/client/payments/results";
import { useNow } from "@dailies/client/time/hooks";

import { Payee } from "./payee";

const ICONS = {
  paid: <Icon icon={IconCircleCheck} color="free" size={24} />,
  processing: <Spinner aria-hidden color="primary" />,
  unpaid: <Icon icon={IconCreditCardOff} color="danger" size={24} />,
};

export function PaymentResultCard({ payment }: { payment: CheckoutPayment }) {
  const { booking } = payment;
  const { kind, title, description, nextStep } = describePayment(payment, useNow());
  const nextStepHandlers = {
    booking: () => router.navigate(`/bookings/${booking.id}`),
    retry: () => router.dismissTo(`/pencils/${booking.pencilId}/pay`),
    pencil: () => router.dismissTo(`/pencils/${booking.pencilId}`),
  };
  return (
    <Card>
      <Payee pencil={booking.pencil} />
      <View className="border-line flex-row items-center gap-2.5 border-t pt-3">
        {ICONS[kind]}
        <Text variant="heading" role="heading" className="flex-1">
          {title}
        </Text>
      </View>
      <Text variant="muted">{description}</Text>
      {nextStep && (
        <Button
          label={NEXT_STEP_LABELS[nextStep]}
          role="link"
          onPress={nextStepHandlers[nextStep]}
        />
      )}
    </Card>
  );
}
