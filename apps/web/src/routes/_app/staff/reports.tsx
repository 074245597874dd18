import { IconFlag } from "@tabler/icons-react";
import { createFileRoute } from "@tanstack/react-router";

import { ReportCard } from "@/components/reports/report-card";
import { EmptyState } from "@/components/ui/empty-state";
import { PageHeader } from "@/components/ui/page-header";
import { PagedList } from "@/components/ui/paged-list";
import { CardSkeleton } from "@/components/ui/skeleton";
import { Tabs } from "@/components/ui/tabs";
import { useClient } from "@dailies/client/context";
import { usePagedList } from "@dailies/client/paging";
import { getReportsQuery } from "@dailies/client/reports/queries";
import { useNow } from "@dailies/client/time/hooks";
import { REPORT_STATUS_LABELS, REPORT_STATUSES, type ReportStatus } from "@dailies/rules/reports";

export const Route = createFileRoute("/_app/staff/reports")({
  validateSearch: (search): { status?: ReportStatus } => ({
    status: REPORT_STATUSES.find((status) => status === search.status),
  }),
  loaderDeps: ({ search: { status = "open" } }) => ({ status }),
  loader: ({ context: { client }, deps }) => {
    void client.queryClient.prefetchInfiniteQuery(getReportsQuery(client, deps.status));
  },
  component: ReportsPage,
});

function ReportsPage() {
  const { status } = Route.useLoaderDeps();
  const navigate = Route.useNavigate();
  const list = usePagedList(getReportsQuery(useClient(), status));
  const now = useNow();
  return (
    <>
      <PageHeader title="Reports">
        Each report keeps a copy of the content, even if it has since changed.
      </PageHeader>
      <Tabs
        aria-label="Report lists"
        tabs={REPORT_STATUSES.map((value) => ({ value, label: REPORT_STATUS_LABELS[value] }))}
        value={status}
        onValueChange={(nextStatus) => navigate({ search: { status: nextStatus }, replace: true })}
      >
        <PagedList
          list={list}
          skeleton={
            <div aria-busy className="space-y-3">
              <CardSkeleton className="h-60" />
              <CardSkeleton className="h-60" />
            </div>
          }
          empty={
            <EmptyState
              icon={IconFlag}
              title={`No ${status} reports`}
              description="Reports of people, jobs, messages and reviews arrive under Open."
            />
          }
        >
          {(reports) =>
            reports.map((report) => <ReportCard key={report.id} report={report} now={now} />)
          }
        </PagedList>
      </Tabs>
    </>
  );
}
