import type { Person, SuspensionInput } from "@dailies/api/suspensions";
import { lockUser, updateUser } from "@dailies/db/queries/accounts";
import { deleteInvitations } from "@dailies/db/queries/colleagues";
import { hasActiveMember, setProfileListed } from "@dailies/db/queries/suspensions";
import { maskContactDetails } from "@dailies/rules/masking/mask";

import { assertStaff } from "../access";
import { endOpenWork, lockAccount } from "../accounts/open-work";
import { recordStaffAction } from "../audit/record";
import type { Actor, ActorContext } from "../context";
import { notifyUsers } from "../notifications/notify";
import { ConflictError, ConflictOfInterestError } from "../refusal";
import { runTransaction } from "../transaction";
import { requirePerson } from "./people";

function assertNotColleague({ companyId }: Actor, user: { companyId: string | null }): void {
  if (companyId !== null && companyId === user.companyId) {
    throw new ConflictOfInterestError("account");
  }
}

/** Suspending a suspended person changes nothing. */
export async function suspendPerson(
  context: ActorContext,
  input: SuspensionInput,
): Promise<Person> {
  assertStaff(context.actor);
  const userId = input.id;
  const reason = maskContactDetails(input.reason);
  if (userId === context.actor.userId) {
    throw new ConflictError("own_account", "You cannot suspend your own account.");
  }
  await requirePerson(context, userId);
  await runTransaction(context, async (tx) => {
    const user = await lockAccount(tx, userId);
    assertNotColleague(tx.actor, user);
    if (user.suspendedAt) return;
    if (user.deletedAt) {
      throw new ConflictError("account_deleted", "This account has been deleted.");
    }

    await updateUser(tx.db, userId, { suspendedAt: tx.clock.now(), suspensionReason: reason });
    await endOpenWork(tx, user);
    if (user.companyId && !(await hasActiveMember(tx.db, user.companyId))) {
      // A pending invitation would let the same person reopen the company from another address.
      await deleteInvitations(tx.db, { companyId: user.companyId });
    }
    await recordStaffAction(tx, "person.suspend", { userId, reason });
    await notifyUsers(tx, [userId], { type: "account_suspended" });
    tx.liveEvents.disconnect({ userId });
  });
  return requirePerson(context, userId);
}

/** For a deleted account, this only lets its address sign up again. */
export async function reinstatePerson(context: ActorContext, userId: string): Promise<Person> {
  assertStaff(context.actor);
  await requirePerson(context, userId);
  await runTransaction(context, async (tx) => {
    const user = await lockUser(tx.db, userId);
    assertNotColleague(tx.actor, user);
    if (!user.suspendedAt) return;

    await updateUser(tx.db, userId, {
      suspendedAt: null,
      suspensionReason: null,
      barredEmailHash: null,
    });
    await recordStaffAction(tx, "person.reinstate", { userId });
    if (user.deletedAt) return;
    await setProfileListed(tx.db, userId, true);
    await notifyUsers(tx, [userId], { type: "account_reinstated" });
  });
  return requirePerson(context, userId);
}
