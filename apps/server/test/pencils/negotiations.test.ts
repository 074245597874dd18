import { afterAll, beforeEach, describe, expect, test } from "vitest";

import { HOUR_MS } from "@dailies/rules/dates";
import {
  createCrew,
  createHeldPencil,
  createJob,
  createOfferedPencil,
  createPaidBooking,
  createProduction,
  listNotifications,
  PROFILE_INPUT,
  requireSuccess,
} from "@dailies/test/fixtures";
import { startTestServer, TEST_START_TIME } from "@dailies/test/server";

const server = await startTestServer();
afterAll(() => server.stop());
beforeEach(() => server.setClock(TEST_START_TIME, { runDueWork: false }));

const production = await createProduction(server);

async function createOverlappingPencils() {
  const first = await createOfferedPencil(server);
  const { crew } = first;
  const second = await createHeldPencil(server, {
    crew,
    production: await createProduction(server, { name: "Quayside" }),
  });
  return { crew, first, second };
}

describe("moving up", () => {
  test("the second production is told when the first releases", async () => {
    const { first, second } = await createOverlappingPencils();
    await requireSuccess(first.production.post(`/pencils/${first.pencil.id}/release`));
    expect(await listNotifications(server, second.production, "pencil_moved_up")).toMatchObject([
      { body: expect.stringContaining("first pencil") },
    ]);
  });

  test("a pencil that a payment releases is not told that it moved up", async () => {
    const { crew, second } = await createOverlappingPencils();
    await createPaidBooking(server, { crew, production });
    expect(await listNotifications(server, second.production, "pencil_moved_up")).toEqual([]);
  });
});

describe("challenge", async () => {
  async function createChallenge() {
    const { first, second } = await createOverlappingPencils();
    await requireSuccess(second.production.post(`/pencils/${second.pencil.id}/challenge`));
    return {
      first,
      second,
      challenged: await requireSuccess(first.production.get(`/pencils/${first.pencil.id}`)),
    };
  }

  test("marks the pencil ahead and keeps its expiry", async () => {
    const { first, challenged } = await createChallenge();
    expect(challenged).toMatchObject({ isChallenged: true, expiresAt: first.pencil.expiresAt });
  });

  test("tells the production ahead without naming the challenger", async () => {
    const { first, challenged } = await createChallenge();
    const notifications = await listNotifications(server, first.production, "pencil_challenged");
    expect(notifications).toHaveLength(1);
    expect(JSON.stringify([notifications, challenged])).not.toContain("Quayside");
  });

  test("is refused a second time", async () => {
    const { second } = await createChallenge();
    expect((await second.production.post(`/pencils/${second.pencil.id}/challenge`)).body.code).toBe(
      "already_challenged",
    );
  });

  test("is refused for a pencil that has not been accepted", async () => {
    const first = await createHeldPencil(server);
    const { pencil } = await createOfferedPencil(server, { crew: first.crew, production });
    expect((await production.post(`/pencils/${pencil.id}/challenge`)).body.code).toBe(
      "pencil_not_held",
    );
    expect(await listNotifications(server, first.production, "pencil_challenged")).toEqual([]);
  });

  test("is refused for a first pencil", async () => {
    const { pencil } = await createHeldPencil(server, { production });
    expect((await production.post(`/pencils/${pencil.id}/challenge`)).body.code).toBe(
      "first_pencil",
    );
  });
});

describe("renewal", () => {
  async function createRenewalRequest(jobInput = {}) {
    const { crew, pencil } = await createHeldPencil(server, { production, jobInput });
    await requireSuccess(production.post(`/pencils/${pencil.id}/renewal`, { hours: 48 }));
    return { crew, pencil };
  }

  test("adds the hours and keeps the pencil's rank", async () => {
    const { crew, first } = await createOverlappingPencils();
    await requireSuccess(
      first.production.post(`/pencils/${first.pencil.id}/renewal`, { hours: 48 }),
    );
    const expiresAt = new Date(Date.parse(first.pencil.expiresAt) + 48 * HOUR_MS).toISOString();
    expect((await crew.post(`/pencils/${first.pencil.id}/renewal/accept`)).body).toMatchObject({
      expiresAt,
      rank: 1,
      renewalHours: null,
    });
  });

  test("stops at the start of the first date", async () => {
    const { crew, pencil } = await createRenewalRequest({
      dates: ["2027-02-17"],
      callTime: "14:00",
    });
    expect((await crew.post(`/pencils/${pencil.id}/renewal/accept`)).body.expiresAt).toBe(
      "2027-02-17T00:00:00.000Z",
    );
  });

  test("is refused when the pencil already runs to its first date", async () => {
    const { pencil } = await createHeldPencil(server, {
      production,
      jobInput: { dates: ["2027-02-16"], callTime: "14:00" },
    });
    expect((await production.post(`/pencils/${pencil.id}/renewal`, { hours: 24 })).body.code).toBe(
      "renewal_at_deadline",
    );
  });

  test("declining keeps the hold and its expiry", async () => {
    const { crew, pencil } = await createRenewalRequest();
    expect((await crew.post(`/pencils/${pencil.id}/renewal/decline`)).body).toMatchObject({
      status: "held",
      expiresAt: pencil.expiresAt,
    });
  });

  test("one request extends the pencil once", async () => {
    const { crew, pencil } = await createRenewalRequest();
    await requireSuccess(crew.post(`/pencils/${pencil.id}/renewal/accept`));
    expect((await crew.post(`/pencils/${pencil.id}/renewal/accept`)).body.code).toBe(
      "renewal_not_requested",
    );
  });

  test("cannot be accepted after expiry", async () => {
    const { crew, pencil } = await createRenewalRequest();
    await server.setClock(pencil.expiresAt, { runDueWork: false });
    expect((await crew.post(`/pencils/${pencil.id}/renewal/accept`)).body.code).toBe(
      "pencil_expired",
    );
  });
});

describe("counter-offer", () => {
  const terms = { dates: ["2027-03-04"], dayRatePence: 450_00 };

  test("is re-offered on its terms at the same rank", async () => {
    const { crew, first } = await createOverlappingPencils();
    await requireSuccess(crew.post(`/pencils/${first.pencil.id}/counter`, terms));
    expect((await first.production.post(`/pencils/${first.pencil.id}/reoffer`)).body).toMatchObject(
      { ...terms, status: "offered", rank: 1 },
    );
  });

  test("its re-offer keeps a challenge", async () => {
    const { crew, first, second } = await createOverlappingPencils();
    await requireSuccess(crew.post(`/pencils/${first.pencil.id}/counter`, terms));
    await requireSuccess(second.production.post(`/pencils/${second.pencil.id}/challenge`));
    const { body } = await first.production.post(`/pencils/${first.pencil.id}/reoffer`);
    expect(body.isChallenged).toBe(true);
  });

  test("its re-offer is announced as the crew member's own terms", async () => {
    const { crew, pencil } = await createOfferedPencil(server, { production });
    await requireSuccess(crew.post(`/pencils/${pencil.id}/counter`, terms));
    const replacement = await requireSuccess(production.post(`/pencils/${pencil.id}/reoffer`));
    expect(await listNotifications(server, crew, "counter_offer_accepted")).toMatchObject([
      { pencilId: replacement.id },
    ]);
  });

  test("the replaced pencil ends without a release notification", async () => {
    const { crew, pencil } = await createOfferedPencil(server, { production });
    await requireSuccess(crew.post(`/pencils/${pencil.id}/counter`, terms));
    const replacement = await requireSuccess(production.post(`/pencils/${pencil.id}/reoffer`));
    expect((await crew.get(`/pencils/${pencil.id}`)).body).toMatchObject({
      status: "released",
      replacedById: replacement.id,
    });
    expect(await listNotifications(server, crew, "pencil_released")).toEqual([]);
  });

  test.each([
    ["a day that was not offered", { ...terms, dates: ["2027-03-05"] }],
    ["unchanged terms", { dates: ["2027-03-03", "2027-03-04"], dayRatePence: 400_00 }],
  ])("is refused with %s", async (_description, input) => {
    const { crew, pencil } = await createOfferedPencil(server, { production });
    expect((await crew.post(`/pencils/${pencil.id}/counter`, input)).status).toBe(400);
  });
});

describe("offering again", () => {
  test("a released pencil covers only the dates still available", async () => {
    const { crew, pencil } = await createHeldPencil(server, { production });
    await createPaidBooking(server, { crew, jobInput: { dates: ["2027-03-04"] } });
    expect((await production.post(`/pencils/${pencil.id}/reoffer`)).body).toMatchObject({
      status: "offered",
      dates: ["2027-03-03"],
    });
  });

  test("an expired pencil ranks behind those offered since", async () => {
    const { crew, pencil } = await createOfferedPencil(server, { production });
    await server.setClock(pencil.expiresAt, { runDueWork: false });
    await createOfferedPencil(server, { crew });
    expect((await production.post(`/pencils/${pencil.id}/reoffer`)).body.rank).toBe(2);
  });

  test("kit that was re-priced is offered at its new price", async () => {
    const kit = [{ name: "Focus kit", dailyHirePence: 75_00 }];
    const repricedKit = [{ name: "Focus kit", dailyHirePence: 90_00 }];
    const crew = await createCrew(server, { kit });
    const { pencil } = await createOfferedPencil(server, {
      crew,
      production,
      pencilInput: { kit },
    });
    await requireSuccess(production.post(`/pencils/${pencil.id}/release`));
    await requireSuccess(crew.put("/profile", { ...PROFILE_INPUT, kit: repricedKit }));

    expect((await production.post(`/pencils/${pencil.id}/reoffer`)).body.kit).toEqual(repricedKit);
  });

  test("is refused when a re-priced kit item shares its name with another", async () => {
    const buildKit = (hirePence: number) => [
      { name: "Lens set", dailyHirePence: 50_00 },
      { name: "Lens set", dailyHirePence: hirePence },
    ];
    const crew = await createCrew(server, { kit: buildKit(200_00) });
    const pencilInput = { kit: buildKit(200_00).slice(1) };
    const { pencil } = await createOfferedPencil(server, { crew, production, pencilInput });
    await requireSuccess(production.post(`/pencils/${pencil.id}/release`));
    await requireSuccess(crew.put("/profile", { ...PROFILE_INPUT, kit: buildKit(220_00) }));

    expect((await production.post(`/pencils/${pencil.id}/reoffer`)).body.code).toBe("kit_changed");
  });

  test("is refused for a declined pencil", async () => {
    const { crew, pencil } = await createOfferedPencil(server, { production });
    await requireSuccess(crew.post(`/pencils/${pencil.id}/decline`));
    expect((await production.post(`/pencils/${pencil.id}/reoffer`)).body.code).toBe(
      "not_reofferable",
    );
  });
});

test.each([
  ["2027-02-16", "Urgent job: Brand film"],
  ["2027-02-17", "New job: Brand film"],
])("the alert for a job on %s is titled %j", async (date, title) => {
  const role = { department: "grip", grade: "key-grip" };
  const crew = await createCrew(server, role);
  await createJob(production, { ...role, dates: [date] });
  expect(await listNotifications(server, crew, "job_alert")).toMatchObject([{ title }]);
});
