import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";

import { createLogger } from "@dailies/logger/logger";
import { createColleague } from "@dailies/test/colleagues";
import {
  completeProviderPage,
  createCrew,
  createJob,
  createOpenCheckout,
  createPaidBooking,
  createProduction,
  createStaff,
  listNotifications,
  requireSuccess,
} from "@dailies/test/fixtures";
import { suspendPerson } from "@dailies/test/moderation";
import { startTestServer } from "@dailies/test/server";
import { listMessageTexts } from "@dailies/test/threads";

import { listLedgerStatuses } from "../payments/helpers";
import {
  AFTER_JOB,
  BEFORE_JOB,
  createFullHistory,
  CREW,
  listTablesContaining,
  PRODUCTION,
} from "./helpers";
import { DELETED_TABLES, KEPT_TABLE_REASONS, OVERWRITTEN_TABLES } from "./table-policies";

let isCaptureFailing = false;
const server = await startTestServer({
  logger: createLogger("silent"),
  wrapPaymentProvider: (provider) => ({
    ...provider,
    capturePayment: (...args) =>
      isCaptureFailing
        ? Promise.reject(new Error("Simulated timeout"))
        : provider.capturePayment(...args),
  }),
});
afterAll(() => server.stop());

type History = Awaited<ReturnType<typeof createFullHistory>>;

test("every table that refers to a person has a deletion policy", async () => {
  const tables = await server.query<{ name: string }>(
    `select conrelid::regclass::text as name from pg_constraint
     where confrelid in ('users'::regclass, 'crew_profiles'::regclass, 'companies'::regclass)
     union
     select table_name from information_schema.columns
     where table_schema = 'public' and column_name ~ '(user_ids?|company_id|email)$'`,
  );
  const coveredTables = [
    ...DELETED_TABLES,
    ...OVERWRITTEN_TABLES,
    ...Object.keys(KEPT_TABLE_REASONS),
  ];
  expect(tables.map(({ name }) => name).sort()).toEqual(coveredTables.sort());
});

describe.each([
  { side: "crew", otherSide: "production", details: CREW, notificationType: "pencil_declined" },
  {
    side: "production",
    otherSide: "crew",
    details: PRODUCTION,
    notificationType: "pencil_released",
  },
] as const)(
  "deleting a $side account with every kind of data",
  ({ side, otherSide, details, notificationType }) => {
    let history: History;
    let tablesBefore: string[];
    const listPersonalTexts = () => [
      ...Object.values(details),
      details.phone.replaceAll(" ", "").slice(1),
      history[side].email,
    ];

    beforeAll(async () => {
      await server.setClock(BEFORE_JOB);
      history = await createFullHistory(server);
      tablesBefore = await listTablesContaining(server, listPersonalTexts());
      await requireSuccess(history[side].delete("/me"));
    });
    // Both runs use the same names.
    afterAll(async () => {
      await requireSuccess(history[otherSide].delete("/me"));
    });

    test("leaves their name, e-mail and phone only in invoices", async () => {
      expect(tablesBefore).toEqual(
        expect.arrayContaining(["public.messages", "public.payments", "public.sign_in_requests"]),
      );
      expect(await listTablesContaining(server, listPersonalTexts())).toEqual(["public.invoices"]);
    });

    test("leaves no row of theirs in the deleted tables", async () => {
      const { userId } = history[side];
      const tables = await listTablesContaining(server, [userId]);
      // The other side's notifications still refer to the id, so that table is checked by recipient.
      const otherTables = DELETED_TABLES.filter((name) => name !== "notifications");
      expect(otherTables.filter((name) => tables.includes(`public.${name}`))).toEqual([]);
      expect(
        await server.query("select id from notifications where user_id = $1", [userId]),
      ).toEqual([]);
    });

    test("notifies the other side that the open pencil has ended", async () => {
      expect(await listNotifications(server, history[otherSide], notificationType)).toMatchObject([
        { pencilId: history.openPencil.id },
      ]);
    });

    test("shows a deleted account on the other side's screens", async () => {
      const { booking, thread, openPencil } = history;
      for (const path of [
        "/bookings",
        `/bookings/${booking.id}`,
        "/threads",
        `/threads/${thread.id}`,
        `/pencils/${openPencil.id}`,
        "/notifications",
      ]) {
        expect(JSON.stringify(await requireSuccess(history[otherSide].get(path)))).toContain(
          "Deleted account",
        );
      }
    });

    test("flags only the deleted side of a pencil and a thread", async () => {
      for (const path of [`/pencils/${history.openPencil.id}`, `/threads/${history.thread.id}`]) {
        expect(await requireSuccess(history[otherSide].get(path))).toMatchObject({
          crew: { isDeleted: otherSide === "production" },
          company: { isDeleted: otherSide === "crew" },
        });
      }
    });

    test("removes their contact details from the booking", async () => {
      expect(
        (await history[otherSide].get(`/bookings/${history.booking.id}`)).body.contact,
      ).toBeNull();
    });

    test("replaces the clientId of each erased message", async () => {
      const { body } = await history[otherSide].get(`/threads/${history.thread.id}/messages`);
      const erased = body.items.find((item: { text: string }) => item.text.includes("deleted"));
      expect(erased.clientId).toBe(erased.id);
    });

    test("keeps the other side's messages", async () => {
      const texts = await listMessageTexts(history[otherSide], history.thread);
      expect(texts).toEqual(
        expect.arrayContaining([
          "This message was deleted.",
          expect.stringContaining(history[otherSide].email),
        ]),
      );
    });

    test("keeps the other side's invoice downloadable", async () => {
      const { items } = await requireSuccess(history[otherSide].get("/invoices"));
      expect((await history[otherSide].get(`/invoices/${items[0].id}/pdf`)).status).toBe(200);
    });

    test("keeps their review without its author", async () => {
      expect((await history[otherSide].get("/reviews/received")).body.items).toMatchObject([
        { text: "A good day.", author: null, authorUserId: null },
      ]);
    });

    test("stops showing the review of them", async () => {
      expect((await history[otherSide].get("/reviews/written")).body.items).toEqual([]);
    });

    test("leaves the past booking refundable", async () => {
      const staff = await createStaff(server);
      const response = await staff.post(`/staff/bookings/${history.booking.id}/refund`, {
        reason: "Disputed.",
      });
      expect(response.body.status).toBe("refunded");
    });
  },
);

test("a company that names itself like a deleted account is not flagged", async () => {
  await server.setClock(BEFORE_JOB, { runDueWork: false });
  const job = await createJob(await createProduction(server, { name: "Deleted account" }));
  expect(job.company).toMatchObject({ name: "Deleted account", isDeleted: false });
});

describe("DELETE /me", () => {
  beforeEach(async () => {
    isCaptureFailing = false;
    await server.setClock(BEFORE_JOB, { runDueWork: false });
  });

  test.each(["crew", "production"] as const)(
    "refuses %s through the last booked day, and names the booking",
    async (side) => {
      const scenario = await createPaidBooking(server);
      await server.setClock("2027-03-04T23:50:00Z");
      expect(await scenario[side].delete("/me")).toMatchObject({
        status: 409,
        body: { code: "booking_upcoming", message: expect.stringContaining("Brand film") },
      });
    },
  );

  test("names the last of several paid bookings", async () => {
    const { crew } = await createPaidBooking(server);
    await createPaidBooking(server, {
      crew,
      jobInput: { title: "Pick-ups", dates: ["2027-03-10"] },
    });
    expect((await crew.delete("/me")).body.message).toContain("Pick-ups");
  });

  test("is refused while a payment is being captured", async () => {
    const { crew, checkout } = await createOpenCheckout(server);
    isCaptureFailing = true;
    await completeProviderPage(server, checkout.url);
    expect(await crew.delete("/me")).toMatchObject({
      status: 409,
      body: { code: "payment_in_progress" },
    });
  });

  test("is refused while a past booking is being refunded", async () => {
    const { production, checkout, booking } = await createOpenCheckout(server);
    await completeProviderPage(server, checkout.url, { card: "refund_pending" });
    await server.setClock(AFTER_JOB);
    const staff = await createStaff(server);
    await requireSuccess(
      staff.post(`/staff/bookings/${booking.id}/refund`, { reason: "No show." }),
    );
    expect(await production.delete("/me")).toMatchObject({
      status: 409,
      body: { code: "payment_in_progress" },
    });
  });

  test.each(["crew", "production"] as const)(
    "by %s either precedes a concurrent payment or is refused",
    async (side) => {
      for (let round = 0; round < 4; round += 1) {
        const scenario = await createOpenCheckout(server);
        const [, deletion] = await Promise.all([
          completeProviderPage(server, scenario.checkout.url),
          scenario[side].delete("/me"),
        ]);
        const outcome = [deletion.status, ...(await listLedgerStatuses(server, scenario))];
        expect([[200, "voided"], [200], [409, "captured"]]).toContainEqual(outcome);
      }
    },
  );

  test("ends every session and socket", async () => {
    const crew = await createCrew(server);
    const otherDevice = await server.signIn(crew.email);
    const socket = await server.connectSocket(otherDevice);
    await requireSuccess(crew.delete("/me"));
    expect((await otherDevice.get("/me")).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
  });

  test("lets the same address sign up afresh", async () => {
    const crew = await createCrew(server);
    await requireSuccess(crew.delete("/me"));
    await requireSuccess(server.anonymous.post("/sign-in/codes", { email: crew.email }));
    const newUser = await server.signIn(crew.email);
    expect((await newUser.get("/me")).body).toMatchObject({ role: null, phone: null });
  });

  test("by an owner transfers the company and ends none of its work", async () => {
    const { production: owner, booking } = await createPaidBooking(server);
    const job = await createJob(owner);
    const colleague = await createColleague(server, owner);
    await requireSuccess(owner.delete("/me"));
    expect((await colleague.get("/company")).body).toMatchObject({
      name: "Northlight",
      ownerUserId: colleague.userId,
    });
    expect((await colleague.get(`/jobs/${job.id}`)).body).toMatchObject({
      status: "open",
      company: { isDeleted: false },
    });
    expect((await colleague.get(`/bookings/${booking.id}`)).body.status).toBe("paid");
  });

  test("refuses to leave a paid booking to a suspended colleague", async () => {
    const { production: owner } = await createPaidBooking(server);
    await suspendPerson(await createStaff(server), await createColleague(server, owner));
    expect((await owner.delete("/me")).body.code).toBe("booking_upcoming");
  });

  test("by two colleagues at once leaves one of them with the paid booking", async () => {
    const { production: owner } = await createPaidBooking(server);
    const colleague = await createColleague(server, owner);
    const responses = await Promise.all([owner.delete("/me"), colleague.delete("/me")]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test("later erases what a request in flight stored after it", async () => {
    const production = await createProduction(server);
    await requireSuccess(production.delete("/me"));
    await server.query("update users set name = 'Latecomer' where id = $1", [production.userId]);
    await server.advanceClock(11 * 60_000);
    expect(await listTablesContaining(server, ["Latecomer"])).toEqual([]);
  });
});
