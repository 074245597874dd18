import { NameField } from "@/components/accounts/name-field";
import { PhoneField } from "@/components/accounts/phone-field";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Form, FormError, SubmitButton } from "@/components/ui/form";
import type { Invitation } from "@dailies/api/types.gen";
import { useAcceptInvitationForm } from "@dailies/client/colleagues/forms";
import {
  COLLEAGUE_LABELS,
  describeReceivedInvitation,
  getDeclineInvitationConfirmation,
  getInvitationTitle,
} from "@dailies/client/colleagues/labels";
import { useDeclineInvitation } from "@dailies/client/colleagues/mutations";
import { useOwnInvitations } from "@dailies/client/colleagues/queries";

interface ReceivedInvitationsProps {
  onJoined?: () => unknown;
}

function InvitationCard({
  invitation,
  onJoined,
}: ReceivedInvitationsProps & { invitation: Invitation }) {
  const form = useAcceptInvitationForm(invitation, onJoined);
  const decline = useDeclineInvitation(invitation.id);
  const title = getInvitationTitle(invitation);
  return (
    <Card className="border-primary/50 mb-7">
      <Form form={form} aria-label={title}>
        <div>
          <h2 className="font-display text-2xl">{title}</h2>
          <p className="text-muted mt-1">{describeReceivedInvitation(invitation)}</p>
        </div>
        <div className="grid gap-5 sm:grid-cols-2">
          <form.Field name="name">{(field) => <NameField field={field} />}</form.Field>
          <form.Field name="phone">{(field) => <PhoneField field={field} />}</form.Field>
        </div>
        <FormError form={form} />
        <div className="flex flex-wrap gap-2">
          <SubmitButton form={form}>{COLLEAGUE_LABELS.acceptInvitation}</SubmitButton>
          <ConfirmDialog
            trigger={<Button>{COLLEAGUE_LABELS.declineInvitation}</Button>}
            onConfirm={decline.mutateAsync}
            {...getDeclineInvitationConfirmation(invitation)}
          />
        </div>
      </Form>
    </Card>
  );
}

export function ReceivedInvitations({ onJoined }: ReceivedInvitationsProps) {
  return useOwnInvitations().map((invitation) => (
    <InvitationCard key={invitation.id} invitation={invitation} onJoined={onJoined} />
  ));
}
