import { afterAll, beforeEach, describe, expect, test } from "vitest";

import {
  createCrew,
  createHeldPencil,
  createJob,
  createOfferedPencil,
  createPaidBooking,
  createProduction,
  JOB_INPUT,
  listNotifications,
  requireSuccess,
} from "@dailies/test/fixtures";
import { startTestServer, TEST_START_TIME, type TestUser } from "@dailies/test/server";
import { createShoot } from "@dailies/test/shoots";

const server = await startTestServer();
afterAll(() => server.stop());
beforeEach(() => server.setClock(TEST_START_TIME, { runDueWork: false }));

const production = await createProduction(server);

async function findFeedJob(crew: TestUser, jobId: string) {
  const { items } = await requireSuccess(crew.get("/feed?limit=100"));
  return items.find((job: any) => job.id === jobId);
}

async function createApplicant(jobId: string) {
  const crew = await createCrew(server);
  return { crew, application: await requireSuccess(crew.post(`/jobs/${jobId}/applications`)) };
}

describe("posting", () => {
  test("sorts and deduplicates the dates", async () => {
    const job = await createJob(production, { dates: ["2027-10-31", "2027-03-28", "2027-03-28"] });
    expect(job.dates).toEqual(["2027-03-28", "2027-10-31"]);
  });

  test.each([
    ["2027-02-14", "has already passed"],
    ["2029-02-16", "2 years"],
    ["2027-02-30", "real date"],
  ])("refuses the date %s", async (date, expectedText) => {
    const response = await production.post("/jobs", { ...JOB_INPUT, dates: [date] });
    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(expectedText) },
    });
  });

  test("masks contact details in the description", async () => {
    const job = await createJob(production, { description: "Ring 07700 900123" });
    expect(job.description).toBe("Ring [hidden until booked]");
  });

  test("crew cannot read a draft, even after it is cancelled", async () => {
    const crew = await createCrew(server);
    const draft = await createJob(production, { status: "draft" });
    await requireSuccess(production.post(`/jobs/${draft.id}/cancel`));
    expect((await crew.get(`/jobs/${draft.id}`)).status).toBe(404);
  });

  test("pages of the job list neither skip nor repeat", async () => {
    const owner = await createProduction(server);
    for (const title of ["A", "B", "C"]) await createJob(owner, { title });
    const first = await requireSuccess(owner.get("/jobs?limit=2"));
    const second = await requireSuccess(owner.get(`/jobs?limit=2&cursor=${first.nextCursor}`));
    expect([...first.items, ...second.items].map((job) => job.title)).toEqual(["C", "B", "A"]);
    expect(second.nextCursor).toBeNull();
  });
});

describe("feed", async () => {
  const role = { department: "sound", grade: "sound-recordist" };
  const crew = await createCrew(server, {
    ...role,
    homePostcode: "RG1 1AZ",
    travelRadiusMiles: 30,
  });

  test("holds a job 20 miles from a crew member with a 30-mile radius", async () => {
    const job = await createJob(production, role);
    expect(await findFeedJob(crew, job.id)).toMatchObject({ distanceMiles: 20 });
  });

  test.each([
    ["40 miles away", { ...role, postcode: "E8 1DY" }],
    ["in another department", {}],
    ["that is a draft", { ...role, status: "draft" }],
  ])("omits a job %s", async (_description, jobInput) => {
    const job = await createJob(production, jobInput);
    expect(await findFeedJob(crew, job.id)).toBeUndefined();
  });

  test("omits a job whose dates have passed", async () => {
    const job = await createJob(production, role);
    await server.setClock("2027-03-05T00:00:00Z");
    expect(await findFeedJob(crew, job.id)).toBeUndefined();
  });
});

describe("applications", () => {
  async function listNoticesOfEdit(edit: object) {
    const job = await createJob(production);
    const { crew } = await createApplicant(job.id);
    await requireSuccess(production.put(`/jobs/${job.id}`, { ...JOB_INPUT, ...edit }));
    return listNotifications(server, crew, "job_moved");
  }

  test("an applicant is notified of new dates", async () => {
    expect(await listNoticesOfEdit({ dates: ["2027-03-10"] })).toHaveLength(1);
  });

  test("an applicant is not notified of a new title", async () => {
    expect(await listNoticesOfEdit({ title: "Promo" })).toEqual([]);
  });

  test("the production sees the applicant with availability", async () => {
    const job = await createJob(production);
    const { crew } = await createApplicant(job.id);
    expect((await production.get(`/jobs/${job.id}/applications`)).body.items).toMatchObject([
      { crewUserId: crew.userId, crew: { availability: [{ state: "free" }, { state: "free" }] } },
    ]);
  });

  test("withdrawing does not allow a second application", async () => {
    const job = await createJob(production);
    const { crew, application } = await createApplicant(job.id);
    await requireSuccess(crew.post(`/applications/${application.id}/withdraw`));
    expect((await crew.post(`/jobs/${job.id}/applications`)).body.code).toBe("already_applied");
  });

  test("a declined applicant is notified", async () => {
    const { crew, application } = await createApplicant((await createJob(production)).id);
    await requireSuccess(production.post(`/applications/${application.id}/decline`));
    expect(await listNotifications(server, crew, "application_declined")).toHaveLength(1);
  });

  test("pencilling an applicant moves the application to pencilled", async () => {
    const job = await createJob(production);
    const { crew } = await createApplicant(job.id);
    await createOfferedPencil(server, { crew, production, job });
    expect((await crew.get(`/jobs/${job.id}`)).body.application.status).toBe("pencilled");
  });

  test("the job counts its applicants and open pencils", async () => {
    const { job } = await createOfferedPencil(server, { production });
    await createApplicant(job.id);
    expect((await production.get(`/jobs/${job.id}`)).body).toMatchObject({
      applicantCount: 1,
      pencilCount: 1,
      bookingCount: 0,
    });
  });
});

describe("the company's job list", () => {
  test("counts held pencils separately from offered ones", async () => {
    const { job } = await createOfferedPencil(server, { production });
    await createHeldPencil(server, { production, job });
    const { items } = await requireSuccess(production.get("/jobs?limit=1"));
    expect(items).toMatchObject([{ id: job.id, pencilCount: 2, holdCount: 1 }]);
  });

  test("with upcomingOnly, omits a job from the day after its last date", async () => {
    const owner = await createProduction(server);
    await createJob(owner, { dates: ["2027-03-03"] });
    const job = await createJob(owner, { dates: ["2027-03-03", "2027-03-04"] });
    await server.setClock("2027-03-04T09:00:00Z", { runDueWork: false });
    expect((await owner.get("/jobs?upcomingOnly=true")).body.items).toMatchObject([{ id: job.id }]);
  });
});

describe("pages of applicants", () => {
  /** Returns the ids of `applicantCount` new applications, newest first. */
  async function createApplications(jobId: string, applicantCount: number) {
    const ids: string[] = [];
    while (ids.length < applicantCount) ids.unshift((await createApplicant(jobId)).application.id);
    return ids;
  }

  /** Reads one applicant per page, from `cursor` to the end. */
  async function listRemainingIds(jobId: string, cursor?: string): Promise<string[]> {
    const path = `/jobs/${jobId}/applications?limit=1${cursor ? `&cursor=${cursor}` : ""}`;
    const { items, nextCursor } = await requireSuccess(production.get(path));
    return [items[0].id, ...(nextCursor ? await listRemainingIds(jobId, nextCursor) : [])];
  }

  test("declined applicants follow all the others", async () => {
    const job = await createJob(production);
    const [fourth, third, second, first] = await createApplications(job.id, 4);
    await requireSuccess(production.post(`/applications/${fourth}/decline`));
    await requireSuccess(production.post(`/applications/${second}/decline`));
    expect(await listRemainingIds(job.id)).toEqual([third, first, fourth, second]);
  });

  test("declining the last applicant of a page skips nobody", async () => {
    const job = await createJob(production);
    const [second, first] = await createApplications(job.id, 2);
    const page = await requireSuccess(production.get(`/jobs/${job.id}/applications?limit=1`));
    await requireSuccess(production.post(`/applications/${second}/decline`));
    expect(await listRemainingIds(job.id, page.nextCursor)).toEqual([first, second]);
  });
});

describe("search by title", async () => {
  const job = await createJob(production, { title: "100% wool commercial" });
  const otherJob = await createJob(production, { title: "100 metres of wool" });
  const { crew } = await createApplicant(job.id);
  await requireSuccess(crew.post(`/jobs/${otherJob.id}/applications`));

  test.each([
    ["the company's jobs", production, "/jobs"],
    ["the jobs applied to", crew, "/jobs"],
    ["the feed", crew, "/feed"],
  ])("%s can be limited to titles that contain the query", async (_name, user, path) => {
    const { body } = await user.get(`${path}?query=${encodeURIComponent("0% Wool")}`);
    expect(body.items).toMatchObject([{ id: job.id }]);
  });
});

describe("editing under a pencil", () => {
  test.each([
    ["grade", "2nd-ac"],
    ["postcode", "M50 2EQ"],
    ["dates", ["2027-03-03"]],
  ])("refuses to change %s", async (field, value) => {
    const { job } = await createOfferedPencil(server, { production });
    const response = await production.put(`/jobs/${job.id}`, { ...JOB_INPUT, [field]: value });
    expect(response).toMatchObject({
      status: 409,
      body: { fields: { [field]: expect.any(String) } },
    });
  });

  test("refuses to remove a pencilled place", async () => {
    const { job } = await createOfferedPencil(server, { production, jobInput: { places: 2 } });
    await createOfferedPencil(server, { production, job });
    expect((await production.put(`/jobs/${job.id}`, { ...JOB_INPUT, places: 1 })).body.code).toBe(
      "job_committed",
    );
  });

  test("a new rate leaves the pencil's rate unchanged", async () => {
    const { job, pencil } = await createOfferedPencil(server, { production });
    await requireSuccess(production.put(`/jobs/${job.id}`, { ...JOB_INPUT, dayRatePence: 500_00 }));
    expect((await production.get(`/pencils/${pencil.id}`)).body.dayRatePence).toBe(400_00);
  });
});

describe("filling", () => {
  test("releases the job's other pencils", async () => {
    const { job, pencil } = await createHeldPencil(server, { production });
    await createPaidBooking(server, { production, job });
    expect((await production.get(`/pencils/${pencil.id}`)).body).toMatchObject({
      status: "released",
      job: { status: "filled" },
    });
  });

  test("notifies the applicants", async () => {
    const job = await createJob(production);
    const { crew } = await createApplicant(job.id);
    await createPaidBooking(server, { production, job });
    expect(await listNotifications(server, crew, "job_filled")).toHaveLength(1);
  });

  test("notifies an applicant whose pencil has ended", async () => {
    const job = await createJob(production);
    const { crew } = await createApplicant(job.id);
    const { pencil } = await createOfferedPencil(server, { production, job, crew });
    await requireSuccess(production.post(`/pencils/${pencil.id}/release`));
    await createPaidBooking(server, { production, job });
    expect(await listNotifications(server, crew, "job_filled")).toHaveLength(1);
  });

  test("does not notify the applicant who was booked", async () => {
    const job = await createJob(production);
    const { crew } = await createApplicant(job.id);
    await createPaidBooking(server, { production, job, crew });
    expect(await listNotifications(server, crew, "job_filled")).toEqual([]);
  });

  test("a job stays open while one date has a vacant place", async () => {
    const { job } = await createPaidBooking(server, {
      production,
      pencilInput: { dates: ["2027-03-03"] },
    });
    expect((await production.get(`/jobs/${job.id}`)).body.status).toBe("open");
  });

  test("adding a place reopens a filled job", async () => {
    const { job } = await createPaidBooking(server, { production });
    expect((await production.post(`/jobs/${job.id}/places`)).body).toMatchObject({
      status: "open",
      places: 2,
    });
  });
});

describe("cancelling", () => {
  test("releases the pencils", async () => {
    const { job, crew, pencil } = await createHeldPencil(server, { production });
    await requireSuccess(production.post(`/jobs/${job.id}/cancel`));
    expect((await crew.get(`/pencils/${pencil.id}`)).body.status).toBe("released");
  });

  test("notifies the applicants", async () => {
    const job = await createJob(production);
    const { crew } = await createApplicant(job.id);
    await requireSuccess(production.post(`/jobs/${job.id}/cancel`));
    expect(await listNotifications(server, crew, "job_cancelled")).toHaveLength(1);
  });

  test("does not notify an applicant whose pencil it releases", async () => {
    const job = await createJob(production);
    const { crew } = await createApplicant(job.id);
    await createOfferedPencil(server, { production, job, crew });
    await requireSuccess(production.post(`/jobs/${job.id}/cancel`));
    expect(await listNotifications(server, crew, "job_cancelled")).toEqual([]);
  });

  test("does not notify a pencilled applicant who has blocked the company", async () => {
    const job = await createJob(production);
    const { crew } = await createApplicant(job.id);
    await createOfferedPencil(server, { production, job, crew });
    await requireSuccess(crew.put(`/blocks/${job.companyId}`));
    await requireSuccess(production.post(`/jobs/${job.id}/cancel`));
    expect(await listNotifications(server, crew, "job_cancelled")).toEqual([]);
  });

  test("does not notify the applicants once the job's dates have passed", async () => {
    const job = await createJob(production);
    const { crew } = await createApplicant(job.id);
    await server.setClock("2027-03-05T09:00:00Z", { runDueWork: false });
    await requireSuccess(production.post(`/jobs/${job.id}/cancel`));
    expect(await listNotifications(server, crew, "job_cancelled")).toEqual([]);
  });

  test("is refused with an upcoming paid booking", async () => {
    const { job } = await createPaidBooking(server, { production });
    expect((await production.post(`/jobs/${job.id}/cancel`)).body.code).toBe("job_committed");
  });

  test("a job reports the upcoming paid booking that prevents it", async () => {
    const { job } = await createPaidBooking(server, { production });
    expect((await production.get(`/jobs/${job.id}`)).body.hasUpcomingBooking).toBe(true);
  });
});

describe("a job whose shoot has moved earlier than a paid booking", () => {
  const NEW_DATES = ["2027-03-02"];

  async function createMovedJob() {
    const shoot = await createShoot(production);
    const [job] = shoot.roles;
    await createPaidBooking(server, { production, job });
    await requireSuccess(
      production.post(`/shoots/${shoot.id}/move`, { dates: NEW_DATES, expiresInHours: 24 }),
    );
    return { ...job, dates: NEW_DATES };
  }

  function passNewDates() {
    return server.setClock("2027-03-03T09:00:00Z", { runDueWork: false });
  }

  test("has only its new dates on a pencil", async () => {
    const { pencil } = await createOfferedPencil(server, {
      production,
      job: await createMovedJob(),
    });
    expect(pencil.job.dates).toEqual(NEW_DATES);
  });

  test("has only its new dates on a thread", async () => {
    const job = await createMovedJob();
    const { crew } = await createApplicant(job.id);
    const { body } = await crew.post("/threads", { jobId: job.id, crewUserId: crew.userId });
    expect(body.job.dates).toEqual(NEW_DATES);
  });

  test("leaves the feed once its new dates have passed", async () => {
    const job = await createMovedJob();
    await passNewDates();
    expect(await findFeedJob(await createCrew(server), job.id)).toBeUndefined();
  });

  test("is no longer upcoming once its new dates have passed", async () => {
    const job = await createMovedJob();
    await passNewDates();
    const { items } = await requireSuccess(production.get("/jobs?upcomingOnly=true"));
    expect(items).not.toContainEqual(expect.objectContaining({ id: job.id }));
  });

  test("refuses an application once its new dates have passed", async () => {
    const job = await createMovedJob();
    await passNewDates();
    const crew = await createCrew(server);
    expect((await crew.post(`/jobs/${job.id}/applications`)).body.code).toBe("job_ended");
  });
});
