import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { ColleagueRow, InvitationRow } from "@/components/colleagues/colleague-rows";
import { InviteForm } from "@/components/colleagues/invite-form";
import { ReceivedInvitations } from "@/components/colleagues/received-invitations";
import { Button } from "@/components/ui/button";
import { Card, CardList } from "@/components/ui/card";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { DetailLayout, DetailSection } from "@/components/ui/detail-layout";
import { DetailSkeleton } from "@/components/ui/detail-skeleton";
import { PageHeader } from "@/components/ui/page-header";
import { useAccount } from "@dailies/client/accounts/queries";
import {
  COLLEAGUES_TEXT,
  getLeaveConfirmation,
  isCompanyOwner,
} from "@dailies/client/colleagues/labels";
import { useLeaveCompany } from "@dailies/client/colleagues/mutations";
import { getColleaguesQuery, getOwnInvitationsQuery } from "@dailies/client/colleagues/queries";
import { useClient } from "@dailies/client/context";

export const Route = createFileRoute("/_app/colleagues")({
  staticData: { role: "production" },
  loader: ({ context: { client } }) => {
    void client.queryClient.prefetchQuery(getOwnInvitationsQuery(client));
    return client.queryClient.ensureQueryData(getColleaguesQuery(client));
  },
  pendingComponent: DetailSkeleton,
  component: ColleaguesPage,
});

function ColleaguesPage() {
  const account = useAccount();
  const { data: colleagues } = useSuspenseQuery(getColleaguesQuery(useClient()));
  const leave = useLeaveCompany();
  const isOwner = isCompanyOwner(colleagues, account.id);
  const summary = (
    <DetailSection title="Invite a colleague">
      <Card>
        {isOwner ? <InviteForm /> : <p className="text-muted">{COLLEAGUES_TEXT.ownerOnlyNote}</p>}
      </Card>
    </DetailSection>
  );
  return (
    <div className="mx-auto max-w-5xl">
      <PageHeader title={COLLEAGUES_TEXT.title} eyebrow={account.company?.name}>
        {COLLEAGUES_TEXT.description}
      </PageHeader>
      <ReceivedInvitations />
      <DetailLayout summary={summary}>
        <DetailSection title="People">
          <CardList>
            {colleagues.members.map((colleague) => (
              <ColleagueRow key={colleague.userId} colleague={colleague} canManage={isOwner} />
            ))}
            {colleagues.invitations.map((invitation) => (
              <InvitationRow key={invitation.id} invitation={invitation} canManage={isOwner} />
            ))}
          </CardList>
        </DetailSection>
        <ConfirmDialog
          trigger={
            <Button variant="danger" className="self-start">
              Leave company
            </Button>
          }
          onConfirm={leave.mutateAsync}
          {...getLeaveConfirmation(colleagues, account.id)}
        />
      </DetailLayout>
    </div>
  );
}
