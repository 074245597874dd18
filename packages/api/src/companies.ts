import { oc } from "@orpc/contract";
import * as z from "zod";

import { LIMITS } from "@dailies/rules/limits";

import { defineLine, defineRequiredText, VatNumberField } from "./fields";

export const CompanySummary = z
  .object({
    id: z.string(),
    name: z.string(),
    ratingAvg: z.number(),
    ratingCount: z.number(),
    isDeleted: z.boolean().describe("True once its last member has deleted their account."),
  })
  .meta({ id: "CompanySummary" });

export const Company = CompanySummary.omit({ isDeleted: true })
  .extend({
    ownerUserId: z.string(),
    billingAddress: z.string(),
    vatNumber: z.string().nullable(),
  })
  .meta({ id: "Company" });
export type Company = z.infer<typeof Company>;

export const CompanyInput = z.object({
  name: defineLine("Company name"),
  billingAddress: defineRequiredText("Billing address", LIMITS.addressLength),
  vatNumber: VatNumberField,
});
export type CompanyInput = z.infer<typeof CompanyInput>;

export const companiesContract = {
  get: oc.route({ method: "GET", path: "/company", summary: "Get own company" }).output(Company),
  save: oc
    .route({ method: "PUT", path: "/company", summary: "Create or update own company" })
    .input(CompanyInput)
    .output(Company),
};
