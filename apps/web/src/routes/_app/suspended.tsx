import { createFileRoute } from "@tanstack/react-router";

import { InvoiceList } from "@/components/invoices/invoice-list";
import { ButtonLink } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { PageHeader } from "@/components/ui/page-header";
import { useAccount } from "@dailies/client/accounts/queries";
import { SUSPENSION_TITLE, useSuspensionNotice } from "@dailies/client/suspensions/notice";

export const Route = createFileRoute("/_app/suspended")({ component: SuspendedPage });

function SuspendedPage() {
  const { isSetupComplete } = useAccount();
  const { reason, effects, appeal } = useSuspensionNotice();
  return (
    <div className="mx-auto max-w-3xl">
      <PageHeader title={SUSPENSION_TITLE} />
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
          <ButtonLink to="/settings">Settings</ButtonLink>
        </div>
      </Card>
      {isSetupComplete && (
        <>
          <h2 className="font-display mt-8 mb-3 text-xl">Your invoices</h2>
          <InvoiceList />
        </>
      )}
    </div>
  );
}
