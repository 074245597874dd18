import { afterAll, beforeAll, expect, test } from "vitest";

import { isAppRedirectUri } from "../../src/guards/guards";
import { createPostgresRateLimiter } from "../../src/guards/rate-limiter";
import { RATE_LIMITS } from "../../src/guards/rate-limits";
import type { Fixture } from "../access/fixture";
import { getAllowedAccount, getRow, listProcedureRows, listSocketEventRows } from "../access/rows";
import { buildRefusal, createRowSender, listUploadRowNames } from "./helpers";

const ROW_NAMES_BY_LIMIT = {
  codesPerEmail: ["sessions.requestCode", "emailChanges.request"],
  codesPerNetwork: ["sessions.requestCode", "emailChanges.request"],
  attemptsPerNetwork: ["sessions.signInBrowser", "sessions.signInApp", "emailChanges.confirm"],
  emailChanges: ["emailChanges.request"],
  jobs: ["jobs.create", "shoots.addRole", "shoots.create (from a template)"],
  pencils: [
    "pencils.offer",
    "negotiations.reoffer",
    "negotiations.requestRenewal",
    "shoots.offerPencils",
  ],
  searches: ["crew.search", "crew.listSuggested", "shoots.previewMove"],
  invitations: ["colleagues.invite"],
  calendarReads: [
    "calendarSources.preview",
    "calendarSources.subscribe",
    "calendarSources.refresh",
  ],
  callSheets: ["callSheets.send"],
  reports: ["reports.create"],
  dataExports: ["dataExports.get", "dataExports.getArchive"],
  messages: ["message:send"],
  uploads: ["badges.upload", "cvs.savePhoto", "rateMinimums.preview"],
  cancellations: ["cancellations.request"],
  documentDownloads: ["invoices.getPdf", "invoices.exportCsv", "callSheets.getPdf"],
};
type LimitName = keyof typeof ROW_NAMES_BY_LIMIT;

/** Any other limit counts by user. */
const SUBJECTS: Partial<Record<LimitName, string>> = {
  codesPerEmail: "visitor@example.com",
  codesPerNetwork: "127.0.0.1",
  attemptsPerNetwork: "127.0.0.1",
};

export function defineRateLimitTests(fixture: Fixture): void {
  const { server, accounts, snapshot } = fixture;
  const rows = [...listProcedureRows(fixture), ...listSocketEventRows(fixture)];
  const createLimiter = () =>
    createPostgresRateLimiter(server.database.url, "key", server.context.logger);
  const rateLimiter = createLimiter();
  /** Shares only the database with `rateLimiter`, as another server's limiter does. */
  const otherServerLimiter = createLimiter();
  let sendRow: ReturnType<typeof createRowSender>;

  beforeAll(async () => {
    const guards = { rateLimiter, trustedProxyCount: 0, isRedirectAllowed: isAppRedirectUri };
    const limitedServer = await server.startSecondServer({ guards });
    sendRow = createRowSender(fixture, limitedServer.url);
  });
  afterAll(() => Promise.all([rateLimiter.close(), otherServerLimiter.close()]));

  function consumeAllButOneUse(limitName: LimitName, rowName: string): Promise<void> {
    const limit = RATE_LIMITS[limitName];
    const subject = SUBJECTS[limitName] ?? getAllowedAccount(fixture, getRow(rows, rowName)).userId;
    return otherServerLimiter.consume(limit, subject, limit.max - 1);
  }

  const cases = Object.entries(ROW_NAMES_BY_LIMIT).flatMap(([limitName, rowNames]) =>
    rowNames.map((rowName) => [rowName, limitName as LimitName] as const),
  );

  test("has a case for every limit", () => {
    expect(Object.keys(ROW_NAMES_BY_LIMIT).sort()).toEqual(Object.keys(RATE_LIMITS).sort());
  });

  test("has a case for every upload route", () => {
    expect(cases.map(([rowName]) => rowName)).toEqual(
      expect.arrayContaining(listUploadRowNames(fixture)),
    );
  });

  test.each(cases)("admits one more %s, then names the limit on %s", async (rowName, limitName) => {
    await consumeAllButOneUse(limitName, rowName);

    expect(await sendRow(rowName)).toMatchObject({ status: 200 });
    expect(await sendRow(rowName)).toMatchObject(buildRefusal(429, RATE_LIMITS[limitName].label));
  });

  test("does not apply to another user", async () => {
    const { jobs } = RATE_LIMITS;
    await otherServerLimiter.consume(jobs, accounts.otherProduction.userId, jobs.max);

    expect((await sendRow("jobs.create")).status).toBe(200);
  });

  test("counts each role of a new shoot, and stores none of them", async () => {
    await consumeAllButOneUse("jobs", "shoots.create");

    expect((await sendRow("shoots.create")).status).toBe(429);
    expect(await snapshot.listChangedTables()).toEqual(["public.rate_limits"]);
  });

  test("counts each pencil of a bulk offer, and stores none of them", async () => {
    const [offer] = getRow(rows, "shoots.offerPencils").input.offers as object[];
    await consumeAllButOneUse("pencils", "shoots.offerPencils");

    expect((await sendRow("shoots.offerPencils", { offers: [offer, offer] })).status).toBe(429);
    expect(await snapshot.listChangedTables()).toEqual(["public.rate_limits"]);
  });

  test("counts each pencil that a shoot's move offers again", async () => {
    await consumeAllButOneUse("pencils", "shoots.move");

    expect((await sendRow("shoots.move", { dates: ["2027-06-01"] })).status).toBe(200);
    expect((await sendRow("shoots.move")).status).toBe(429);
  });
}
