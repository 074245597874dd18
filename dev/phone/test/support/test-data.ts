/** What scripts/seed-test-data.mts creates. Every test shares it, so tests must not modify it. */
export interface TestData {
  serverUrl: string;
  tokens: {
    /** Tom Okafor. */
    crew: string;
    /** Northlight. */
    production: string;
    /** Has received a review of `endedBooking`, and has yet to write its own. */
    reviewingProduction: string;
    /** Only device-import-tests.tsx uses these two, so it may modify them. */
    iosCrew: string;
    androidCrew: string;
    callSheetCrew: string;
    /** A member, and not the owner, of the company that sent the call sheet. */
    callSheetColleague: string;
    invitee: string;
    withoutRole: string;
    suspended: string;
    crewWithoutProfile: string;
    productionWithoutCompany: string;
  };
  ids: {
    crewUser: string;
    callSheet: string;
    callSheetShoot: string;
    openJob: string;
    /** Has an open 1st AC role and a held Gaffer. */
    shoot: string;
    offeredPencil: string;
    heldPencil: string;
    paidBooking: string;
    endedBooking: string;
    reviewedCompany: string;
    paidCheckout: string;
    invoice: string;
    /** Holds one message from the production. */
    thread: string;
    emptyThread: string;
  };
}

export function readTestData(): TestData {
  const json = process.env.PHONE_TEST_DATA;
  if (!json) {
    throw new Error("PHONE_TEST_DATA is not set. Run the tests with `npm run test:phone`.");
  }
  return JSON.parse(json);
}
