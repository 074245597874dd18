import { View } from "react-native";

import { NameField } from "@/components/accounts/name-field";
import { PhoneField } from "@/components/accounts/phone-field";
import { Card } from "@/components/ui/card";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { SubmitButton } from "@/components/ui/submit-button";
import { Text } from "@/components/ui/text";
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
  return (
    <Card className="border-primary gap-4">
      <View className="gap-1">
        <Text variant="heading" role="heading">
          {getInvitationTitle(invitation)}
        </Text>
        <Text variant="caption">{describeReceivedInvitation(invitation)}</Text>
      </View>
      <form.Field name="name">{(field) => <NameField field={field} />}</form.Field>
      <form.Field name="phone">{(field) => <PhoneField field={field} />}</form.Field>
      <SubmitButton form={form} label={COLLEAGUE_LABELS.acceptInvitation} />
      <ConfirmButton
        label={COLLEAGUE_LABELS.declineInvitation}
        variant="ghost"
        size="small"
        confirmation={getDeclineInvitationConfirmation(invitation)}
        isPending={decline.isPending}
        onConfirm={decline.mutate}
      />
    </Card>
  );
}

export function ReceivedInvitations({ onJoined }: ReceivedInvitationsProps) {
  return useOwnInvitations().map((invitation) => (
    <InvitationCard key={invitation.id} invitation={invitation} onJoined={onJoined} />
  ));
}
