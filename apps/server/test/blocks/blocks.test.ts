import { afterAll, beforeAll, describe, expect, test } from "vitest";

import {
  buildPencilInput,
  createCrew,
  createJob,
  createOfferedPencil,
  createPaidBooking,
  createProduction,
  listNotifications,
  requireSuccess,
} from "@dailies/test/fixtures";
import { startTestServer } from "@dailies/test/server";
import { createThread, sendMessages } from "@dailies/test/threads";

const server = await startTestServer();
afterAll(() => server.stop());

async function createBlockedPair(blockingSide: "crew" | "production") {
  const scenario = await createThread(server);
  const { crew, production, job } = scenario;
  await requireSuccess(production.put(`/crew-list/${crew.userId}`, {}));
  const blockPath = `/blocks/${blockingSide === "crew" ? job.companyId : crew.userId}`;
  await requireSuccess(scenario[blockingSide].put(blockPath));
  return { ...scenario, blockPath, newJob: await createJob(production) };
}

describe.each([
  { side: "crew", otherSide: "production", pencilStatus: "declined" },
  { side: "production", otherSide: "crew", pencilStatus: "released" },
] as const)("a block by $side", ({ side, otherSide, pencilStatus }) => {
  let pair: Awaited<ReturnType<typeof createBlockedPair>>;
  beforeAll(async () => {
    pair = await createBlockedPair(side);
  });

  test("ends the pair's open pencil", async () => {
    expect((await pair.crew.get(`/pencils/${pair.pencil.id}`)).body.status).toBe(pencilStatus);
  });

  test("refuses messages in both directions", async () => {
    for (const sender of [pair.crew, pair.production]) {
      expect(await sendMessages(server, sender, pair.thread, "Hello")).toMatchObject({
        ok: false,
        status: 409,
      });
    }
  });

  test("refuses a pencil", async () => {
    expect(
      (await pair.production.post("/pencils", buildPencilInput(pair.newJob, pair.crew))).status,
    ).toBe(404);
  });

  test("refuses an application", async () => {
    expect((await pair.crew.post(`/jobs/${pair.newJob.id}/applications`, {})).status).toBe(409);
  });

  test("removes the crew member from the company's lists", async () => {
    for (const path of ["/crew", "/crew-list", `/jobs/${pair.newJob.id}/suggested-crew`]) {
      expect(JSON.stringify(await requireSuccess(pair.production.get(path)))).not.toContain(
        pair.crew.userId,
      );
    }
  });

  test("removes the company's jobs from the feed", async () => {
    expect(JSON.stringify(await requireSuccess(pair.crew.get("/feed")))).not.toContain(
      pair.job.companyId,
    );
  });

  test("sends no alert of the company's new job", async () => {
    const alerts = await listNotifications(server, pair.crew, "job_alert");
    expect(alerts.map((alert) => alert.jobId)).not.toContain(pair.newJob.id);
  });

  test("is listed only for the side that made it", async () => {
    expect((await pair[side].get("/blocks")).body.items).toHaveLength(1);
    expect((await pair[otherSide].get("/blocks")).body.items).toEqual([]);
  });

  test("is not mentioned to the other side", async () => {
    for (const path of ["/notifications", `/threads/${pair.thread.id}`]) {
      expect(JSON.stringify(await requireSuccess(pair[otherSide].get(path)))).not.toMatch(/block/i);
    }
  });

  test("cannot be removed by the other side", async () => {
    await requireSuccess(
      pair[otherSide].delete(`/blocks/${side === "crew" ? pair.crew.userId : pair.job.companyId}`),
    );
    expect((await pair[side].get("/blocks")).body.items).toHaveLength(1);
  });
});

test("unblocking restores messages, search and the feed", async () => {
  const { crew, production, thread, newJob, blockPath } = await createBlockedPair("crew");
  await requireSuccess(crew.delete(blockPath));
  expect(await sendMessages(server, production, thread, "Hello")).toMatchObject({ ok: true });
  expect(JSON.stringify((await production.get("/crew")).body)).toContain(crew.userId);
  expect(JSON.stringify((await crew.get("/feed")).body)).toContain(newJob.id);
});

test("a paid booking and its contact details survive a block", async () => {
  const { crew, production, job, booking } = await createPaidBooking(server);
  await requireSuccess(crew.put(`/blocks/${job.companyId}`));
  expect((await production.get(`/bookings/${booking.id}`)).body).toMatchObject({
    status: "paid",
    contact: { email: crew.email },
  });
});

test("an id that is not on the other side answers 404", async () => {
  const crew = await createCrew(server);
  expect((await crew.put(`/blocks/${crew.userId}`)).status).toBe(404);
});

test("a job's applicant count leaves out a pencilled applicant who is blocked", async () => {
  const [crew, production] = [await createCrew(server), await createProduction(server)];
  const job = await createJob(production);
  await requireSuccess(crew.post(`/jobs/${job.id}/applications`, {}));
  await createOfferedPencil(server, { crew, production, job });
  expect((await production.get(`/jobs/${job.id}`)).body.applicantCount).toBe(1);

  await requireSuccess(production.put(`/blocks/${crew.userId}`));

  expect((await production.get(`/jobs/${job.id}`)).body.applicantCount).toBe(0);
});
