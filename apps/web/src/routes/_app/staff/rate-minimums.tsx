import { IconCurrencyPound } from "@tabler/icons-react";
import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { AddMinimumDialog } from "@/components/rate-minimums/add-minimum-dialog";
import { ImportDialog } from "@/components/rate-minimums/import-dialog";
import { MinimumRow } from "@/components/rate-minimums/minimum-row";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { PageHeader } from "@/components/ui/page-header";
import { useClient } from "@dailies/client/context";
import { getRateScheduleQuery } from "@dailies/client/rate-minimums/queries";
import { getMinimumKey, groupByDepartment } from "@dailies/client/rate-minimums/schedule";

export const Route = createFileRoute("/_app/staff/rate-minimums")({
  loader: ({ context: { client } }) =>
    client.queryClient.ensureQueryData(getRateScheduleQuery(client)),
  component: RateMinimumsPage,
});

function RateMinimumsPage() {
  const schedule = useSuspenseQuery(getRateScheduleQuery(useClient())).data.items;
  return (
    <>
      <PageHeader
        title="Rate minimums"
        actions={
          <>
            <AddMinimumDialog />
            <ImportDialog schedule={schedule} />
          </>
        }
      >
        New rates are checked against these. Existing pencils and bookings stand.
      </PageHeader>
      {schedule.length === 0 && (
        <EmptyState
          icon={IconCurrencyPound}
          title="No minimums yet"
          description="Import a rate card, or add a minimum for one role."
        />
      )}
      {groupByDepartment(schedule).map(({ name, minimums }) => (
        <section key={name} className="mb-6">
          <h2 className="eyebrow text-muted mb-2.5">{name}</h2>
          <CardList>
            {minimums.map((minimum) => (
              <MinimumRow key={getMinimumKey(minimum)} minimum={minimum} />
            ))}
          </CardList>
        </section>
      ))}
    </>
  );
}
