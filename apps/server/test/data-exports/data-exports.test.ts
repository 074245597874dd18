import { inspect } from "node:util";

import { strFromU8, unzipSync } from "fflate";
import { afterAll, expect, test, vi } from "vitest";

import { createLogger } from "@dailies/logger/logger";
import { addDays, DAY_MS } from "@dailies/rules/dates";
import { toLondonDate } from "@dailies/rules/london-time";
import { CALL_SHEET_INPUT, createBookedShoot, sendCallSheet } from "@dailies/test/call-sheets";
import { createPaidBooking, requireSuccess } from "@dailies/test/fixtures";
import { refundBooking } from "@dailies/test/refunds";
import { createReview } from "@dailies/test/reviews";
import { startTestServer, type TestUser } from "@dailies/test/server";

import { BEFORE_JOB, createFullHistory, CREW } from "../deletions/helpers";
import { EXPORTED_TABLE_PATHS, OMITTED_TABLE_REASONS } from "./table-policies";

const server = await startTestServer({ logger: createLogger("silent") });
afterAll(() => server.stop());
await server.setClock(BEFORE_JOB);
const refundedShoot = await createBookedShoot(server);
await sendCallSheet(refundedShoot);
await refundBooking(server, refundedShoot.booking);
const history = await createFullHistory(server);

async function downloadArchive(user: TestUser) {
  return unzipSync(await requireSuccess(user.get("/me/export/archive")));
}

test("every table is exported, or omitted for a reason", async () => {
  const tables = await server.query("select tablename from pg_tables where schemaname = 'public'");
  expect(tables.map(({ tablename }) => tablename).sort()).toEqual(
    Object.keys({ ...EXPORTED_TABLE_PATHS, ...OMITTED_TABLE_REASONS }).sort(),
  );
});

test("every exported table has a value in an export", async () => {
  const exportsBySide = {
    crew: await requireSuccess(history.crew.get("/me/export")),
    production: await requireSuccess(history.production.get("/me/export")),
  };
  for (const [tableName, path] of Object.entries(EXPORTED_TABLE_PATHS)) {
    expect.soft(exportsBySide, tableName).toHaveProperty(path, expect.anything());
  }
});

test("an export holds a crew member's records", async () => {
  const text = expect.stringContaining(CREW.surname);
  expect(await requireSuccess(history.crew.get("/me/export"))).toMatchObject({
    account: { email: history.crew.email },
    profile: { homePostcode: CREW.postcode },
    cv: { bio: text, credits: [{ title: text }] },
    unavailableDates: ["2027-06-01", "2027-06-02", "2027-06-04"],
    payouts: { payoutsEnabled: true },
    invitations: [{ companyName: "Northlight" }],
    jobs: [{ application: { note: text } }],
    invoices: [{ issuer: "crew" }],
    threads: [{ messages: [{}, { text }] }],
    reviewsWritten: [{ stars: 4 }],
    blocks: [{ name: "Northlight" }],
  });
});

test("an export omits what the production and staff hold about a crew member", async () => {
  const data = await requireSuccess(history.crew.get("/me/export"));
  expect(JSON.stringify(data)).not.toContain("A private note");
  expect(data.reports.map((report: any) => report.subjectType)).toEqual([
    "message",
    "job",
    "production",
  ]);
});

test("an export holds a production's records", async () => {
  expect(await requireSuccess(history.production.get("/me/export"))).toMatchObject({
    company: { ownerUserId: history.production.userId },
    shoots: [{ id: history.shoot.id }],
    colleagues: { members: [{ email: history.production.email }] },
    applicants: [{ crewUserId: history.crew.userId }],
    sentCallSheets: [{ date: history.job.dates[0], calls: [{ callTime: "07:30" }] }],
    crewList: [{ note: "A private note" }],
    invoices: [{}, {}],
  });
});

test("a production's export omits a crew member's home", async () => {
  const json = JSON.stringify(await requireSuccess(history.production.get("/me/export")));
  expect(json).not.toMatch(new RegExp(`${CREW.postcode}|"lat"`));
});

test("an export works before a role is chosen", async () => {
  const user = await server.signIn();
  expect((await user.get("/me/export")).body.account.email).toBe(user.email);
});

test("an export holds each pencil's history", async () => {
  const { pencils } = await requireSuccess(history.crew.get("/me/export"));
  const pencil = await requireSuccess(history.crew.get(`/pencils/${history.booking.pencilId}`));
  expect(pencil.history).not.toEqual([]);
  expect(pencils).toContainEqual(pencil);
});

test("a production's export holds each job's history", async () => {
  const { jobs } = await requireSuccess(history.production.get("/me/export"));
  const job = await requireSuccess(history.production.get(`/jobs/${history.job.id}`));
  expect(jobs).toContainEqual(expect.objectContaining({ id: job.id, history: job.history }));
});

test("a crew member's export omits the history of a job that they applied for", async () => {
  const { jobs } = await requireSuccess(history.crew.get("/me/export"));
  expect(jobs[0]).not.toHaveProperty("history");
});

test("a refunded booking's call time is exported without the sheet's text", async () => {
  const data = await requireSuccess(refundedShoot.crew.get("/me/export"));
  expect(data.refundedCallSheets).toMatchObject([
    { bookingId: refundedShoot.booking.id, callTime: "07:30" },
  ]);
  expect(JSON.stringify(data)).not.toContain(CALL_SHEET_INPUT.notes);
});

test("an export holds the call sheets of past days", async () => {
  expect((await history.crew.get("/call-sheets")).body.items).toEqual([]);
  expect((await history.crew.get("/me/export")).body.callSheets).toMatchObject([
    { date: history.job.dates[0], callTime: "07:30" },
  ]);
});

test.each(["crew", "production"] as const)(
  "a %s archive holds the export and no other field",
  async (side) => {
    const archive = await downloadArchive(history[side]);
    expect(JSON.parse(strFromU8(archive["data.json"]!))).toEqual({
      ...(await requireSuccess(history[side].get("/me/export"))),
      exportedAt: expect.any(String),
    });
  },
);

test("an archive holds the photo and badge documents that its owner uploaded", async () => {
  const archive = await downloadArchive(history.crew);
  const { items } = await requireSuccess(history.crew.get("/badges"));
  expect(Object.keys(archive)).toContain("photo.jpg");
  expect(Buffer.from(archive["badge-insurance.jpg"]!)).toEqual(
    await requireSuccess(history.crew.get(items[0].documentUrl)),
  );
});

test.each([
  ["crew", ["badge-insurance.jpg", "photo.jpg"]],
  ["production", []],
] as const)("a %s archive holds nobody else's files", async (side, uploadPaths) => {
  const { items } = await requireSuccess(history[side].get("/invoices"));
  const invoicePaths = items.map(
    ({ number }: { number: string }, index: number) => `invoices/00${index + 1}-${number}.pdf`,
  );
  expect(Object.keys(await downloadArchive(history[side])).sort()).toEqual(
    ["data.json", ...uploadPaths, ...invoicePaths].sort(),
  );
});

test("an archived invoice is the PDF that was issued", async () => {
  const archive = await downloadArchive(history.crew);
  const [{ id, number }] = (await requireSuccess(history.crew.get("/invoices"))).items;
  const pdf = await requireSuccess<Buffer>(history.crew.get(`/invoices/${id}/pdf`));
  expect(pdf.equals(archive[`invoices/001-${number}.pdf`]!)).toBe(true);
});

test("a failure after the first bytes aborts the download, and prints no query", async () => {
  const printError = vi.spyOn(console, "error").mockImplementation(() => {});
  await server.query("alter table job_events rename to unavailable_job_events");
  try {
    await expect(history.production.get("/me/export/archive")).rejects.toThrow("terminated");
    expect(inspect(printError.mock.calls)).not.toContain("job_events");
  } finally {
    await server.query("alter table unavailable_job_events rename to job_events");
    printError.mockRestore();
  }
});

test("an export holds the diary notes of past days", async () => {
  await server.setClock("2027-07-01T09:00:00Z", { runDueWork: false });
  const note = expect.stringContaining(CREW.surname);
  expect((await history.crew.get("/me/export")).body.diary).toMatchObject({
    blocks: [{ note, dates: ["2027-06-02"] }],
    outsidePencils: [{ note, dates: ["2027-06-03"] }],
  });
});

test("an export holds a review that its author wrote before a refund", async () => {
  const date = addDays(toLondonDate(server.clock.now()), 2);
  const { crew, booking } = await createPaidBooking(server, { jobInput: { dates: [date] } });
  await server.advanceClock(3 * DAY_MS, { runDueWork: false });
  await createReview(crew, booking, { stars: 4 });
  await refundBooking(server, booking);
  expect((await crew.get("/me/export")).body.reviewsWritten).toMatchObject([{ stars: 4 }]);
});
