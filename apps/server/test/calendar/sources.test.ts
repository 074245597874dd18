import { afterAll, describe, expect, onTestFinished, test } from "vitest";

import { SAMPLE_CALENDAR_URL } from "@dailies/dev-server/outside-calendars";
import { HOUR_MS } from "@dailies/rules/dates";
import {
  buildPencilInput,
  completeProviderPage,
  createCrew,
  createJob,
  createOfferedPencil,
  createOpenCheckout,
  createPaidBooking,
  createProduction,
  listNotifications,
  requireSuccess,
} from "@dailies/test/fixtures";
import { startTestServer, type TestUser } from "@dailies/test/server";

import { createCalendarFetcher } from "../../src/adapters/calendar-fetcher";
import { buildAllDayCalendar, listUnavailableDates, readFixture, startListener } from "./helpers";

const server = await startTestServer({
  calendarFetcher: createCalendarFetcher({ allowIPAddressList: ["127.0.0.1"] }),
});
afterAll(() => server.stop());

function previewFile(crew: TestUser, text: string) {
  const body = new FormData();
  body.set("file", new File([text], "calendar.ics"));
  return crew.post("/calendar/imports", body);
}

function saveSource(crew: TestUser, dates: string[], kind = "file") {
  return requireSuccess(crew.post("/calendar/sources", { kind, name: "Work", dates }));
}

/** Subscribes a new crew member to a loopback calendar whose `remote` response can be changed. */
async function createSubscriber(...dates: string[]) {
  const crew = await createCrew(server);
  const remote = { status: 200, body: buildAllDayCalendar(...dates) };
  const { url } = await startListener((_, response) =>
    response.writeHead(remote.status).end(remote.body),
  );
  const source = await requireSuccess(crew.post("/calendar/subscriptions", { name: "Work", url }));
  // A later test's refresh must not connect to the released port.
  onTestFinished(async () => void (await crew.delete(`/calendar/sources/${source.id}`)));
  return { crew, remote, source, url };
}

describe("files and devices", () => {
  test("a preview returns dates and stores nothing", async () => {
    const crew = await createCrew(server);

    const { body } = await previewFile(crew, readFixture("apple"));

    expect(body.dates).toEqual(["2027-03-08", "2027-03-17", "2028-02-29"]);
    expect(await listUnavailableDates(crew)).toEqual([]);
  });

  test("a file that is not a calendar is refused by field", async () => {
    const response = await previewFile(await createCrew(server), "date,title");

    expect(response).toMatchObject({
      status: 400,
      body: { fields: { file: expect.stringContaining(".ics") } },
    });
  });

  test("the feed's own events are not imported", async () => {
    const { crew } = await createPaidBooking(server);
    const { feedUrl } = await requireSuccess(crew.put("/diary/feed"));

    const { body } = await previewFile(crew, await requireSuccess(server.anonymous.get(feedUrl)));

    expect(body).toEqual({ dates: [], freeDates: [], unreadableEventCount: 0 });
  });

  test("importing under the same name replaces the earlier dates", async () => {
    const crew = await createCrew(server);
    await saveSource(crew, ["2027-03-03"]);

    await saveSource(crew, ["2027-03-04"]);

    expect(await listUnavailableDates(crew)).toEqual(["2027-03-04"]);
  });

  test("a device replaces its dates", async () => {
    const crew = await createCrew(server);
    const { id } = await saveSource(crew, ["2027-03-03"], "device");

    await crew.put(`/calendar/sources/${id}`, { dates: ["2027-03-04"] });

    expect(await listUnavailableDates(crew)).toEqual(["2027-03-04"]);
  });

  test("another crew member's source answers 404", async () => {
    const { id } = await saveSource(await createCrew(server), ["2027-03-03"]);
    const otherCrew = await createCrew(server);

    expect((await otherCrew.delete(`/calendar/sources/${id}`)).status).toBe(404);
  });
});

describe("an imported day", () => {
  test("blocks a new offer", async () => {
    const crew = await createCrew(server);
    const production = await createProduction(server);
    await saveSource(crew, ["2027-03-03"]);

    const response = await production.post(
      "/pencils",
      buildPencilInput(await createJob(production), crew),
    );

    expect(response.status).toBe(409);
  });

  test("does not stop a hold being accepted", async () => {
    const { crew, pencil } = await createOfferedPencil(server);
    await saveSource(crew, pencil.dates);

    expect((await crew.post(`/pencils/${pencil.id}/accept`)).body.status).toBe("held");
  });

  test("does not stop a hold being paid", async () => {
    const { crew, pencil, booking, checkout } = await createOpenCheckout(server);
    await saveSource(crew, pencil.dates);

    await completeProviderPage(server, checkout.url);

    expect((await crew.get(`/bookings/${booking.id}`)).body.status).toBe("paid");
  });

  test("notifies only the crew member of a clash, once", async () => {
    const { crew, production, pencil } = await createOfferedPencil(server);

    await saveSource(crew, pencil.dates);
    await saveSource(crew, pencil.dates);

    expect(await listNotifications(server, crew, "diary_clash")).toMatchObject([
      { pencilId: pencil.id },
    ]);
    expect(await listNotifications(server, production, "diary_clash")).toEqual([]);
  });
});

describe("subscriptions", () => {
  test("a removed event frees its day unless another source blocks it", async () => {
    const { crew, remote } = await createSubscriber("2027-03-03", "2027-03-04");
    await saveSource(crew, ["2027-03-04"]);

    remote.body = buildAllDayCalendar("2027-03-10");
    await server.advanceClock(HOUR_MS);

    expect(await listUnavailableDates(crew)).toEqual(["2027-03-04", "2027-03-10"]);
  });

  test("a failed refresh keeps the dates and reports the problem", async () => {
    const { crew, remote, source } = await createSubscriber("2027-03-03");

    remote.status = 404;
    const { body } = await crew.post(`/calendar/subscriptions/${source.id}/refresh`);

    expect(body).toMatchObject({ dayCount: 1, problem: expect.stringContaining("not shared") });
  });

  test("marking a day free leaves a subscription's date", async () => {
    const { crew } = await createSubscriber("2027-03-03");

    expect((await crew.delete("/unavailable/2027-03-03")).body.state).toBe("unavailable");
  });

  test("the private address is not sent back", async () => {
    const { crew, source, url } = await createSubscriber("2027-03-03");

    expect(JSON.stringify([source, await requireSuccess(crew.get("/diary"))])).not.toContain(url);
  });

  test("a webcal address is read as https", async () => {
    const crew = await createCrew(server);
    const url = SAMPLE_CALENDAR_URL.replace("https:", "webcal:");

    await requireSuccess(crew.post("/calendar/subscriptions", { name: "Family", url }));

    expect(await listUnavailableDates(crew)).toEqual(["2027-03-28"]);
  });
});
