import { afterAll, beforeEach, describe, expect, onTestFinished, test } from "vitest";

import { formatLongDay } from "@dailies/rules/date-format";
import { addDays, listDates } from "@dailies/rules/dates";
import {
  COMPANY_INPUT,
  completeProviderPage,
  createCrew,
  createJob,
  createOpenCheckout,
  createPaidBooking,
  createProduction,
  createStaff,
  JOB_INPUT,
  PROFILE_INPUT,
  requireSuccess,
} from "@dailies/test/fixtures";
import { startTestServer, TEST_START_TIME, type TestUser } from "@dailies/test/server";

import { settleCheckout } from "../payments/helpers";
import { listInvoices, listOverlappingWords, readPdfText } from "./helpers";

const server = await startTestServer();
const staff = await createStaff(server);
afterAll(() => server.stop());
beforeEach(() => server.setClock(TEST_START_TIME, { runDueWork: false }));

function getSequence({ number }: { number: string }): number {
  return Number(number.split("-").at(-1));
}

async function exportCsvLines(user: TestUser, range = "from=2026-04-06&to=2027-04-05") {
  return (await requireSuccess<string>(user.get(`/invoices/export?${range}`)))
    .split("\r\n")
    .slice(1);
}

function refundBooking(booking: { id: string }) {
  return requireSuccess(
    staff.post(`/staff/bookings/${booking.id}/refund`, { reason: "Shoot cancelled" }),
  );
}

describe("issuing", () => {
  test("a paid booking has the crew member's invoice and the operator's", async () => {
    const { production, booking } = await createPaidBooking(server);

    expect(await listInvoices(production)).toMatchObject([
      { bookingId: booking.id, supplierName: "Tom Okafor", totalPence: 800_00 },
      { bookingId: booking.id, supplierName: "Dailies Ltd", totalPence: 80_00 },
    ]);
  });

  test("fifty bookings paid at once on two servers have no repeated or missing number", async () => {
    const production = await createProduction(server);
    const clients = [production, (await server.startSecondServer()).createClient(production)];
    const crewMembers = await Promise.all(Array.from({ length: 10 }, () => createCrew(server)));
    const scenarios = await Promise.all(
      crewMembers.flatMap((crew) =>
        listDates("2027-03-01", "2027-03-05").map((date) =>
          createOpenCheckout(server, { crew, production, jobInput: { dates: [date] } }),
        ),
      ),
    );
    await Promise.all(
      scenarios.map(({ checkout }) =>
        completeProviderPage(server, checkout.url, { callback: "never" }),
      ),
    );

    await Promise.all(
      scenarios.map(({ checkout }, index) =>
        clients[index % 2]!.post(`/checkouts/${checkout.id}/settle`),
      ),
    );

    const operatorInvoices = (await listInvoices(production)).filter(
      ({ issuer }) => issuer === "operator",
    );
    const sequences = operatorInvoices.map(getSequence).toSorted((a, b) => a - b);
    expect(sequences).toEqual(Array.from({ length: 50 }, (_, index) => sequences[0]! + index));
    for (const crew of crewMembers) {
      expect((await listInvoices(crew)).map(getSequence)).toEqual([1, 2, 3, 4, 5]);
    }
  }, 90_000);

  test("a captured payment keeps no names", async () => {
    const { booking } = await createPaidBooking(server);

    expect(
      await server.query("select parties from payments where booking_id = $1", [booking.id]),
    ).toEqual([{ parties: null }]);
  });

  test("a voided payment keeps no names", async () => {
    const scenario = await createOpenCheckout(server);

    await requireSuccess(scenario.production.post(`/pencils/${scenario.pencil.id}/release`));
    await settleCheckout(scenario);

    expect(
      await server.query("select status, parties from payments where booking_id = $1", [
        scenario.booking.id,
      ]),
    ).toEqual([{ status: "voided", parties: null }]);
  });
});

describe("access", () => {
  test("crew list only their own invoice", async () => {
    const { crew, booking } = await createPaidBooking(server);

    expect(await listInvoices(crew)).toMatchObject([{ issuer: "crew" }]);
    expect((await crew.get(`/bookings/${booking.id}`)).body.invoices).toMatchObject([
      { issuer: "crew" },
    ]);
  });

  test("a PDF is readable by its parties and staff alone", async () => {
    const { crew, production, booking } = await createPaidBooking(server);
    const getStatuses = (client: Pick<TestUser, "get">) =>
      Promise.all(
        booking.invoices.map(async ({ pdfUrl }: any) => (await client.get(pdfUrl)).status),
      );

    expect(await getStatuses(production)).toEqual([200, 200]);
    expect(await getStatuses(staff)).toEqual([200, 200]);
    expect(await getStatuses(crew)).toEqual([200, 404]);
    expect(await getStatuses(await createCrew(server))).toEqual([404, 404]);
    expect(await getStatuses(await createProduction(server))).toEqual([404, 404]);
    expect(await getStatuses(server.anonymous)).toEqual([401, 401]);
  });

  test("crew do not see a job's PO number before payment", async () => {
    const job = await createJob(await createProduction(server), { poNumber: "4500012345" });

    const crewJob = await requireSuccess((await createCrew(server)).get(`/jobs/${job.id}`));

    expect(job.poNumber).toBe("4500012345");
    expect(crewJob).not.toHaveProperty("poNumber");
  });
});

describe("a PDF", () => {
  test("of VAT-registered crew shows the parties, the PO number, each line and the VAT", async () => {
    const crew = await createCrew(server, {
      tradingName: "Okafor Focus Ltd",
      tradingAddress: "8 Mattock Lane\nLondon W5 5BG",
      vatNumber: "GB980780684",
      kit: [{ name: "Monitor", dailyHirePence: 50_00 }],
    });
    const { booking } = await createPaidBooking(server, {
      crew,
      jobInput: { poNumber: "PO-0207946" },
      pencilInput: { kit: [{ name: "Monitor" }] },
    });

    const text = await readPdfText(crew, booking.invoices[0]);

    for (const expected of [
      "VAT invoice",
      booking.invoices[0].number,
      "Okafor Focus Ltd",
      "8 Mattock Lane",
      "VAT number GB980780684",
      "1 Wardour Street",
      "PO-0207946",
      "1st AC, Wednesday 3 March 2027 1 £400.00 £400.00",
      "Kit hire: Monitor 2 £50.00 £100.00",
      "Subtotal £900.00",
      "VAT at 20% £180.00",
      "Total (GBP) £1,080.00",
      "Paid by card on 15 February 2027",
    ]) {
      expect(text).toContain(expected);
    }
  });

  test("of a VAT-registered operator shows the VAT within the commission", async () => {
    const { operator } = server.context.settings;
    operator.vatNumber = "GB980780684";
    onTestFinished(() => {
      operator.vatNumber = null;
    });
    const { production, booking } = await createPaidBooking(server);

    const text = await readPdfText(production, booking.invoices[1]);

    expect(text).toMatch(/Subtotal £66\.67\s+VAT at 20% £13\.33\s+Total \(GBP\) £80\.00/);
  });

  test("of a credit note names the invoice that it reverses", async () => {
    const { crew, booking } = await createPaidBooking(server);
    await refundBooking(booking);
    const [invoice, creditNote] = await listInvoices(crew);

    const text = await readPdfText(crew, creditNote);

    expect(text).toContain(`This credits invoice ${invoice.number}`);
    expect(text).toContain("Total (GBP) −£800.00");
  });

  test("has the same bytes after edits and a refund", async () => {
    const { crew, production, job, booking } = await createPaidBooking(server);
    const original = await requireSuccess<Buffer>(crew.get(booking.invoices[0].pdfUrl));

    await requireSuccess(crew.put("/profile", { ...PROFILE_INPUT, displayName: "Thomas O" }));
    await requireSuccess(production.put("/company", { ...COMPANY_INPUT, name: "Southlight" }));
    await requireSuccess(
      production.put(`/jobs/${job.id}`, { ...JOB_INPUT, title: "Renamed", poNumber: "2" }),
    );
    await refundBooking(booking);

    expect(original.equals(await requireSuccess(crew.get(booking.invoices[0].pdfUrl)))).toBe(true);
  });

  test("with 180 dates and 100 kit items loses and overlaps no line", async () => {
    const dates = listDates("2027-03-01", addDays("2027-03-01", 179));
    const kit = Array.from({ length: 100 }, (_, index) => ({
      name: `Item ${index}: ${"wireless follow focus ".repeat(index % 6)}`.trim(),
      dailyHirePence: 20_000_00,
    }));
    const crew = await createCrew(server, { kit });
    const { booking } = await createPaidBooking(server, {
      crew,
      jobInput: { dates },
      pencilInput: { kit },
    });
    const [invoice] = booking.invoices;

    const text = await readPdfText(crew, invoice);

    expect(
      dates.filter((date) => !text.includes(`${formatLongDay(date)} 2027 1 £400.00 £400.00`)),
    ).toEqual([]);
    expect(text.match(/Kit hire: Item \d+:.* 180 £20,000\.00 £3,600,000\.00/g)).toHaveLength(100);
    expect(text).toContain("Total (GBP) £360,072,000.00");
    expect(listOverlappingWords(await requireSuccess(crew.get(invoice.pdfUrl)))).toEqual([]);
  });
});

describe("text", () => {
  test.each(["Siân Glyndŵr", "Łukasz", "O'Neill", "<b>", "=1+1", "Nguyễn Thị", "Ольга Ζωή"])(
    "the name %s is shown as typed in the PDF and the CSV file",
    async (displayName) => {
      const { crew, booking } = await createPaidBooking(server, {
        crew: await createCrew(server, { displayName }),
      });

      expect(await readPdfText(crew, booking.invoices[0])).toContain(displayName);
      expect(await exportCsvLines(crew)).toEqual([expect.stringContaining(displayName)]);
    },
  );

  test.each(["PO\u00001", "PO\n1", "1".repeat(41)])(
    "the PO number %j is refused by name",
    async (poNumber) => {
      const production = await createProduction(server);

      expect(await production.post("/jobs", { ...JOB_INPUT, poNumber })).toMatchObject({
        status: 400,
        body: { fields: { poNumber: expect.stringContaining("PO number") } },
      });
    },
  );
});

describe("the CSV export", () => {
  test("escapes text that a spreadsheet would evaluate", async () => {
    const { crew } = await createPaidBooking(server, {
      jobInput: { title: "=1+1", poNumber: "-2+3" },
    });

    expect(await exportCsvLines(crew)).toEqual([
      expect.stringContaining(`"'=1+1",Tom Okafor,"'-2+3"`),
    ]);
  });

  test("gives a credit note's amounts as negative numbers", async () => {
    const { crew, booking } = await createPaidBooking(server);
    await refundBooking(booking);

    expect((await exportCsvLines(crew))[1]).toContain(
      `,-800.00,0.00,-800.00,${booking.invoices[0].number}`,
    );
  });

  test("refuses a range that ends before it starts", async () => {
    const production = await createProduction(server);

    expect((await production.get("/invoices/export?from=2027-02-02&to=2027-02-01")).status).toBe(
      400,
    );
  });
});

describe("tax years", () => {
  test("a new one starts at London midnight on 6 April", async () => {
    const crew = await createCrew(server);
    await server.setClock("2027-04-05T22:30:00Z", { runDueWork: false });
    await createPaidBooking(server, { crew, jobInput: { dates: ["2027-05-01"] } });
    await server.setClock("2027-04-05T23:30:00Z", { runDueWork: false });
    await createPaidBooking(server, { crew, jobInput: { dates: ["2027-05-02", "2027-05-03"] } });

    expect((await crew.get("/invoices/totals")).body.taxYears).toMatchObject([
      { startYear: 2027, totalPence: 800_00 },
      { startYear: 2026, totalPence: 400_00 },
    ]);
    expect(await exportCsvLines(crew)).toEqual([expect.stringMatching(/^2027-04-05,/)]);
  });

  test("a refund is taken off the total", async () => {
    const { crew, booking } = await createPaidBooking(server);
    await refundBooking(booking);

    expect((await crew.get("/invoices/totals")).body.taxYears).toMatchObject([{ totalPence: 0 }]);
  });
});
