import { getCompanyRow, listMemberIds } from "@dailies/db/queries/companies";

import type { Context } from "../context";

/** Returns `userId` while that user is a member of the company, and otherwise its owner's id. */
export async function findCompanyContactId(
  { db }: Context,
  companyId: string,
  userId: string,
): Promise<string | undefined> {
  const memberIds = await listMemberIds(db, companyId);
  if (memberIds.includes(userId)) return userId;
  // A company whose last member left still names that person as its owner.
  const { ownerUserId } = await getCompanyRow(db, companyId);
  return memberIds.find((memberId) => memberId === ownerUserId);
}
