import {
  listBadgesToExpire,
  listBadgesToRemind,
  setBadgeValidThrough,
  updateBadge,
} from "@dailies/db/queries/badges";
import { BADGE_REMINDER_DAYS } from "@dailies/rules/badges";
import { addDays } from "@dailies/rules/dates";

import { processIndependently } from "../batches";
import type { Context } from "../context";
import { notifyUsers } from "../notifications/notify";
import { getToday } from "../ports/clock";
import { runTransaction } from "../transaction";
import { lockBadge } from "./lock";

/** Records and announces expiries. Reads treat a badge as expired without it. */
export async function expireBadges(context: Context): Promise<void> {
  const dueBadges = await listBadgesToExpire(context.db, getToday(context.clock));
  await processIndependently(context, "Badge expiry", dueBadges, ({ id }) =>
    runTransaction(context, async (tx) => {
      const badge = await lockBadge(tx, id);
      if (!badge?.isCurrent || badge.status === "expired") return;
      await updateBadge(tx.db, id, { status: "expired" });
      await setBadgeValidThrough(tx.db, badge, null);
      await notifyUsers(tx, [badge.crewUserId], { type: "badge_expired", badgeId: id });
    }),
  );
}

export async function sendBadgeReminders(context: Context): Promise<void> {
  const today = getToday(context.clock);
  const expiryRange = { from: today, to: addDays(today, BADGE_REMINDER_DAYS) };
  const dueBadges = await listBadgesToRemind(context.db, expiryRange);
  await processIndependently(context, "Badge reminder", dueBadges, ({ id }) =>
    runTransaction(context, async (tx) => {
      const badge = await lockBadge(tx, id);
      if (!badge?.isCurrent || badge.remindedAt !== null) return;
      await updateBadge(tx.db, id, { remindedAt: tx.clock.now() });
      await notifyUsers(tx, [badge.crewUserId], { type: "badge_expiring", badgeId: id });
    }),
  );
}
