import { createHmac, timingSafeEqual } from "node:crypto";

import * as z from "zod";

import { mergeAlertPrefs } from "@dailies/db/queries/alert-prefs";
import { ALERT_KINDS, type AlertKind } from "@dailies/rules/notifications";

import type { Context, Settings } from "../context";

export const UNSUBSCRIBE_PATH = "/unsubscribe";

interface Subscription {
  userId: string;
  kind: AlertKind;
}

const TokenParts = z.tuple([z.uuid(), z.enum(ALERT_KINDS), z.base64url().length(43)]);

function signSubscription({ secret }: Settings, { userId, kind }: Subscription): Buffer {
  return createHmac("sha256", secret).update(`unsubscribe:${userId}:${kind}`).digest();
}

/** The URL never expires, and permits nothing except turning off this kind of mail. */
export function createUnsubscribeUrl(settings: Settings, subscription: Subscription): string {
  const signature = signSubscription(settings, subscription).toString("base64url");
  const token = [subscription.userId, subscription.kind, signature].join(".");
  return `${settings.publicUrl}${UNSUBSCRIBE_PATH}/${token}`;
}

/** Returns null unless `token` comes from `createUnsubscribeUrl`. */
export function parseUnsubscribeToken(settings: Settings, token: string): Subscription | null {
  const parts = TokenParts.safeParse(token.split("."));
  if (!parts.success) return null;
  const [userId, kind, signature] = parts.data;
  const expected = signSubscription(settings, { userId, kind });
  return timingSafeEqual(Buffer.from(signature, "base64url"), expected) ? { userId, kind } : null;
}

export async function unsubscribeFromMail(context: Context, { userId, kind }: Subscription) {
  await mergeAlertPrefs(context.db, { userId, mail: { [kind]: false } });
  context.liveEvents.emit([userId], "data:update", {});
}
