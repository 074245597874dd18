import { afterAll, describe, expect, test } from "vitest";

import { DAY_MS } from "@dailies/rules/dates";
import {
  completeProviderPage,
  createCrew,
  createOfferedPencil,
  createOpenCheckout,
  createPaidBooking,
  createProduction,
  requireSuccess,
} from "@dailies/test/fixtures";
import { startTestServer, type TestUser } from "@dailies/test/server";

import { listUnavailableDates } from "./helpers";

const server = await startTestServer();
afterAll(() => server.stop());

const WEDNESDAYS = { kind: "weekly", weekdays: [2], from: "2027-03-01", to: "2027-03-17" };
const OUTSIDE_PENCIL = { note: "Quiz show", dates: ["2027-03-03"] };

async function createFeedUrl(crew: TestUser): Promise<string> {
  return (await requireSuccess(crew.put("/diary/feed"))).feedUrl;
}

async function readFeedLines(feedUrl: string, pattern: RegExp): Promise<string[]> {
  const text = await requireSuccess<string>(server.anonymous.get(feedUrl));
  return text.split("\r\n").filter((line) => pattern.test(line));
}

describe("blocks", () => {
  test("a weekly pattern blocks its weekdays", async () => {
    const crew = await createCrew(server);

    await crew.post("/day-blocks", WEDNESDAYS);

    expect(await listUnavailableDates(crew)).toEqual(["2027-03-03", "2027-03-10", "2027-03-17"]);
  });

  test("one day of a block can be marked free", async () => {
    const crew = await createCrew(server);
    await crew.post("/day-blocks", WEDNESDAYS);

    await crew.delete("/unavailable/2027-03-10");

    expect(await listUnavailableDates(crew)).toEqual(["2027-03-03", "2027-03-17"]);
  });

  test("removing a block leaves a day that was also marked by itself", async () => {
    const crew = await createCrew(server);
    await crew.put("/unavailable/2027-03-10", {});
    const block = await requireSuccess(crew.post("/day-blocks", WEDNESDAYS));

    await crew.delete(`/day-blocks/${block.id}`);

    expect(await listUnavailableDates(crew)).toEqual(["2027-03-10"]);
  });

  test("booked days are left out", async () => {
    const { crew } = await createPaidBooking(server);

    expect((await crew.post("/day-blocks", WEDNESDAYS)).body.dates).toEqual([
      "2027-03-10",
      "2027-03-17",
    ]);
  });

  test("a pencilled day is refused", async () => {
    const { crew } = await createOfferedPencil(server);

    expect((await crew.post("/day-blocks", WEDNESDAYS)).body.code).toBe("day_pencilled");
  });

  test("a listed pencil is declined in the same step", async () => {
    const { crew, pencil } = await createOfferedPencil(server);

    await crew.post("/day-blocks", {
      kind: "dates",
      dates: pencil.dates,
      declinePencilIds: [pencil.id],
    });

    expect((await crew.get(`/pencils/${pencil.id}`)).body.status).toBe("declined");
  });

  test("a pattern that runs past two years is refused", async () => {
    const crew = await createCrew(server);

    const { body } = await crew.post("/day-blocks", { ...WEDNESDAYS, to: "2199-01-01" });

    expect(body.fields.to).toContain("2 years");
  });

  test("a production sees unavailable, and neither the note nor the block", async () => {
    const { crew, production, job, pencil } = await createOfferedPencil(server);
    const input = { ...WEDNESDAYS, note: "Hospital", declinePencilIds: [pencil.id] };
    const block = await requireSuccess(crew.post("/day-blocks", input));

    const { body } = await production.get(`/crew/${crew.userId}?jobId=${job.id}`);

    expect(body.availability[0]).toMatchObject({ date: "2027-03-03", state: "unavailable" });
    expect(JSON.stringify(body)).not.toMatch(new RegExp(`Hospital|${block.id}`));
  });
});

describe("outside pencils", () => {
  test("change no availability", async () => {
    const crew = await createCrew(server);

    await requireSuccess(crew.post("/outside-pencils", OUTSIDE_PENCIL));

    expect(await listUnavailableDates(crew)).toEqual([]);
  });

  test("become a block with the same note and dates", async () => {
    const crew = await createCrew(server);
    const { id } = await requireSuccess(crew.post("/outside-pencils", OUTSIDE_PENCIL));

    await crew.post(`/outside-pencils/${id}/block`);

    expect((await crew.get("/diary")).body).toMatchObject({
      blocks: [OUTSIDE_PENCIL],
      outsidePencils: [],
    });
  });

  test("survive a refused conversion", async () => {
    const { crew } = await createOfferedPencil(server);
    const { id } = await requireSuccess(crew.post("/outside-pencils", OUTSIDE_PENCIL));

    expect((await crew.post(`/outside-pencils/${id}/block`)).status).toBe(409);
    expect((await crew.get("/diary")).body.outsidePencils).toMatchObject([OUTSIDE_PENCIL]);
  });
});

describe("feed", () => {
  test("a pencil is a tentative event with an exclusive end date", async () => {
    const { crew } = await createOfferedPencil(server);

    expect(await readFeedLines(await createFeedUrl(crew), /^(DTSTART|DTEND|STATUS)/)).toEqual([
      "DTSTART;VALUE=DATE:20270303",
      "DTEND;VALUE=DATE:20270305",
      "STATUS:TENTATIVE",
    ]);
  });

  test("payment confirms the event under the same UID", async () => {
    const { crew, checkout } = await createOpenCheckout(server);
    const feedUrl = await createFeedUrl(crew);
    const [uidLine] = await readFeedLines(feedUrl, /^UID/);

    await completeProviderPage(server, checkout.url);

    expect(await readFeedLines(feedUrl, /^(UID|STATUS)/)).toEqual([uidLine, "STATUS:CONFIRMED"]);
  });

  test("a company's name appears as typed", async () => {
    const name = "=1+1 Siân Łukasz O'Neill <b>";
    const production = await createProduction(server, { name });
    const { crew } = await createOfferedPencil(server, { production });

    expect(await readFeedLines(await createFeedUrl(crew), /^SUMMARY/)).toEqual([
      `SUMMARY:Pencil: Brand film (${name})`,
    ]);
  });

  test("a declined pencil is left out", async () => {
    const { crew, pencil } = await createOfferedPencil(server);

    await crew.post(`/pencils/${pencil.id}/decline`);

    expect(await readFeedLines(await createFeedUrl(crew), /^UID/)).toEqual([]);
  });

  test("a revoked address answers 404, even after a new one is created", async () => {
    const crew = await createCrew(server);
    const feedUrl = await createFeedUrl(crew);

    await crew.delete("/diary/feed");
    await createFeedUrl(crew);

    expect((await server.anonymous.get(feedUrl)).status).toBe(404);
  });
});

test("totals split a booking at the ends of the month and the tax year", async () => {
  const dates = ["2027-03-31", "2027-04-05", "2027-04-06"];
  const { crew } = await createPaidBooking(server, { jobInput: { dates, dayRatePence: 400_00 } });

  expect((await crew.get("/diary/totals?date=2027-03-15")).body).toEqual({
    month: { dayCount: 1, earnedPence: 400_00 },
    taxYear: { dayCount: 2, earnedPence: 800_00 },
  });
});

test("productions see when a diary was last confirmed", async () => {
  const crew = await createCrew(server);
  const production = await createProduction(server);
  await server.advanceClock(DAY_MS, { runDueWork: false });

  await crew.post("/diary/confirm");

  expect((await production.get(`/crew/${crew.userId}`)).body.diaryConfirmedAt).toMatch(
    /^2027-02-16/,
  );
});
