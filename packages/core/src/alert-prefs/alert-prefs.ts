import type { AlertPrefs, AlertPrefsInput } from "@dailies/api/alert-prefs";
import {
  deletePushTokens,
  deleteSessionPushTokens,
  findAlertPrefs,
  listPushTokens,
  mergeAlertPrefs,
  upsertPushToken,
} from "@dailies/db/queries/alert-prefs";
import { lockSession } from "@dailies/db/queries/sessions";
import { isOnByDefault, MAX_PUSH_TOKENS_PER_USER } from "@dailies/rules/alert-prefs";
import { ALERT_KINDS } from "@dailies/rules/notifications";

import type { ActorContext } from "../context";
import { UnauthenticatedError } from "../refusal";
import { runTransaction } from "../transaction";

export async function getAlertPrefs({ db, actor, pushSender }: ActorContext): Promise<AlertPrefs> {
  const stored = await findAlertPrefs(db, actor.userId);
  const tokens = await listPushTokens(db, actor.userId);
  return {
    enabled: stored?.enabled ?? true,
    kinds: ALERT_KINDS.map((kind) => ({
      kind,
      push: stored?.push[kind] ?? isOnByDefault(kind, "push"),
      mail: stored?.mail[kind] ?? isOnByDefault(kind, "mail"),
    })),
    pushToken: tokens.find((row) => row.sessionId === actor.sessionId)?.token ?? null,
    deviceCount: tokens.length,
    isPushAvailable: pushSender !== null,
  };
}

async function registerPushToken({ db, actor, clock }: ActorContext, token: string) {
  const { userId, sessionId } = actor;
  await upsertPushToken(db, { token, userId, sessionId, registeredAt: clock.now() });
  const tokenIds = (await listPushTokens(db, userId)).map((row) => row.id);
  await deletePushTokens(db, tokenIds.slice(MAX_PUSH_TOKENS_PER_USER));
}

export function saveAlertPrefs(
  context: ActorContext,
  { pushToken, ...changes }: AlertPrefsInput,
): Promise<AlertPrefs> {
  const { userId, sessionId } = context.actor;
  return runTransaction(context, async (tx) => {
    // A push token refers to its session, which a concurrent sign-out or deletion removes.
    if (!(await lockSession(tx.db, sessionId))) throw new UnauthenticatedError();
    await mergeAlertPrefs(tx.db, { ...changes, userId });
    if (pushToken) await registerPushToken(tx, pushToken);
    if (pushToken === null) await deleteSessionPushTokens(tx.db, sessionId);
    tx.liveEvents.emit([userId], "data:update", {});
    return getAlertPrefs(tx);
  });
}
