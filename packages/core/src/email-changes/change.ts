import { isUniqueViolation } from "@dailies/db/errors";
import { lockUser, updateUser } from "@dailies/db/queries/accounts";
import { deleteInvitations, listPendingInvitations } from "@dailies/db/queries/colleagues";
import {
  deletePendingEmailChange,
  type EmailChangeRow,
  lockPendingEmailChange,
  replaceEmailChange,
  setEmailChangeConfirmed,
} from "@dailies/db/queries/email-changes";
import { deleteSignInCode } from "@dailies/db/queries/sessions";
import { DAY_MS } from "@dailies/rules/dates";

import { INACTIVE_ACTOR_MESSAGE } from "../accounts/lock-actor";
import { broadcastCompanyUpdate } from "../companies/broadcast";
import type { ActorContext } from "../context";
import { ConflictError, ForbiddenError, InvalidFieldError } from "../refusal";
import { computeCodeExpiry } from "../sessions/sign-in-requests";
import { signOutOtherSessions } from "../sessions/sign-out";
import { assertEmailNotBarred } from "../suspensions/barred-addresses";
import { SEND_EMAIL_CHANGE_NOTICE_TASK } from "./mail";

/** Longer than the retries of the task that notifies the old address. */
const CONFIRMED_RETENTION_MS = 2 * DAY_MS;

async function lockEligibleUser({ db, actor }: ActorContext) {
  const user = await lockUser(db, actor.userId);
  if (user.suspendedAt || user.deletedAt) throw new ForbiddenError(INACTIVE_ACTOR_MESSAGE);
  // The operator revokes staff access by address, and could not find an account that had moved.
  if (user.isStaff) {
    throw new ForbiddenError(
      "Your staff access is tied to this address. Ask for it to be removed, then change the address.",
    );
  }
  return user;
}

/** Replaces the actor's pending change. The result must not depend on who holds `newEmail`. */
export async function openEmailChange(tx: ActorContext, newEmail: string): Promise<EmailChangeRow> {
  const user = await lockEligibleUser(tx);
  if (newEmail === user.email) {
    throw new InvalidFieldError("email", "That is already your e-mail address.");
  }
  await deletePendingEmailChange(tx.db, user.id);
  return replaceEmailChange(tx.db, {
    userId: user.id,
    oldEmail: user.email,
    newEmail,
    expiresAt: computeCodeExpiry(),
  });
}

/** Locks the actor and their pending change. Returns null if they have none that is unexpired. */
export async function lockEmailChange(tx: ActorContext): Promise<EmailChangeRow | null> {
  const user = await lockEligibleUser(tx);
  const change = await lockPendingEmailChange(tx.db, user.id);
  return change && change.expiresAt > new Date() ? change : null;
}

/** A member must not also be listed as invited. */
async function deleteCompanyInvitation(tx: ActorContext, companyId: string, email: string) {
  const invitations = await listPendingInvitations(tx.db, { companyId }, tx.clock.now());
  const invitation = invitations.find((candidate) => candidate.email === email);
  if (invitation) await deleteInvitations(tx.db, { id: invitation.id });
}

async function saveEmail(tx: ActorContext, email: string): Promise<void> {
  try {
    await updateUser(tx.db, tx.actor.userId, { email, updatedAt: tx.clock.now() });
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    throw new ConflictError(
      "address_taken",
      `${email} already has a Dailies account. Use another address, or sign in with that one and delete its account first.`,
    );
  }
  // After the update, which waits for a concurrent deletion that frees `email` and bars it.
  await assertEmailNotBarred(tx, email);
}

/**
 * Applies `change`, which comes from `lockEmailChange`. Call it only once both codes are verified,
 * because a refusal reveals that the new address is taken or barred.
 */
export async function applyEmailChange(tx: ActorContext, change: EmailChangeRow): Promise<void> {
  const { db, actor } = tx;
  await setEmailChangeConfirmed(db, change, new Date(Date.now() + CONFIRMED_RETENTION_MS));
  await tx.queue.enqueue(db, SEND_EMAIL_CHANGE_NOTICE_TASK, [{ changeId: change.id }]);

  await deleteSignInCode(db, change.oldEmail);
  await deleteSignInCode(db, change.newEmail);
  await signOutOtherSessions(tx);

  if (actor.companyId) {
    await deleteCompanyInvitation(tx, actor.companyId, change.newEmail);
    await broadcastCompanyUpdate(tx, actor.companyId);
  }
  // Last, because changing the unique `email` blocks inserts that refer to the user, and their
  // transactions can hold locks on the rows above.
  await saveEmail(tx, change.newEmail);
}
