import { createColleague } from "@dailies/test/colleagues";
import { createCrew, createProduction, createStaff, requireSuccess } from "@dailies/test/fixtures";
import { suspendPerson } from "@dailies/test/moderation";
import type { TestServer, TestUser } from "@dailies/test/server";

import type { Caller } from "./policies";

/** Text that only some callers may read. Each value is unique, so that a search can find it. */
export const PRIVATE_TEXT = {
  homePostcode: "W13 8QT",
  tradingAddress: "14 Larch Mews",
  billingAddress: "9 Alder Yard",
  dayBlockNote: "Hospital appointment",
  outsidePencilNote: "Pencil from an agency",
  calendarName: "Family calendar",
  badgeReason: "The card has lapsed",
  crewListNote: "Asks for a higher rate",
  draftTitle: "Unannounced pilot",
  poNumber: "PO-PRIVATE",
  message: "The gate code changes daily",
  reportDetails: "Reported in confidence",
  otherCompanyName: "Harbourlight",
  otherJobTitle: "Confidential promo",
};

export async function createAccounts(server: TestServer) {
  const { homePostcode, tradingAddress, billingAddress, otherCompanyName } = PRIVATE_TEXT;
  const production = await createProduction(server, { billingAddress });
  const otherProduction = await createProduction(server, { name: otherCompanyName });
  let accountCount = 0;

  async function addPrivateDetails(user: TestUser) {
    accountCount += 1;
    const pushToken = `device-${user.userId}`;
    await requireSuccess(user.put("/alert-prefs", { pushToken }));
    const { phone } = await requireSuccess<{ phone: string }>(
      user.patch("/me", { phone: `07700 900${500 + accountCount}` }),
    );
    return { ...user, phone, pushToken };
  }

  return {
    noRole: await addPrivateDetails(await server.signIn()),
    crew: await addPrivateDetails(await createCrew(server, { homePostcode, tradingAddress })),
    production: await addPrivateDetails(production),
    colleague: await addPrivateDetails(await createColleague(server, production)),
    otherCrew: await addPrivateDetails(await createCrew(server)),
    otherProduction: await addPrivateDetails(otherProduction),
    staff: await addPrivateDetails(await createStaff(server)),
    // These are never callers.
    applicant: await addPrivateDetails(await createCrew(server)),
    otherColleague: await addPrivateDetails(await createColleague(server, otherProduction)),
    moderator: await addPrivateDetails(await createStaff(server)),
  };
}

export type Accounts = Awaited<ReturnType<typeof createAccounts>>;
export type AccountName = keyof Accounts;

/** Puts the account of `caller` into the state that the name describes, and returns its name. */
export async function prepareCaller(
  accounts: Accounts,
  caller: Caller,
): Promise<AccountName | null> {
  const { crew, production, colleague, staff, moderator } = accounts;
  switch (caller) {
    case "signedOut":
      return null;
    case "removedColleague":
      await requireSuccess(production.delete(`/colleagues/${colleague.userId}`));
      return "colleague";
    case "deleted":
      await requireSuccess(colleague.delete("/me"));
      return "colleague";
    case "suspendedCrew":
      await suspendPerson(moderator, crew);
      return "crew";
    case "suspendedProduction":
      await suspendPerson(moderator, production);
      return "production";
    case "suspendedStaff":
      await suspendPerson(moderator, staff);
      return "staff";
    default:
      return caller;
  }
}
