import { and, eq, inArray, type SQL, sql } from "drizzle-orm";

import type { Database } from "../client";
import { type Bindable, type Bindings, definePreparedQuery } from "../prepared";
import { type PageRequest, requireRow, toPage } from "../rows";
import { bookings } from "../schema/bookings";
import { savedCrew } from "../schema/crew-list";
import { crewProfiles } from "../schema/profiles";
import { isPaidBookingOf } from "./bookings";
import { isVisibleTo } from "./crew";
import { crewSummary } from "./summaries";

/** From this size, scanning profiles in index order reaches a page sooner than sorting the list. */
const LARGE_CREW_LIST_SIZE = 500;

export interface CrewListScope {
  companyId: string;
  /** Affects the plan only, never the result. */
  isLarge: boolean;
}

/** The crew that the company saved or has a paid booking with. An id can repeat. */
function selectCrewListIds(companyId: Bindable<string>): SQL {
  return sql`(
    select ${savedCrew.crewUserId} from ${savedCrew} where ${savedCrew.companyId} = ${companyId}
    union all
    select ${bookings.crewUserId} from ${bookings}
    where ${bookings.companyId} = ${companyId} and ${bookings.status} = 'paid')`;
}

const queryIsLarge = definePreparedQuery((db, { companyId }: Bindings<{ companyId: string }>) =>
  db
    .select({ isLarge: sql<boolean>`count(*) = ${LARGE_CREW_LIST_SIZE}` })
    .from(sql`(${selectCrewListIds(companyId)} limit ${LARGE_CREW_LIST_SIZE}) as crew_list`),
);

export async function loadCrewListScope(db: Database, companyId: string): Promise<CrewListScope> {
  return { companyId, ...requireRow(await queryIsLarge(db, { companyId })) };
}

export function isInCrewList({ companyId, isLarge }: Bindings<CrewListScope>): SQL {
  const crewUserIds = selectCrewListIds(companyId);
  // PostgreSQL filters by a hash of the ids under `is true`, and looks up each id of an array.
  return isLarge
    ? sql`(${crewProfiles.userId} in ${crewUserIds}) is true`
    : sql`${crewProfiles.userId} = any(array${crewUserIds})`;
}

function selectEntries(db: Database, companyId: string) {
  return db
    .select({
      ...crewSummary,
      id: crewProfiles.userId,
      town: crewProfiles.town,
      dayRatePence: crewProfiles.dayRatePence,
      isSaved: sql<boolean>`${savedCrew.crewUserId} is not null`,
      note: sql<string>`coalesce(${savedCrew.note}, '')`,
      bookingCount: db.$count(
        bookings,
        isPaidBookingOf({ companyId, crewUserId: crewProfiles.userId }),
      ),
    })
    .from(crewProfiles)
    .leftJoin(
      savedCrew,
      and(eq(savedCrew.companyId, companyId), eq(savedCrew.crewUserId, crewProfiles.userId)),
    );
}

export async function findCrewListEntry(db: Database, companyId: string, crewUserId: string) {
  const [entry] = await selectEntries(db, companyId).where(
    and(eq(crewProfiles.userId, crewUserId), isVisibleTo(companyId)),
  );
  return entry;
}

/** Lists the company's crew by name. */
export async function listCrewListEntries(db: Database, companyId: string, page: PageRequest) {
  const sortName = sql`lower(${crewProfiles.displayName})`;
  const isAfterCursor = sql`(${sortName}, ${crewProfiles.userId}) >
    (select lower(previous.display_name), previous.user_id from ${crewProfiles} as previous where previous.user_id = ${page.cursor})`;
  const crewList = await loadCrewListScope(db, companyId);
  const pageUserIds = db
    .select({ userId: crewProfiles.userId })
    .from(crewProfiles)
    .where(
      and(isInCrewList(crewList), isVisibleTo(companyId), page.cursor ? isAfterCursor : undefined),
    )
    .orderBy(sortName, crewProfiles.userId)
    .limit(page.limit + 1);
  const rows = await selectEntries(db, companyId)
    .where(inArray(crewProfiles.userId, pageUserIds))
    .orderBy(sortName, crewProfiles.userId);
  return toPage(rows, page);
}

/** An undefined `note` keeps the stored one. */
export async function upsertSavedCrew(db: Database, entry: typeof savedCrew.$inferInsert) {
  await db
    .insert(savedCrew)
    .values(entry)
    .onConflictDoUpdate({ target: [savedCrew.companyId, savedCrew.crewUserId], set: entry });
}

export async function deleteSavedCrew(db: Database, companyId: string, crewUserId: string) {
  await db
    .delete(savedCrew)
    .where(and(eq(savedCrew.companyId, companyId), eq(savedCrew.crewUserId, crewUserId)));
}
