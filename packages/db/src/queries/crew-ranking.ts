import { and, eq, type SQL, sql } from "drizzle-orm";

import type { GradePenalty } from "@dailies/rules/crew-ranking";
import { toLondonDate } from "@dailies/rules/london-time";

import type { Database } from "../client";
import { crewProfiles } from "../schema/profiles";
import { type CrewFilters, matchesCrewFilters } from "./crew-filters";
import { calculateProfileScore, selectAvailabilityPenalty } from "./crew-score";

/** Sample rows for each requested row. It affects speed only, never the result. */
const SAMPLE_FACTOR = 3;

export interface CrewRanking {
  filters: CrewFilters;
  /** When set, only crew in these grades are ranked. */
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
  limitPerGrade?: number;
}

/** A relation (user_id, max_score), read from an index in descending `quality` order. */
function selectCandidates(ranking: CrewRanking, bounds: CandidateBounds): SQL {
  const { filters, gradePenalties } = ranking;
  const { minScore, belowScore, limitPerGrade = null } = bounds;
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
    order by ${crewProfiles.quality} desc limit ${limitPerGrade}`;
  if (!gradePenalties) return sql`(${candidates})`;

  const grades = sql.param(gradePenalties.map(({ grade }) => grade));
  const penalties = sql.param(gradePenalties.map(({ penalty }) => penalty));
  return sql`(
    select candidate.* from unnest(${grades}::text[], ${penalties}::integer[]) as ranked_grade (grade, penalty)
    cross join lateral (${candidates}) as candidate
  )`;
}

/** A relation (user_id, score): the requested page of `candidates`, with availability counted. */
function selectPage({ dates, rankedAt, after, limit }: CrewRanking, candidates: SQL): SQL {
  const score = sql`candidate.max_score - availability.penalty`;
  return sql`
    select candidate.user_id, ${score} as score from ${candidates} as candidate
    cross join lateral ${selectAvailabilityPenalty(sql`candidate.user_id`, dates, rankedAt)} as availability
    where ${after ? sql`(${score}, candidate.user_id) < (${after.score}, ${after.userId})` : sql`true`}
    order by score desc, candidate.user_id desc limit ${limit}`;
}

/** Returns the lowest score on a full page of a sample, or undefined if the sample cannot fill one. */
async function findMinScore(db: Database, ranking: CrewRanking): Promise<number | undefined> {
  const sampleSize = ranking.limit * SAMPLE_FACTOR;
  const candidates = selectCandidates(ranking, {
    belowScore: ranking.after?.score,
    limitPerGrade: sampleSize,
  });
  const sample = sql`(select * from ${candidates} as candidate order by max_score desc limit ${sampleSize})`;
  const { rows } = await db.execute<{ score: number }>(selectPage(ranking, sample));
  return rows[ranking.limit - 1]?.score;
}

/**
 * Returns the same rows as scoring everyone, in two passes. The true page scores at least as well
 * as the page of any sample, so the second pass reads only the crew who can reach `minScore`.
 */
export async function listRankedProfiles(db: Database, ranking: CrewRanking) {
  const minScore = await findMinScore(db, ranking);
  const page = selectPage(ranking, selectCandidates(ranking, { minScore }));
  return db
    .select({ profile: crewProfiles, score: sql<number>`page.score` })
    .from(crewProfiles)
    .innerJoin(sql`(${page}) as page`, eq(crewProfiles.userId, sql`page.user_id`))
    .orderBy(sql`page.score desc, page.user_id desc`);
}
