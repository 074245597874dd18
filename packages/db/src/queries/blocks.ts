import { and, type Column, desc, eq, type SQL, sql } from "drizzle-orm";

import type { UserRole } from "@dailies/rules/accounts";

import type { Database } from "../client";
import { isBeforeCursor, type PageRequest, requireRow, toPage } from "../rows";
import { companies } from "../schema/accounts";
import { blocks } from "../schema/blocks";
import { crewProfiles } from "../schema/profiles";
import { getPartyRole, hasParty, type Party, type PartyOperand } from "./parties";

export interface BlockKey {
  crewUserId: string;
  companyId: string;
  blockedBy: UserRole;
}

type Pair = Record<"crewUserId" | "companyId", Column | string>;

function hasPair({ crewUserId, companyId }: Pair) {
  return and(eq(blocks.crewUserId, crewUserId), eq(blocks.companyId, companyId));
}

/** Excludes each `counterpartId` that has a block with `party`, whichever side made it. */
export function hasNoBlockWith(party: PartyOperand, counterpartId: Column): SQL {
  const blockedId = "crewUserId" in party ? blocks.companyId : blocks.crewUserId;
  return sql`${counterpartId} not in (select ${blockedId} from ${blocks} where ${hasParty(blocks, party)})`;
}

/** Selects the sides of `pair` that have blocked the other. */
export function selectBlockingSides(pair: Pair) {
  return sql<UserRole[]>`array(select ${blocks.blockedBy} from ${blocks} where ${hasPair(pair)})`;
}

export async function isPairBlocked(db: Database, pair: Pair): Promise<boolean> {
  return (await db.$count(blocks, hasPair(pair))) > 0;
}

/** An existing block keeps its `createdAt`. */
export async function upsertBlock(db: Database, key: BlockKey, createdAt: Date) {
  const rows = await db
    .insert(blocks)
    .values({ ...key, createdAt })
    .onConflictDoUpdate({
      target: [blocks.crewUserId, blocks.companyId, blocks.blockedBy],
      set: key,
    })
    .returning();
  return requireRow(rows);
}

export async function deleteBlock(db: Database, key: BlockKey) {
  await db.delete(blocks).where(and(hasPair(key), eq(blocks.blockedBy, key.blockedBy)));
}

/** Lists the counterparts that `party` has blocked. */
export async function listBlockViews(db: Database, party: Party, page: PageRequest) {
  const isCrew = "crewUserId" in party;
  const id = isCrew ? blocks.companyId : blocks.crewUserId;
  const rows = await db
    .select({
      id,
      name: isCrew ? companies.name : crewProfiles.displayName,
      createdAt: blocks.createdAt,
    })
    .from(blocks)
    .innerJoin(companies, eq(companies.id, blocks.companyId))
    .innerJoin(crewProfiles, eq(crewProfiles.userId, blocks.crewUserId))
    .where(
      and(
        hasParty(blocks, party),
        eq(blocks.blockedBy, getPartyRole(party)),
        isBeforeCursor(id, page),
      ),
    )
    .orderBy(desc(id))
    .limit(page.limit + 1);
  return toPage(rows, page);
}
