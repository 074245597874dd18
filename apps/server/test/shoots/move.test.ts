import { afterAll, beforeEach, describe, expect, test } from "vitest";

import {
  buildPencilInput,
  createCrew,
  createHeldPencil,
  createPaidBooking,
  createProduction,
  createStaff,
  listNotifications,
  PROFILE_INPUT,
  requireSuccess,
} from "@dailies/test/fixtures";
import { hideJob } from "@dailies/test/moderation";
import { refundBooking } from "@dailies/test/refunds";
import { startTestServer, TEST_START_TIME } from "@dailies/test/server";
import { createShoot, SHOOT_INPUT } from "@dailies/test/shoots";

const server = await startTestServer();
afterAll(() => server.stop());
beforeEach(() => server.setClock(TEST_START_TIME, { runDueWork: false }));

const NEW_DATES = ["2027-03-10", "2027-03-11", "2027-03-12"];

async function setUpShoot() {
  const production = await createProduction(server);
  const shoot = await createShoot(production);
  const path = `/shoots/${shoot.id}`;
  return {
    production,
    path,
    job: shoot.roles[0],
    move: (dates = NEW_DATES) => production.post(`${path}/move`, { dates, expiresInHours: 48 }),
    preview: (dates = NEW_DATES) =>
      requireSuccess(
        production.get(`${path}/move?${dates.map((date) => `dates[]=${date}`).join("&")}`),
      ),
    getRole: async () => (await requireSuccess(production.get(path))).roles[0],
  };
}

describe("previewing a move", () => {
  test("shows the days that each person can do, and changes nothing", async () => {
    const scenario = await setUpShoot();
    const { crew } = await createHeldPencil(server, scenario);
    await requireSuccess(crew.put("/unavailable/2027-03-11"));

    expect((await scenario.preview()).pencils).toMatchObject([
      {
        availability: [{ state: "free" }, { state: "unavailable" }, { state: "free" }],
        offerDates: ["2027-03-10", "2027-03-12"],
      },
    ]);
    expect(await scenario.getRole()).toMatchObject({
      dates: SHOOT_INPUT.dates,
      pencils: [{ status: "held" }],
    });
  });

  test("does not count the moved pencil on overlapping dates", async () => {
    const scenario = await setUpShoot();
    await createHeldPencil(server, scenario);
    const { pencils } = await scenario.preview(["2027-03-04", "2027-03-05", "2027-03-06"]);
    expect(pencils[0].availability.map((day: any) => day.state)).toEqual(["free", "free", "free"]);
  });
});

describe("moving open pencils", () => {
  test("a hold is released and offered again with its rate and kit", async () => {
    const scenario = await setUpShoot();
    const terms = { dayRatePence: 425_00, kit: [{ name: "Focus kit", dailyHirePence: 75_00 }] };
    const crew = await createCrew(server, { kit: terms.kit });
    await createHeldPencil(server, { ...scenario, crew, pencilInput: terms });

    await requireSuccess(scenario.move());

    expect((await crew.get("/pencils")).body.items).toMatchObject([
      { ...terms, status: "offered", dates: NEW_DATES },
      { status: "released", dates: SHOOT_INPUT.dates },
    ]);
  });

  test("the released pencil names the pencil that replaces it", async () => {
    const scenario = await setUpShoot();
    const { crew } = await createHeldPencil(server, scenario);

    await requireSuccess(scenario.move());

    const [offered, released] = (await crew.get("/pencils")).body.items;
    expect(released.replacedById).toBe(offered.id);
  });

  test("of two kit items with one name, the hired one is offered again", async () => {
    const scenario = await setUpShoot();
    const hiredItem = { name: "Lens set", dailyHirePence: 200_00 };
    const crew = await createCrew(server, {
      kit: [{ ...hiredItem, dailyHirePence: 50_00 }, hiredItem],
    });
    await createHeldPencil(server, { ...scenario, crew, pencilInput: { kit: [hiredItem] } });

    await requireSuccess(scenario.move());

    expect((await crew.get("/pencils")).body.items[0].kit).toEqual([hiredItem]);
  });

  test("kit that was re-priced is offered at its new price", async () => {
    const scenario = await setUpShoot();
    const kit = [{ name: "Focus kit", dailyHirePence: 75_00 }];
    const repricedKit = [{ name: "Focus kit", dailyHirePence: 90_00 }];
    const crew = await createCrew(server, { kit });
    await createHeldPencil(server, { ...scenario, crew, pencilInput: { kit } });
    await requireSuccess(crew.put("/profile", { ...PROFILE_INPUT, kit: repricedKit }));

    await requireSuccess(scenario.move());

    expect((await crew.get("/pencils")).body.items[0].kit).toEqual(repricedKit);
  });

  test("someone booked elsewhere on every new date is only released", async () => {
    const scenario = await setUpShoot();
    const { crew } = await createHeldPencil(server, scenario);
    await createPaidBooking(server, { crew, jobInput: { dates: NEW_DATES } });

    const { body } = await scenario.move();

    expect(body.results).toMatchObject([{ outcome: "released", problem: { code: "not_free" } }]);
    expect(await scenario.getRole()).toMatchObject({ dates: NEW_DATES, pencils: [] });
  });

  test("a replaced pencil is announced once, as moved", async () => {
    const scenario = await setUpShoot();
    const { crew } = await createHeldPencil(server, scenario);

    await requireSuccess(scenario.move());

    expect(await listNotifications(server, crew, "pencil_rescheduled")).toMatchObject([
      { body: expect.stringContaining("Wed 10 – Fri 12 March") },
    ]);
    expect(await listNotifications(server, crew, "pencil_released")).toEqual([]);
  });

  test("a pencil that cannot be replaced is announced as released", async () => {
    const scenario = await setUpShoot();
    const { crew } = await createHeldPencil(server, scenario);
    await createPaidBooking(server, { crew, jobInput: { dates: NEW_DATES } });

    await requireSuccess(scenario.move());

    expect(await listNotifications(server, crew, "pencil_released")).toHaveLength(1);
  });

  test("a hold on a date that does not move stays held", async () => {
    const scenario = await setUpShoot();
    const { pencil } = await createHeldPencil(server, {
      ...scenario,
      pencilInput: { dates: ["2027-03-03"] },
    });
    await requireSuccess(scenario.move(["2027-03-03", "2027-03-04", "2027-03-08"]));
    expect((await scenario.getRole()).pencils).toMatchObject([{ id: pencil.id, status: "held" }]);
  });

  test("a payment in progress refuses the whole move", async () => {
    const scenario = await setUpShoot();
    await createHeldPencil(server, scenario);
    const { pencil } = await createHeldPencil(server, scenario);
    await server.query("update pencils set is_capturing = true where id = $1", [pencil.id]);

    expect((await scenario.move()).body.code).toBe("payment_in_progress");
    expect(await scenario.getRole()).toMatchObject({
      dates: SHOOT_INPUT.dates,
      pencils: [{ status: "held" }, { status: "held" }],
    });
  });

  test("two concurrent moves to the same dates offer one pencil", async () => {
    const scenario = await setUpShoot();
    await createHeldPencil(server, scenario);
    const responses = await Promise.all([scenario.move(), scenario.move()]);
    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200, 400]));
    expect((await scenario.getRole()).pencils).toHaveLength(1);
  });

  test("a past date is refused", async () => {
    const { move } = await setUpShoot();
    expect((await move(["2027-02-01"])).body.fields.dates).toContain("has already passed");
  });
});

describe("moving a shoot with a paid booking", () => {
  test("the preview lists the booking", async () => {
    const scenario = await setUpShoot();
    const { booking } = await createPaidBooking(server, scenario);
    expect(await scenario.preview()).toMatchObject({
      pencils: [],
      bookings: [{ pencil: { bookingId: booking.id } }],
    });
  });

  test("the booking keeps its dates and the role reopens", async () => {
    const scenario = await setUpShoot();
    await createPaidBooking(server, scenario);
    await requireSuccess(scenario.move());
    expect(await scenario.getRole()).toMatchObject({
      status: "open",
      supersededDates: SHOOT_INPUT.dates,
      pencils: [{ status: "booked", dates: SHOOT_INPUT.dates }],
    });
  });

  test("crew see only the job's new dates", async () => {
    const scenario = await setUpShoot();
    await createPaidBooking(server, scenario);
    await requireSuccess(scenario.move());
    const otherCrew = await createCrew(server);
    expect((await otherCrew.get(`/jobs/${scenario.job.id}`)).body.dates).toEqual(NEW_DATES);
  });

  test("the old dates cannot be pencilled", async () => {
    const scenario = await setUpShoot();
    await createPaidBooking(server, scenario);
    await requireSuccess(scenario.move());
    const input = buildPencilInput(scenario.job, await createCrew(server));
    const { body } = await scenario.production.post("/pencils", input);
    expect(body.fields.dates).toBe("The shoot has moved from Wed 3 – Fri 5 March.");
  });

  test("the booked crew member is suggested first for the new dates", async () => {
    const scenario = await setUpShoot();
    const { crew } = await createPaidBooking(server, scenario);
    await requireSuccess(scenario.move());
    expect((await scenario.getRole()).previousCrew).toMatchObject([{ userId: crew.userId }]);
  });

  test("a refund removes the old dates from the job", async () => {
    const scenario = await setUpShoot();
    const { booking } = await createPaidBooking(server, scenario);
    await requireSuccess(scenario.move());

    await refundBooking(server, booking);

    expect(await scenario.getRole()).toMatchObject({
      dates: NEW_DATES,
      supersededDates: [],
      pencils: [],
    });
  });

  test("moving back fills the role again", async () => {
    const scenario = await setUpShoot();
    await createPaidBooking(server, scenario);
    await requireSuccess(scenario.move());
    await requireSuccess(scenario.move(SHOOT_INPUT.dates));
    expect(await scenario.getRole()).toMatchObject({
      status: "filled",
      dates: SHOOT_INPUT.dates,
      supersededDates: [],
    });
  });
});

describe("announcing a move", () => {
  async function createApplicant(job: { id: string }) {
    const crew = await createCrew(server);
    await requireSuccess(crew.post(`/jobs/${job.id}/applications`));
    return crew;
  }

  test("an applicant is told the new dates, without those of a paid booking", async () => {
    const scenario = await setUpShoot();
    const applicant = await createApplicant(scenario.job);
    await createPaidBooking(server, scenario);
    await requireSuccess(scenario.move());
    expect(await listNotifications(server, applicant, "job_moved")).toMatchObject([
      { body: expect.stringContaining("to Wed 10 – Fri 12 March.") },
    ]);
  });

  test("an applicant whose role the move fills is not told its dates", async () => {
    const scenario = await setUpShoot();
    const applicant = await createApplicant(scenario.job);
    await createPaidBooking(server, { ...scenario, pencilInput: { dates: ["2027-03-03"] } });
    await requireSuccess(scenario.move(["2027-03-03"]));
    expect(await listNotifications(server, applicant, "job_moved")).toEqual([]);
  });

  test("paid crew are told that their booking stays on the old dates", async () => {
    const scenario = await setUpShoot();
    const { crew, booking } = await createPaidBooking(server, scenario);
    await requireSuccess(scenario.move());
    expect(await listNotifications(server, crew, "shoot_moved")).toMatchObject([
      {
        body: expect.stringContaining(
          "is now on Wed 10 – Fri 12 March. Your booking for Wed 3 – Fri 5 March stands",
        ),
        path: `/bookings/${booking.id}`,
      },
    ]);
  });

  test("the reminder of a booking on the old dates repeats the move", async () => {
    const scenario = await setUpShoot();
    const { crew } = await createPaidBooking(server, scenario);
    await requireSuccess(scenario.move());
    await server.setClock("2027-03-02T09:00:00Z");
    expect(await listNotifications(server, crew, "booking_reminder")).toMatchObject([
      {
        title: expect.not.stringContaining("starts tomorrow"),
        body: expect.stringContaining("is now on Wed 10 – Fri 12 March"),
      },
    ]);
  });

  test("paid crew are told when an added day leaves their booking as it is", async () => {
    const scenario = await setUpShoot();
    const { crew } = await createPaidBooking(server, scenario);
    await requireSuccess(scenario.move([...SHOOT_INPUT.dates, "2027-03-06"]));
    expect(await listNotifications(server, crew, "shoot_moved")).toMatchObject([
      { body: expect.stringContaining("is not affected") },
    ]);
  });
});

describe("a paid booking on a job that staff have hidden", () => {
  async function setUpHiddenJob() {
    const scenario = await setUpShoot();
    const { crew, pencil } = await createPaidBooking(server, scenario);
    await hideJob(await createStaff(server), crew, scenario.job.id);
    return { ...scenario, crew, pencil };
  }

  test("is listed in the preview", async () => {
    const { preview, pencil } = await setUpHiddenJob();
    expect((await preview()).bookings).toMatchObject([{ pencil: { id: pencil.id } }]);
  });

  test("has its crew member told of the move", async () => {
    const { move, crew } = await setUpHiddenJob();
    await requireSuccess(move());
    expect(await listNotifications(server, crew, "shoot_moved")).toMatchObject([
      { body: expect.stringContaining("is now on Wed 10 – Fri 12 March") },
    ]);
  });
});
