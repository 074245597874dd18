import { randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";

import { NotFoundError } from "@dailies/core/refusal";
import type { Database } from "@dailies/db/client";

import type { PageResult } from "./context";
import { onboardingLinks, payoutAccounts } from "./schema";

export async function getPayoutAccount(db: Database, id: string) {
  const [account] = await db.select().from(payoutAccounts).where(eq(payoutAccounts.id, id));
  if (!account) throw new NotFoundError("payout account");
  return account;
}

export async function createPayoutAccount(db: Database, crewUserId: string) {
  const id = `acct_${crewUserId}`;
  await db.insert(payoutAccounts).values({ id }).onConflictDoNothing();
  return getPayoutAccount(db, id);
}

/** Returns the id of the new link. */
export async function createOnboardingLink(db: Database, accountId: string, returnUrl: string) {
  const account = await getPayoutAccount(db, accountId);
  const id = randomUUID();
  await db.insert(onboardingLinks).values({ id, payoutAccountId: account.id, returnUrl });
  return id;
}

export async function getOnboardingLink(db: Database, linkId: string) {
  const [link] = await db.select().from(onboardingLinks).where(eq(onboardingLinks.id, linkId));
  if (!link) throw new NotFoundError("onboarding page");
  return link;
}

export async function completeOnboarding(db: Database, linkId: string): Promise<PageResult> {
  const { payoutAccountId: id, returnUrl } = await getOnboardingLink(db, linkId);
  await db.update(payoutAccounts).set({ payoutsEnabled: true }).where(eq(payoutAccounts.id, id));
  return { returnUrl, callbacks: [{ type: "payout_account.updated", data: { id } }] };
}
