import { eq } from "drizzle-orm";

import type { Database } from "../client";
import { requireRow } from "../rows";
import { companies, users } from "../schema/accounts";

type NewCompany = typeof companies.$inferInsert;

export async function getCompanyRow(db: Database, companyId: string) {
  return requireRow(await db.select().from(companies).where(eq(companies.id, companyId)));
}

export async function findCompany(db: Database, companyId: string) {
  const [company] = await db.select().from(companies).where(eq(companies.id, companyId));
  return company;
}

export async function insertCompany(db: Database, company: NewCompany) {
  return requireRow(await db.insert(companies).values(company).returning());
}

export async function updateCompany(db: Database, companyId: string, changes: Partial<NewCompany>) {
  return requireRow(
    await db.update(companies).set(changes).where(eq(companies.id, companyId)).returning(),
  );
}

export async function listMemberIds(db: Database, companyId: string): Promise<string[]> {
  const members = await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.companyId, companyId));
  return members.map((member) => member.id);
}
