import { IconFileText } from "@tabler/icons-react";
import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { ContactDetails } from "@/components/bookings/contact-details";
import { CallStatusTag } from "@/components/call-sheets/call-status-tag";
import { Button, ButtonLink } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DetailLayout, DetailSection } from "@/components/ui/detail-layout";
import { DetailSkeleton } from "@/components/ui/detail-skeleton";
import { PageHeader } from "@/components/ui/page-header";
import type { CrewCallSheet } from "@dailies/api/types.gen";
import { BOOKING_LABELS } from "@dailies/client/bookings/labels";
import {
  CALL_SHEET_FIELDS,
  CALL_SHEET_LABELS,
  describeCallConfirmation,
  formatCallRole,
  formatCallSheetEyebrow,
  getContactTitle,
} from "@dailies/client/call-sheets/labels";
import { useConfirmCallSheet } from "@dailies/client/call-sheets/mutations";
import { getCrewCallSheetQuery } from "@dailies/client/call-sheets/queries";
import { useClient } from "@dailies/client/context";
import { useIsOnline } from "@dailies/client/http/use-is-online";
import { useNow } from "@dailies/client/time/hooks";
import { formatLongDay } from "@dailies/rules/date-format";

export const Route = createFileRoute("/_app/call-sheets/$id/")({
  staticData: { role: "crew" },
  loader: ({ context: { client }, params }) =>
    client.queryClient.ensureQueryData(getCrewCallSheetQuery(client, params.id)),
  pendingComponent: () => (
    <div className="mx-auto max-w-5xl">
      <DetailSkeleton />
    </div>
  ),
  component: CrewCallSheetPage,
});

function CallSummary({ sheet }: { sheet: CrewCallSheet }) {
  const confirmation = useConfirmCallSheet(sheet);
  const isOnline = useIsOnline();
  return (
    <DetailSection title={CALL_SHEET_LABELS.ownCall}>
      <Card className="flex flex-col gap-3.5">
        <div className="flex items-center justify-between gap-3">
          <p className="font-display text-5xl tabular-nums">{sheet.callTime}</p>
          <CallStatusTag status={sheet.status} />
        </div>
        <output className="text-muted">{describeCallConfirmation(sheet, useNow())}</output>
        {sheet.status !== "confirmed" && (
          <Button
            variant="primary"
            size="lg"
            disabled={!isOnline}
            isPending={confirmation.isPending}
            onClick={() => confirmation.mutate()}
          >
            {CALL_SHEET_LABELS.confirm}
          </Button>
        )}
      </Card>
    </DetailSection>
  );
}

function CrewCallSheetPage() {
  const { id } = Route.useParams();
  const { data: sheet } = useSuspenseQuery(getCrewCallSheetQuery(useClient(), id));
  const actions = (
    <>
      <ButtonLink to="/bookings/$id" params={{ id: sheet.bookingId }}>
        {BOOKING_LABELS.view}
      </ButtonLink>
      <ButtonLink to="/call-sheets/$id/pdf" params={{ id }} icon={IconFileText}>
        {CALL_SHEET_LABELS.viewPdf}
      </ButtonLink>
    </>
  );
  return (
    <div className="mx-auto max-w-5xl">
      <PageHeader
        title={formatLongDay(sheet.date)}
        eyebrow={formatCallSheetEyebrow(sheet.companyName)}
        actions={actions}
      >
        {formatCallRole(sheet)}
      </PageHeader>
      <DetailLayout summary={<CallSummary sheet={sheet} />}>
        <DetailSection title={CALL_SHEET_FIELDS.address.label}>
          <Card className="text-base font-semibold whitespace-pre-line">{sheet.address}</Card>
        </DetailSection>
        {sheet.contact && (
          <DetailSection title={getContactTitle(sheet.contact.name)}>
            <ContactDetails contact={sheet.contact} />
          </DetailSection>
        )}
        {sheet.notes && (
          <DetailSection title={CALL_SHEET_FIELDS.notes.label}>
            <Card className="whitespace-pre-line">{sheet.notes}</Card>
          </DetailSection>
        )}
      </DetailLayout>
    </div>
  );
}
