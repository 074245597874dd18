import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { CallSheetRow } from "@/components/call-sheets/call-sheet-row";
import { ShootLink } from "@/components/shoots/shoot-link";
import { CardList } from "@/components/ui/card";
import { PageHeader } from "@/components/ui/page-header";
import { ListSkeleton, PageHeaderSkeleton } from "@/components/ui/skeleton";
import {
  CALL_SHEET_LABELS,
  CALL_SHEET_TEXT,
  describeCallSheetDay,
  getCallSheetDayTag,
} from "@dailies/client/call-sheets/labels";
import { getCallSheetDaysQuery } from "@dailies/client/call-sheets/queries";
import { useClient } from "@dailies/client/context";
import { formatLongDay } from "@dailies/rules/date-format";

export const Route = createFileRoute("/_app/shoots/$id/call-sheets/")({
  staticData: { role: "production" },
  loader: ({ context: { client }, params }) =>
    client.queryClient.ensureQueryData(getCallSheetDaysQuery(client, params.id)),
  pendingComponent: () => (
    <div className="mx-auto max-w-3xl">
      <PageHeaderSkeleton />
      <ListSkeleton hasAvatar={false} />
    </div>
  ),
  component: CallSheetDaysPage,
});

function CallSheetDaysPage() {
  const { id } = Route.useParams();
  const { shootName, days } = useSuspenseQuery(getCallSheetDaysQuery(useClient(), id)).data;
  return (
    <div className="mx-auto max-w-3xl">
      <PageHeader
        title={CALL_SHEET_LABELS.callSheets}
        eyebrow={<ShootLink id={id} name={shootName} />}
      >
        {CALL_SHEET_TEXT.daysDescription}
      </PageHeader>
      <CardList>
        {days.map((day) => (
          <CallSheetRow
            key={day.date}
            to="/shoots/$id/call-sheets/$date"
            params={{ id, date: day.date }}
            heading={formatLongDay(day.date)}
            description={describeCallSheetDay(day)}
            tag={getCallSheetDayTag(day)}
          />
        ))}
      </CardList>
    </div>
  );
}
