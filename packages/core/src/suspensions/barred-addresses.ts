import { createHmac } from "node:crypto";

import { isEmailHashBarred } from "@dailies/db/queries/accounts";

import type { Context, Settings } from "../context";
import { Refusal } from "../refusal";

/** Keyed, so that a copy of the database cannot be tested against a list of addresses. */
export function hashEmail({ secret }: Settings, email: string): string {
  return createHmac("sha256", secret)
    .update(`barred-email:${email.toLowerCase()}`)
    .digest("base64url");
}

/** Refuses the address of an account that was deleted while suspended. */
export async function assertEmailNotBarred(
  { db, settings }: Context,
  email: string,
): Promise<void> {
  if (await isEmailHashBarred(db, hashEmail(settings, email))) {
    const message = `That address cannot be used with Dailies. Write to ${settings.operator.email} for help.`;
    throw new Refusal(403, "address_barred", message, "code");
  }
}
