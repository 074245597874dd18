import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { ListRow } from "@/components/ui/list-row";
import { StatusTag } from "@/components/ui/status-tag";
import type { Colleague, Invitation } from "@dailies/api/types.gen";
import { useAccount } from "@dailies/client/accounts/queries";
import {
  COLLEAGUE_LABELS,
  describeColleague,
  describeInvitationExpiry,
  getColleagueName,
  getRemoveColleagueConfirmation,
  getWithdrawInvitationLabel,
} from "@dailies/client/colleagues/labels";
import { useRemoveColleague, useRevokeInvitation } from "@dailies/client/colleagues/mutations";
import { COMMON_LABELS, getRemoveLabel } from "@dailies/client/common-labels";

export function ColleagueRow({
  colleague,
  canManage,
}: {
  colleague: Colleague;
  canManage: boolean;
}) {
  const account = useAccount();
  const removal = useRemoveColleague(colleague.userId);
  const name = getColleagueName(colleague);
  const removeButton = canManage && (
    <ConfirmButton
      label={COMMON_LABELS.remove}
      aria-label={getRemoveLabel(name)}
      variant="secondary"
      size="small"
      className="mt-1.5"
      confirmation={getRemoveColleagueConfirmation(colleague)}
      isPending={removal.isPending}
      onConfirm={removal.mutate}
    />
  );
  return (
    <ListRow
      title={name}
      subtitle={describeColleague(colleague, account.id)}
      leading={<Avatar id={colleague.userId} name={name} />}
    >
      <View className="flex-row">
        {colleague.isOwner ? (
          <StatusTag tone="primary" label={COLLEAGUE_LABELS.owner} />
        ) : (
          removeButton
        )}
      </View>
    </ListRow>
  );
}

export function InvitationRow({
  invitation,
  canManage,
}: {
  invitation: Invitation;
  canManage: boolean;
}) {
  const revocation = useRevokeInvitation(invitation.id);
  const withdrawButton = canManage && (
    <Button
      label={COLLEAGUE_LABELS.withdrawInvitation}
      aria-label={getWithdrawInvitationLabel(invitation)}
      variant="secondary"
      size="small"
      className="mt-1.5"
      isPending={revocation.isPending}
      onPress={() => revocation.mutate()}
    />
  );
  return (
    <ListRow title={invitation.email} subtitle={describeInvitationExpiry(invitation)}>
      <View className="flex-row">{withdrawButton}</View>
    </ListRow>
  );
}
