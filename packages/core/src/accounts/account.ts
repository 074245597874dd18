import type { Account, AccountInput } from "@dailies/api/accounts";
import { getUserView, lockUser, updateUser } from "@dailies/db/queries/accounts";
import { maskContactDetails } from "@dailies/rules/masking/mask";

import type { ActorContext, Context } from "../context";
import { ConflictError } from "../refusal";
import { runTransaction } from "../transaction";

export async function loadAccount({ db }: Context, userId: string): Promise<Account> {
  const user = await getUserView(db, userId);
  return {
    ...user,
    name: user.displayName ?? (user.name || null),
    isSuspended: user.suspendedAt !== null,
    isSetupComplete: user.displayName !== null || user.company !== null,
  };
}

export function getAccount(context: ActorContext): Promise<Account> {
  return loadAccount(context, context.actor.userId);
}

export function updateAccount(
  context: ActorContext,
  { role, phone, name }: AccountInput,
): Promise<Account> {
  return runTransaction(context, async (tx) => {
    const user = await lockUser(tx.db, tx.actor.userId);
    if (role && user.role && role !== user.role) {
      throw new ConflictError(
        "role_chosen",
        "You have already chosen your role, and it cannot be changed.",
        "role",
      );
    }
    await updateUser(tx.db, user.id, {
      role,
      phone,
      name: name === undefined ? undefined : maskContactDetails(name ?? ""),
      updatedAt: tx.clock.now(),
    });
    tx.liveEvents.emit([user.id], "data:update", {});
    return getAccount(tx);
  });
}
