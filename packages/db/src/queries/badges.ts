import {
  and,
  between,
  eq,
  getTableColumns,
  gt,
  gte,
  inArray,
  isNull,
  lt,
  ne,
  or,
} from "drizzle-orm";

import type { BadgeType } from "@dailies/rules/badges";
import type { DateRange, IsoDate } from "@dailies/rules/dates";

import type { Database } from "../client";
import { type PageRequest, requireRow, toPage } from "../rows";
import { badges } from "../schema/badges";
import { files } from "../schema/files";
import { crewProfiles } from "../schema/profiles";

export type BadgeRow = typeof badges.$inferSelect;

const isCurrent = eq(badges.isCurrent, true);

export async function insertBadge(db: Database, badge: typeof badges.$inferInsert) {
  return requireRow(await db.insert(badges).values(badge).returning());
}

export async function updateBadge(db: Database, id: string, changes: Partial<BadgeRow>) {
  return requireRow(await db.update(badges).set(changes).where(eq(badges.id, id)).returning());
}

export async function findBadge(db: Database, id: string): Promise<BadgeRow | undefined> {
  const [badge] = await db.select().from(badges).where(eq(badges.id, id));
  return badge;
}

export function listCurrentBadges(db: Database, crewUserId: string): Promise<BadgeRow[]> {
  return db
    .select()
    .from(badges)
    .where(and(isCurrent, eq(badges.crewUserId, crewUserId)));
}

/** Matches the pending uploads that are valid on `today`, except those of `staffUserId`. */
function isAwaitingDecision(staffUserId: string, today: IsoDate) {
  return and(
    isCurrent,
    eq(badges.status, "pending"),
    or(isNull(badges.expiresOn), gte(badges.expiresOn, today)),
    ne(badges.crewUserId, staffUserId),
  );
}

export function countPendingBadges(
  db: Database,
  staffUserId: string,
  today: IsoDate,
): Promise<number> {
  return db.$count(badges, isAwaitingDecision(staffUserId, today));
}

/** Lists the uploads that `staffUserId` can decide, oldest first. */
export async function listPendingBadgeViews(
  db: Database,
  staffUserId: string,
  today: IsoDate,
  page: PageRequest,
) {
  const { userId, displayName, grade, photoUrl, tradingName } = crewProfiles;
  const rows = await db
    .select({
      ...getTableColumns(badges),
      file: { id: files.id, contentType: files.contentType },
      crew: { userId, displayName, grade, photoUrl },
      tradingName,
    })
    .from(badges)
    .innerJoin(files, eq(files.id, badges.fileId))
    .innerJoin(crewProfiles, eq(userId, badges.crewUserId))
    .where(
      and(
        isAwaitingDecision(staffUserId, today),
        page.cursor === undefined ? undefined : gt(badges.id, page.cursor),
      ),
    )
    .orderBy(badges.id)
    .limit(page.limit + 1);
  return toPage(rows, page);
}

export function listBadgesToExpire(db: Database, today: IsoDate) {
  return db
    .select({ id: badges.id })
    .from(badges)
    .where(
      and(isCurrent, inArray(badges.status, ["pending", "verified"]), lt(badges.expiresOn, today)),
    );
}

export function listBadgesToRemind(db: Database, expiryRange: DateRange) {
  return db
    .select({ id: badges.id })
    .from(badges)
    .where(
      and(
        isCurrent,
        eq(badges.status, "verified"),
        isNull(badges.remindedAt),
        between(badges.expiresOn, expiryRange.from, expiryRange.to),
      ),
    );
}

/** Sets the profile's copy of a badge's validity, which crew search filters and ranks by. */
export async function setBadgeValidThrough(
  db: Database,
  { crewUserId, type }: { crewUserId: string; type: BadgeType },
  validThrough: IsoDate | null,
): Promise<void> {
  await db
    .update(crewProfiles)
    .set({ [`${type}ValidThrough` satisfies keyof typeof crewProfiles]: validThrough })
    .where(eq(crewProfiles.userId, crewUserId));
}
