import { createFileRoute } from "@tanstack/react-router";
import { useState } from "react";

import { ReceivedInvitations } from "@/components/colleagues/received-invitations";
import { Button } from "@/components/ui/button";
import { PageHeader } from "@/components/ui/page-header";
import { RadioGroup } from "@/components/ui/radio-group";
import { ROLE_CHOICE_NOTE, ROLE_CHOICE_TITLE, ROLE_OPTIONS } from "@dailies/client/accounts/labels";
import { useChooseRole } from "@dailies/client/accounts/mutations";
import { getOwnInvitationsQuery } from "@dailies/client/colleagues/queries";
import type { UserRole } from "@dailies/rules/accounts";

export const Route = createFileRoute("/_app/role")({
  loader: ({ context: { client } }) =>
    client.queryClient.prefetchQuery(getOwnInvitationsQuery(client)),
  component: RolePage,
});

/** The layout's guard opens the setup page as soon as the account has a role. */
function RolePage() {
  const [role, setRole] = useState<UserRole | null>(null);
  const chooseRole = useChooseRole();
  return (
    <div className="mx-auto max-w-lg sm:pt-16">
      <ReceivedInvitations />
      <PageHeader eyebrow="Welcome" title={ROLE_CHOICE_TITLE}>
        {ROLE_CHOICE_NOTE}
      </PageHeader>
      <RadioGroup
        aria-label={ROLE_CHOICE_TITLE}
        variant="cards"
        options={ROLE_OPTIONS}
        value={role}
        onValueChange={setRole}
      />
      <Button
        variant="primary"
        size="lg"
        className="mt-6 w-full"
        disabled={role === null}
        isPending={chooseRole.isPending}
        onClick={() => role && chooseRole.mutate(role)}
      >
        Continue
      </Button>
    </div>
  );
}
