import { oc } from "@orpc/contract";
import * as z from "zod";

import { USER_ROLES } from "@dailies/rules/accounts";

import { defineLine, PhoneField } from "./fields";

export const Account = z
  .object({
    id: z.string(),
    role: z.enum(USER_ROLES).nullable(),
    email: z.string(),
    phone: z.string().nullable(),
    name: z
      .string()
      .nullable()
      .describe("The crew display name, or a production user's typed name."),
    company: z.object({ id: z.string(), name: z.string() }).nullable(),
    photoUrl: z.string().nullable(),
    isStaff: z.boolean(),
    isSuspended: z.boolean(),
    suspensionReason: z.string().nullable(),
    isSetupComplete: z.boolean().describe("True once the crew profile or the company exists."),
    createdAt: z.date(),
  })
  .meta({ id: "Account" });
export type Account = z.infer<typeof Account>;

export const Contact = z
  .object({ name: z.string(), email: z.string(), phone: z.string().nullable() })
  .meta({ id: "Contact" });
export type Contact = z.infer<typeof Contact>;

export const AccountInput = z.object({
  role: z.enum(USER_ROLES, "Choose crew or production.").optional(),
  phone: PhoneField,
  name: defineLine("Name").nullish(),
});
export type AccountInput = z.infer<typeof AccountInput>;

export const accountsContract = {
  get: oc
    .route({ method: "GET", path: "/me", summary: "Get the signed-in account" })
    .output(Account),
  update: oc
    .route({ method: "PATCH", path: "/me", summary: "Set the role (once), phone or name" })
    .input(AccountInput)
    .output(Account),
};
