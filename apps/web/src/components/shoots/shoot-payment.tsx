import { IconAlertTriangle, IconCreditCard, IconPencilOff } from "@tabler/icons-react";
import { Link } from "@tanstack/react-router";

import { usePayBookings } from "@/components/payments/use-pay-bookings";
import { Avatar } from "@/components/ui/avatar";
import { Button, ButtonLink } from "@/components/ui/button";
import { Card, CardList } from "@/components/ui/card";
import { Checkbox } from "@/components/ui/checkbox";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { PriceLines } from "@/components/ui/price-lines";
import { cn } from "@/lib/cn";
import type { BookingDetail, Shoot } from "@dailies/api/types.gen";
import { SHOOT_LABELS } from "@dailies/client/shoots/labels";
import {
  type HoldOption,
  NO_HOLDS,
  SHOOT_PAYMENT_NOTE,
  useShootPayment,
} from "@dailies/client/shoots/payment";

function HoldRow({ option }: { option: HoldOption }) {
  const { id, crew } = option.pencil;
  return (
    <div className="flex flex-wrap items-center gap-x-3 gap-y-2 py-1.5">
      <Checkbox
        isLabelHidden
        label={option.label}
        checked={option.isSelected}
        disabled={option.problem !== undefined}
        onCheckedChange={(isChecked) => option.setSelected(isChecked)}
      />
      <Avatar id={crew.userId} name={crew.displayName} photoUrl={crew.photoUrl} size="sm" />
      <div className="min-w-0 grow basis-40">
        <p className="font-semibold">{crew.displayName}</p>
        <p className="text-muted text-xs">{option.caption}</p>
        {option.problem && (
          <Link
            to="/pencils/$id/pay"
            params={{ id }}
            className="text-danger inline-block py-1 text-xs underline underline-offset-4"
          >
            {option.problem}
          </Link>
        )}
      </div>
      <div className="ml-auto text-right">
        <p className={cn("tabular-nums", option.isSelected ? "font-semibold" : "text-muted")}>
          {option.total}
        </p>
        <p className="text-muted text-xs">{option.priceDetail}</p>
      </div>
    </div>
  );
}

export function ShootPayment({ shoot, bookings }: { shoot: Shoot; bookings: BookingDetail[] }) {
  const payment = useShootPayment(shoot, bookings);
  const pay = usePayBookings(payment.checkoutInput);
  const notice = payment.getNotice(pay.error);

  if (payment.groups.length === 0) {
    const action = (
      <ButtonLink to="/shoots/$id" params={{ id: shoot.id }}>
        {SHOOT_LABELS.back}
      </ButtonLink>
    );
    return <EmptyState icon={IconPencilOff} action={action} {...NO_HOLDS} />;
  }
  return (
    <div className="flex flex-col gap-x-6 gap-y-4 lg:grid lg:grid-cols-[minmax(0,1fr)_22rem] lg:items-start">
      <CardList aria-label="Holds">
        {payment.groups.map(({ jobId, title, options }) => (
          <li key={jobId} className="gap-4 px-4.5 py-1.5 sm:flex">
            <h2 className="eyebrow text-muted flex shrink-0 items-center max-sm:pt-2 sm:h-12 sm:w-36">
              {title}
            </h2>
            <div className="min-w-0 flex-1">
              {options.map((option) => (
                <HoldRow key={option.pencil.id} option={option} />
              ))}
            </div>
          </li>
        ))}
      </CardList>
      <div className="flex flex-col gap-4 max-lg:contents lg:sticky lg:top-19">
        <Card className="flex flex-col gap-4">
          <PriceLines {...payment.table} size="lg" />
          <p className="text-muted text-[0.8125rem]">{SHOOT_PAYMENT_NOTE}</p>
        </Card>
        <div className="rounded-control bg-background bottom-20 flex flex-col gap-3 max-lg:sticky md:bottom-4">
          {notice && (
            <Notice tone="danger" icon={IconAlertTriangle}>
              {notice}
            </Notice>
          )}
          <Button
            variant="primary"
            size="lg"
            icon={IconCreditCard}
            disabled={!payment.canPay}
            isPending={pay.isPending}
            onClick={() => pay.mutate()}
          >
            {payment.payLabel}
          </Button>
        </div>
      </div>
    </div>
  );
}
