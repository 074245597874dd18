import { describe, expect, test } from "vitest";

import type { CrewCard, Pencil, ShootRole } from "@dailies/api/types.gen";

import { loadRoleCandidates } from "../src/shoots/best-matches";
import { chooseBestMatches, getCandidateTag, listCandidates } from "../src/shoots/candidates";
import { buildGrid, buildGridRow } from "../src/shoots/grid";
import { findPencilAlert } from "../src/shoots/grid-labels";
import { dropConflicts, selectFirstChoices } from "../src/shoots/payment-selection";
import { createPagedClient } from "./support/paged-client";
import { buildPencil, NOW } from "./support/records";

const { job: JOB } = buildPencil();

function buildRole(overrides: Partial<ShootRole> = {}): ShootRole {
  return {
    ...JOB,
    places: 1,
    isUnlisted: false,
    dayRatePence: 400_00,
    supersededDates: [],
    pencils: [],
    declinedCrewUserIds: [],
    applicantUserIds: [],
    previousCrew: [],
    ...overrides,
  };
}

function buildCard(userId: string, bookedDate?: string): CrewCard {
  const availability = JOB.dates.map((date) => ({
    date,
    state: date === bookedDate ? "booked" : "free",
    pencilCount: 0,
  }));
  const kit: CrewCard["kit"] = [];
  // Choosing reads only these properties.
  return { userId, grade: JOB.grade, availability, kit } as CrewCard;
}

function buildHold(id: string, overrides: Partial<Pencil> = {}) {
  return { id, paymentProblem: null, pencil: buildPencil({ id, crewUserId: id, ...overrides }) };
}

/** Returns the best matches from `suggestedCrew`, each as "jobId:userId". */
function listBestMatches(roles: ShootRole[], suggestedCrew: CrewCard[]): string[] {
  const roleCandidates = roles.map((role) => ({
    role,
    candidates: listCandidates(role, suggestedCrew, NOW),
  }));
  return chooseBestMatches(roleCandidates, []).map(({ jobId, crew }) => `${jobId}:${crew.userId}`);
}

describe("the grid", () => {
  test("a draft's cost includes its chosen kit", () => {
    const kit = [
      { name: "Monitor", dailyHirePence: 20_00 },
      { name: "Focus kit", dailyHirePence: 100_00 },
    ];
    const draft = {
      jobId: JOB.id,
      crew: { ...buildCard("a"), kit },
      dates: JOB.dates,
      kitIndexes: [1],
    };
    expect(buildGrid({ dates: JOB.dates, roles: [buildRole()] }, [draft]).totalPence).toBe(1100_00);
  });

  test("the pencilled cost excludes backups", () => {
    const role = buildRole({ pencils: [buildPencil(), buildPencil({ dayRatePence: 900_00 })] });
    expect(buildGrid({ dates: JOB.dates, roles: [role] }).pencilledPence).toBe(880_00);
  });

  test("the next pencil to expire is never a booked one", () => {
    const pencils = [
      buildPencil({ id: "booked", status: "booked", expiresAt: "2027-03-01T10:00:00.000Z" }),
      buildPencil({ id: "later" }),
      buildPencil({ id: "sooner", expiresAt: "2027-03-01T12:00:00.000Z" }),
    ];
    const grid = buildGrid({ dates: JOB.dates, roles: [buildRole({ places: 3, pencils })] });
    expect(grid.nextToExpire?.id).toBe("sooner");
  });

  test("a place that is booked for only one of its days counts as open", () => {
    const role = buildRole({ pencils: [buildPencil({ status: "booked", dates: ["2027-03-03"] })] });
    expect(buildGrid({ dates: JOB.dates, roles: [role] }).placeStates).toEqual(["open"]);
  });

  test("a pencil for one day leaves the other open", () => {
    const row = buildGridRow(buildRole({ pencils: [buildPencil({ dates: ["2027-03-03"] })] }));
    expect([...row.openCounts]).toEqual([["2027-03-04", 1]]);
  });
});

describe("a grid line's alert", () => {
  const counterOffer = { dates: JOB.dates, dayRatePence: 450_00 };

  test("flags an unanswered counter-offer", () => {
    expect(findPencilAlert(buildPencil({ status: "offered", counterOffer }))).toBe(
      "Changes suggested",
    );
  });

  test("ignores a counter-offer once the pencil is held", () => {
    expect(findPencilAlert(buildPencil({ status: "held", counterOffer }))).toBeNull();
  });

  test("flags a challenged pencil", () => {
    expect(findPencilAlert(buildPencil({ isChallenged: true }))).toBe("Challenged");
  });
});

describe("best matches", () => {
  test("fill each place, and give nobody two roles", () => {
    const roles = [buildRole({ id: "a", places: 2 }), buildRole({ id: "b" })];
    const crew = ["tom", "dana", "priya", "marek"].map((userId) => buildCard(userId));
    expect(listBestMatches(roles, crew)).toEqual(["a:tom", "a:dana", "b:priya"]);
  });

  test("keep previous crew for their own role", () => {
    const [tom, dana] = [buildCard("tom"), buildCard("dana")];
    const roles = [buildRole({ id: "a" }), buildRole({ id: "b", previousCrew: [tom] })];
    expect(listBestMatches(roles, [tom, dana])).toEqual(["b:tom", "a:dana"]);
  });

  test("skip someone who is booked on one date", () => {
    const crew = [buildCard("tom", "2027-03-04"), buildCard("dana")];
    expect(listBestMatches([buildRole({ id: "a" })], crew)).toEqual(["a:dana"]);
  });

  test("skip someone who declined the role", () => {
    const role = buildRole({ id: "a", declinedCrewUserIds: ["tom"] });
    expect(listBestMatches([role], [buildCard("tom"), buildCard("dana")])).toEqual(["a:dana"]);
  });
});

describe("the holds to pay for", () => {
  test("a backup is not selected while the first choice has not answered", () => {
    const backup = buildHold("backup");
    const role = buildRole({ pencils: [buildPencil({ status: "offered" }), backup.pencil] });
    expect(selectFirstChoices([backup], [role])).toEqual([]);
  });

  test("a backup displaces only as many holds as it must", () => {
    const holds = [buildHold("backup"), buildHold("first"), buildHold("second")];
    expect(dropConflicts(holds, [buildRole({ places: 2 })])).toEqual(holds.slice(0, 2));
  });

  test("one person is not selected for two roles on one day", () => {
    const holds = ["a", "b"].map((jobId) => buildHold(jobId, { jobId, crewUserId: "tom" }));
    const roles = [buildRole({ id: "a" }), buildRole({ id: "b" })];
    expect(dropConflicts(holds, roles)).toEqual(holds.slice(0, 1));
  });
});

test("best matches fill roles that together need more than one page of suggestions", async () => {
  const client = createPagedClient(Array.from({ length: 60 }, (_, index) => buildCard(`${index}`)));
  const roles = [buildRole({ id: "day", places: 25 }), buildRole({ id: "night", places: 25 })];
  const candidates = await loadRoleCandidates(client, buildGrid({ dates: JOB.dates, roles }).rows);
  expect(chooseBestMatches(candidates, [])).toHaveLength(50);
});

test("a candidate who applied for the role is tagged", () => {
  const role = buildRole({ applicantUserIds: ["tom"] });
  expect(getCandidateTag("tom", role, [])?.label).toBe("Applied");
  expect(getCandidateTag("priya", role, [])).toBeNull();
});
