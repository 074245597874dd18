import { afterAll, describe, expect, test } from "vitest";

import {
  createPaidBooking,
  createProduction,
  createStaff,
  createUnpaidBooking,
  listNotifications,
  requireSuccess,
} from "@dailies/test/fixtures";
import { startTestServer } from "@dailies/test/server";

import { getBooking } from "../payments/helpers";

const server = await startTestServer();
const staff = await createStaff(server);
afterAll(() => server.stop());

async function createRequest(
  side: "crew" | "production" = "production",
  reason = "The shoot has moved.",
) {
  const scenario = await createPaidBooking(server);
  const path = `/bookings/${scenario.booking.id}/cancellation`;
  const cancellation = await requireSuccess(scenario[side].post(path, { reason }));
  return { ...scenario, path, staffPath: `/staff/bookings/${scenario.booking.id}`, cancellation };
}

async function listQueuedBookingIds(): Promise<string[]> {
  const { items } = await requireSuccess(
    staff.get("/staff/bookings?filter=cancellations&limit=100"),
  );
  return items.map((item: any) => item.id);
}

describe("a request to cancel", () => {
  test.each([
    ["crew", "production", "Tom Okafor has asked to cancel"],
    ["production", "crew", "Northlight has asked to cancel"],
  ] as const)("from %s notifies only the other side", async (side, otherSide, title) => {
    const scenario = await createRequest(side);

    expect(
      await listNotifications(server, scenario[otherSide], "cancellation_requested"),
    ).toMatchObject([{ title }]);
    expect(await listNotifications(server, scenario[side], "cancellation_requested")).toEqual([]);
  });

  test("waits for staff while the booking stays paid", async () => {
    const scenario = await createRequest();

    expect(await listQueuedBookingIds()).toContain(scenario.booking.id);
    expect((await getBooking(scenario)).status).toBe("paid");
  });

  test("flags the booking in the list only while it is open", async () => {
    const { crew, production, path } = await createRequest();
    const listBookings = async () => (await requireSuccess(crew.get("/bookings"))).items;
    expect(await listBookings()).toMatchObject([{ hasOpenCancellation: true }]);

    await requireSuccess(production.post(`${path}/withdraw`));

    expect(await listBookings()).toMatchObject([{ hasOpenCancellation: false }]);
  });

  test("has the contact details in its reason masked", async () => {
    const { cancellation } = await createRequest("crew", "Ring 07700 900456");

    expect(cancellation.reason).toBe("Ring [hidden until booked]");
  });

  test("is refused while another is open", async () => {
    const { crew, path } = await createRequest();

    expect((await crew.post(path, { reason: "Me too" })).body.code).toBe("cancellation_open");
  });

  test("is refused for an unpaid booking", async () => {
    const { production, booking } = await createUnpaidBooking(server);

    expect(
      (await production.post(`/bookings/${booking.id}/cancellation`, { reason: "No" })).body.code,
    ).toBe("booking_not_paid");
  });

  test("is refused for anyone but the two sides", async () => {
    const { booking } = await createPaidBooking(server);
    const path = `/bookings/${booking.id}/cancellation`;

    expect((await (await createProduction(server)).post(path, { reason: "No" })).status).toBe(404);
    expect((await staff.post(path, { reason: "No" })).status).toBe(403);
  });

  test("leaves the staff queue when it is withdrawn", async () => {
    const { production, booking, path } = await createRequest();

    await requireSuccess(production.post(`${path}/withdraw`));

    expect(await listQueuedBookingIds()).not.toContain(booking.id);
  });

  test("cannot be withdrawn by the other side", async () => {
    const { crew, path } = await createRequest();

    expect((await crew.post(`${path}/withdraw`)).status).toBe(403);
  });
});

describe("an answer", () => {
  test("reaches the side that asked, and staff", async () => {
    const { crew, production, path, staffPath } = await createRequest();

    await requireSuccess(
      crew.post(`${path}/answer`, { isAgreed: false, answer: "I turned down work." }),
    );

    expect(await listNotifications(server, production, "cancellation_answered")).toMatchObject([
      { title: "Tom Okafor does not agree to cancel" },
    ]);
    expect((await staff.get(staffPath)).body.cancellations).toMatchObject([
      { isAgreed: false, answer: "I turned down work." },
    ]);
  });

  test("cannot come from the side that asked", async () => {
    const { production, path } = await createRequest();

    expect((await production.post(`${path}/answer`, { isAgreed: true })).status).toBe(403);
  });

  test("cannot be changed", async () => {
    const { crew, path } = await createRequest();
    await requireSuccess(crew.post(`${path}/answer`, { isAgreed: true }));

    expect((await crew.post(`${path}/answer`, { isAgreed: false })).body.code).toBe(
      "cancellation_answered",
    );
  });
});

describe("a staff decision", () => {
  test("to decline keeps the booking paid and gives both sides the reason", async () => {
    const scenario = await createRequest();

    await requireSuccess(
      staff.post(`${scenario.staffPath}/decline-cancellation`, { reason: "Too late." }),
    );

    expect(await getBooking(scenario)).toMatchObject({
      status: "paid",
      cancellations: [{ status: "declined", declineReason: "Too late." }],
    });
    for (const user of [scenario.crew, scenario.production]) {
      expect(await listNotifications(server, user, "cancellation_declined")).toHaveLength(1);
    }
  });

  test("to decline is audited", async () => {
    const { booking, staffPath } = await createRequest();

    await requireSuccess(staff.post(`${staffPath}/decline-cancellation`, { reason: "Too late." }));

    expect(
      await server.query("select action from audit_entries where details->>'bookingId' = $1", [
        booking.id,
      ]),
    ).toEqual([{ action: "cancellation.decline" }]);
  });

  test("to refund closes the request", async () => {
    const { booking, staffPath } = await createRequest();

    const refunded = await requireSuccess(staff.post(`${staffPath}/refund`, { reason: "Agreed." }));

    expect(refunded.cancellations).toMatchObject([{ status: "accepted" }]);
    expect(await listQueuedBookingIds()).not.toContain(booking.id);
  });
});
