import { afterAll, expect, test } from "vitest";

import { requireSuccess } from "@dailies/test/fixtures";
import { startTestServer } from "@dailies/test/server";

import { BEFORE_JOB, createFullHistory, CREW } from "../deletions/helpers";

const server = await startTestServer();
afterAll(() => server.stop());
await server.setClock(BEFORE_JOB);
const history = await createFullHistory(server);

test("an export holds a crew member's records", async () => {
  const text = expect.stringContaining(CREW.surname);
  expect(await requireSuccess(history.crew.get("/me/export"))).toMatchObject({
    account: { email: history.crew.email },
    profile: { homePostcode: CREW.postcode },
    cv: { bio: text, credits: [{ title: text }] },
    unavailableDates: ["2027-06-01", "2027-06-02", "2027-06-04"],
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
