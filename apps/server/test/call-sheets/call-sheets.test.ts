import Papa from "papaparse";
import { afterAll, describe, expect, test } from "vitest";

import { CALL_SHEET_INPUT, createBookedShoot, sendCallSheet } from "@dailies/test/call-sheets";
import {
  createCrew,
  createHeldPencil,
  createPaidBooking,
  createProduction,
  CREW_PHONE,
  listNotifications,
  PRODUCTION_PHONE,
  requireSuccess,
} from "@dailies/test/fixtures";
import { refundBooking } from "@dailies/test/refunds";
import { startTestServer } from "@dailies/test/server";
import { createRoleHold, createShoot } from "@dailies/test/shoots";

import { readPdfText } from "../invoices/helpers";

const OTHER_CREW_PHONE = "07700 900456";

const server = await startTestServer();
afterAll(() => server.stop());

/** Sends a sheet to two crew members. `path` is the crew's route to it. */
async function createSentSheet() {
  const scenario = await createBookedShoot(server);
  const otherCrew = await createCrew(server, { displayName: "Siân Rees" });
  await requireSuccess(otherCrew.patch("/me", { phone: OTHER_CREW_PHONE }));
  const other = await createPaidBooking(server, { ...scenario, crew: otherCrew });
  return { ...scenario, other, path: `/call-sheets/${await sendCallSheet(scenario)}` };
}

type SentSheet = Awaited<ReturnType<typeof createSentSheet>>;

async function createConfirmedSheet(): Promise<SentSheet> {
  const sheet = await createSentSheet();
  for (const crew of [sheet.crew, sheet.other.crew]) {
    await requireSuccess(crew.post(`${sheet.path}/confirm`, { revision: 1 }));
  }
  return sheet;
}

async function listStatuses({ production, dayPath }: SentSheet): Promise<string[]> {
  const { calls } = await requireSuccess(production.get(dayPath));
  return calls.map((call: { status: string }) => call.status);
}

async function readCostReport({ production, shoot }: Pick<SentSheet, "production" | "shoot">) {
  const csv = await requireSuccess<string>(production.get(`/shoots/${shoot.id}/cost-report`));
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

function listPhoneNumbers(text: string): string[] {
  return text.match(/07700 \d{6}|020 \d{4} \d{4}/g) ?? [];
}

describe("sending", () => {
  test("gives crew the address, their call time and the production's contact", async () => {
    const { crew, production, path } = await createSentSheet();
    expect((await crew.get(path)).body).toMatchObject({
      ...CALL_SHEET_INPUT,
      callTime: "07:30",
      contact: { email: production.email },
    });
  });

  test("notifies crew once, even if it is repeated", async () => {
    const sheet = await createSentSheet();
    await sendCallSheet(sheet);
    const notifications = await listNotifications(server, sheet.crew);
    expect(notifications.filter(({ path }) => path === sheet.path)).toMatchObject([
      { type: "call_sheet_sent" },
    ]);
  });

  test("suggests the address for the next day", async () => {
    const { production, shoot } = await createSentSheet();
    const { body } = await production.get(`/shoots/${shoot.id}/call-sheets/2027-03-04`);
    expect(body).toMatchObject({ sent: null, address: CALL_SHEET_INPUT.address });
  });

  test("is refused when a booked person has no call time", async () => {
    const { production, dayPath } = await createBookedShoot(server);
    const { body } = await production.put(dayPath, { ...CALL_SHEET_INPUT, callTimes: {} });
    expect(body.message).toBe("Enter a call time for Tom Okafor.");
  });

  test("does not reach someone who is booked afterwards", async () => {
    const sheet = await createSentSheet();
    await createPaidBooking(server, { production: sheet.production, job: sheet.job });
    expect(await listStatuses(sheet)).toEqual(["sent", "sent", "unsent"]);
  });
});

describe("confirming", () => {
  test("is counted for the production", async () => {
    const { crew, production, shoot, path } = await createSentSheet();
    await crew.post(`${path}/confirm`, { revision: 1 });
    expect((await production.get(`/shoots/${shoot.id}/call-sheets`)).body.days).toEqual([
      { date: "2027-03-03", bookedCount: 2, sentCount: 2, confirmedCount: 1 },
      { date: "2027-03-04", bookedCount: 2, sentCount: 0, confirmedCount: 0 },
    ]);
  });

  test("is asked of everyone again when the address changes", async () => {
    const sheet = await createConfirmedSheet();
    await sendCallSheet(sheet, { address: "Stage 9" });
    expect(await listStatuses(sheet)).toEqual(["sent", "sent"]);
  });

  test("is asked again only of the person whose call time changes", async () => {
    const sheet = await createConfirmedSheet();
    await sendCallSheet(sheet, {
      callTimes: { [sheet.booking.id]: "06:00", [sheet.other.booking.id]: "07:30" },
    });
    expect(await listStatuses(sheet)).toEqual(["sent", "confirmed"]);
  });

  test("is refused for a revision that has been replaced", async () => {
    const sheet = await createSentSheet();
    await sendCallSheet(sheet, { notes: "Gate B is shut." });
    expect((await sheet.crew.post(`${sheet.path}/confirm`, { revision: 1 })).body.code).toBe(
      "call_sheet_changed",
    );
  });

  test("a reminder goes only to those who have not", async () => {
    const { crew, other, production, path, dayPath } = await createSentSheet();
    await crew.post(`${path}/confirm`, { revision: 1 });
    await production.post(`${dayPath}/remind`);
    expect(await listNotifications(server, crew, "call_sheet_reminder")).toHaveLength(0);
    expect(await listNotifications(server, other.crew, "call_sheet_reminder")).toHaveLength(1);
  });
});

describe("access", () => {
  test("crew read nothing about other crew", async () => {
    const { crew, other } = await createSentSheet();
    const { items } = await requireSuccess(crew.get("/call-sheets"));
    expect(items).toHaveLength(1);
    expect(JSON.stringify(items)).not.toMatch(new RegExp(`Siân|${other.crew.email}`));
  });

  test("a crew member's PDF has only their own and the production's contact details", async () => {
    const { crew, path } = await createSentSheet();
    const text = await readPdfText(crew, { pdfUrl: `${path}/pdf` });
    expect(listPhoneNumbers(text)).toEqual([CREW_PHONE, PRODUCTION_PHONE]);
    expect(text.match(/@/g)).toHaveLength(2);
  });

  test("the production's PDF has every booked person's phone number", async () => {
    const { production, path } = await createSentSheet();
    const text = await readPdfText(production, { pdfUrl: `${path}/pdf` });
    expect(listPhoneNumbers(text)).toEqual([CREW_PHONE, OTHER_CREW_PHONE]);
  });

  test("pencilled crew cannot read it", async () => {
    const { production, job, path } = await createSentSheet();
    const { crew } = await createHeldPencil(server, { production, job });
    expect((await crew.get(path)).status).toBe(404);
  });

  test("another company finds none of it", async () => {
    const { shoot, path, dayPath } = await createSentSheet();
    const otherProduction = await createProduction(server);
    const responses = [
      await otherProduction.get(dayPath),
      await otherProduction.put(dayPath, { ...CALL_SHEET_INPUT, callTimes: {} }),
      await otherProduction.post(`${dayPath}/remind`),
      await otherProduction.get(`${path}/pdf`),
      await otherProduction.get(`/shoots/${shoot.id}/cost-report`),
    ];
    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
  });

  test("a refund ends the crew member's access", async () => {
    const { crew, booking, path } = await createSentSheet();
    await refundBooking(server, booking);
    expect((await crew.get(`${path}/pdf`)).status).toBe(404);
    expect((await crew.get("/call-sheets")).body.items).toEqual([]);
  });

  test("a link that a refund ended says what may have happened", async () => {
    const { crew, booking, path } = await createSentSheet();
    await refundBooking(server, booking);
    expect((await crew.get(path)).body.message).toContain("may have been cancelled");
  });

  test("a refund removes the person from the production's sheet", async () => {
    const { production, booking, other, dayPath } = await createSentSheet();
    await refundBooking(server, booking);
    expect((await production.get(dayPath)).body.calls).toMatchObject([
      { bookingId: other.booking.id },
    ]);
  });

  test("moving the shoot withdraws the sheet", async () => {
    const { crew, production, shoot, path } = await createSentSheet();
    await requireSuccess(
      production.post(`/shoots/${shoot.id}/move`, {
        dates: ["2027-03-10", "2027-03-11"],
        expiresInHours: 24,
      }),
    );
    expect((await crew.get(path)).status).toBe(404);
    expect(await listNotifications(server, crew, "call_sheet_withdrawn")).toHaveLength(1);
  });
});

describe("the cost report", () => {
  test("separates committed from pencilled cost", async () => {
    const { production, job, shoot } = await createBookedShoot(server);
    await createHeldPencil(server, { production, job, pencilInput: { dayRatePence: 500_00 } });
    expect(await readCostReport({ production, shoot })).toMatchObject([
      { "Committed (GBP)": "880.00", "Pencilled (GBP)": "0.00" },
      { "Committed (GBP)": "0.00", "Pencilled (GBP)": "1100.00" },
    ]);
  });

  test("keeps a backup out of the pencilled cost", async () => {
    const production = await createProduction(server);
    const shoot = await createShoot(production);
    await createRoleHold(server, production, shoot.roles[0], "Tom Okafor");
    await createRoleHold(server, production, shoot.roles[0], "Siân Rees");
    expect(await readCostReport({ production, shoot })).toMatchObject([
      { "Pencilled (GBP)": "1320.00", "Backup (GBP)": "0.00" },
      { "Pencilled (GBP)": "0.00", "Backup (GBP)": "1320.00" },
    ]);
  });

  test("omits a refunded booking", async () => {
    const scenario = await createBookedShoot(server);
    await refundBooking(server, scenario.booking);
    expect(await readCostReport(scenario)).toEqual([]);
  });

  test("escapes text that a spreadsheet would evaluate", async () => {
    const scenario = await createBookedShoot(server, { name: "=1+1" });
    expect(await readCostReport(scenario)).toMatchObject([{ Shoot: "'=1+1" }]);
  });
});

test("the day-before reminder gives the call sheet's time instead of the job's", async () => {
  const { crew } = await createSentSheet();
  await server.setClock("2027-03-02T20:00:00Z");
  const [reminder] = await listNotifications(server, crew, "booking_reminder");
  expect(reminder.body).toContain("Call time 07:30");
});
