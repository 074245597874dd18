import type { BookingRow } from "@dailies/db/queries/bookings";
import { getCompanyRow } from "@dailies/db/queries/companies";
import { findPayoutAccount } from "@dailies/db/queries/payouts";
import type { PencilRow } from "@dailies/db/queries/pencils";
import { findProfile } from "@dailies/db/queries/profiles";
import { summariseDates } from "@dailies/rules/date-format";
import type { BillingParties } from "@dailies/rules/payments";
import { calculatePrice, type Price } from "@dailies/rules/pricing";
import { getGradeName } from "@dailies/rules/roles";

import type { Context } from "../context";

/** Everything about one booking that a checkout freezes. */
export interface Quote {
  booking: BookingRow;
  price: Price;
  parties: BillingParties;
  description: string;
  payoutAccountId: string;
}

export async function loadQuote(
  { db }: Context,
  booking: BookingRow,
  pencil: PencilRow,
): Promise<Quote> {
  const { crewUserId, companyId } = booking;
  const crew = await findProfile(db, crewUserId);
  const payoutAccount = await findPayoutAccount(db, { crewUserId });
  if (!crew || !payoutAccount) {
    throw new Error(`crewUserId ${crewUserId} has no profile or no payout account`);
  }
  const company = await getCompanyRow(db, companyId);
  return {
    booking,
    price: calculatePrice(pencil, { isVatRegistered: crew.vatNumber !== null }),
    parties: {
      crew: {
        name: crew.tradingName ?? crew.displayName,
        address: crew.tradingAddress ?? crew.town,
        vatNumber: crew.vatNumber,
      },
      crewDisplayName: crew.displayName,
      company: {
        name: company.name,
        address: company.billingAddress,
        vatNumber: company.vatNumber,
      },
    },
    // The grade stands in for the name, because account deletion cannot reach the provider's records.
    description: `${getGradeName(crew.grade)}, ${summariseDates(pencil.dates)}`,
    payoutAccountId: payoutAccount.payoutAccountId,
  };
}
