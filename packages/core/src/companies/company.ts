import type { Company, CompanyInput } from "@dailies/api/companies";
import { lockUser, updateUser } from "@dailies/db/queries/accounts";
import { getCompanyRow, insertCompany, updateCompany } from "@dailies/db/queries/companies";
import { maskContactDetails } from "@dailies/rules/masking/mask";

import { assertProductionRole } from "../access";
import { lockOwnedCompany } from "../colleagues/require-owner";
import type { ActorContext } from "../context";
import { NotFoundError } from "../refusal";
import { runTransaction } from "../transaction";
import { broadcastCompanyUpdate } from "./broadcast";

export async function getCompany({ db, actor }: ActorContext): Promise<Company> {
  assertProductionRole(actor);
  if (actor.companyId === null) throw new NotFoundError("company");
  return getCompanyRow(db, actor.companyId);
}

export async function saveCompany(context: ActorContext, input: CompanyInput): Promise<Company> {
  assertProductionRole(context.actor);
  const fields = { ...input, name: maskContactDetails(input.name) };
  return runTransaction(context, async (tx) => {
    const user = await lockUser(tx.db, tx.actor.userId);
    if (user.companyId) {
      await lockOwnedCompany(tx, user.companyId);
      await broadcastCompanyUpdate(tx, user.companyId);
      return updateCompany(tx.db, user.companyId, fields);
    }

    const company = await insertCompany(tx.db, { ...fields, ownerUserId: user.id });
    await updateUser(tx.db, user.id, { companyId: company.id });
    await broadcastCompanyUpdate(tx, company.id);
    return company;
  });
}
