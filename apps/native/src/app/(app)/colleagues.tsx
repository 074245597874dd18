import IconLock from "@tabler/icons-react-native/IconLock";
import { useQuery } from "@tanstack/react-query";

import { ColleagueRow, InvitationRow } from "@/components/colleagues/colleague-rows";
import { InviteForm } from "@/components/colleagues/invite-form";
import { ReceivedInvitations } from "@/components/colleagues/received-invitations";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { Note } from "@/components/ui/note";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { SkeletonRows } from "@/components/ui/skeleton";
import type { Colleagues } from "@dailies/api/types.gen";
import { useAccount } from "@dailies/client/accounts/queries";
import {
  COLLEAGUE_LABELS,
  getLeaveConfirmation,
  isCompanyOwner,
} from "@dailies/client/colleagues/labels";
import { useLeaveCompany } from "@dailies/client/colleagues/mutations";
import { getColleaguesQuery } from "@dailies/client/colleagues/queries";
import { useClient } from "@dailies/client/context";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

function ColleagueSections({ colleagues }: { colleagues: Colleagues }) {
  const account = useAccount();
  const leave = useLeaveCompany();
  const isOwner = isCompanyOwner(colleagues, account.id);
  return (
    <>
      {isOwner ? <InviteForm /> : <Note icon={IconLock}>{COLLEAGUE_LABELS.ownerOnlyNote}</Note>}
      <Section title={COLLEAGUE_LABELS.people}>
        {colleagues.members.map((colleague) => (
          <ColleagueRow key={colleague.userId} colleague={colleague} canManage={isOwner} />
        ))}
        {colleagues.invitations.map((invitation) => (
          <InvitationRow key={invitation.id} invitation={invitation} canManage={isOwner} />
        ))}
      </Section>
      <ConfirmButton
        label={COLLEAGUE_LABELS.leave}
        variant="danger"
        confirmation={getLeaveConfirmation(colleagues, account.id)}
        isPending={leave.isPending}
        onConfirm={leave.mutate}
      />
    </>
  );
}

export default function ColleaguesScreen() {
  const query = useQuery(getColleaguesQuery(useClient()));
  return (
    <Screen
      eyebrow={useAccount().company?.name}
      title={SCREEN_TITLES.colleagues}
      subtitle={COLLEAGUE_LABELS.description}
    >
      <ReceivedInvitations />
      <QueryBoundary query={query} skeleton={<SkeletonRows hasAvatar />}>
        {(colleagues) => <ColleagueSections colleagues={colleagues} />}
      </QueryBoundary>
    </Screen>
  );
}
