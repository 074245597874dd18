import { afterAll, beforeEach, describe, expect, onTestFinished, test } from "vitest";

import { formatLongDay } from "@dailies/rules/date-format";
import { addDays, listDates } from "@dailies/rules/dates";
import {
  COMPANY_INPUT,
  createCrew,
  createPaidBooking,
  JOB_INPUT,
  PROFILE_INPUT,
  requireSuccess,
} from "@dailies/test/fixtures";
import { refundBooking } from "@dailies/test/refunds";
import { startTestServer, TEST_START_TIME } from "@dailies/test/server";

import { listInvoices, listOverlappingWords, readPdfText } from "./helpers";

const server = await startTestServer();
afterAll(() => server.stop());
beforeEach(() => server.setClock(TEST_START_TIME, { runDueWork: false }));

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
    await refundBooking(server, booking);
    const [invoice, creditNote] = await listInvoices(crew);

    const text = await readPdfText(crew, creditNote);

    expect(text).toContain(`This credits invoice ${invoice.number}`);
    expect(text).toContain("Total (GBP) −£800.00");
  });

  test.each([
    ["Vietnamese, Greek and Cyrillic", "Nguyễn Ελένη Иван"],
    ["Chinese and Japanese", "王小明 張偉 髙橋さくら"],
    ["Korean", "김민준"],
    ["Arabic", "سعاد خالد"],
    ["Hebrew", "דוד כהן"],
    ["Armenian", "Արամ"],
    ["emoji", "Take 🎬 Two"],
  ])("draws a name in %s", async (_script, tradingName) => {
    const crew = await createCrew(server, { tradingName });
    const { booking } = await createPaidBooking(server, { crew });

    // pdftotext omits missing glyphs, and derives the reading order from glyph positions.
    expect(await readPdfText(crew, booking.invoices[0])).toContain(tradingName);
  });

  test("has the same bytes after edits and a refund", async () => {
    const { crew, production, job, booking } = await createPaidBooking(server);
    const original = await requireSuccess<Buffer>(crew.get(booking.invoices[0].pdfUrl));

    await requireSuccess(crew.put("/profile", { ...PROFILE_INPUT, displayName: "Thomas O" }));
    await requireSuccess(production.put("/company", { ...COMPANY_INPUT, name: "Southlight" }));
    await requireSuccess(
      production.put(`/jobs/${job.id}`, { ...JOB_INPUT, title: "Renamed", poNumber: "2" }),
    );
    await refundBooking(server, booking);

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
