import { afterAll, expect, test } from "vitest";

import { createColleague } from "@dailies/test/colleagues";
import {
  createCrew,
  createJob,
  createPaidBooking,
  createProduction,
  JOB_INPUT,
  requireSuccess,
} from "@dailies/test/fixtures";
import { startTestServer } from "@dailies/test/server";
import { createShoot } from "@dailies/test/shoots";

const server = await startTestServer();
afterAll(() => server.stop());

const production = await createProduction(server);
const colleague = await createColleague(server, production, "Asha Rao");

async function listHistory(job: {
  id: string;
}): Promise<[label: string, actorName: string | null][]> {
  const { history } = await requireSuccess(production.get(`/jobs/${job.id}`));
  return history.map((event: any) => [event.label, event.actorName]);
}

test("a job's history names who drafted, edited, published and cancelled a job", async () => {
  const job = await createJob(production, { status: "draft" });
  const edit = { ...JOB_INPUT, dates: ["2027-03-10"], dayRatePence: 450_00 };
  await requireSuccess(colleague.put(`/jobs/${job.id}`, edit));
  await requireSuccess(colleague.post(`/jobs/${job.id}/cancel`));

  expect(await listHistory(job)).toEqual([
    ["Draft saved", "Northlight"],
    ["Job edited: dates and day rate", "Asha Rao"],
    ["Job published", "Asha Rao"],
    ["Job cancelled", "Asha Rao"],
  ]);
});

test("a job's history omits an edit that changes nothing", async () => {
  const job = await createJob(production);
  await requireSuccess(colleague.put(`/jobs/${job.id}`, JOB_INPUT));
  expect(await listHistory(job)).toEqual([["Job published", "Northlight"]]);
});

test("a job's history records filling and reopening as automatic", async () => {
  const { job } = await createPaidBooking(server, { production });
  await requireSuccess(colleague.post(`/jobs/${job.id}/places`));
  expect((await listHistory(job)).slice(1)).toEqual([
    ["Job filled", null],
    ["Job edited: places", "Asha Rao"],
    ["Job reopened", null],
  ]);
});

test("a job's history names who moved the job's shoot", async () => {
  const shoot = await createShoot(production);
  await requireSuccess(
    colleague.post(`/shoots/${shoot.id}/move`, { dates: ["2027-04-06"], expiresInHours: 24 }),
  );
  expect((await listHistory(shoot.roles[0])).at(-1)).toEqual([
    "Dates moved with the shoot",
    "Asha Rao",
  ]);
});

test("a job's history is not shown to crew", async () => {
  const job = await createJob(production);
  const crew = await createCrew(server);
  expect(await requireSuccess(crew.get(`/jobs/${job.id}`))).not.toHaveProperty("history");
});
