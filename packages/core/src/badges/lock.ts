import { type BadgeRow, findBadge } from "@dailies/db/queries/badges";
import { lockDiaries } from "@dailies/db/queries/locks";

import type { Context } from "../context";

/** Takes the lock of the badge's owner, which guards all their badges, and then reads the badge. */
export async function lockBadge(tx: Context, id: string): Promise<BadgeRow | undefined> {
  const badge = await findBadge(tx.db, id);
  if (!badge) return undefined;
  await lockDiaries(tx.db, { crewUserIds: [badge.crewUserId] });
  return findBadge(tx.db, id);
}
