import { and, eq, gt, inArray, not } from "drizzle-orm";

import type { Database } from "../client";
import { payoutAccounts } from "../schema/payouts";

export async function findPayoutAccount(
  db: Database,
  key: { crewUserId: string } | { payoutAccountId: string },
) {
  const [account] = await db
    .select()
    .from(payoutAccounts)
    .where(
      "crewUserId" in key
        ? eq(payoutAccounts.crewUserId, key.crewUserId)
        : eq(payoutAccounts.payoutAccountId, key.payoutAccountId),
    );
  return account;
}

export async function upsertPayoutAccount(
  db: Database,
  account: typeof payoutAccounts.$inferInsert,
) {
  const inserted = await db
    .insert(payoutAccounts)
    .values(account)
    .onConflictDoNothing()
    .returning();
  if (inserted.length > 0) return;
  await db
    .update(payoutAccounts)
    .set({ onboardingStartedAt: account.onboardingStartedAt })
    .where(eq(payoutAccounts.crewUserId, account.crewUserId));
}

export async function setPayoutsEnabled(db: Database, crewUserId: string, payoutsEnabled: boolean) {
  await db
    .update(payoutAccounts)
    .set({ payoutsEnabled })
    .where(eq(payoutAccounts.crewUserId, crewUserId));
}

export async function listPayoutAccountIds(db: Database, crewUserIds: string[]): Promise<string[]> {
  const accounts = await db
    .select({ id: payoutAccounts.payoutAccountId })
    .from(payoutAccounts)
    .where(inArray(payoutAccounts.crewUserId, crewUserIds));
  return accounts.map((account) => account.id);
}

export async function listOnboardingAccountIds(
  db: Database,
  startedAfter: Date,
): Promise<string[]> {
  const accounts = await db
    .select({ id: payoutAccounts.payoutAccountId })
    .from(payoutAccounts)
    .where(
      and(not(payoutAccounts.payoutsEnabled), gt(payoutAccounts.onboardingStartedAt, startedAfter)),
    );
  return accounts.map((account) => account.id);
}
