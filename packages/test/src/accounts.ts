import { randomBytes, randomUUID } from "node:crypto";

import { getSessionCookieConfig } from "@dailies/auth/better-auth";
import { computeSessionExpiry } from "@dailies/auth/session-expiry";
import { signToken } from "@dailies/auth/tokens";
import { requireRow } from "@dailies/db/rows";
import { users } from "@dailies/db/schema/accounts";
import { sessions } from "@dailies/db/schema/sessions";
import { createDevSession } from "@dailies/dev-server/controls";
import type { Services } from "@dailies/server/start-server";

export interface TestAccount {
  email: string;
  userId: string;
  token: string;
  /** The session as the value of a Cookie header. */
  cookie: string;
}

/** Signs `email` in as the product does, creating its account if necessary. */
export async function signInAccount(
  services: Services,
  email: string,
  isStaff: boolean,
): Promise<TestAccount> {
  const { token, userId, setCookie } = await createDevSession(services, email, isStaff);
  return { email, userId, token, cookie: setCookie.replace(/;.*/, "") };
}

/** Stores the two rows that a first sign-in stores, for a unique address and without a code. */
export async function insertAccount({ context }: Services, isStaff: boolean): Promise<TestAccount> {
  const { db, settings } = context;
  const email = `user-${randomUUID()}@example.com`;
  const unsignedToken = randomBytes(16).toString("hex");
  const now = new Date();
  const timestamps = { createdAt: now, updatedAt: now };

  const { userId } = requireRow(
    await db
      .insert(users)
      .values({ email, isStaff, ...timestamps })
      .returning({ userId: users.id }),
  );
  await db
    .insert(sessions)
    .values({ userId, token: unsignedToken, expiresAt: computeSessionExpiry(now), ...timestamps });

  const token = signToken(unsignedToken, settings.secret);
  const cookie = `${getSessionCookieConfig(settings).name}=${encodeURIComponent(token)}`;
  return { email, userId, token, cookie };
}
