import { IconFileText, IconUsers } from "@tabler/icons-react";
import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { CallSheetForm } from "@/components/call-sheets/call-sheet-form";
import { ButtonLink } from "@/components/ui/button";
import { DetailSkeleton } from "@/components/ui/detail-skeleton";
import { EmptyState } from "@/components/ui/empty-state";
import { PageHeader } from "@/components/ui/page-header";
import {
  CALL_SHEET_LABELS,
  describeSending,
  formatCallSheetEyebrow,
  NOBODY_BOOKED,
} from "@dailies/client/call-sheets/labels";
import { getCallSheetQuery } from "@dailies/client/call-sheets/queries";
import { useClient } from "@dailies/client/context";
import { useNow } from "@dailies/client/time/hooks";
import { formatLongDay } from "@dailies/rules/date-format";

export const Route = createFileRoute("/_app/shoots/$id/call-sheets/$date")({
  staticData: { role: "production" },
  loader: ({ context: { client }, params }) =>
    client.queryClient.ensureQueryData(getCallSheetQuery(client, params)),
  pendingComponent: DetailSkeleton,
  component: CallSheetPage,
});

function CallSheetPage() {
  const { id, date } = Route.useParams();
  const { data: sheet } = useSuspenseQuery(getCallSheetQuery(useClient(), { id, date }));
  const actions = (
    <>
      <ButtonLink to="/shoots/$id/call-sheets" params={{ id }} activeOptions={{ exact: true }}>
        All days
      </ButtonLink>
      {sheet.sent && (
        <ButtonLink to="/call-sheets/$id/pdf" params={{ id: sheet.sent.id }} icon={IconFileText}>
          {CALL_SHEET_LABELS.viewPdf}
        </ButtonLink>
      )}
    </>
  );
  return (
    <>
      <PageHeader
        title={formatLongDay(date)}
        eyebrow={formatCallSheetEyebrow(sheet.shootName)}
        actions={actions}
      >
        {describeSending(sheet, useNow())}
      </PageHeader>
      {sheet.calls.length > 0 ? (
        <CallSheetForm sheet={sheet} />
      ) : (
        <EmptyState
          icon={IconUsers}
          action={
            <ButtonLink
              to="/shoots/$id"
              params={{ id }}
              activeOptions={{ exact: true }}
              variant="primary"
            >
              {CALL_SHEET_LABELS.bookCrew}
            </ButtonLink>
          }
          {...NOBODY_BOOKED}
        />
      )}
    </>
  );
}
