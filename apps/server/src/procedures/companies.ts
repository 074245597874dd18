import { getCompany, saveCompany } from "@dailies/core/companies/company";

import { signedIn } from "../orpc/context";

export const companiesProcedures = {
  get: signedIn.companies.get.handler(({ context }) => getCompany(context)),
  save: signedIn.companies.save.handler(({ context, input }) => saveCompany(context, input)),
};
