import { and, desc, eq, inArray, isNotNull, isNull, or, sql } from "drizzle-orm";

import type { Database } from "../client";
import { isBeforeCursor, type PageRequest, toPage, toPrefixPattern } from "../rows";
import { companies, users } from "../schema/accounts";
import { crewProfiles } from "../schema/profiles";
import { selectNameMatches } from "./name-matches";

function selectPersonViews(db: Database) {
  return db
    .select({
      id: users.id,
      email: users.email,
      role: users.role,
      typedName: users.name,
      displayName: crewProfiles.displayName,
      companyName: companies.name,
      suspendedAt: users.suspendedAt,
      suspensionReason: users.suspensionReason,
      deletedAt: users.deletedAt,
    })
    .from(users)
    .leftJoin(crewProfiles, eq(crewProfiles.userId, users.id))
    .leftJoin(companies, eq(companies.id, users.companyId));
}

export type PersonView = Awaited<ReturnType<typeof selectPersonViews>>[number];

export function listPersonViewsByIds(db: Database, userIds: string[]): Promise<PersonView[]> {
  return selectPersonViews(db).where(inArray(users.id, userIds));
}

interface PersonSearch {
  text: string;
  /** The keyed hash of `text`, which finds a deleted account whose address is barred. */
  emailHash: string;
}

function matchesSearch({ text, emailHash }: PersonSearch) {
  const { userIds, crewUserIds, companyIds } = selectNameMatches(text);
  const isBarredAddress = eq(users.barredEmailHash, emailHash);
  // A union, unlike `or` across joined tables, reads each branch from its own index.
  const isMatch = sql`${users.id} = any(array(
    select id from ${users} where email like ${toPrefixPattern(text.toLowerCase())} or ${isBarredAddress}
    union all select id from ${users} where company_id in (${companyIds})
    union all ${userIds}
    union all ${crewUserIds}))`;
  return and(isMatch, or(isNull(users.deletedAt), isBarredAddress));
}

/** Lists the users who match `search` or, when it is null, the suspended users. */
export async function listPersonViews(
  db: Database,
  search: PersonSearch | null,
  page: PageRequest,
) {
  const rows = await selectPersonViews(db)
    .where(
      and(
        search ? matchesSearch(search) : isNotNull(users.suspendedAt),
        isBeforeCursor(users.id, page),
      ),
    )
    .orderBy(desc(users.id))
    .limit(page.limit + 1);
  return toPage(rows, page);
}
