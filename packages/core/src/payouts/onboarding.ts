import type { PayoutStatus } from "@dailies/api/payouts";
import { findPayoutAccount, upsertPayoutAccount } from "@dailies/db/queries/payouts";
import { buildScreenUrl, type ClientKind } from "@dailies/rules/links";

import { requireCrewUserId } from "../access";
import type { ActorContext } from "../context";
import { callProvider } from "../payments/require-provider";
import { requireOwnProfile } from "../profiles/require-profile";
import { refreshPayoutAccounts } from "./refresh";

export async function getPayoutStatus(context: ActorContext): Promise<PayoutStatus> {
  const crewUserId = requireCrewUserId(context.actor);
  let account = await findPayoutAccount(context.db, { crewUserId });
  if (account && !account.payoutsEnabled) {
    await refreshPayoutAccounts(context, [account.payoutAccountId]);
    account = await findPayoutAccount(context.db, { crewUserId });
  }
  return {
    payoutsEnabled: account?.payoutsEnabled ?? false,
    hasStartedOnboarding: account !== undefined,
  };
}

export async function startPayoutOnboarding(
  context: ActorContext,
  client: ClientKind,
): Promise<PayoutStatus & { url: string }> {
  const { userId: crewUserId } = await requireOwnProfile(context);
  const { id: payoutAccountId, payoutsEnabled } = await callProvider(context, (provider) =>
    provider.createPayoutAccount(crewUserId),
  );
  await upsertPayoutAccount(context.db, {
    crewUserId,
    payoutAccountId,
    payoutsEnabled,
    onboardingStartedAt: context.clock.now(),
  });

  const returnUrl = buildScreenUrl(context.settings.publicUrl, client, "/payouts");
  const { url } = await callProvider(context, (provider) =>
    provider.createOnboardingLink(payoutAccountId, returnUrl),
  );
  return { url, payoutsEnabled, hasStartedOnboarding: true };
}
