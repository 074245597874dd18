import { afterAll, beforeEach, describe, expect, test } from "vitest";

import { createColleague } from "@dailies/test/colleagues";
import {
  createCrew,
  createPaidBooking,
  createProduction,
  createStaff,
  createUnpaidBooking,
  listNotifications,
  requireSuccess,
} from "@dailies/test/fixtures";
import { suspendPerson } from "@dailies/test/moderation";
import { refundBooking } from "@dailies/test/refunds";
import {
  createEndedBooking,
  createReview,
  postReview,
  REVIEW_OPENING_TIME,
} from "@dailies/test/reviews";
import { startTestServer, TEST_START_TIME, type TestUser } from "@dailies/test/server";

const server = await startTestServer();
afterAll(() => server.stop());
beforeEach(() => server.setClock(TEST_START_TIME, { runDueWork: false }));

async function listItems(user: TestUser, path: string) {
  return (await requireSuccess(user.get(path))).items;
}

describe("when a review opens", () => {
  test("on the last booked day it is refused, naming the opening day", async () => {
    const { production, booking } = await createPaidBooking(server);
    await server.setClock("2027-03-04T23:50:00Z", { runDueWork: false });
    expect(await postReview(production, booking)).toMatchObject({
      status: 409,
      body: { code: "review_not_open", message: expect.stringContaining("Fri 5 March") },
    });
  });

  test.each([
    ["2027-07-01T22:50:00Z", "upcoming"],
    ["2027-07-01T23:00:00Z", "open"],
  ])("in summer time, at %s it is %s", async (now, state) => {
    const { crew, booking } = await createPaidBooking(server, {
      jobInput: { dates: ["2027-07-01"] },
    });
    await server.setClock(now, { runDueWork: false });
    expect((await crew.get(`/bookings/${booking.id}`)).body.reviews).toMatchObject({
      state,
      opensOn: "2027-07-02",
    });
  });

  test("each side is notified once, also after days of downtime", async () => {
    const { crew, production, booking } = await createPaidBooking(server);
    await server.setClock("2027-03-09T12:00:00Z");
    await server.setClock("2027-03-10T12:00:00Z");
    for (const user of [crew, production]) {
      expect(await listNotifications(server, user, "review_open")).toMatchObject([
        { bookingId: booking.id, path: `/bookings/${booking.id}/review` },
      ]);
    }
  });

  test("it stays closed to a suspended person", async () => {
    const { crew, booking } = await createEndedBooking(server);
    await suspendPerson(await createStaff(server), crew);
    expect((await crew.get(`/bookings/${booking.id}`)).body.reviews.state).toBe("unavailable");
  });

  test("nobody is notified on the last booked day", async () => {
    const { crew } = await createPaidBooking(server);
    await server.setClock("2027-03-04T23:50:00Z");
    expect(await listNotifications(server, crew, "review_open")).toEqual([]);
  });

  test("a side that has already reviewed is not notified", async () => {
    const { crew, booking } = await createEndedBooking(server);
    await createReview(crew, booking);
    await server.setClock(REVIEW_OPENING_TIME);
    expect(await listNotifications(server, crew, "review_open")).toEqual([]);
  });

  test("the morning's mail goes only to the side that has not reviewed overnight", async () => {
    const { crew, production, booking } = await createPaidBooking(server);
    await server.setClock(REVIEW_OPENING_TIME);
    await createReview(crew, booking);
    await server.setClock("2027-03-05T08:30:00Z");
    const prompt = expect.objectContaining({ subject: expect.stringMatching(/^How was working/) });
    expect(await server.readMail(production.email)).toContainEqual(prompt);
    expect(await server.readMail(crew.email)).not.toContainEqual(prompt);
  });
});

describe("writing a review", () => {
  test("it shows at once on the crew profile, masked and without the job's title", async () => {
    const { crew, production, booking } = await createEndedBooking(server);
    await createReview(production, booking, { stars: 4, text: "Ring him on 07700 900123" });
    const reader = await createProduction(server);
    expect(await listItems(reader, `/crew/${crew.userId}/reviews`)).toMatchObject([
      {
        stars: 4,
        text: "Ring him on [hidden until booked]",
        author: { name: "Northlight" },
        subjectUserId: crew.userId,
        jobTitle: null,
      },
    ]);
  });

  test("other crew see a production's rating on its job, and its reviews", async () => {
    const { crew, job, booking } = await createEndedBooking(server);
    await createReview(crew, booking, { stars: 3 });
    const reader = await createCrew(server);
    const { company } = await requireSuccess(reader.get(`/jobs/${job.id}`));
    expect(company).toMatchObject({ ratingAvg: 3, ratingCount: 1 });
    expect(await listItems(reader, `/companies/${company.id}/reviews`)).toMatchObject([
      { stars: 3, author: { name: "Tom Okafor" } },
    ]);
  });

  test("it moves from pending to written", async () => {
    const { crew, booking } = await createEndedBooking(server);
    const { id } = await createReview(crew, booking);
    expect(await listItems(crew, "/reviews/pending")).toEqual([]);
    expect(await listItems(crew, "/reviews/written")).toMatchObject([{ id }]);
  });

  test("it reaches the other side", async () => {
    const { crew, production, booking } = await createEndedBooking(server);
    const { id } = await createReview(crew, booking);
    expect(await listItems(production, "/reviews/pending")).toMatchObject([
      { bookingId: booking.id },
    ]);
    expect(await listItems(production, "/reviews/received")).toMatchObject([{ id }]);
    expect(await listNotifications(server, production, "review_received")).toHaveLength(1);
  });

  test("two colleagues who review at once store one review", async () => {
    const { crew, production, booking } = await createEndedBooking(server);
    const colleague = await createColleague(server, production);
    const responses = await Promise.all([
      postReview(production, booking),
      postReview(colleague, booking),
    ]);
    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200, 409]));
    expect(await listItems(crew, "/reviews/received")).toHaveLength(1);
  });

  test.each([
    ["no stars", "stars", 0],
    ["six stars", "stars", 6],
    ["half a star", "stars", 4.5],
    ["over 1,000 characters", "text", "a".repeat(1001)],
    ["a NUL byte", "text", "a\0b"],
  ])("it is refused with %s, beside the field %s", async (_label, field, value) => {
    const { crew, booking } = await createEndedBooking(server);
    expect(await postReview(crew, booking, { [field]: value })).toMatchObject({
      status: 400,
      body: { fields: { [field]: expect.any(String) } },
    });
  });

  test("only the booking's parties may review it", async () => {
    const { booking } = await createEndedBooking(server);
    expect((await postReview(await createProduction(server), booking)).status).toBe(404);
    expect((await postReview(await createStaff(server), booking)).status).toBe(403);
  });

  test("an unpaid booking cannot be reviewed", async () => {
    const { crew, booking } = await createUnpaidBooking(server);
    await server.setClock(REVIEW_OPENING_TIME, { runDueWork: false });
    expect((await postReview(crew, booking)).body.code).toBe("booking_not_paid");
  });

  test("a refunded booking cannot be reviewed", async () => {
    const { crew, booking } = await createEndedBooking(server);
    await refundBooking(server, booking);
    expect((await postReview(crew, booking)).body.code).toBe("booking_refunded");
    expect(await listItems(crew, "/reviews/pending")).toEqual([]);
  });
});

describe("ratings", () => {
  /** Five crew members review one production at the same moment, with 1 to 5 stars. */
  async function createReviewedProduction() {
    const production = await createProduction(server);
    const scenarios = await Promise.all(
      Array.from({ length: 5 }, () => createPaidBooking(server, { production })),
    );
    await server.setClock(REVIEW_OPENING_TIME, { runDueWork: false });
    await Promise.all(
      scenarios.map(({ crew, booking }, index) =>
        createReview(crew, booking, { stars: index + 1 }),
      ),
    );
    return production;
  }

  test("concurrent reviews all count", async () => {
    const production = await createReviewedProduction();
    expect((await production.get("/company")).body).toMatchObject({ ratingAvg: 3, ratingCount: 5 });
  });

  test("pages neither skip nor repeat a review", async () => {
    const production = await createReviewedProduction();
    const first = await requireSuccess(production.get("/reviews/received?limit=3"));
    const second = await listItems(
      production,
      `/reviews/received?limit=3&cursor=${first.nextCursor}`,
    );
    expect(second).toHaveLength(2);
    expect([...first.items, ...second]).toEqual(await listItems(production, "/reviews/received"));
  });

  test("a refund withdraws both reviews and their ratings", async () => {
    const { crew, production, booking } = await createEndedBooking(server);
    await createReview(crew, booking);
    await createReview(production, booking);
    await refundBooking(server, booking);
    expect((await crew.get("/profile")).body).toMatchObject({ ratingAvg: 0, ratingCount: 0 });
    expect((await production.get("/company")).body).toMatchObject({ ratingAvg: 0, ratingCount: 0 });
    expect(await listItems(production, `/crew/${crew.userId}/reviews`)).toEqual([]);
  });
});

describe("visibility", () => {
  test("only its author can read a hidden review", async () => {
    const { crew, production, booking } = await createEndedBooking(server);
    const { id } = await createReview(crew, booking);
    await server.query("update reviews set hidden_at = created_at where id = $1", [id]);
    expect(await listItems(crew, "/reviews/written")).toMatchObject([{ id, isHidden: true }]);
    expect(await listItems(production, "/reviews/received")).toEqual([]);
    expect((await production.get(`/bookings/${booking.id}`)).body.reviews.received).toBeNull();
  });

  test("a review of a company stays when its only member leaves", async () => {
    const { crew, production, booking } = await createEndedBooking(server);
    const { id } = await createReview(crew, booking);
    await requireSuccess(production.post("/company/leave"));
    expect(await listItems(crew, "/reviews/written")).toMatchObject([{ id }]);
  });

  test("a deleted account's review loses its author, and the review of that account goes", async () => {
    const { crew, production, booking } = await createEndedBooking(server);
    await createReview(crew, booking);
    await createReview(production, booking);
    await server.query("update users set deleted_at = created_at where id = $1", [crew.userId]);
    expect(await listItems(production, "/reviews/received")).toMatchObject([
      { stars: 5, author: null, authorUserId: null },
    ]);
    expect(await listItems(production, "/reviews/written")).toEqual([]);
  });
});
