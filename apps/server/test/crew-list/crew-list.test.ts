import { afterAll, describe, expect, test } from "vitest";

import { createColleague } from "@dailies/test/colleagues";
import {
  createCrew,
  createJob,
  createOfferedPencil,
  createPaidBooking,
  createProduction,
  JOB_INPUT,
  listNotifications,
  requireSuccess,
} from "@dailies/test/fixtures";
import { startTestServer, type TestUser } from "@dailies/test/server";
import { openThread, sendMessages } from "@dailies/test/threads";

const server = await startTestServer();
afterAll(() => server.stop());

async function createParties() {
  return {
    crew: await createCrew(server, { payoutsEnabled: false }),
    production: await createProduction(server),
  };
}

async function createSavedCrew(note?: string) {
  const { crew, production } = await createParties();
  const path = `/crew-list/${crew.userId}`;
  await requireSuccess(production.put(path, { note }));
  return { crew, production, path };
}

async function createUnlistedJob() {
  const parties = await createParties();
  return { ...parties, job: await createJob(parties.production, { isUnlisted: true }) };
}

async function listJobAlerts(crew: TestUser, job: { id: string }) {
  const alerts = await listNotifications(server, crew, "job_alert");
  return alerts.filter((alert) => alert.jobId === job.id);
}

describe("the crew list", () => {
  test("includes everyone booked before", async () => {
    const { crew, production } = await createPaidBooking(server);
    expect((await production.get("/crew-list")).body.items).toMatchObject([
      { userId: crew.userId, isSaved: false, bookingCount: 1 },
    ]);
  });

  test("shares a note with colleagues", async () => {
    const { production } = await createSavedCrew("Great on long lenses.");
    const colleague = await createColleague(server, production);
    expect((await colleague.get("/crew-list")).body.items).toMatchObject([
      { isSaved: true, note: "Great on long lenses.", bookingCount: 0 },
    ]);
  });

  test("hides a note from other companies", async () => {
    const { path } = await createSavedCrew("Great on long lenses.");
    const otherProduction = await createProduction(server);
    expect((await otherProduction.get(path)).body).toMatchObject({ isSaved: false, note: "" });
  });

  test("hides a note from its subject", async () => {
    const { crew, path } = await createSavedCrew("Great on long lenses.");
    expect((await crew.get(path)).status).toBe(403);
  });

  test("keeps the note when someone is saved again", async () => {
    const { production, path } = await createSavedCrew("Has a van.");
    expect((await production.put(path, {})).body.note).toBe("Has a van.");
  });

  test("drops someone who is removed", async () => {
    const { production, path } = await createSavedCrew();
    await production.delete(path);
    expect((await production.get("/crew-list")).body.items).toEqual([]);
  });

  test("pages by name", async () => {
    const production = await createProduction(server);
    for (const displayName of ["Zoe Hart", "ana Silva", "Ben Cole"]) {
      const crew = await createCrew(server, { displayName, payoutsEnabled: false });
      await production.put(`/crew-list/${crew.userId}`, {});
    }
    const first = await requireSuccess(production.get("/crew-list?limit=2"));
    const second = await requireSuccess(production.get(`/crew-list?cursor=${first.nextCursor}`));
    expect([...first.items, ...second.items].map((entry) => entry.displayName)).toEqual([
      "ana Silva",
      "Ben Cole",
      "Zoe Hart",
    ]);
  });

  test("filters Search", async () => {
    const { crew, production } = await createSavedCrew();
    await createSavedCrew();
    expect((await production.get("/crew?isInCrewList=true")).body.items).toMatchObject([
      { userId: crew.userId },
    ]);
  });

  test("filters Suggested crew", async () => {
    const { crew, production, job } = await createPaidBooking(server);
    await createSavedCrew();
    const { body } = await production.get(`/jobs/${job.id}/suggested-crew?isInCrewList=true`);
    expect(body.items).toMatchObject([{ userId: crew.userId }]);
  });
});

describe("an unlisted job", () => {
  test("is not in the feed", async () => {
    const { crew, job } = await createUnlistedJob();
    expect((await crew.get("/feed")).body.items).not.toContainEqual(
      expect.objectContaining({ id: job.id }),
    );
  });

  test("sends no alert", async () => {
    const { crew, job } = await createUnlistedJob();
    expect(await listJobAlerts(crew, job)).toEqual([]);
  });

  test("is not found by crew who were neither pencilled nor messaged", async () => {
    const { crew, job } = await createUnlistedJob();
    const responses = [
      await crew.get(`/jobs/${job.id}`),
      await crew.post(`/jobs/${job.id}/applications`),
      await crew.post("/threads", { jobId: job.id, crewUserId: crew.userId }),
    ];
    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
  });

  test("is visible to crew who were pencilled", async () => {
    const { crew, job } = await createOfferedPencil(server, await createUnlistedJob());
    expect((await crew.get(`/jobs/${job.id}`)).status).toBe(200);
  });

  test("is visible to crew who were messaged", async () => {
    const { crew, production, job } = await createUnlistedJob();
    await sendMessages(
      server,
      production,
      await openThread(production, { job, crew }),
      "Are you free?",
    );
    expect((await crew.get(`/jobs/${job.id}`)).status).toBe(200);
  });

  test("takes no application from crew who can see it", async () => {
    const { crew, job } = await createOfferedPencil(server, await createUnlistedJob());
    expect((await crew.post(`/jobs/${job.id}/applications`)).body.code).toBe("job_unlisted");
  });

  test("stays unlisted after an edit that omits the field", async () => {
    const { production, job } = await createUnlistedJob();
    expect((await production.put(`/jobs/${job.id}`, JOB_INPUT)).body.isUnlisted).toBe(true);
  });

  test("alerts crew once it is listed", async () => {
    const { crew, production, job } = await createUnlistedJob();
    await production.put(`/jobs/${job.id}`, { ...JOB_INPUT, isUnlisted: false });
    expect(await listJobAlerts(crew, job)).toHaveLength(1);
  });
});

test("a job that crew have seen cannot be unlisted", async () => {
  const production = await createProduction(server);
  const job = await createJob(production);
  const { body } = await production.put(`/jobs/${job.id}`, { ...JOB_INPUT, isUnlisted: true });
  expect(body.code).toBe("job_listed");
});
