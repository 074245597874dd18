import { eq, getTableColumns } from "drizzle-orm";

import type { Database } from "../client";
import { type Bindings, definePreparedQuery } from "../prepared";
import { requireRow } from "../rows";
import { companies, users } from "../schema/accounts";
import { crewProfiles } from "../schema/profiles";

const queryUserView = definePreparedQuery((db, { userId }: Bindings<{ userId: string }>) =>
  db
    .select({
      ...getTableColumns(users),
      company: { id: companies.id, name: companies.name },
      displayName: crewProfiles.displayName,
      photoUrl: crewProfiles.photoUrl,
    })
    .from(users)
    .leftJoin(companies, eq(companies.id, users.companyId))
    .leftJoin(crewProfiles, eq(crewProfiles.userId, users.id))
    .where(eq(users.id, userId)),
);

export async function getUserView(db: Database, userId: string) {
  return requireRow(await queryUserView(db, { userId }));
}

/** Serialises changes to one account's role and company. Precedes `lockDiaries`. */
export async function lockUser(db: Database, userId: string) {
  return requireRow(await db.select().from(users).where(eq(users.id, userId)).for("no key update"));
}

export async function updateUser(
  db: Database,
  userId: string,
  changes: Partial<typeof users.$inferInsert>,
) {
  await db.update(users).set(changes).where(eq(users.id, userId));
}

export async function isEmailHashBarred(db: Database, emailHash: string): Promise<boolean> {
  return (await db.$count(users, eq(users.barredEmailHash, emailHash))) > 0;
}
