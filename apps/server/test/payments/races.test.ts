import { afterAll, describe, expect, test } from "vitest";

import { MINUTE_MS } from "@dailies/rules/dates";
import {
  completeProviderPage,
  createCrew,
  createOpenCheckout,
  createPaidBooking,
  createUnpaidBooking,
  requireSuccess,
} from "@dailies/test/fixtures";
import { startTestServer } from "@dailies/test/server";

import {
  expectNotCharged,
  expectPaidOnce,
  getBooking,
  getPaymentId,
  listDayStates,
  listLedgerStatuses,
  requestCheckout,
  sendSignedCallback,
  settleCheckout,
} from "./helpers";

type UnpaidBooking = Awaited<ReturnType<typeof createUnpaidBooking>>;
type OpenCheckout = Awaited<ReturnType<typeof createOpenCheckout>>;

const server = await startTestServer();
const secondServer = await server.startSecondServer();
afterAll(() => server.stop());

function selectServer(index: number) {
  return index % 2 === 0 ? server : secondServer;
}

/** Authorises every card first, so that all the settlements compete on both servers. */
async function payConcurrently(scenarios: OpenCheckout[]) {
  const paymentIds: string[] = [];
  for (const scenario of scenarios) {
    await completeProviderPage(server, scenario.checkout.url, { callback: "never" });
    paymentIds.push(await getPaymentId(server, scenario));
  }
  const responses = await Promise.all(
    paymentIds.map((id, index) =>
      sendSignedCallback(selectServer(index), "payment.updated", { id }),
    ),
  );
  expect(responses.map((response) => response.status)).toEqual(scenarios.map(() => 204));
}

async function expectExactlyOnePaid(scenarios: OpenCheckout[]) {
  const bookings = await Promise.all(scenarios.map(getBooking));
  const paidIds = bookings.filter(({ status }) => status === "paid").map(({ id }) => id);
  expect(paidIds).toHaveLength(1);
  for (const scenario of scenarios) {
    if (paidIds.includes(scenario.booking.id)) await expectPaidOnce(server, scenario);
    else await expectNotCharged(server, scenario);
  }
}

describe("competing payments", () => {
  test("of twenty productions that pay for one crew day, one is charged", async () => {
    const crew = await createCrew(server);
    const scenarios = await Promise.all(
      Array.from({ length: 20 }, () => createOpenCheckout(server, { crew })),
    );

    await payConcurrently(scenarios);

    await expectExactlyOnePaid(scenarios);
  });

  test("of two crew paid for a job with one place, one is booked", async () => {
    const first = await createOpenCheckout(server);
    const second = await createOpenCheckout(server, {
      production: first.production,
      job: first.job,
    });

    await payConcurrently([first, second]);

    await expectExactlyOnePaid([first, second]);
  });

  test("callbacks and the payer's return settle one payment together", async () => {
    const scenario = await createOpenCheckout(server);
    await completeProviderPage(server, scenario.checkout.url, { callback: "never" });
    const id = await getPaymentId(server, scenario);

    const [payments] = await Promise.all([
      settleCheckout(scenario),
      sendSignedCallback(server, "payment.updated", { id }),
      sendSignedCallback(secondServer, "payment.updated", { id }),
    ]);

    expect(payments).toMatchObject([{ outcome: "paid" }]);
    await expectPaidOnce(server, scenario);
  });
});

describe("two tabs", () => {
  test("that both press Pay make one charge", async () => {
    const scenario = await createUnpaidBooking(server);
    const checkouts = await Promise.all([
      requireSuccess(requestCheckout(scenario)),
      requireSuccess(requestCheckout(scenario)),
    ]);

    await Promise.all(
      checkouts.map(({ url }, index) => completeProviderPage(selectServer(index), url)),
    );

    await expectPaidOnce(server, scenario);
  });

  test("show the booking as paid on the return from the replaced checkout", async () => {
    const scenario = await createOpenCheckout(server);
    const retry = await requireSuccess(requestCheckout(scenario));
    await completeProviderPage(server, retry.url);

    expect(await settleCheckout(scenario)).toMatchObject([
      { outcome: "not_charged", booking: { status: "paid" } },
    ]);
  });
});

describe("a late authorisation", () => {
  test("is voided when the pencil has expired", async () => {
    const scenario = await createOpenCheckout(server);
    await server.setClock(scenario.pencil.expiresAt, { runDueWork: false });

    await completeProviderPage(server, scenario.checkout.url);

    expect(await listLedgerStatuses(server, scenario)).toEqual(["voided"]);
    await expectNotCharged(server, scenario);
    expect(await listDayStates(scenario)).toEqual(["free", "free"]);
  });

  test("is voided when the pencil is released before the callback", async () => {
    const scenario = await createOpenCheckout(server);
    await completeProviderPage(server, scenario.checkout.url, { callback: "never" });

    await requireSuccess(scenario.production.post(`/pencils/${scenario.pencil.id}/release`));

    expect(await listLedgerStatuses(server, scenario)).toEqual(["voided"]);
    await expectNotCharged(server, scenario);
  });

  test("books nothing when the pencil was released before the card entry", async () => {
    const scenario = await createOpenCheckout(server);
    await requireSuccess(scenario.production.post(`/pencils/${scenario.pencil.id}/release`));

    await completeProviderPage(server, scenario.checkout.url);

    await expectNotCharged(server, scenario);
    expect((await getBooking(scenario)).status).toBe("cancelled");
  });
});

describe("a checkout of several bookings", () => {
  async function createBookingPair(places: number) {
    const first = await createUnpaidBooking(server, { jobInput: { places } });
    const second = await createUnpaidBooking(server, {
      production: first.production,
      job: first.job,
    });
    return [first, second] as const;
  }

  function requestSharedCheckout(first: UnpaidBooking, second: UnpaidBooking) {
    return requestCheckout(first, { bookingIds: [first.booking.id, second.booking.id] });
  }

  test("pays them all with one card entry", async () => {
    const [first, second] = await createBookingPair(2);
    const checkout = await requireSuccess(requestSharedCheckout(first, second));

    await completeProviderPage(server, checkout.url, { callback: "never" });
    await server.advanceClock(MINUTE_MS);

    await expectPaidOnce(server, first);
    await expectPaidOnce(server, second);
  });

  test("does not charge for one whose days another production took", async () => {
    const [kept, lost] = await createBookingPair(2);
    const checkout = await requireSuccess(requestSharedCheckout(kept, lost));
    await completeProviderPage(server, checkout.url, { callback: "never" });

    await createPaidBooking(server, { crew: lost.crew });

    expect(await settleCheckout({ ...kept, checkout })).toMatchObject([
      { booking: { id: kept.booking.id }, outcome: "paid" },
      { booking: { id: lost.booking.id }, outcome: "not_charged", problem: { code: "days_taken" } },
    ]);
    await expectPaidOnce(server, kept);
    await expectNotCharged(server, lost);
  });

  test("is refused when it has more people than the job has places", async () => {
    const [first, second] = await createBookingPair(1);

    expect((await requestSharedCheckout(first, second)).body.code).toBe("job_full");
  });

  test("is allowed when two people share one place on different dates", async () => {
    const first = await createUnpaidBooking(server, { pencilInput: { dates: ["2027-03-03"] } });
    const { production, job } = first;
    const second = await createUnpaidBooking(server, {
      production,
      job,
      pencilInput: { dates: ["2027-03-04"] },
    });

    expect((await requestSharedCheckout(first, second)).status).toBe(200);
  });

  test("is refused when it books one person twice on a day", async () => {
    const first = await createUnpaidBooking(server);
    const second = await createUnpaidBooking(server, {
      production: first.production,
      crew: first.crew,
    });

    expect((await requestSharedCheckout(first, second)).body.code).toBe("days_repeated");
  });
});
