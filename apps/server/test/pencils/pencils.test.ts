import { afterAll, beforeEach, describe, expect, test } from "vitest";

import {
  buildPencilInput,
  createCrew,
  createHeldPencil,
  createJob,
  createOfferedPencil,
  createPaidBooking,
  createProduction,
  createUnpaidBooking,
  listNotifications,
  requireSuccess,
} from "@dailies/test/fixtures";
import { startTestServer, TEST_START_TIME, type TestUser } from "@dailies/test/server";

const server = await startTestServer();
afterAll(() => server.stop());
beforeEach(() => server.setClock(TEST_START_TIME, { runDueWork: false }));

const production = await createProduction(server);

async function getDay(crew: TestUser, date = "2027-03-03") {
  return (await requireSuccess(crew.get(`/calendar?from=${date}&to=${date}`))).items[0];
}

async function requestPencil(crew: TestUser, jobInput = {}, pencilInput = {}) {
  return production.post(
    "/pencils",
    buildPencilInput(await createJob(production, jobInput), crew, pencilInput),
  );
}

describe("offering", () => {
  test("marks the days pencilled", async () => {
    const { crew, pencil } = await createOfferedPencil(server);
    expect(await getDay(crew)).toMatchObject({ state: "pencilled", pencilIds: [pencil.id] });
  });

  test("is refused on a booked day, naming the day", async () => {
    const { crew } = await createPaidBooking(server, { jobInput: { dates: ["2027-03-03"] } });
    expect(await requestPencil(crew)).toMatchObject({
      status: 409,
      body: { message: "Tom Okafor is booked on Wed 3 March." },
    });
  });

  test("is refused on an unavailable day", async () => {
    const crew = await createCrew(server);
    await requireSuccess(crew.put("/unavailable/2027-03-04"));
    expect((await requestPencil(crew)).body.message).toBe(
      "Tom Okafor is unavailable on Thu 4 March.",
    );
  });

  test("is refused on a date outside the job", async () => {
    const response = await requestPencil(await createCrew(server), {}, { dates: ["2027-03-05"] });
    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining("Fri 5 March") },
    });
  });

  test("concurrent duplicate offers store one pencil", async () => {
    const input = buildPencilInput(await createJob(production), await createCrew(server));
    const responses = await Promise.all([
      production.post("/pencils", input),
      production.post("/pencils", input),
    ]);
    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  test("prices kit from the profile, per day", async () => {
    const crew = await createCrew(server, { kit: [{ name: "Focus kit", dailyHirePence: 75_00 }] });
    expect((await requestPencil(crew, {}, { kit: [{ name: "Focus kit" }] })).body.kitPence).toBe(
      150_00,
    );
  });

  test("is refused for kit at a price that the profile does not list", async () => {
    const crew = await createCrew(server, { kit: [{ name: "Focus kit", dailyHirePence: 75_00 }] });
    const response = await requestPencil(
      crew,
      {},
      { kit: [{ name: "Focus kit", dailyHirePence: 1 }] },
    );
    expect(response.body.code).toBe("kit_changed");
  });
});

describe("expiry", () => {
  test("is capped at the London midnight that starts the first date", async () => {
    await server.setClock("2027-06-30T09:00:00Z");
    const { pencil } = await createOfferedPencil(server, { jobInput: { dates: ["2027-07-01"] } });
    expect(pencil.expiresAt).toBe("2027-06-30T23:00:00.000Z");
  });

  test("is the call time for same-day cover", async () => {
    const { pencil } = await createOfferedPencil(server, {
      jobInput: { dates: ["2027-02-15"], callTime: "14:00" },
    });
    expect(pencil.expiresAt).toBe("2027-02-15T14:00:00.000Z");
  });

  test("same-day cover is refused once the call time has passed", async () => {
    const response = await requestPencil(await createCrew(server), {
      dates: ["2027-02-15"],
      callTime: "07:00",
    });
    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining("call time") },
    });
  });

  test("applies to reads before the scheduled task has run", async () => {
    const { crew, pencil, booking } = await createUnpaidBooking(server);
    await server.setClock(pencil.expiresAt, { runDueWork: false });
    expect((await crew.get(`/bookings/${booking.id}`)).body).toMatchObject({
      status: "cancelled",
      pencil: { status: "expired" },
    });
    expect((await getDay(crew)).state).toBe("free");
  });

  test("applies to writes before the scheduled task has run", async () => {
    const { crew, pencil } = await createOfferedPencil(server);
    await server.setClock(pencil.expiresAt, { runDueWork: false });
    expect((await crew.post(`/pencils/${pencil.id}/accept`)).body.code).toBe("pencil_expired");
  });

  test("is announced once after downtime across it", async () => {
    const { crew } = await createOfferedPencil(server);
    await server.setClock("2027-02-18T09:00:00Z");
    await server.setClock("2027-02-18T09:01:00Z");
    expect(await listNotifications(server, crew, "pencil_expired")).toHaveLength(1);
  });
});

describe("answering", () => {
  test("the production's socket receives pencil:update", async () => {
    const socket = await server.connectSocket(production);
    const { pencil } = await createHeldPencil(server, { production });
    await expect
      .poll(() => socket.listEvents("pencil:update"))
      .toContainEqual({ pencilId: pencil.id, jobId: pencil.jobId, status: "held" });
  });

  test("a released pencil cannot be accepted", async () => {
    const { crew, pencil } = await createOfferedPencil(server, { production });
    await requireSuccess(production.post(`/pencils/${pencil.id}/release`));
    expect((await crew.post(`/pencils/${pencil.id}/accept`)).body.code).toBe("pencil_released");
  });

  test("the history lists each change with its actor", async () => {
    const { pencil } = await createHeldPencil(server);
    expect(pencil.history).toMatchObject([
      { label: "Pencil offered", actorName: "Northlight" },
      { label: "Hold accepted", actorName: "Tom Okafor" },
    ]);
  });
});

describe("the hold summary", () => {
  const PATH = "/pencils/hold-summary";
  const EMPTY_SUMMARY = { holdCount: 0, firstToExpire: null };

  test("counts the company's own holds and names the first to expire", async () => {
    await createHeldPencil(server);
    const later = await createHeldPencil(server, { pencilInput: { expiresInHours: 48 } });
    const { pencil } = await createHeldPencil(server, { production: later.production });
    expect((await later.production.get(PATH)).body).toEqual({
      holdCount: 2,
      firstToExpire: { pencilId: pencil.id, crewName: "Tom Okafor", expiresAt: pencil.expiresAt },
    });
  });

  test("excludes an unanswered offer", async () => {
    const offer = await createOfferedPencil(server);
    expect((await offer.production.get(PATH)).body).toEqual(EMPTY_SUMMARY);
  });

  test("excludes an expired hold before the sweep has run", async () => {
    const hold = await createHeldPencil(server);
    await server.setClock(hold.pencil.expiresAt, { runDueWork: false });
    expect((await hold.production.get(PATH)).body).toEqual(EMPTY_SUMMARY);
  });

  test("excludes a hold whose payment is being captured", async () => {
    const hold = await createHeldPencil(server);
    await server.query("update pencils set is_capturing = true where id = $1", [hold.pencil.id]);
    expect((await hold.production.get(PATH)).body).toEqual(EMPTY_SUMMARY);
  });
});

describe("overlapping pencils", () => {
  test("rank is the worst position over the pencil's dates", async () => {
    const { crew } = await createOfferedPencil(server, { jobInput: { dates: ["2027-03-03"] } });
    await createOfferedPencil(server, { crew, jobInput: { dates: ["2027-03-04"] } });
    expect((await requestPencil(crew)).body.rank).toBe(2);
  });

  test("payment releases a clashing pencil whole", async () => {
    const { crew, pencil } = await createHeldPencil(server, { production });
    await createPaidBooking(server, { crew, jobInput: { dates: ["2027-03-04"] } });
    expect((await production.get(`/pencils/${pencil.id}`)).body).toMatchObject({
      status: "released",
      lostDates: ["2027-03-04"],
    });
    expect((await getDay(crew)).state).toBe("free");
  });

  test("the crew member is told which booked date released the pencil", async () => {
    const { crew } = await createHeldPencil(server, { production });
    await createPaidBooking(server, { crew, jobInput: { dates: ["2027-03-04"] } });
    expect(await listNotifications(server, crew, "pencil_released")).toMatchObject([
      { body: expect.stringContaining("booked for another job on Thu 4 March") },
    ]);
  });

  test("the released production is told the dates and not the other company", async () => {
    const released = await createHeldPencil(server);
    await createPaidBooking(server, { crew: released.crew, jobInput: { dates: ["2027-03-04"] } });
    expect(await listNotifications(server, released.production, "pencil_released")).toMatchObject([
      {
        body: "Tom Okafor has been booked on Thu 4 March, so your pencil for Brand film has ended. You can offer Wed 3 March again.",
      },
    ]);
  });
});

describe("marking a day unavailable", () => {
  test("is reversible", async () => {
    const crew = await createCrew(server);
    expect((await crew.put("/unavailable/2027-03-03")).body.state).toBe("unavailable");
    expect((await crew.delete("/unavailable/2027-03-03")).body.state).toBe("free");
  });

  test("is refused on a pencilled day", async () => {
    const { crew } = await createOfferedPencil(server);
    expect((await crew.put("/unavailable/2027-03-03")).body.code).toBe("day_pencilled");
  });

  test("declines the confirmed pencils in the same step", async () => {
    const { crew, pencil } = await createHeldPencil(server);
    await requireSuccess(crew.put("/unavailable/2027-03-03", { declinePencilIds: [pencil.id] }));
    expect((await crew.get(`/pencils/${pencil.id}`)).body.status).toBe("declined");
  });

  test("is refused on a booked day", async () => {
    const { crew } = await createPaidBooking(server);
    expect((await crew.put("/unavailable/2027-03-03")).body.code).toBe("day_booked");
  });
});
