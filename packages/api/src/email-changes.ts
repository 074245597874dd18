import { oc } from "@orpc/contract";
import * as z from "zod";

import { Account } from "./accounts";
import { CodeField, EmailField } from "./sessions";

export const EmailChangeInput = z.object({ email: EmailField });

export const EmailChangeCodes = z.object({
  oldEmailCode: CodeField.describe("The code mailed to the account's present address."),
  newEmailCode: CodeField.describe("The code mailed to the requested address."),
});
export type EmailChangeCodes = z.infer<typeof EmailChangeCodes>;

export const EmailChange = z
  .object({ oldEmail: z.string(), newEmail: z.string() })
  .meta({ id: "EmailChange" });
export type EmailChange = z.infer<typeof EmailChange>;

export const emailChangesContract = {
  request: oc
    .route({
      method: "POST",
      path: "/me/email-change",
      summary: "Mail one code to the account's address and another to a new one",
    })
    .input(EmailChangeInput)
    .output(EmailChange),
  confirm: oc
    .route({
      method: "POST",
      path: "/me/email-change/confirm",
      summary: "Change the address with both codes, ending the account's other sessions",
    })
    .input(EmailChangeCodes)
    .output(Account),
};
