import { randomUUID } from "node:crypto";

import { afterAll, describe, expect, test } from "vitest";

import { LIMITS } from "@dailies/rules/limits";
import {
  completeProviderPage,
  createCrew,
  createJob,
  createOfferedPencil,
  createPaidBooking,
  createProduction,
  createStaff,
  requireSuccess,
} from "@dailies/test/fixtures";
import { startTestServer, type TestUser } from "@dailies/test/server";
import { createRoleHold, createShoot, openShootCheckout, SHOOT_INPUT } from "@dailies/test/shoots";

import { settleCheckout } from "../payments/helpers";

const server = await startTestServer();
afterAll(() => server.stop());

const FOCUS_KIT = { name: "Focus kit", dailyHirePence: 75_00 };
const GRIP_ROLE = { department: "grip", grade: "key-grip", dayRatePence: 450_00 };

async function setUpShoot(overrides = {}) {
  const production = await createProduction(server);
  const shoot = await createShoot(production, overrides);
  return { production, shoot, path: `/shoots/${shoot.id}`, job: shoot.roles[0] };
}

function buildOffers(job: any, crew: Pick<TestUser, "userId">[], kit?: object[]) {
  const offers = crew.map(({ userId }) => ({
    jobId: job.id,
    crewUserId: userId,
    dates: job.dates,
    kit,
  }));
  return { offers, expiresInHours: 24 };
}

describe("creating a shoot", () => {
  test("each role is an open job with the shoot's details", async () => {
    const { production, shoot, job } = await setUpShoot();
    expect((await production.get(`/jobs/${job.id}`)).body).toMatchObject({
      title: "1st AC, Spring car commercial",
      status: "open",
      dates: SHOOT_INPUT.dates,
      postcode: SHOOT_INPUT.postcode,
      poNumber: SHOOT_INPUT.poNumber,
      shootId: shoot.id,
      shootName: SHOOT_INPUT.name,
    });
  });

  test("a rate below the minimum names its row and creates nothing", async () => {
    const role = { department: "grip", grade: "dolly-grip" };
    const staff = await createStaff(server);
    await requireSuccess(
      staff.put("/staff/rate-minimums", {
        ...role,
        minDayRatePence: 300_00,
        effectiveFrom: "2027-01-01",
      }),
    );
    const production = await createProduction(server);
    const roles = [GRIP_ROLE, { ...role, dayRatePence: 250_00 }];

    const { body } = await production.post("/shoots", { ...SHOOT_INPUT, roles });

    expect(body.fields).toEqual({ "roles.1.dayRatePence": expect.stringContaining("£300") });
    expect((await production.get("/jobs")).body.items).toEqual([]);
    expect((await production.get("/shoots")).body.items).toEqual([]);
  });

  test("more roles than the limit are refused", async () => {
    const production = await createProduction(server);
    const roles = Array.from({ length: LIMITS.shootRoleCount + 1 }, () => GRIP_ROLE);
    const { body } = await production.post("/shoots", { ...SHOOT_INPUT, roles });
    expect(body.fields.roles).toContain(`${LIMITS.shootRoleCount} roles`);
  });

  test("contact details in the name are masked", async () => {
    const { shoot } = await setUpShoot({ name: "Call 07700 900123" });
    expect(JSON.stringify(shoot)).not.toContain("900123");
  });

  test("a copied role lists the crew who were booked on its template", async () => {
    const { production, job } = await setUpShoot();
    const { crew } = await createPaidBooking(server, { production, job });
    const roles = [{ ...SHOOT_INPUT.roles[0], templateJobId: job.id }, GRIP_ROLE];

    const copy = await createShoot(production, { dates: ["2027-04-06"], roles });

    expect(copy.roles.map((role: any) => role.previousCrew)).toMatchObject([
      [{ userId: crew.userId, availability: [{ date: "2027-04-06", state: "free" }] }],
      [],
    ]);
  });

  test("another company's job cannot be a template", async () => {
    const { job } = await setUpShoot();
    const other = await createProduction(server);
    const roles = [{ ...GRIP_ROLE, templateJobId: job.id }];
    expect((await other.post("/shoots", { ...SHOOT_INPUT, roles })).status).toBe(404);
  });
});

describe("reading and editing", () => {
  test("the list counts each shoot's roles, open pencils and paid bookings", async () => {
    const { production, shoot, job } = await setUpShoot();
    await createPaidBooking(server, { production, job });
    await createRoleHold(server, production, shoot.roles[1], "Niamh O'Neill");
    await createShoot(production, { roles: [GRIP_ROLE] });
    expect((await production.get("/shoots")).body.items).toMatchObject([
      { roleCount: 1, pencilCount: 0, bookingCount: 0 },
      { roleCount: 2, pencilCount: 1, bookingCount: 1 },
    ]);
  });

  test("a declined pencil leaves the role and names its crew member", async () => {
    const { production, path, job } = await setUpShoot();
    const { crew, pencil } = await createOfferedPencil(server, { production, job });
    await requireSuccess(crew.post(`/pencils/${pencil.id}/decline`));
    expect((await production.get(path)).body.roles[0]).toMatchObject({
      pencils: [],
      declinedCrewUserIds: [crew.userId],
    });
  });

  test("a cancelled job leaves the shoot", async () => {
    const { production, path, job } = await setUpShoot();
    await requireSuccess(production.post(`/jobs/${job.id}/cancel`));
    expect((await production.get(path)).body.roles).toMatchObject([{ grade: "gaffer" }]);
  });

  test("a role added to an unlisted shoot is unlisted and has its dates", async () => {
    const { production, path } = await setUpShoot({ isUnlisted: true });
    const { body } = await production.post(`${path}/roles`, GRIP_ROLE);
    expect(body.roles[2]).toMatchObject({
      ...GRIP_ROLE,
      dates: SHOOT_INPUT.dates,
      isUnlisted: true,
    });
  });

  test("an edit reaches each job, except for a value edited on the job", async () => {
    const { production, path, job } = await setUpShoot();
    await requireSuccess(
      production.put(`/jobs/${job.id}`, { ...job, description: "", callTime: "06:00" }),
    );
    const { body } = await production.put(path, {
      ...SHOOT_INPUT,
      name: "Promo",
      callTime: "08:00",
    });
    expect(body.roles).toMatchObject([
      { title: "1st AC, Promo", callTime: "06:00" },
      { title: "Gaffer, Promo", callTime: "08:00" },
    ]);
  });

  test("the location cannot change under an open pencil", async () => {
    const { production, shoot, path } = await setUpShoot();
    await createRoleHold(server, production, shoot.roles[1], "Niamh O'Neill");
    const { body } = await production.put(path, { ...SHOOT_INPUT, postcode: "M1 1AD" });
    expect(body.code).toBe("job_committed");
    expect((await production.get(path)).body.roles[0].postcode).toBe(SHOOT_INPUT.postcode);
  });
});

describe("pencilling and releasing many", () => {
  test("a refused offer has its own result and stops no other", async () => {
    const { production, path, job } = await setUpShoot();
    const busyCrew = await createCrew(server, { displayName: "Ellie Marsh" });
    await requireSuccess(busyCrew.put("/unavailable/2027-03-04"));
    const freeCrew = await createCrew(server);
    const offers = buildOffers(job, [busyCrew, { userId: randomUUID() }, freeCrew]);

    const { body } = await production.post(`${path}/pencils`, offers);

    expect(body.results).toMatchObject([
      { outcome: "refused", problem: { message: "Ellie Marsh is unavailable on Thu 4 March." } },
      { outcome: "refused", crew: null },
      { outcome: "offered", problem: null },
    ]);
    expect((await freeCrew.get("/pencils")).body.items).toMatchObject([
      { status: "offered", dayRatePence: job.dayRatePence },
    ]);
  });

  test("an offer hires the chosen kit", async () => {
    const { production, path, job } = await setUpShoot();
    const crew = await createCrew(server, { kit: [FOCUS_KIT, { name: "Monitor" }] });
    await requireSuccess(production.post(`${path}/pencils`, buildOffers(job, [crew], [FOCUS_KIT])));
    expect((await crew.get("/pencils")).body.items).toMatchObject([
      { kit: [FOCUS_KIT], kitPence: 225_00 },
    ]);
  });

  test("an offer is refused when its kit's hire has changed", async () => {
    const { production, path, job } = await setUpShoot();
    const crew = await createCrew(server, { kit: [{ ...FOCUS_KIT, dailyHirePence: 90_00 }] });
    const { body } = await production.post(
      `${path}/pencils`,
      buildOffers(job, [crew], [FOCUS_KIT]),
    );
    expect(body.results).toMatchObject([{ outcome: "refused", problem: { code: "kit_changed" } }]);
  });

  test("a refused result holds only the public summary of its crew member", async () => {
    const { production, path, job } = await setUpShoot();
    const crew = await createCrew(server);
    const { body } = await production.post(`${path}/pencils`, buildOffers(job, [crew, crew]));
    expect(body.results[1]).toMatchObject({ outcome: "refused", crew: { userId: crew.userId } });
    expect(body.results[1].crew).not.toHaveProperty("homePostcode");
  });

  test("an offer for a job outside the shoot is refused", async () => {
    const { production, path } = await setUpShoot();
    const offers = buildOffers(await createJob(production), [await createCrew(server)]);
    expect((await production.post(`${path}/pencils`, offers)).status).toBe(404);
  });

  test("a refused release has its own result and stops no other", async () => {
    const { production, path, job } = await setUpShoot();
    const declined = await createOfferedPencil(server, { production, job });
    await requireSuccess(declined.crew.post(`/pencils/${declined.pencil.id}/decline`));
    const { pencil } = await createOfferedPencil(server, { production, job });

    const pencilIds = [declined.pencil.id, pencil.id];
    const { body } = await production.post(`${path}/pencils/release`, { pencilIds });

    expect(body.results).toMatchObject([
      { outcome: "refused", problem: { code: "pencil_declined" } },
      { outcome: "released" },
    ]);
    expect((await production.get(`/pencils/${pencil.id}`)).body.status).toBe("released");
  });
});

async function setUpCheckout() {
  const { production, shoot } = await setUpShoot();
  const { crew } = await createRoleHold(server, production, shoot.roles[0], "Tom Okafor");
  await createRoleHold(server, production, shoot.roles[1], "Niamh O'Neill");
  return { production, firstCrew: crew, checkout: await openShootCheckout(production, shoot) };
}

describe("paying for many", () => {
  test("one card entry gives each booking its own invoices", async () => {
    const { production, checkout } = await setUpCheckout();
    await requireSuccess(completeProviderPage(server, checkout.url));
    const { items } = await requireSuccess(production.get("/invoices"));
    const totals = items.map((invoice: any) => invoice.totalPence);
    expect(totals.toSorted((a: number, b: number) => a - b)).toEqual([
      120_00, 150_00, 1200_00, 1500_00,
    ]);
  });

  test("a hold lost during card entry is not charged, and the other is paid", async () => {
    const { production, firstCrew, checkout } = await setUpCheckout();
    await createPaidBooking(server, { crew: firstCrew });
    await server.drainTasks();

    await requireSuccess(completeProviderPage(server, checkout.url));

    const payments = await settleCheckout({ production, checkout });
    expect(payments).toMatchObject([{ outcome: "not_charged" }, { outcome: "paid" }]);
    const { items } = await requireSuccess(server.anonymous.get("/dev/provider/payments"));
    const listStatuses = ({ booking }: any) =>
      items
        .filter((entry: any) => entry.bookingId === booking.id)
        .map((entry: any) => entry.status);
    expect(payments.map(listStatuses)).toEqual([[], ["captured"]]);
  });
});

describe("access", async () => {
  const { production, path, job } = await setUpShoot();
  const { crew, pencil } = await createOfferedPencil(server, { production, job });
  const otherProduction = await createProduction(server);

  test.each([
    ["get", "", undefined],
    ["put", "", SHOOT_INPUT],
    ["post", "/roles", GRIP_ROLE],
    ["post", "/pencils", buildOffers(job, [crew])],
    ["post", "/pencils/release", { pencilIds: [pencil.id] }],
    ["post", "/bookings", undefined],
    ["get", "/move?dates[]=2027-04-06", undefined],
    ["post", "/move", { dates: ["2027-04-06"], expiresInHours: 24 }],
  ] as const)("%s /shoots/{id}%s is for the shoot's company only", async (method, suffix, body) => {
    expect((await otherProduction[method](path + suffix, body)).status).toBe(404);
    expect((await crew[method](path + suffix, body)).status).toBe(403);
  });
});

test("a role lists only its applicants who await an answer", async () => {
  const { production, path, job } = await setUpShoot();
  const applicant = await createCrew(server);
  const declinedApplicant = await createCrew(server);
  await requireSuccess(applicant.post(`/jobs/${job.id}/applications`));
  const { id } = await requireSuccess(declinedApplicant.post(`/jobs/${job.id}/applications`));
  await requireSuccess(production.post(`/applications/${id}/decline`));

  expect((await production.get(path)).body.roles[0].applicantUserIds).toEqual([applicant.userId]);
});
