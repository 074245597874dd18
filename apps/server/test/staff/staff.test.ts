import { afterAll, beforeEach, describe, expect, test } from "vitest";

import { uploadBadge } from "@dailies/test/badges";
import { createColleague } from "@dailies/test/colleagues";
import {
  createCrew,
  createJob,
  createPaidBooking,
  createProduction,
  createStaff,
  requireSuccess,
} from "@dailies/test/fixtures";
import { createReport, suspendPerson } from "@dailies/test/moderation";
import { createEndedBooking, createReview } from "@dailies/test/reviews";
import { startTestServer, TEST_START_TIME, type TestUser } from "@dailies/test/server";
import { createThread, sendMessages } from "@dailies/test/threads";

const server = await startTestServer();
const otherStaff = await createStaff(server);
afterAll(() => server.stop());
beforeEach(() => server.setClock(TEST_START_TIME, { runDueWork: false }));

const REASON = { reason: "A reason." };
const CONFLICT_REFUSAL = {
  status: 403,
  body: {
    code: "conflict_of_interest",
    message: expect.stringContaining("another member of staff"),
  },
};

function grantStaff(user: TestUser): Promise<TestUser> {
  return server.signIn(user.email, { staff: true });
}

async function listIds(staff: TestUser, path: string): Promise<string[]> {
  const { items } = await requireSuccess(staff.get(path));
  return items.map((item: { id: string }) => item.id);
}

describe("a staff member's own badge", () => {
  test.each(["approve", "reject"])("is refused their %s", async (decision) => {
    const staff = await grantStaff(await createCrew(server));
    const { id } = await requireSuccess(uploadBadge(staff));
    expect(await staff.post(`/staff/badges/${id}/${decision}`, REASON)).toMatchObject(
      CONFLICT_REFUSAL,
    );
  });

  test("is queued only for other staff", async () => {
    const staff = await grantStaff(await createCrew(server));
    const { id } = await requireSuccess(uploadBadge(staff));
    expect(await listIds(staff, "/staff/badges")).not.toContain(id);
    expect(await listIds(otherStaff, "/staff/badges")).toContain(id);
  });
});

test.each(["crew", "production"] as const)(
  "staff cannot decide a booking as its %s",
  async (side) => {
    const scenario = await createPaidBooking(server);
    const { id } = scenario.booking;
    const staff = await grantStaff(scenario[side]);
    await requireSuccess(scenario.crew.post(`/bookings/${id}/cancellation`, REASON));
    for (const decision of ["refund", "decline-cancellation", "dismiss-refund-refusal"]) {
      expect(await staff.post(`/staff/bookings/${id}/${decision}`, REASON)).toMatchObject(
        CONFLICT_REFUSAL,
      );
    }
  },
);

/** Each returns a report and the user whom it concerns. */
const REPORT_BUILDERS = {
  async "their profile"() {
    const user = await createCrew(server);
    return {
      user,
      report: await createReport(await createProduction(server), "crew", user.userId),
    };
  },
  async "a colleague's message"() {
    const { crew, production, thread } = await createThread(server);
    const { message } = await sendMessages(server, production, thread, "Work for free");
    const user = await createColleague(server, production);
    return { user, report: await createReport(crew, "message", message.id) };
  },
  async "a message to them"() {
    const { crew, production, thread } = await createThread(server);
    const { message } = await sendMessages(server, production, thread, "You were late");
    return { user: crew, report: await createReport(crew, "message", message.id) };
  },
  async "their company's job under its previous owner"() {
    const owner = await createProduction(server);
    const report = await createReport(await createCrew(server), "job", (await createJob(owner)).id);
    const user = await createColleague(server, owner);
    await requireSuccess(owner.post("/company/leave"));
    return { user, report };
  },
  async "a review of them"() {
    const { crew, production, booking } = await createEndedBooking(server);
    const review = await createReview(production, booking);
    return {
      user: crew,
      report: await createReport(await createCrew(server), "review", review.id),
    };
  },
};

test.each(Object.entries(REPORT_BUILDERS))(
  "staff cannot decide a report of %s",
  async (_subject, buildReport) => {
    const { user, report } = await buildReport();
    const staff = await grantStaff(user);
    for (const decision of ["dismiss", "hide", "suspend"]) {
      expect(await staff.post(`/staff/reports/${report.id}/${decision}`, REASON)).toMatchObject(
        CONFLICT_REFUSAL,
      );
    }
  },
);

test("a report is listed only for staff whom it does not concern", async () => {
  const { user, report } = await REPORT_BUILDERS["their profile"]();
  const productionStaff = await grantStaff(await createProduction(server));
  expect(await listIds(await grantStaff(user), "/staff/reports")).not.toContain(report.id);
  expect(await listIds(otherStaff, "/staff/reports")).toContain(report.id);
  expect(await listIds(productionStaff, "/staff/reports")).toContain(report.id);
});

test("staff can hide a stranger's job that they reported themselves", async () => {
  const staff = await grantStaff(await createCrew(server));
  const job = await createJob(await createProduction(server));
  const report = await createReport(staff, "job", job.id);
  expect((await staff.post(`/staff/reports/${report.id}/hide`)).body.isHidden).toBe(true);
});

describe("a staff member's colleague", () => {
  test("cannot be suspended by them", async () => {
    const owner = await createProduction(server);
    const staff = await grantStaff(await createColleague(server, owner));
    expect(await staff.post(`/staff/people/${owner.userId}/suspend`, REASON)).toMatchObject(
      CONFLICT_REFUSAL,
    );
  });

  test("cannot be reinstated by them", async () => {
    const owner = await createProduction(server);
    const staff = await grantStaff(await createColleague(server, owner));
    await suspendPerson(otherStaff, owner);
    expect(await staff.post(`/staff/people/${owner.userId}/reinstate`)).toMatchObject(
      CONFLICT_REFUSAL,
    );
  });
});

test("the queue counts rise with each waiting badge, request and report", async () => {
  const before = await requireSuccess(otherStaff.get("/staff/queues"));
  const { crew, production, booking } = await createPaidBooking(server);
  await requireSuccess(uploadBadge(crew));
  await requireSuccess(crew.post(`/bookings/${booking.id}/cancellation`, REASON));
  await createReport(production, "crew", crew.userId);
  await suspendPerson(otherStaff, production);
  expect(await requireSuccess(otherStaff.get("/staff/queues"))).toEqual({
    badges: before.badges + 1,
    cancellations: before.cancellations + 1,
    attention: before.attention + 1,
    reports: before.reports + 1,
  });
});
