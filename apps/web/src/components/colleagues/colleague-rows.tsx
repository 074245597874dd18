import { IconMail } from "@tabler/icons-react";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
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

const ROW_CLASSES = "flex flex-wrap items-center justify-end gap-x-3 gap-y-2 px-4 py-3.5";

function RowText({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <div className="min-w-0 grow basis-40 wrap-anywhere">
      <p className="text-[0.9375rem] font-semibold">{title}</p>
      <p className="text-muted text-[0.8125rem]">{subtitle}</p>
    </div>
  );
}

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
  return (
    <li className={ROW_CLASSES}>
      <Avatar id={colleague.userId} name={name} />
      <RowText title={name} subtitle={describeColleague(colleague, account.id)} />
      {colleague.isOwner && <StatusTag tone="primary">{COLLEAGUE_LABELS.owner}</StatusTag>}
      {canManage && !colleague.isOwner && (
        <ConfirmDialog
          trigger={
            <Button size="sm" aria-label={getRemoveLabel(name)}>
              {COMMON_LABELS.remove}
            </Button>
          }
          onConfirm={removal.mutateAsync}
          {...getRemoveColleagueConfirmation(colleague)}
        />
      )}
    </li>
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
  return (
    <li className={ROW_CLASSES}>
      <span className="bg-raised text-muted flex size-10.5 items-center justify-center rounded-full">
        <IconMail aria-hidden className="size-4.5" />
      </span>
      <RowText title={invitation.email} subtitle={describeInvitationExpiry(invitation)} />
      {canManage && (
        <Button
          size="sm"
          aria-label={getWithdrawInvitationLabel(invitation)}
          isPending={revocation.isPending}
          onClick={() => revocation.mutate()}
        >
          {COLLEAGUE_LABELS.withdrawInvitation}
        </Button>
      )}
    </li>
  );
}
