import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { ColleagueRow, InvitationRow } from "@/components/colleagues/colleague-rows";
import { ColleaguesSkeleton } from "@/components/colleagues/colleagues-skeleton";
import { InviteForm } from "@/components/colleagues/invite-form";
import { ReceivedInvitations } from "@/components/colleagues/received-invitations";
import { Button } from "@/components/ui/button";
import { Card, CardList } from "@/components/ui/card";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { DetailLayout, DetailSection } from "@/components/ui/detail-layout";
import { PageHeader } from "@/components/ui/page-header";
import { useAccount } from "@dailies/client/accounts/queries";
import {
  COLLEAGUE_LABELS,
  getLeaveConfirmation,
  isCompanyOwner,
} from "@dailies/client/colleagues/labels";
import { useLeaveCompany } from "@dailies/client/colleagues/mutations";
import { getColleaguesQuery, getOwnInvitationsQuery } from "@dailies/client/colleagues/queries";
import { useClient } from "@dailies/client/context";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export const Route = createFileRoute("/_app/colleagues")({
  staticData: { role: "production" },
  loader: ({ context: { client } }) => {
    void client.queryClient.prefetchQuery(getOwnInvitationsQuery(client));
    return client.queryClient.ensureQueryData(getColleaguesQuery(client));
  },
  pendingComponent: ColleaguesSkeleton,
  component: ColleaguesPage,
});

function ColleaguesPage() {
  const account = useAccount();
  const { data: colleagues } = useSuspenseQuery(getColleaguesQuery(useClient()));
  const leave = useLeaveCompany();
  const isOwner = isCompanyOwner(colleagues, account.id);
  const summary = (
    <DetailSection title={COLLEAGUE_LABELS.inviteTitle}>
      <Card>
        {isOwner ? <InviteForm /> : <p className="text-muted">{COLLEAGUE_LABELS.ownerOnlyNote}</p>}
      </Card>
    </DetailSection>
  );
  return (
    <div className="mx-auto max-w-5xl">
      <PageHeader title={SCREEN_TITLES.colleagues} eyebrow={account.company?.name}>
        {COLLEAGUE_LABELS.description}
      </PageHeader>
      <ReceivedInvitations />
      <DetailLayout summary={summary}>
        <DetailSection title={COLLEAGUE_LABELS.people}>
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
              {COLLEAGUE_LABELS.leave}
            </Button>
          }
          onConfirm={leave.mutateAsync}
          {...getLeaveConfirmation(colleagues, account.id)}
        />
      </DetailLayout>
    </div>
  );
}
