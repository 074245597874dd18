import { and, eq, type SQL, sql } from "drizzle-orm";

import type { GradePenalty } from "@dailies/rules/crew-ranking";
import { toLondonDate } from "@dailies/rules/london-time";

import type { Database } from "../client";
import { bindArray, type Bindings, definePreparedQuery } from "../prepared";
import { crewProfiles } from "../schema/profiles";
import { crewCardColumns } from "./crew";
import { type CrewFilters, matchesCrewFilters } from "./crew-filters";
import { calculateProfileScore, selectAvailabilityPenalty } from "./crew-score";

// These affect speed only, never the result.
const SHORTLIST_SIZE_PER_ROW = 1.5;
const SHORTLIST_SIZE_PER_ROW_AND_DATE = 0.07;
const INDEX_ENTRIES_PER_SHORTLIST_ROW = { byGrade: 8, wholeMarket: 24 };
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

/** Who is ranked. A candidate's `max_score` is its score if it is free on every date. */
interface Candidates {
  filters: CrewFilters;
  rankedGrades: { grades: string[]; penalties: number[] } | undefined;
  today: string;
}

interface CandidateBounds {
  minScore?: number;
  belowScore?: number;
  scanLimit?: number;
}

/** A relation (user_id, max_score), read from an index grade by grade, in descending `quality` order. */
function selectCandidates(query: Bindings<Candidates & CandidateBounds>): SQL {
  const { filters, rankedGrades, today, minScore, belowScore } = query;
  const scanLimit = query.scanLimit ?? sql`all`;
  const gradePenalty = rankedGrades ? sql`ranked_grade.penalty` : sql`0`;
  const maxScore = sql`${calculateProfileScore(filters.origin, today)} - ${gradePenalty}`;
  const candidates = sql`
    select ${crewProfiles.userId}, ${maxScore} as max_score from ${crewProfiles}
    where ${and(
      matchesCrewFilters(filters, today),
      rankedGrades && sql`${crewProfiles.grade} = ranked_grade.grade`,
      minScore === undefined
        ? undefined
        : sql`${crewProfiles.quality} >= ${minScore} + ${gradePenalty} and ${maxScore} >= ${minScore}`,
      belowScore === undefined ? undefined : sql`${maxScore} < ${belowScore}`,
    )}
    order by ${crewProfiles.quality} desc limit ${scanLimit}`;
  if (!rankedGrades) return sql`(${candidates})`;

  const { grades, penalties } = rankedGrades;
  return sql`(
    select candidate.*
    from unnest(${bindArray(grades, "text")}, ${bindArray(penalties, "integer")}) as ranked_grade (grade, penalty)
    cross join lateral (${candidates}) as candidate limit ${scanLimit}
  )`;
}

type ShortlistQuery = Candidates & CandidateBounds & { lastIndex: number };

/** Selects the lowest `max_score` on a shortlist, or no row if too few crew match to fill one. */
function selectMinScore(db: Database, query: Bindings<ShortlistQuery>) {
  return db
    .select({ score: sql<number>`max_score` })
    .from(sql`${selectCandidates(query)} as candidate`)
    .orderBy(sql`max_score desc`)
    .offset(query.lastIndex)
    .limit(1);
}

type TopProfilesQuery = Candidates &
  CandidateBounds &
  Pick<CrewRanking, "dates" | "rankedAt" | "after" | "limit">;

/** Counts the availability of everyone who could reach `minScore`, and selects the best page of them. */
function selectTopProfiles(db: Database, query: Bindings<TopProfilesQuery>) {
  const { dates, rankedAt, after, limit } = query;
  const score = sql`candidate.max_score - availability.penalty`;
  const page = sql`(
    select candidate.user_id, ${score} as score from ${selectCandidates(query)} as candidate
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

/** One plan suits every job's suggestions. */
const PREPARED_PASSES = {
  queryMinScore: definePreparedQuery(selectMinScore),
  queryTopProfiles: definePreparedQuery(selectTopProfiles),
};

/** The best plan for a search or a crew list depends on how many crew match it. */
const REPLANNED_PASSES = { queryMinScore: selectMinScore, queryTopProfiles: selectTopProfiles };

/**
 * Returns the same rows as scoring everyone. The first pass estimates the page's lowest score, and
 * the second scores only the crew who can reach it. If the page's last row reaches it too, nobody
 * left out belongs on the page. Otherwise too many were busy, and a longer shortlist is tried.
 */
export async function listRankedProfiles(db: Database, ranking: CrewRanking) {
  const { filters, gradePenalties, ...page } = ranking;
  const { queryMinScore, queryTopProfiles } =
    gradePenalties && !filters.crewListCompanyId ? PREPARED_PASSES : REPLANNED_PASSES;
  const candidates: Candidates = {
    filters,
    rankedGrades: gradePenalties && {
      grades: gradePenalties.map(({ grade }) => grade),
      penalties: gradePenalties.map(({ penalty }) => penalty),
    },
    today: toLondonDate(page.rankedAt),
  };

  let shortlistSize = Math.ceil(
    page.limit * (SHORTLIST_SIZE_PER_ROW + page.dates.length * SHORTLIST_SIZE_PER_ROW_AND_DATE),
  );
  while (true) {
    const [lowest] = await queryMinScore(db, {
      ...candidates,
      belowScore: page.after?.score,
      scanLimit:
        shortlistSize * INDEX_ENTRIES_PER_SHORTLIST_ROW[gradePenalties ? "byGrade" : "wholeMarket"],
      lastIndex: shortlistSize - 1,
    });
    const rows = await queryTopProfiles(db, { ...candidates, ...page, minScore: lowest?.score });
    const lastScore = rows[page.limit - 1]?.score ?? -Infinity;
    if (!lowest || lastScore >= lowest.score) return rows;
    shortlistSize *= SHORTLIST_GROWTH_FACTOR;
  }
}
