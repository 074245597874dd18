import { createFileRoute } from "@tanstack/react-router";

import { ReceivedInvitations } from "@/components/colleagues/received-invitations";
import { NarrowPageSkeleton } from "@/components/shell/narrow-page-skeleton";
import { Button } from "@/components/ui/button";
import { PageHeader } from "@/components/ui/page-header";
import { RadioGroup } from "@/components/ui/radio-group";
import { ACCOUNT_LABELS, ROLE_OPTIONS } from "@dailies/client/accounts/labels";
import { useRoleChoice } from "@dailies/client/accounts/role-choice";
import { getOwnInvitationsQuery, useOwnInvitations } from "@dailies/client/colleagues/queries";
import { COMMON_LABELS } from "@dailies/client/common-labels";

export const Route = createFileRoute("/_app/role")({
  loader: ({ context: { client } }) =>
    client.queryClient.prefetchQuery(getOwnInvitationsQuery(client)),
  pendingComponent: NarrowPageSkeleton,
  component: RolePage,
});

function RolePage() {
  const { role, selectRole, isSaving, saveRole } = useRoleChoice();
  const isInvited = useOwnInvitations().length > 0;
  return (
    <div className="mx-auto max-w-lg sm:pt-16">
      {isInvited ? (
        <>
          <PageHeader title={ACCOUNT_LABELS.welcome} />
          <ReceivedInvitations />
          <h2 className="font-display text-2xl">{ACCOUNT_LABELS.roleAlternativeTitle}</h2>
          <p className="text-muted mt-1 mb-5">{ACCOUNT_LABELS.roleChoiceNote}</p>
        </>
      ) : (
        <PageHeader eyebrow={ACCOUNT_LABELS.welcome} title={ACCOUNT_LABELS.roleChoiceTitle}>
          {ACCOUNT_LABELS.roleChoiceNote}
        </PageHeader>
      )}
      <RadioGroup
        aria-label={ACCOUNT_LABELS.roleChoiceTitle}
        variant="cards"
        options={ROLE_OPTIONS}
        value={role}
        onValueChange={selectRole}
      />
      <Button
        variant={isInvited ? "secondary" : "primary"}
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
