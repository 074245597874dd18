import { strFromU8, unzipSync } from "fflate";
import { afterAll, expect, test } from "vitest";

import { requireSuccess } from "@dailies/test/fixtures";
import { startTestServer, type TestUser } from "@dailies/test/server";

import { BEFORE_JOB, createFullHistory, CREW } from "../deletions/helpers";

const server = await startTestServer();
afterAll(() => server.stop());
await server.setClock(BEFORE_JOB);
const history = await createFullHistory(server);

async function downloadArchive(user: TestUser) {
  return unzipSync(await requireSuccess(user.get("/me/export/archive")));
}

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
  expect(Object.keys(archive).sort()).toEqual(["badge-insurance.jpg", "data.json", "photo.jpg"]);
  expect(Buffer.from(archive["badge-insurance.jpg"]!)).toEqual(
    await requireSuccess(history.crew.get(items[0].documentUrl)),
  );
});

test("an archive holds nobody else's files", async () => {
  expect(Object.keys(await downloadArchive(history.production))).toEqual(["data.json"]);
});

test("an export holds the diary notes of past days", async () => {
  await server.setClock("2027-07-01T09:00:00Z", { runDueWork: false });
  const note = expect.stringContaining(CREW.surname);
  expect((await history.crew.get("/me/export")).body.diary).toMatchObject({
    blocks: [{ note, dates: ["2027-06-02"] }],
    outsidePencils: [{ note, dates: ["2027-06-03"] }],
  });
});
