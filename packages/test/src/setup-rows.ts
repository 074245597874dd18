import { CompanyInput } from "@dailies/api/companies";
import { ProfileInput } from "@dailies/api/profiles";
import type { Context } from "@dailies/core/context";
import { locatePostcode } from "@dailies/core/postcodes/locate";
import { insertCompany } from "@dailies/db/queries/companies";
import { upsertPayoutAccount } from "@dailies/db/queries/payouts";
import { upsertProfile } from "@dailies/db/queries/profiles";
import { payoutAccounts as sandboxPayoutAccounts } from "@dailies/dev-server/sandbox/schema";

// These store the rows that the setup routes store. Most tests need several accounts, and through
// the routes one crew member takes seven requests.

export async function insertProfileRow({ db, clock }: Context, userId: string, input: unknown) {
  const profile = ProfileInput.parse(input);
  const location = locatePostcode(profile.homePostcode, "homePostcode");
  await upsertProfile(db, { ...profile, ...location, userId, diaryConfirmedAt: clock.now() });
}

export function insertCompanyRow({ db }: Context, ownerUserId: string, input: unknown) {
  return insertCompany(db, { ...CompanyInput.parse(input), ownerUserId });
}

/** Stores a payout account that is ready, at the sandbox provider and in the product. */
export async function insertPayoutRows({ db, clock }: Context, crewUserId: string) {
  const payoutAccountId = `acct_${crewUserId}`;
  await db.insert(sandboxPayoutAccounts).values({ id: payoutAccountId, payoutsEnabled: true });
  await upsertPayoutAccount(db, {
    crewUserId,
    payoutAccountId,
    payoutsEnabled: true,
    onboardingStartedAt: clock.now(),
  });
}
