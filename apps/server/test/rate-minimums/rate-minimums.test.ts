import { readFile } from "node:fs/promises";

import { afterAll, beforeEach, describe, expect, test } from "vitest";

import { createStaff, requireSuccess } from "@dailies/test/fixtures";
import { getRateCardPath } from "@dailies/test/rate-cards";
import { startTestServer } from "@dailies/test/server";

const server = await startTestServer();
afterAll(() => server.stop());
beforeEach(() => server.query("delete from rate_minimums"));
const staff = await createStaff(server);

const CARD_ROWS = [
  ["camera", "director-of-photography", 1200_00],
  ["camera", "1st-ac", 410_00],
  ["camera", "2nd-ac", 322_50],
  ["sound", "1st-assistant-sound", 395_00],
  ["lighting", "lighting-technician", 340_00],
].map(([department, grade, minDayRatePence]) => ({
  department,
  grade,
  minDayRatePence,
  effectiveFrom: "2027-04-01",
}));
const UNDATED_CARD = "Role,Rate\nGaffer,400";

function buildCardForm(content: Buffer | string, effectiveFrom = ""): FormData {
  const formData = new FormData();
  formData.set("file", new File([Buffer.from(content)], "card.csv"));
  formData.set("effectiveFrom", effectiveFrom);
  return formData;
}

function previewCard(content: Buffer | string, effectiveFrom?: string) {
  return staff.post("/staff/rate-minimums/preview", buildCardForm(content, effectiveFrom));
}

function saveMinimum(effectiveFrom: string, minDayRatePence: number) {
  const minimum = { department: "camera", grade: "1st-ac", effectiveFrom, minDayRatePence };
  return requireSuccess(staff.put("/staff/rate-minimums", minimum));
}

async function listSchedule() {
  return (await requireSuccess(staff.get("/staff/rate-minimums"))).items;
}

describe("the schedule", () => {
  test("holds current and future minimums, but no superseded one", async () => {
    await saveMinimum("2026-04-01", 280_00);
    const future = await saveMinimum("2027-04-01", 320_00);
    const current = await saveMinimum("2027-02-15", 300_00);
    expect(await listSchedule()).toEqual([current, future]);
  });

  test("falls back to the earlier minimum when the current one is removed", async () => {
    const earlier = await saveMinimum("2026-04-01", 280_00);
    await saveMinimum("2027-01-01", 300_00);
    await requireSuccess(staff.delete("/staff/rate-minimums/1st-ac/2027-01-01"));
    expect(await listSchedule()).toEqual([earlier]);
  });

  test("records a change in the audit log", async () => {
    await saveMinimum("2027-04-01", 320_00);
    expect((await staff.get("/staff/audit?limit=1")).body.items).toMatchObject([
      {
        label: "Set a rate minimum",
        summary: "1st AC, £320 from 1 April 2027",
        staffEmail: staff.email,
      },
    ]);
  });
});

describe("a rate card", () => {
  test.each(["clean", "as-saved"] as const)("gives five rows from the %s file", async (name) => {
    expect((await previewCard(await readFile(getRateCardPath(name)))).body.rows).toEqual(CARD_ROWS);
  });

  test("has its unknown role and its missing rate named by line", async () => {
    expect((await previewCard(await readFile(getRateCardPath("as-saved")))).body.problems).toEqual([
      { line: 8, message: "Steadicam Operator has no rate." },
      { line: 12, message: "“Falconer” is not a role that Dailies knows." },
    ]);
  });

  test("is not stored by its preview", async () => {
    await requireSuccess(previewCard(await readFile(getRateCardPath("clean"))));
    expect(await listSchedule()).toEqual([]);
  });

  test("is stored once confirmed", async () => {
    await requireSuccess(staff.post("/staff/rate-minimums/import", { rows: CARD_ROWS }));
    expect(await listSchedule()).toEqual(expect.arrayContaining(CARD_ROWS));
  });

  test("without dates asks for one", async () => {
    const { status, body } = await previewCard(UNDATED_CARD);
    expect(status).toBe(400);
    expect(body.fields.effectiveFrom).toContain("This card has no dates.");
  });

  test("without dates takes the chosen one", async () => {
    expect((await previewCard(UNDATED_CARD, "2027-05-01")).body.rows).toMatchObject([
      { effectiveFrom: "2027-05-01" },
    ]);
  });

  test("over 2 MB is refused", async () => {
    expect((await previewCard("a".repeat(2 * 1024 * 1024 + 1))).body.message).toContain("2 MB");
  });
});

test.each([
  ["get", "/staff/audit", undefined],
  ["get", "/staff/rate-minimums", undefined],
  ["delete", "/staff/rate-minimums/1st-ac/2027-01-01", undefined],
  ["post", "/staff/rate-minimums/preview", buildCardForm(UNDATED_CARD)],
  ["post", "/staff/rate-minimums/import", { rows: CARD_ROWS }],
] as const)("%s %s is for staff only", async (method, path, body) => {
  const user = await server.signIn();
  expect((await user[method](path, body)).status).toBe(403);
});
