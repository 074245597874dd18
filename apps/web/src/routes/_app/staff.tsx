import { createFileRoute, Outlet } from "@tanstack/react-router";

import { NotFound } from "@/components/shell/not-found";
import { StaffNavigation } from "@/components/staff/staff-navigation";
import { useAccount } from "@dailies/client/accounts/queries";
import { getStaffQueueCountsQuery } from "@dailies/client/staff-queues/queries";

export const Route = createFileRoute("/_app/staff")({
  loader: ({ context: { client } }) => {
    void client.queryClient.prefetchQuery(getStaffQueueCountsQuery(client));
  },
  component: StaffLayout,
});

function StaffLayout() {
  if (!useAccount().isStaff) return <NotFound />;
  return (
    <div className="grid grid-cols-1 gap-x-10 gap-y-6 lg:grid-cols-[12.5rem_minmax(0,1fr)]">
      <StaffNavigation />
      <div>
        <Outlet />
      </div>
    </div>
  );
}
