import { oc } from "@orpc/contract";
import * as z from "zod";

import { USER_ROLES } from "@dailies/rules/accounts";
import { LIMITS } from "@dailies/rules/limits";

import { defineRequiredText, defineText, IdParam } from "./fields";
import { definePage, PageQuery } from "./paging";

export const Person = z
  .object({
    id: z.string(),
    name: z.string(),
    email: z.string().nullable().describe("Null once the account is deleted."),
    role: z.enum(USER_ROLES).nullable(),
    companyName: z.string().nullable(),
    isDeleted: z.boolean(),
    suspendedAt: z.date().nullable(),
    suspensionReason: z.string().nullable(),
  })
  .meta({ id: "Person" });
export type Person = z.infer<typeof Person>;

export const SuspensionInput = IdParam.extend({
  reason: defineRequiredText("Reason", LIMITS.noteLength).describe("Shown to the person."),
});
export type SuspensionInput = z.infer<typeof SuspensionInput>;

const PeopleQuery = PageQuery.extend({
  query: defineText("Search", LIMITS.nameLength).optional(),
});
export type PeopleQuery = z.infer<typeof PeopleQuery>;

export const suspensionsContract = {
  listPeople: oc
    .route({
      method: "GET",
      path: "/staff/people",
      summary: "Find people by name, company or e-mail or, without a query, list the suspended",
    })
    .input(PeopleQuery)
    .output(definePage(Person)),
  suspend: oc
    .route({ method: "POST", path: "/staff/people/{id}/suspend", summary: "Suspend a person" })
    .input(SuspensionInput)
    .output(Person),
  reinstate: oc
    .route({
      method: "POST",
      path: "/staff/people/{id}/reinstate",
      summary: "End a suspension, or the bar on a deleted account's address",
    })
    .input(IdParam)
    .output(Person),
};
