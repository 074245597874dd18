import type { Account } from "@dailies/api/accounts";
import type { AcceptInvitationInput, Invitation } from "@dailies/api/colleagues";
import type { Page } from "@dailies/api/paging";
import { getUserView, lockUser, updateUser } from "@dailies/db/queries/accounts";
import {
  deleteInvitations,
  listPendingInvitations,
  lockCompany,
} from "@dailies/db/queries/colleagues";

import { updateAccount } from "../accounts/account";
import { broadcastCompanyUpdate } from "../companies/broadcast";
import type { ActorContext } from "../context";
import { notifyUsers } from "../notifications/notify";
import { ConflictError, NotFoundError } from "../refusal";
import { runTransaction } from "../transaction";

export async function listOwnInvitations({
  db,
  actor,
  clock,
}: ActorContext): Promise<Page<Invitation>> {
  const { email } = await getUserView(db, actor.userId);
  return { items: await listPendingInvitations(db, { email }, clock.now()), nextCursor: null };
}

async function requireInvitation({ db, clock }: ActorContext, id: string, email: string) {
  const [invitation] = await listPendingInvitations(db, { id }, clock.now());
  if (invitation?.email !== email) throw new NotFoundError("invitation");
  return invitation;
}

export function acceptInvitation(
  context: ActorContext,
  { id, name, phone }: AcceptInvitationInput,
): Promise<Account> {
  return runTransaction(context, async (tx) => {
    const user = await lockUser(tx.db, tx.actor.userId);
    const { companyId } = await requireInvitation(tx, id, user.email);
    if (user.role === "crew") {
      throw new ConflictError(
        "role_chosen",
        "A crew account cannot join a company. Ask to be invited at another e-mail address.",
      );
    }
    if (user.companyId !== null) {
      throw new ConflictError(
        "already_in_company",
        "You can be in one company at a time. Leave your current one first.",
      );
    }
    const company = await lockCompany(tx.db, companyId);
    // The owner may have revoked it before the lock was taken.
    await requireInvitation(tx, id, user.email);

    await deleteInvitations(tx.db, { id });
    await updateUser(tx.db, user.id, { companyId });
    await notifyUsers(tx, [company.ownerUserId], { type: "colleague_joined" });
    await broadcastCompanyUpdate(tx, companyId);
    return updateAccount(tx, { role: "production", name, phone });
  });
}

export async function declineInvitation(
  context: ActorContext,
  id: string,
): Promise<Page<Invitation>> {
  const { email } = await getUserView(context.db, context.actor.userId);
  const { companyId } = await requireInvitation(context, id, email);
  await deleteInvitations(context.db, { id });
  await broadcastCompanyUpdate(context, companyId);
  return listOwnInvitations(context);
}
