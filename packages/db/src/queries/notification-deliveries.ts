import { and, eq, inArray, isNull, lte, sql } from "drizzle-orm";

import { type AlertChannel, isOnByDefault } from "@dailies/rules/alert-prefs";
import type { AlertKind } from "@dailies/rules/notifications";

import type { Database } from "../client";
import { users } from "../schema/accounts";
import { alertPrefs, pushTokens } from "../schema/alert-prefs";
import { notifications } from "../schema/notifications";

/** Requires a left join to `alertPrefs`. */
function isChannelOn(kind: AlertKind, channel: AlertChannel) {
  return sql`(${alertPrefs.enabled} is not false
    and coalesce((${alertPrefs[channel]} ->> ${kind}::text)::boolean, ${isOnByDefault(kind, channel)}))`;
}

/** Binds `ids` as one parameter, since a job alert's audience can exceed the parameter limit. */
function toUuidArray(ids: string[]) {
  return sql`${sql.param(ids)}::uuid[]`;
}

/** Returns those of `userIds` who receive mail of `kind`. */
export async function listMailRecipientIds(db: Database, userIds: string[], kind: AlertKind) {
  const { rows } = await db.execute<{ id: string }>(sql`
    select recipient.id from unnest(${toUuidArray(userIds)}) as recipient(id)
    left join ${alertPrefs} on ${alertPrefs.userId} = recipient.id
    where ${isChannelOn(kind, "mail")}
  `);
  return rows.map((row) => row.id);
}

/** Returns the ids of the tokens on which `userIds` receive push of `kind`. */
export async function listPushTokenIds(db: Database, userIds: string[], kind: AlertKind) {
  const rows = await db
    .select({ id: pushTokens.id })
    .from(pushTokens)
    .leftJoin(alertPrefs, eq(alertPrefs.userId, pushTokens.userId))
    .where(
      and(sql`${pushTokens.userId} = any(${toUuidArray(userIds)})`, isChannelOn(kind, "push")),
    );
  return rows.map((row) => row.id);
}

/** Returns undefined if the mail was sent, the user turned it off or the account was deleted. */
export async function findPendingMailAddress(
  db: Database,
  { notificationId, kind, userId }: { notificationId: string; kind: AlertKind; userId: string },
): Promise<string | undefined> {
  const [row] = await db
    .select({ email: users.email })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .leftJoin(alertPrefs, eq(alertPrefs.userId, users.id))
    .where(
      and(
        eq(notifications.userId, userId),
        eq(notifications.id, notificationId),
        isNull(notifications.mailedAt),
        isNull(users.deletedAt),
        isChannelOn(kind, "mail"),
      ),
    );
  return row?.email;
}

/** Returns those of `tokenIds` whose current user receives push of `kind`. */
export function listActivePushTokens(db: Database, tokenIds: string[], kind: AlertKind) {
  return db
    .select({ id: pushTokens.id, token: pushTokens.token, userId: pushTokens.userId })
    .from(pushTokens)
    .leftJoin(alertPrefs, eq(alertPrefs.userId, pushTokens.userId))
    .where(and(inArray(pushTokens.id, tokenIds), isChannelOn(kind, "push")));
}

export async function updateMailState(
  db: Database,
  notificationId: string,
  userIds: string[],
  state: { mailedAt: Date } | { mailDueAt: Date },
) {
  await db
    .update(notifications)
    .set(state)
    .where(and(inArray(notifications.userId, userIds), eq(notifications.id, notificationId)));
}

/** Clears each `mailDueAt` that is at or before `now`, and returns those notifications. */
export function claimDueMail(db: Database, now: Date) {
  return db
    .update(notifications)
    .set({ mailDueAt: null })
    .where(lte(notifications.mailDueAt, now))
    .returning({ id: notifications.id, userId: notifications.userId, type: notifications.type });
}

/**
 * Filters `notifications` by key instead of joining to it: just after a job alert its statistics
 * are out of date, and the planner can scan the whole table once per token.
 */
export async function appendPushedTokenIds(
  db: Database,
  notificationId: string,
  tokens: { id: string; userId: string }[],
) {
  const userIds = tokens.map((token) => token.userId);
  const ownTokenIds = sql`array(
    select token_id from unnest(${toUuidArray(tokens.map((token) => token.id))}, ${toUuidArray(userIds)})
      as pushed(token_id, owner_id)
    where owner_id = ${notifications.userId})`;
  await db
    .update(notifications)
    .set({ pushedTokenIds: sql`${notifications.pushedTokenIds} || ${ownTokenIds}` })
    .where(and(inArray(notifications.userId, userIds), eq(notifications.id, notificationId)));
}
