import { Link } from "@tanstack/react-router";

import { Avatar } from "@/components/ui/avatar";
import { ButtonLink } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { PageHeader } from "@/components/ui/page-header";
import { StatusTag } from "@/components/ui/status-tag";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { PAYMENT_LABELS } from "@dailies/client/payments/labels";
import { PAYMENT_RESULT_TONES, type ShootCheckoutSummary } from "@dailies/client/shoots/checkout";
import { SHOOT_LABELS } from "@dailies/client/shoots/labels";
import { getGradeName } from "@dailies/rules/roles";

function PaymentItem({ booking, result, path }: ShootCheckoutSummary["rows"][number]) {
  const { crew, job } = booking.pencil;

  return (
    <li>
      <Link to={path} className="hover:bg-raised/50 flex flex-wrap items-center gap-3 px-4 py-2.5">
        <Avatar id={crew.userId} name={crew.displayName} photoUrl={crew.photoUrl} size="sm" />
        <div className="min-w-0 grow basis-36">
          <p className="font-semibold">{crew.displayName}</p>
          <p className="text-muted text-[0.8125rem]">
            {getGradeName(job.grade)} · {result.description}
          </p>
        </div>
        <StatusTag tone={PAYMENT_RESULT_TONES[result.kind]}>{result.title}</StatusTag>
      </Link>
    </li>
  );
}

export function ShootCheckout({ summary }: { summary: ShootCheckoutSummary }) {
  const params = { id: summary.shootId };
  const actions = (
    <>
      <ButtonLink
        to="/shoots/$id"
        params={params}
        variant={summary.canRetry ? "secondary" : "primary"}
      >
        {SHOOT_LABELS.back}
      </ButtonLink>
      {summary.canRetry && (
        <ButtonLink to="/shoots/$id/pay" params={params} variant="primary">
          {COMMON_LABELS.tryAgain}
        </ButtonLink>
      )}
    </>
  );
  return (
    <div className="mx-auto max-w-2xl">
      <PageHeader title={summary.title} eyebrow={PAYMENT_LABELS.payment} actions={actions}>
        <output>{summary.description}</output>
      </PageHeader>
      <CardList aria-label="Payments">
        {summary.rows.map((row) => (
          <PaymentItem key={row.booking.id} {...row} />
        ))}
      </CardList>
    </div>
  );
}
