import { afterAll, beforeEach, describe, expect, onTestFinished, test } from "vitest";

import { listDates } from "@dailies/rules/dates";
import {
  completeProviderPage,
  createCrew,
  createJob,
  createOpenCheckout,
  createPaidBooking,
  createProduction,
  createStaff,
  JOB_INPUT,
  requireSuccess,
} from "@dailies/test/fixtures";
import { refundBooking } from "@dailies/test/refunds";
import { startTestServer, TEST_START_TIME, type TestUser } from "@dailies/test/server";

import { settleCheckout } from "../payments/helpers";
import { listInvoices, readPdfText } from "./helpers";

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
    const secondServer = await server.startSecondServer();
    onTestFinished(secondServer.stop);
    const clients = [production, secondServer.createClient(production)];
    const crewMembers = await Promise.all(Array.from({ length: 10 }, () => createCrew(server)));
    const scenarios = [];
    for (const crew of crewMembers) {
      for (const date of listDates("2027-03-01", "2027-03-05")) {
        const jobInput = { dates: [date] };
        scenarios.push(await createOpenCheckout(server, { crew, production, jobInput }));
      }
    }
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
    await refundBooking(server, booking);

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
    await refundBooking(server, booking);

    expect((await crew.get("/invoices/totals")).body.taxYears).toMatchObject([{ totalPence: 0 }]);
  });
});
