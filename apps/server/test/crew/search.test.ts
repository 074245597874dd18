import { afterAll, beforeEach, describe, expect, onTestFinished, test } from "vitest";

import {
  createCrew,
  createJob,
  createOfferedPencil,
  createPaidBooking,
  createProduction,
  JOB_INPUT,
  requireSuccess,
} from "@dailies/test/fixtures";
import { listBlockedQueries } from "@dailies/test/locks";
import { startTestServer, TEST_START_TIME, type TestUser } from "@dailies/test/server";

const server = await startTestServer();
afterAll(() => server.stop());

const production = await createProduction(server);
const job = await createJob(production);
const suggestedPath = `/jobs/${job.id}/suggested-crew`;

beforeEach(async () => {
  await server.setClock(TEST_START_TIME, { runDueWork: false });
  await server.query("update crew_profiles set is_listed = false");
});

/** Equal scores list the newest account first, so each test creates the expected top result first. */
function addCrew(displayName: string, profile: Record<string, unknown> = {}) {
  return createCrew(server, { displayName, payoutsEnabled: false, ...profile });
}

async function updateProfile(crew: TestUser, assignments: string) {
  await server.query(`update crew_profiles set ${assignments} where user_id = $1`, [crew.userId]);
}

async function markUnavailable(crew: TestUser, dates: string[]) {
  await server.query(
    "insert into unavailable_days (crew_user_id, date) select $1, unnest($2::date[])",
    [crew.userId, dates],
  );
}

async function listNames(path: string): Promise<string[]> {
  const { items } = await requireSuccess(production.get(path));
  return items.map((card: { displayName: string }) => card.displayName);
}

describe("suggested crew", () => {
  test("lists only the department's crew whose own radius includes the job", async () => {
    await addCrew("Travels", { homePostcode: "BS1 4DJ", travelRadiusMiles: 120 });
    await addCrew("Stays Local", { homePostcode: "BS1 4DJ", travelRadiusMiles: 40 });
    await addCrew("Gaffer", { department: "lighting", grade: "gaffer" });
    expect(await listNames(suggestedPath)).toEqual(["Travels"]);
  });

  test("ranks free above pencilled above partly unavailable above booked", async () => {
    await addCrew("Free");
    await createOfferedPencil(server, { crew: await addCrew("Pencilled") });
    await markUnavailable(await addCrew("Partly"), JOB_INPUT.dates.slice(1));
    await createPaidBooking(server, { crew: await addCrew("Booked", { payoutsEnabled: true }) });
    expect(await listNames(suggestedPath)).toEqual(["Free", "Pencilled", "Partly", "Booked"]);
  });

  test("ranks the best crew with no workable date below the worst with one", async () => {
    const worst = await addCrew("Worst", {
      grade: "camera-trainee",
      homePostcode: "M1 1AE",
      travelRadiusMiles: 200,
    });
    await updateProfile(worst, "rating_avg = 1, rating_count = 50");
    await markUnavailable(worst, JOB_INPUT.dates.slice(1));
    const best = await addCrew("Best");
    await updateProfile(best, "rating_avg = 5, rating_count = 50");
    await markUnavailable(best, JOB_INPUT.dates);
    expect(await listNames(suggestedPath)).toEqual(["Worst", "Best"]);
  });

  test("ranks the job's grade first, then the closest grades", async () => {
    await addCrew("Exact");
    await addCrew("Adjacent", { grade: "2nd-ac" });
    await addCrew("Distant", { grade: "camera-trainee" });
    expect(await listNames(suggestedPath)).toEqual(["Exact", "Adjacent", "Distant"]);
  });

  test("ranks nearer crew first", async () => {
    await addCrew("Near", { homePostcode: "SL0 0NH" });
    await addCrew("Far");
    expect(await listNames(suggestedPath)).toEqual(["Near", "Far"]);
  });

  test("smooths ratings, so that a newcomer ranks between good and poor records", async () => {
    await updateProfile(await addCrew("Proven"), "rating_avg = 4.9, rating_count = 40");
    await updateProfile(await addCrew("One Review"), "rating_avg = 5, rating_count = 1");
    await addCrew("Newcomer");
    await updateProfile(await addCrew("Poor"), "rating_avg = 3.5, rating_count = 40");
    expect(await listNames(suggestedPath)).toEqual(["Proven", "One Review", "Newcomer", "Poor"]);
  });

  test("counts insurance through its last valid day only", async () => {
    await updateProfile(await addCrew("Insured"), "insurance_valid_through = '2027-02-15'");
    await updateProfile(await addCrew("Expired"), "insurance_valid_through = '2027-02-14'");
    await addCrew("Uninsured");
    expect(await listNames(suggestedPath)).toEqual(["Insured", "Uninsured", "Expired"]);
  });

  test("gives a union card no weight", async () => {
    await addCrew("Older");
    await updateProfile(await addCrew("Member"), "union_valid_through = '2028-01-01'");
    await addCrew("Newer");
    expect(await listNames(suggestedPath)).toEqual(["Newer", "Member", "Older"]);
  });

  test("ranks a stale diary lower", async () => {
    await addCrew("Fresh");
    await updateProfile(await addCrew("Stale"), "diary_confirmed_at = '2027-01-15T09:00Z'");
    expect(await listNames(suggestedPath)).toEqual(["Fresh", "Stale"]);
  });

  test.each([
    ["grade=dit", "grade = 'dit'"],
    ["maxRatePence=39999", "day_rate_pence = 39999"],
    ["badges[]=dbs", "dbs_valid_through = '2027-02-15'"],
  ])("filters by %s", async (filter, assignments) => {
    await updateProfile(await addCrew("Match"), assignments);
    await updateProfile(await addCrew("Other"), "dbs_valid_through = '2027-02-14'");
    expect(await listNames(`${suggestedPath}?${filter}`)).toEqual(["Match"]);
  });
});

describe("paging", () => {
  async function openSecondPagePath() {
    await addCrew("Second");
    const first = await addCrew("First");
    const { nextCursor } = await requireSuccess(production.get(`${suggestedPath}?limit=1`));
    return { first, path: `${suggestedPath}?cursor=${nextCursor}` };
  }

  test("does not repeat someone who was pencilled from the previous page", async () => {
    const { first, path } = await openSecondPagePath();
    await createOfferedPencil(server, { crew: first, production, job });
    expect(await listNames(path)).toEqual(["Second"]);
  });

  test("does not repeat anyone after midnight ages every diary", async () => {
    const { path } = await openSecondPagePath();
    await server.setClock("2027-02-16T00:01:00Z", { runDueWork: false });
    expect(await listNames(path)).toEqual(["Second"]);
  });

  test.each([
    { fault: "no structure", cursor: "malformed" },
    { fault: "only an id", cursor: job.id },
    { fault: "an oversized score", cursor: `99999999999_${job.id}_0` },
    { fault: "a non-numeric time", cursor: `1_${job.id}_tomorrow` },
  ])("refuses a cursor with $fault", async ({ cursor }) => {
    const response = await production.get(`${suggestedPath}?cursor=${cursor}`);
    expect(response).toMatchObject({ status: 400, body: { code: "invalid_input" } });
  });
});

describe("search", () => {
  test.each(["sian", "SIÂN O’N", "oneill", "jones si", "focus puller", "sian & !:*("])(
    "finds a name or role from %j",
    async (text) => {
      await addCrew("Siân O'Neill-Jones");
      await addCrew("Priya Shah", { grade: "dit" });
      const names = await listNames(`/crew?query=${encodeURIComponent(text)}`);
      expect(names).toEqual(["Siân O'Neill-Jones"]);
    },
  );

  test("does not match a name against the middle of a role", async () => {
    await addCrew("Ian Reid");
    await addCrew("Priya Shah", { department: "lighting", grade: "lighting-technician" });
    expect(await listNames("/crew?query=ian")).toEqual(["Ian Reid"]);
  });

  test("finds nobody from punctuation alone", async () => {
    await addCrew("Priya Shah");
    expect(await listNames("/crew?query=%25")).toEqual([]);
  });

  test("filters by department", async () => {
    await addCrew("Camera");
    await addCrew("Lighting", { department: "lighting", grade: "gaffer" });
    expect(await listNames("/crew?department=lighting")).toEqual(["Lighting"]);
  });

  test("lists crew who travel to the postcode, with their distance", async () => {
    await addCrew("London");
    await addCrew("Bristol", { homePostcode: "BS1 4DJ" });
    const { items } = await requireSuccess(production.get("/crew?postcode=bs14dj"));
    expect(items).toMatchObject([{ displayName: "Bristol", distanceMiles: 0 }]);
  });

  test("refuses an unknown postcode", async () => {
    const { status, body } = await production.get("/crew?postcode=ZZ99");
    expect([status, Object.keys(body.fields)]).toEqual([400, ["postcode"]]);
  });

  test("ranks by availability on the requested dates", async () => {
    await addCrew("Free");
    await markUnavailable(await addCrew("Away"), ["2027-06-01"]);
    expect(await listNames("/crew?dates[]=2027-06-01")).toEqual(["Free", "Away"]);
  });

  test("lists the remaining crew when the best are unlisted during the search", async () => {
    await addCrew("Newcomer");
    for (const name of ["First", "Second", "Third", "Fourth"]) {
      await updateProfile(await addCrew(name), "rating_avg = 5, rating_count = 50");
    }
    const writer = await server.pool.connect();
    onTestFinished(() => writer.release(true));
    // The search has estimated the shortlist's lowest score when it first reads a diary.
    await writer.query("begin; lock table unavailable_days");
    const names = listNames("/crew?limit=1");
    await expect.poll(() => listBlockedQueries(server)).toHaveLength(1);

    await writer.query("update crew_profiles set is_listed = false where rating_count > 0; commit");

    expect(await names).toEqual(["Newcomer"]);
  });
});
