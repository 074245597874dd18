import { afterAll, beforeEach, describe, expect, test } from "vitest";

import { sendPencilReminders } from "@dailies/core/notifications/reminders";
import {
  createHeldPencil,
  createOfferedPencil,
  createPaidBooking,
  listNotifications,
  requireSuccess,
} from "@dailies/test/fixtures";
import { startTestServer, TEST_START_TIME } from "@dailies/test/server";
import { createThread, sendMessages } from "@dailies/test/threads";

import { readMatchingMail, readPushTitles, registerDevice } from "./helpers";

const server = await startTestServer();
afterAll(() => server.stop());
beforeEach(() => server.setClock(TEST_START_TIME, { runDueWork: false }));

describe("a pencil that expires at 09:00 on 16 February", () => {
  test("gives its expiry as a date, since a mail can be read on a later day", async () => {
    const { crew } = await createOfferedPencil(server);
    expect(await readMatchingMail(server, crew, "has pencilled you")).toMatchObject([
      { text: expect.stringContaining("expires on Tue 16 February at 09:0") },
    ]);
  });

  test("has no reminder until three hours before", async () => {
    const { crew } = await createOfferedPencil(server);
    await server.setClock("2027-02-16T05:58:00Z");
    expect(await listNotifications(server, crew, "pencil_expiring")).toEqual([]);
  });

  test("reminds each party once of its own next step", async () => {
    const { crew, production } = await createHeldPencil(server);
    await server.setClock("2027-02-16T06:02:00Z");
    await server.setClock("2027-02-16T08:00:00Z");

    expect(await readMatchingMail(server, crew, "expires soon")).toMatchObject([
      { text: expect.stringContaining("They have not confirmed yet.") },
    ]);
    expect(await readMatchingMail(server, production, "expires soon")).toMatchObject([
      { text: expect.stringContaining("Confirm and pay") },
    ]);
  });

  test("has one reminder when two sweeps run concurrently", async () => {
    const { crew } = await createOfferedPencil(server);
    await server.setClock("2027-02-16T08:50:00Z", { runDueWork: false });
    await Promise.all([sendPencilReminders(server.context), sendPencilReminders(server.context)]);
    expect(await readMatchingMail(server, crew, "expires soon")).toHaveLength(1);
  });

  test("announces only its expiry after downtime that outlasts it", async () => {
    const { crew } = await createOfferedPencil(server);
    await server.setClock("2027-02-16T10:00:00Z");
    expect(await readMatchingMail(server, crew, "expire")).toMatchObject([
      { subject: "Your pencil from Northlight has expired" },
    ]);
  });

  test("has no reminder once it is paid", async () => {
    const { crew } = await createPaidBooking(server);
    await server.setClock("2027-02-16T07:00:00Z");
    expect(await listNotifications(server, crew, "pencil_expiring")).toEqual([]);
  });
});

test("a pencil that is offered within three hours of its expiry has no reminder", async () => {
  await server.setClock("2027-03-02T22:00:00Z");
  const { crew } = await createOfferedPencil(server);
  await server.setClock("2027-03-02T23:00:00Z");
  expect(await listNotifications(server, crew, "pencil_expiring")).toEqual([]);
});

describe("a paid booking", () => {
  test("tells each party its own side of the amount", async () => {
    const { crew, production } = await createPaidBooking(server);
    expect(await readMatchingMail(server, crew, "booked")).toMatchObject([
      { text: expect.stringContaining("£800.00 paid") },
    ]);
    expect(await readMatchingMail(server, production, "booked")).toMatchObject([
      { text: expect.stringContaining("£880.00 paid") },
    ]);
  });

  test("reminds each party once on the day before it starts", async () => {
    const { crew, production, booking } = await createPaidBooking(server, {
      jobInput: { callTime: "07:30" },
    });
    for (const now of ["03-01T12:00", "03-02T15:00", "03-02T20:00", "03-03T12:00"]) {
      await server.setClock(`2027-${now}:00Z`);
    }
    for (const user of [crew, production]) {
      expect(await listNotifications(server, user, "booking_reminder")).toMatchObject([
        { path: `/bookings/${booking.id}`, body: expect.stringContaining("Call time 07:30") },
      ]);
      expect(await readMatchingMail(server, user, "Brand film starts tomorrow")).toHaveLength(1);
    }
  });

  test("has its reminder at 08:00 London time in summer", async () => {
    const { crew } = await createPaidBooking(server, { jobInput: { dates: ["2027-06-10"] } });
    await server.setClock("2027-06-09T06:58:00Z");
    expect(await listNotifications(server, crew, "booking_reminder")).toEqual([]);
    await server.setClock("2027-06-09T07:00:00Z");
    expect(await listNotifications(server, crew, "booking_reminder")).toHaveLength(1);
  });

  test("has no reminder after downtime that lasts until it starts", async () => {
    const { crew } = await createPaidBooking(server);
    await server.setClock("2027-03-03T09:00:00Z");
    expect(await listNotifications(server, crew, "booking_reminder")).toEqual([]);
  });
});

describe("during quiet hours", () => {
  async function createEndedBooking() {
    const { crew } = await createPaidBooking(server, { jobInput: { dates: ["2027-06-10"] } });
    const token = await registerDevice(crew);
    await server.setClock("2027-06-10T23:01:00Z");
    return { crew, token };
  }

  test("a review prompt shows in the app, without mail or push", async () => {
    const { crew, token } = await createEndedBooking();
    await server.setClock("2027-06-11T06:50:00Z");

    expect(await listNotifications(server, crew, "review_open")).toHaveLength(1);
    expect(await readMatchingMail(server, crew, "How was")).toEqual([]);
    expect(await readPushTitles(server, token)).toEqual([]);
  });

  test("a review prompt's mail and push are sent once, at 08:00 London time", async () => {
    const { crew, token } = await createEndedBooking();
    await server.setClock("2027-06-11T07:00:00Z");
    await server.setClock("2027-06-11T07:10:00Z");

    expect(await readMatchingMail(server, crew, "How was")).toHaveLength(1);
    expect(await readPushTitles(server, token)).toEqual(["How was working with Northlight?"]);
  });

  test("a pencil that a person offers is mailed at once", async () => {
    await server.setClock("2027-02-15T23:00:00Z", { runDueWork: false });
    const { crew } = await createOfferedPencil(server);
    expect(await readMatchingMail(server, crew, "has pencilled you")).toHaveLength(1);
  });

  test.each(["06:00", "08:05"])(
    "a pencil that expires at %s has its reminder the evening before",
    async (time) => {
      await server.setClock(`2027-02-16T${time}:00Z`, { runDueWork: false });
      const { crew } = await createOfferedPencil(server);
      await server.setClock("2027-02-16T21:00:00Z");
      expect(await readMatchingMail(server, crew, "expires soon")).toHaveLength(1);
    },
  );
});

describe("a burst of unread messages", () => {
  async function createUnreadBurst() {
    const { crew, production, thread } = await createThread(server);
    const token = await registerDevice(production);
    await sendMessages(server, crew, thread, "Ring 07700 900123", "Or text 07700 900123");
    await server.setClock("2027-02-15T09:01:00Z");
    return { production, thread, token };
  }

  test("is pushed once, masked, before any mail", async () => {
    const { production, thread, token } = await createUnreadBurst();
    expect(await server.readPushes(token)).toMatchObject([
      {
        text: expect.stringContaining("[hidden until booked]"),
        data: { path: `/threads/${thread.id}` },
      },
    ]);
    expect(await readMatchingMail(server, production, "New message")).toEqual([]);
  });

  test("is mailed once, masked, if it stays unread", async () => {
    const { production } = await createUnreadBurst();
    await server.setClock("2027-02-15T09:10:00Z");
    await server.setClock("2027-02-15T09:20:00Z");
    expect(await readMatchingMail(server, production, "New message")).toMatchObject([
      { text: expect.stringContaining("[hidden until booked]") },
    ]);
  });

  test("is not mailed if it is read in time", async () => {
    const { production, thread } = await createUnreadBurst();
    await requireSuccess(production.post(`/threads/${thread.id}/read`, { sequence: 2 }));
    await server.setClock("2027-02-15T09:10:00Z");
    expect(await readMatchingMail(server, production, "New message")).toEqual([]);
  });
});
