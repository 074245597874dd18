import { createFileRoute } from "@tanstack/react-router";

import { ReceivedInvitations } from "@/components/colleagues/received-invitations";
import { NarrowPageSkeleton } from "@/components/shell/narrow-page-skeleton";
import { Button } from "@/components/ui/button";
import { PageHeader } from "@/components/ui/page-header";
import { RadioGroup } from "@/components/ui/radio-group";
import { ACCOUNT_LABELS, ROLE_OPTIONS } from "@dailies/client/accounts/labels";
import { useRoleChoice } from "@dailies/client/accounts/role-choice";
import { getOwnInvitationsQuery } from "@dailies/client/colleagues/queries";
import { COMMON_LABELS } from "@dailies/client/common-labels";

export const Route = createFileRoute("/_app/role")({
  loader: ({ context: { client } }) =>
    client.queryClient.prefetchQuery(getOwnInvitationsQuery(client)),
  pendingComponent: NarrowPageSkeleton,
  component: RolePage,
});

function RolePage() {
  const { role, selectRole, isSaving, saveRole } = useRoleChoice();
  return (
    <div className="mx-auto max-w-lg sm:pt-16">
      <ReceivedInvitations />
      <PageHeader eyebrow="Welcome" title={ACCOUNT_LABELS.roleChoiceTitle}>
        {ACCOUNT_LABELS.roleChoiceNote}
      </PageHeader>
      <RadioGroup
        aria-label={ACCOUNT_LABELS.roleChoiceTitle}
        variant="cards"
        options={ROLE_OPTIONS}
        value={role}
        onValueChange={selectRole}
      />
      <Button
        variant="primary"
        size="lg"
        className="mt-6 w-full"
        disabled={role === null}
        isPending={isSaving}
        onClick={saveRole}
      >
        {COMMON_LABELS.continue}
      </Button>
    </div>
  );
}
