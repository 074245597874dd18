import { desc, eq, isNull } from "drizzle-orm";

import type { Database } from "@dailies/db/client";
import { companies, users } from "@dailies/db/schema/accounts";
import { crewProfiles } from "@dailies/db/schema/profiles";

const MAX_LISTED_ACCOUNT_COUNT = 300;

export type ListedAccount = Awaited<ReturnType<typeof listAccounts>>[number];

/** Lists staff, then productions, then crew, each in order of creation. */
export function listAccounts(db: Database) {
  return db
    .select({
      id: users.id,
      email: users.email,
      role: users.role,
      isStaff: users.isStaff,
      displayName: crewProfiles.displayName,
      grade: crewProfiles.grade,
      companyName: companies.name,
    })
    .from(users)
    .leftJoin(crewProfiles, eq(crewProfiles.userId, users.id))
    .leftJoin(companies, eq(companies.id, users.companyId))
    .where(isNull(users.deletedAt))
    .orderBy(desc(users.isStaff), desc(users.role), users.createdAt)
    .limit(MAX_LISTED_ACCOUNT_COUNT);
}
