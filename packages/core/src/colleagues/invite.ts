import * as z from "zod";

import type { Colleagues } from "@dailies/api/colleagues";
import {
  deleteExpiredInvitations,
  deleteInvitations,
  listPendingInvitations,
  upsertInvitation,
} from "@dailies/db/queries/colleagues";
import { INVITATION_LIFETIME_DAYS, MAX_COLLEAGUE_COUNT } from "@dailies/rules/colleagues";
import { DAY_MS } from "@dailies/rules/dates";

import { broadcastCompanyUpdate } from "../companies/broadcast";
import type { ActorContext, Context } from "../context";
import { renderMail } from "../mail/layout";
import { formatMessageId } from "../mail/message-id";
import type { Task } from "../ports/task-queue";
import { ConflictError, InvalidFieldError, NotFoundError } from "../refusal";
import { runTransaction } from "../transaction";
import { listColleagues } from "./membership";
import { lockOwnedCompany } from "./require-owner";

export const SEND_INVITATION_TASK: Task<{ invitationId: string }> = {
  name: "send-invitation",
  payloadSchema: z.object({ invitationId: z.uuid() }),
};

/** Never looks `email` up outside the company, so the result cannot reveal whether it has an account. */
export function inviteColleague(context: ActorContext, email: string): Promise<Colleagues> {
  return runTransaction(context, async (tx) => {
    const { id: companyId } = await lockOwnedCompany(tx);
    const { members, invitations } = await listColleagues(tx);
    if (members.some((member) => member.email === email)) {
      throw new ConflictError(
        "already_colleague",
        "That person is already in your company.",
        "email",
      );
    }
    const otherInvitations = invitations.filter((invitation) => invitation.email !== email);
    if (members.length + otherInvitations.length >= MAX_COLLEAGUE_COUNT) {
      throw new InvalidFieldError(
        "email",
        `A company can have at most ${MAX_COLLEAGUE_COUNT} people, including those invited.`,
      );
    }
    const expiresAt = new Date(tx.clock.now().getTime() + INVITATION_LIFETIME_DAYS * DAY_MS);
    const { id } = await upsertInvitation(tx.db, { companyId, email, expiresAt });
    await tx.queue.enqueue(tx.db, SEND_INVITATION_TASK, [{ invitationId: id }]);
    await broadcastCompanyUpdate(tx, companyId);
    return listColleagues(tx);
  });
}

export function revokeInvitation(context: ActorContext, id: string): Promise<Colleagues> {
  return runTransaction(context, async (tx) => {
    const company = await lockOwnedCompany(tx);
    const [invitation] = await listPendingInvitations(tx.db, { id }, tx.clock.now());
    if (invitation?.companyId !== company.id) throw new NotFoundError("invitation");
    await deleteInvitations(tx.db, { id });
    await broadcastCompanyUpdate(tx, company.id);
    return listColleagues(tx);
  });
}

/** Mails the invitation unless it ended while the task was queued. Its link holds no credential. */
export async function sendInvitationMail(
  { db, clock, mailer, settings }: Context,
  { invitationId }: { invitationId: string },
): Promise<void> {
  const [invitation] = await listPendingInvitations(db, { id: invitationId }, clock.now());
  if (!invitation) return;
  const { email, companyName, ownerName, expiresAt } = invitation;
  const subject = `Join ${companyName} on Dailies`;
  await mailer.sendMail({
    // Inviting an address again keeps the invitation's id and renews `expiresAt`.
    messageId: formatMessageId(settings, ["invitation", invitationId, expiresAt.getTime()]),
    to: email,
    subject,
    ...renderMail(settings, {
      heading: subject,
      paragraphs: [
        `${ownerName || companyName} has invited you to share the company’s jobs, messages and invoices.`,
        `Sign in as ${email} within ${INVITATION_LIFETIME_DAYS} days to accept. If you use that address as crew, ask to be invited at another one.`,
      ],
      button: { label: "Sign in to accept", url: `${settings.publicUrl}/colleagues` },
      footer:
        "If you were not expecting this, you can ignore it. Nothing happens unless you accept.",
    }),
  });
}

export function purgeInvitations({ db, clock }: Context): Promise<void> {
  return deleteExpiredInvitations(db, clock.now());
}
