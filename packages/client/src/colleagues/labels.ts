import type { Colleague, Colleagues, Invitation } from "@dailies/api/types.gen";
import { INVITATION_LIFETIME_DAYS } from "@dailies/rules/colleagues";
import { formatDay } from "@dailies/rules/date-format";
import { toLondonDate } from "@dailies/rules/london-time";

export const COLLEAGUE_LABELS = {
  description:
    "Everyone here shares the company’s jobs, messages and invoices, and can pencil and pay.",
  people: "People",
  owner: "Owner",
  inviteTitle: "Invite a colleague",
  inviteEmail: "Colleague’s e-mail address",
  inviteHint: `They have ${INVITATION_LIFETIME_DAYS} days to sign in with this address and accept.`,
  sendInvitation: "Send invitation",
  withdrawInvitation: "Withdraw",
  acceptInvitation: "Accept invitation",
  declineInvitation: "Decline",
  leave: "Leave company",
  ownerOnlyNote: "Only the owner can edit the company, and invite or remove people.",
  joinedMessage: "You have joined the company",
};

export function getColleagueName({ name, email }: Colleague): string {
  return name || email;
}

export function describeColleague({ userId, name, email }: Colleague, ownUserId: string): string {
  return [userId === ownUserId && "You", name && email].filter(Boolean).join(" · ");
}

export function isCompanyOwner({ members }: Colleagues, userId: string): boolean {
  return members.some((member) => member.userId === userId && member.isOwner);
}

export function describeInvitationExpiry({ expiresAt }: Invitation): string {
  return `Invited · expires ${formatDay(toLondonDate(new Date(expiresAt)))}`;
}

export function getWithdrawInvitationLabel({ email }: Invitation): string {
  return `${COLLEAGUE_LABELS.withdrawInvitation} invitation to ${email}`;
}

export function describeReceivedInvitation({ ownerName, companyName }: Invitation): string {
  return `${ownerName || companyName} has invited you to share the company’s jobs, messages and invoices.`;
}

export function getRemoveColleagueConfirmation(colleague: Colleague) {
  return {
    title: `Remove ${getColleagueName(colleague)}?`,
    description:
      "Their access ends at once. Their work stays with the company, and you become the contact for crew they paid.",
    confirmLabel: "Remove colleague",
  };
}

export function getDeclineInvitationConfirmation({ companyName }: Invitation) {
  return {
    title: "Decline this invitation?",
    description: `To join ${companyName} later, you will need a new one.`,
    confirmLabel: "Decline invitation",
  };
}

function describeSuccession(colleagues: Colleagues, userId: string): string {
  const successor = colleagues.members.find((member) => member.userId !== userId);
  if (!successor) {
    return "You are its only member, so nobody can invite you back. Export your invoices first.";
  }
  return isCompanyOwner(colleagues, userId)
    ? `${getColleagueName(successor)} becomes the owner.`
    : "Your work stays with the company.";
}

export function getLeaveConfirmation(colleagues: Colleagues, userId: string) {
  return {
    title: "Leave this company?",
    description: `You lose access to its jobs, messages and invoices at once. ${describeSuccession(colleagues, userId)}`,
    confirmLabel: "Leave",
  };
}

export function getInvitationTitle({ companyName }: Invitation): string {
  return `Join ${companyName}`;
}
