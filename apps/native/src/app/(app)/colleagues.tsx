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
import type { Colleagues } from "@dailies/api/types.gen";
import { useAccount } from "@dailies/client/accounts/queries";
import {
  COLLEAGUES_TEXT,
  getLeaveConfirmation,
  isCompanyOwner,
} from "@dailies/client/colleagues/labels";
import { useLeaveCompany } from "@dailies/client/colleagues/mutations";
import { getColleaguesQuery } from "@dailies/client/colleagues/queries";
import { useClient } from "@dailies/client/context";

function ColleagueSections({ colleagues }: { colleagues: Colleagues }) {
  const account = useAccount();
  const leave = useLeaveCompany();
  const isOwner = isCompanyOwner(colleagues, account.id);
  return (
    <>
      <Section title="People">
        {colleagues.members.map((colleague) => (
          <ColleagueRow key={colleague.userId} colleague={colleague} canManage={isOwner} />
        ))}
        {colleagues.invitations.map((invitation) => (
          <InvitationRow key={invitation.id} invitation={invitation} canManage={isOwner} />
        ))}
      </Section>
      {isOwner ? <InviteForm /> : <Note icon={IconLock}>{COLLEAGUES_TEXT.ownerOnlyNote}</Note>}
      <ConfirmButton
        label="Leave company"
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
      title={COLLEAGUES_TEXT.title}
      subtitle={COLLEAGUES_TEXT.description}
    >
      <ReceivedInvitations />
      <QueryBoundary query={query}>
        {(colleagues) => <ColleagueSections colleagues={colleagues} />}
      </QueryBoundary>
    </Screen>
  );
}
