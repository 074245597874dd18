import type { Contact } from "@dailies/api/accounts";
import { getUserView } from "@dailies/db/queries/accounts";
import { hasPaidBooking } from "@dailies/db/queries/bookings";

import type { Parties } from "../access";
import type { Context } from "../context";

/** Returns the contact details of `userId` only while a paid booking links `parties`. */
export async function findRevealedContact(
  { db }: Context,
  userId: string,
  parties: Parties,
): Promise<Contact | null> {
  if (!(await hasPaidBooking(db, parties))) return null;
  const user = await getUserView(db, userId);
  if (user.deletedAt) return null;
  const name = user.displayName ?? (user.name || user.company?.name || "Production");
  return { name, email: user.email, phone: user.phone };
}
