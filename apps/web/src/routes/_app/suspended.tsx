import { createFileRoute } from "@tanstack/react-router";

import { InvoiceList } from "@/components/invoices/invoice-list";
import { ButtonLink } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { PageHeader } from "@/components/ui/page-header";
import { useAccount } from "@dailies/client/accounts/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import { SUSPENSION_LABELS } from "@dailies/client/suspensions/labels";
import { useSuspensionNotice } from "@dailies/client/suspensions/notice";

export const Route = createFileRoute("/_app/suspended")({ component: SuspendedPage });

function SuspendedPage() {
  const { isSetupComplete } = useAccount();
  const { reason, effects, appeal } = useSuspensionNotice();
  return (
    <div className="mx-auto max-w-3xl">
      <PageHeader title={SUSPENSION_LABELS.title} />
      <Card className="flex flex-col gap-3.5">
        {reason && <Notice tone="danger">{reason}</Notice>}
        <p>{effects}</p>
        {appeal && <p className="text-muted">{appeal}</p>}
        <div className="flex flex-wrap gap-2">
          {isSetupComplete && (
            <ButtonLink to="/bookings" variant="primary">
              Your bookings
            </ButtonLink>
          )}
          <ButtonLink to="/settings">{SCREEN_TITLES.settings}</ButtonLink>
        </div>
      </Card>
      {isSetupComplete && (
        <>
          <h2 className="font-display mt-8 mb-3 text-xl">{SUSPENSION_LABELS.invoices}</h2>
          <InvoiceList />
        </>
      )}
    </div>
  );
}
