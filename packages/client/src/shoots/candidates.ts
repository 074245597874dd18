import type { CrewCard, ShootRole } from "@dailies/api/types.gen";
import type { IsoDate } from "@dailies/rules/dates";
import { getGradeName } from "@dailies/rules/roles";
import { isOnSupersededDates, listCurrentDates } from "@dailies/rules/shoots";

import { toOfferDay } from "../pencils/offer-terms";
import { buildGridRow, type DraftOffer, type GridRow } from "./grid";

/** Someone who could be pencilled for a role. */
export interface Candidate {
  /** Its availability covers the role's current dates only. */
  crew: CrewCard;
  offerDates: IsoDate[];
}

/** Lists the crew of the role's earlier shoot, then the rest of `suggestedCrew`. */
export function listCandidates(
  role: ShootRole,
  suggestedCrew: readonly CrewCard[],
  now: Date,
): Candidate[] {
  const previousIds = new Set(role.previousCrew.map((crew) => crew.userId));
  const dates = new Set(listCurrentDates(role));

  function toCandidate(crew: CrewCard): Candidate {
    const availability = crew.availability.filter((day) => dates.has(day.date));
    const ownPencilDates = role.pencils
      .filter((pencil) => pencil.crewUserId === crew.userId)
      .flatMap((pencil) => pencil.dates);
    const offerDates = availability
      .filter((day) => !toOfferDay(day, { callTime: role.callTime, ownPencilDates, now }).isBlocked)
      .map((day) => day.date);
    return { crew: { ...crew, availability }, offerDates };
  }
  const otherCrew = suggestedCrew.filter((crew) => !previousIds.has(crew.userId));
  return [...role.previousCrew, ...otherCrew].map(toCandidate);
}

function listCurrentCrewIds(role: ShootRole): string[] {
  return role.pencils
    .filter((pencil) => !isOnSupersededDates(pencil, role))
    .map((pencil) => pencil.crewUserId);
}

/** Returns what the production already knows about `userId` as a candidate for `role`. */
export function getCandidateTag(userId: string, role: ShootRole, rows: readonly GridRow[]) {
  if (listCurrentCrewIds(role).includes(userId)) {
    return { label: "In this role", tone: "primary" } as const;
  }
  if (role.pencils.some((pencil) => pencil.crewUserId === userId)) {
    return { label: "On the old dates", tone: "booked" } as const;
  }
  const otherRow = rows.find(
    (row) => row.role.id !== role.id && row.lines.some((line) => line.crew.userId === userId),
  );
  if (otherRow) {
    return { label: `Your ${getGradeName(otherRow.role.grade)}`, tone: "neutral" } as const;
  }
  if (role.declinedCrewUserIds.includes(userId)) {
    return { label: "Declined", tone: "danger" } as const;
  }
  if (role.applicantUserIds.includes(userId)) return { label: "Applied", tone: "free" } as const;
  if (role.previousCrew.some((crew) => crew.userId === userId)) {
    return { label: "Last time", tone: "free" } as const;
  }
  return null;
}

interface RoleCandidates {
  role: ShootRole;
  candidates: Candidate[];
}

/**
 * Extends `drafts` to fill open places. Previous crew are placed in every role before anyone else,
 * who must have the role's grade. Each must be free on all open dates, and takes only one role.
 */
export function chooseBestMatches(
  roles: readonly RoleCandidates[],
  drafts: readonly DraftOffer[],
): DraftOffer[] {
  const nextDrafts = [...drafts];
  const takenIds = new Set([
    ...drafts.map((draft) => draft.crew.userId),
    ...roles.flatMap(({ role }) => listCurrentCrewIds(role)),
  ]);
  const options = roles.flatMap(({ role, candidates }) =>
    candidates.map(({ crew, offerDates }) => ({ role, crew, offerDates })),
  );
  const rankedOptions = [
    ...options.filter(({ role, crew }) =>
      role.previousCrew.some(({ userId }) => userId === crew.userId),
    ),
    ...options.filter(({ role, crew }) => crew.grade === role.grade),
  ];

  for (const { role, crew, offerDates } of rankedOptions) {
    if (takenIds.has(crew.userId) || role.declinedCrewUserIds.includes(crew.userId)) continue;
    const openDates = [...buildGridRow(role, nextDrafts).openCounts.keys()];
    if (openDates.length > 0 && openDates.every((date) => offerDates.includes(date))) {
      nextDrafts.push({ jobId: role.id, crew, dates: openDates, kitIndexes: [] });
      takenIds.add(crew.userId);
    }
  }
  return nextDrafts;
}
