import { createFileRoute } from "@tanstack/react-router";

import { AuditList } from "@/components/audit/audit-list";
import { PageHeader } from "@/components/ui/page-header";
import { getAuditQuery } from "@dailies/client/audit/queries";

export const Route = createFileRoute("/_app/staff/audit")({
  loader: ({ context: { client } }) => {
    void client.queryClient.prefetchInfiniteQuery(getAuditQuery(client));
  },
  component: AuditPage,
});

function AuditPage() {
  return (
    <>
      <PageHeader title="Audit log">Every staff action, with who did it and when.</PageHeader>
      <AuditList />
    </>
  );
}
