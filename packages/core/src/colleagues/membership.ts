import type { Account } from "@dailies/api/accounts";
import type { Colleagues } from "@dailies/api/colleagues";
import { lockUser, updateUser } from "@dailies/db/queries/accounts";
import {
  deleteInvitations,
  deleteMemberState,
  hasUpcomingJobs,
  listMembers,
  listPendingInvitations,
  lockCompany,
} from "@dailies/db/queries/colleagues";
import { getCompanyRow, listMemberIds, updateCompany } from "@dailies/db/queries/companies";
import { findUnfinishedBooking } from "@dailies/db/queries/deletions";
import { hasActiveMember } from "@dailies/db/queries/suspensions";

import { requireCompanyId } from "../access";
import { getAccount } from "../accounts/account";
import { broadcastCompanyUpdate } from "../companies/broadcast";
import type { ActorContext, Context } from "../context";
import { notifyUsers } from "../notifications/notify";
import { getToday } from "../ports/clock";
import { ConflictError, NotFoundError } from "../refusal";
import { runTransaction } from "../transaction";
import { lockOwnedCompany } from "./require-owner";

/**
 * Removes `userId` from their company, if any, and transfers its ownership if they held it.
 * Call it in a transaction. It locks the company, so any `lockDiaries` call comes first.
 */
export async function removeFromCompany(tx: Context, userId: string): Promise<void> {
  const { companyId } = await lockUser(tx.db, userId);
  if (companyId === null) return;
  const company = await lockCompany(tx.db, companyId);
  await broadcastCompanyUpdate(tx, companyId);
  await updateUser(tx.db, userId, { companyId: null, updatedAt: tx.clock.now() });
  await deleteMemberState(tx.db, userId);
  tx.liveEvents.disconnect({ userId });

  const [successor] = await listMembers(tx.db, companyId);
  if (!successor) {
    await deleteInvitations(tx.db, { companyId });
    return;
  }
  if (company.ownerUserId === userId) {
    await updateCompany(tx.db, companyId, { ownerUserId: successor.userId });
    await notifyUsers(tx, [successor.userId], { type: "ownership_transferred" });
  }
}

export async function listColleagues({ db, actor, clock }: ActorContext): Promise<Colleagues> {
  const companyId = requireCompanyId(actor);
  const { ownerUserId } = await getCompanyRow(db, companyId);
  const members = await listMembers(db, companyId);
  return {
    members: members.map((member) => ({ ...member, isOwner: member.userId === ownerUserId })),
    invitations: await listPendingInvitations(db, { companyId }, clock.now()),
  };
}

export async function removeColleague(context: ActorContext, userId: string): Promise<Colleagues> {
  const memberIds = await listMemberIds(context.db, requireCompanyId(context.actor));
  if (!memberIds.includes(userId)) throw new NotFoundError("colleague");
  return runTransaction(context, async (tx) => {
    const user = await lockUser(tx.db, userId);
    const company = await lockOwnedCompany(tx);
    if (user.companyId !== company.id) throw new NotFoundError("colleague");
    if (userId === company.ownerUserId) {
      throw new ConflictError(
        "owner_not_removable",
        "You cannot remove yourself. Leave the company instead.",
      );
    }
    await removeFromCompany(tx, userId);
    await notifyUsers(tx, [userId], { type: "colleague_removed" });
    return listColleagues(tx);
  });
}

async function hasUnfinishedWork({ db, clock }: Context, companyId: string): Promise<boolean> {
  const today = getToday(clock);
  if (await hasUpcomingJobs(db, companyId, today)) return true;
  // A paid booking stands when moderation cancels its job.
  return (await findUnfinishedBooking(db, { companyId }, today)) !== undefined;
}

export async function leaveCompany(context: ActorContext): Promise<Account> {
  const companyId = requireCompanyId(context.actor);
  return runTransaction(context, async (tx) => {
    await removeFromCompany(tx, tx.actor.userId);
    const wasLastActiveMember = !(await hasActiveMember(tx.db, companyId));
    if (wasLastActiveMember && (await hasUnfinishedWork(tx, companyId))) {
      throw new ConflictError(
        "company_has_work",
        "You are the only person in this company, and it has unfinished jobs or bookings. Cancel them, or invite a colleague to take over.",
      );
    }
    return getAccount(tx);
  });
}
