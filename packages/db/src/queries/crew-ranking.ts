import { and, eq, type SQL, sql } from "drizzle-orm";

import type { DayFacts } from "@dailies/rules/availability";
import type { GradePenalty } from "@dailies/rules/crew-ranking";
import { toLondonDate } from "@dailies/rules/london-time";

import type { Database } from "../client";
import { selectJson } from "../json";
import { type Bindable, bindArray, type Bindings, definePreparedQuery } from "../prepared";
import { requireRow } from "../rows";
import { crewProfiles } from "../schema/profiles";
import { crewCardColumns } from "./crew";
import { type CrewFilters, isFullNameSearch, matchesCrewFilters } from "./crew-filters";
import { calculateProfileScore, selectAvailabilityPenalty } from "./crew-score";
import { selectBusyDays } from "./day-facts";

// These affect speed only, never the result.
const SHORTLIST_SIZE_PER_ROW = 1.3;
const SHORTLIST_SIZE_PER_ROW_AND_DATE = 0.065;
const SHORTLIST_GROWTH_FACTOR = 3;
const SAMPLE_SIZE_PER_SHORTLIST_ROW = { byGrade: 2, wholeMarket: 4 };

/** Lower than any `max_score`. */
const NO_MIN_SCORE = -1_000_000;

export interface CrewRanking {
  filters: CrewFilters;
  /** When set, only crew in these grades are ranked. Ordered by penalty, ascending. */
  gradePenalties?: GradePenalty[];
  dates: string[];
  /** The time of the first page, by which every page is ordered. */
  rankedAt: Date;
  now: Date;
  /** The last row of the previous page. */
  after?: { score: number; userId: string };
  limit: number;
}

interface PageQuery extends Omit<CrewRanking, "gradePenalties"> {
  rankedGrades: { grades: string[]; penalties: number[] } | undefined;
  today: string;
  /** How many candidates below `after` have their diaries read. */
  shortlistSize: number;
}

interface CandidateBounds {
  minScore?: SQL | number;
  belowScore?: Bindable<number>;
  rowLimit?: SQL;
}

/**
 * A relation (user_id, max_score), read from an index grade by grade, in descending `quality`
 * order. `max_score` is the candidate's score if it is free on every date.
 */
function selectCandidates(
  { filters, rankedGrades, today }: Bindings<PageQuery>,
  { minScore, belowScore, rowLimit = sql`all` }: CandidateBounds,
): SQL {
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
    order by ${crewProfiles.quality} desc limit ${rowLimit}`;
  if (!rankedGrades) return sql`(${candidates})`;

  const { grades, penalties } = rankedGrades;
  return sql`(
    select candidate.*
    from unnest(${bindArray(grades, "text")}, ${bindArray(penalties, "integer")}) as ranked_grade (grade, penalty)
    cross join lateral (${candidates}) as candidate limit ${rowLimit}
  )`;
}

/** The lowest `max_score` on a shortlist drawn from `candidates`, or `NO_MIN_SCORE` if they are too few. */
function selectShortlistScore({ after, shortlistSize }: Bindings<PageQuery>, candidates: SQL) {
  return sql<number>`(select coalesce((
    select max_score from ${candidates} as shortlist ${after && sql`where max_score < ${after.score}`}
    order by max_score desc offset ${shortlistSize}::integer - 1 limit 1
  ), ${NO_MIN_SCORE}))`;
}

/** A lower bound of the shortlist's lowest `max_score`, from the first few index entries. */
function selectEstimate(query: Bindings<PageQuery>): SQL {
  const factor = SAMPLE_SIZE_PER_SHORTLIST_ROW[query.rankedGrades ? "byGrade" : "wholeMarket"];
  const rowLimit = sql`${query.shortlistSize}::integer * ${factor}`;
  const sample = selectCandidates(query, { belowScore: query.after?.score, rowLimit });
  return sql`select ${selectShortlistScore(query, sample)} as score`;
}

/** Draws the shortlist from the crew who reach `estimatedScore`, and selects the best page of it. */
function selectPage(
  db: Pick<Database, "select">,
  query: Bindings<PageQuery>,
  estimatedScore: SQL | number,
) {
  const { dates, rankedAt, now, after, limit } = query;
  const score = sql`candidate.max_score - availability.penalty`;
  const page = sql`(
    with candidate as ${selectCandidates(query, { minScore: estimatedScore })},
      shortlist as materialized (select ${selectShortlistScore(query, sql`candidate`)} as min_score)
    select candidate.user_id, ${score} as score, availability.is_free, (select min_score from shortlist)
    from candidate
    cross join lateral ${selectAvailabilityPenalty(sql`candidate.user_id`, dates, rankedAt)} as availability
    where ${and(
      sql`candidate.max_score >= (select min_score from shortlist)`,
      after && sql`(${score}, candidate.user_id) < (${after.score}, ${after.userId})`,
    )}
    order by score desc, candidate.user_id desc limit ${limit}
  ) as page`;
  const busyDays = selectBusyDays(sql`page.user_id`, dates, now);
  return db
    .select({
      profile: selectJson(crewCardColumns),
      // `is_free` holds at `rankedAt`, which equals `now` only on the first page.
      busyDays: after
        ? busyDays
        : sql<DayFacts[]>`case when page.is_free then '[]' else ${busyDays} end`,
      score: sql<number>`page.score`,
      shortlistScore: sql<number>`page.min_score`,
    })
    .from(crewProfiles)
    .innerJoin(page, eq(crewProfiles.userId, sql`page.user_id`))
    .orderBy(sql`page.score desc, page.user_id desc`);
}

/** One plan suits every job's suggestions. */
const queryPreparedPage = definePreparedQuery((db, query: Bindings<PageQuery>) => {
  const estimate = db.$with("estimate", {}).as(selectEstimate(query));
  return selectPage(db.with(estimate), query, sql`(select score from estimate)`);
});

/** The best plan for a search or a crew list depends on how many crew match it and reach the estimate. */
async function queryReplannedPage(db: Database, query: PageQuery) {
  // So few crew match that an estimate would only repeat the search for them.
  if (isFullNameSearch(query.filters)) return selectPage(db, query, NO_MIN_SCORE);
  while (true) {
    const estimate = await db.execute<{ score: number }>(selectEstimate(query));
    const { score } = requireRow(estimate.rows);
    const rows = await selectPage(db, query, score);
    // A write between the two statements can leave too few crew at `score` to fill the shortlist.
    if ((rows[0]?.shortlistScore ?? NO_MIN_SCORE) >= score) return rows;
  }
}

/**
 * Returns the same rows as scoring everyone, but reads the diaries of only a shortlist: the crew
 * with the highest `max_score`. If the page's last row scores at least the shortlist's lowest
 * `max_score`, nobody left out belongs on the page. Otherwise a longer shortlist is tried.
 */
export async function listRankedProfiles(db: Database, ranking: CrewRanking) {
  const { gradePenalties, ...page } = ranking;
  const queryPage =
    gradePenalties && !page.filters.crewList ? queryPreparedPage : queryReplannedPage;
  const rankedGrades = gradePenalties && {
    grades: gradePenalties.map(({ grade }) => grade),
    penalties: gradePenalties.map(({ penalty }) => penalty),
  };
  const today = toLondonDate(page.rankedAt);

  let shortlistSize = Math.ceil(
    page.limit * (SHORTLIST_SIZE_PER_ROW + page.dates.length * SHORTLIST_SIZE_PER_ROW_AND_DATE),
  );
  while (true) {
    const rows = await queryPage(db, { rankedGrades, today, shortlistSize, ...page });
    const lastRow = rows.at(-1);
    if (!lastRow || lastRow.score >= lastRow.shortlistScore) return rows;
    shortlistSize *= SHORTLIST_GROWTH_FACTOR;
  }
}
