import { and, eq, type SQL, sql } from "drizzle-orm";

import type { GradePenalty } from "@dailies/rules/crew-ranking";
import { toLondonDate } from "@dailies/rules/london-time";

import type { Database } from "../client";
import { crewProfiles } from "../schema/profiles";
import { crewCardColumns } from "./crew";
import { type CrewFilters, matchesCrewFilters } from "./crew-filters";
import { calculateProfileScore, selectAvailabilityPenalty } from "./crew-score";

// These affect speed only, never the result.
const SHORTLIST_SIZE_PER_ROW = 1.6;
const INDEX_ENTRIES_PER_SHORTLIST_ROW = 8;
const SHORTLIST_GROWTH_FACTOR = 3;

export interface CrewRanking {
  filters: CrewFilters;
  /** When set, only crew in these grades are ranked. Ordered by penalty, ascending. */
  gradePenalties?: GradePenalty[];
  dates: string[];
  rankedAt: Date;
  /** The last row of the previous page. */
  after?: { score: number; userId: string };
  limit: number;
}

/** Narrows the candidates. A candidate's `max_score` is its score if it is free on every date. */
interface CandidateBounds {
  minScore?: number;
  belowScore?: number;
  limit?: number;
}

/** A relation (user_id, max_score), read from an index grade by grade, in descending `quality` order. */
function selectCandidates(ranking: CrewRanking, bounds: CandidateBounds): SQL {
  const { filters, gradePenalties } = ranking;
  const { minScore, belowScore, limit = null } = bounds;
  const today = toLondonDate(ranking.rankedAt);
  const gradePenalty = gradePenalties ? sql`ranked_grade.penalty` : sql`0`;
  const maxScore = sql`${calculateProfileScore(filters.origin, today)} - ${gradePenalty}`;
  const candidates = sql`
    select ${crewProfiles.userId}, ${maxScore} as max_score from ${crewProfiles}
    where ${and(
      matchesCrewFilters(filters, today),
      gradePenalties && sql`${crewProfiles.grade} = ranked_grade.grade`,
      minScore === undefined
        ? undefined
        : sql`${crewProfiles.quality} >= ${minScore} + ${gradePenalty} and ${maxScore} >= ${minScore}`,
      belowScore === undefined ? undefined : sql`${maxScore} < ${belowScore}`,
    )}
    order by ${crewProfiles.quality} desc limit ${limit}`;
  if (!gradePenalties) return sql`(${candidates})`;

  const grades = sql.param(gradePenalties.map(({ grade }) => grade));
  const penalties = sql.param(gradePenalties.map(({ penalty }) => penalty));
  return sql`(
    select candidate.* from unnest(${grades}::text[], ${penalties}::integer[]) as ranked_grade (grade, penalty)
    cross join lateral (${candidates}) as candidate limit ${limit}
  )`;
}

/** Returns the lowest `max_score` on a shortlist, or undefined if too few crew match to fill one. */
async function estimateMinScore(db: Database, ranking: CrewRanking, shortlistSize: number) {
  const candidates = selectCandidates(ranking, {
    belowScore: ranking.after?.score,
    limit: shortlistSize * INDEX_ENTRIES_PER_SHORTLIST_ROW,
  });
  const { rows } = await db.execute<{ score: number }>(sql`
    select max_score as score from ${candidates} as candidate
    order by max_score desc offset ${shortlistSize - 1} limit 1`);
  return rows[0]?.score;
}

/** Counts the availability of everyone who could reach `minScore`, and returns the best page of them. */
function listTopProfiles(db: Database, ranking: CrewRanking, minScore: number | undefined) {
  const { dates, rankedAt, after, limit } = ranking;
  const score = sql`candidate.max_score - availability.penalty`;
  const page = sql`(
    select candidate.user_id, ${score} as score from ${selectCandidates(ranking, { minScore })} as candidate
    cross join lateral ${selectAvailabilityPenalty(sql`candidate.user_id`, dates, rankedAt)} as availability
    where ${after ? sql`(${score}, candidate.user_id) < (${after.score}, ${after.userId})` : sql`true`}
    order by score desc, candidate.user_id desc limit ${limit}
  ) as page`;
  return db
    .select({ profile: crewCardColumns, score: sql<number>`page.score` })
    .from(crewProfiles)
    .innerJoin(page, eq(crewProfiles.userId, sql`page.user_id`))
    .orderBy(sql`page.score desc, page.user_id desc`);
}

/**
 * Returns the same rows as scoring everyone. The first pass estimates the page's lowest score, and
 * the second scores only the crew who can reach it. If the page's last row reaches it too, nobody
 * left out belongs on the page. Otherwise too many were busy, and a longer shortlist is tried.
 */
export async function listRankedProfiles(db: Database, ranking: CrewRanking) {
  let shortlistSize = Math.ceil(ranking.limit * SHORTLIST_SIZE_PER_ROW);
  while (true) {
    const minScore = await estimateMinScore(db, ranking, shortlistSize);
    const rows = await listTopProfiles(db, ranking, minScore);
    const lastScore = rows[ranking.limit - 1]?.score ?? -Infinity;
    if (minScore === undefined || lastScore >= minScore) return rows;
    shortlistSize *= SHORTLIST_GROWTH_FACTOR;
  }
}
