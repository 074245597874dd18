import { IconCircleCheck, IconCreditCardOff, IconLoader2 } from "@tabler/icons-react";
import { linkOptions } from "@tanstack/react-router";

import { ButtonLink } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import {
  type CheckoutPayment,
  describePayment,
  NEXT_STEP_LABELS,
} from "@dailies/client/payments/results";
import { useNow } from "@dailies/client/time/hooks";

import { Payee } from "./payee";

const ICONS = {
  paid: <IconCircleCheck aria-hidden className="text-free" />,
  processing: <IconLoader2 aria-hidden className="text-primary motion-safe:animate-spin" />,
  unpaid: <IconCreditCardOff aria-hidden className="text-danger" />,
};

export function PaymentResultCard({ payment }: { payment: CheckoutPayment }) {
  const { booking } = payment;
  const { kind, title, description, nextStep } = describePayment(payment, useNow());
  const nextStepLinks = {
    booking: linkOptions({ to: "/bookings/$id", params: { id: booking.id } }),
    retry: linkOptions({ to: "/pencils/$id/pay", params: { id: booking.pencilId } }),
    pencil: linkOptions({ to: "/pencils/$id", params: { id: booking.pencilId } }),
  };
  return (
    <Card className="flex flex-col gap-4">
      <Payee pencil={booking.pencil} />
      <div aria-live="polite" className="border-t pt-4">
        <h2 className="font-display flex items-center gap-2.5 text-2xl [&_svg]:shrink-0">
          {ICONS[kind]}
          {title}
        </h2>
        <p className="text-muted mt-1.5">{description}</p>
      </div>
      {nextStep && (
        <ButtonLink variant="primary" {...nextStepLinks[nextStep]}>
          {NEXT_STEP_LABELS[nextStep]}
        </ButtonLink>
      )}
    </Card>
  );
}
