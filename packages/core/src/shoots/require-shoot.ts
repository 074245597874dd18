import { lockDiaries } from "@dailies/db/queries/locks";
import { findShoot, type ShootRow } from "@dailies/db/queries/shoots";

import { requireCompanyId } from "../access";
import { lockActiveActor } from "../accounts/lock-actor";
import type { ActorContext } from "../context";
import { NotFoundError } from "../refusal";

export async function requireOwnShoot(
  { db, actor }: ActorContext,
  shootId: string,
): Promise<ShootRow> {
  const companyId = requireCompanyId(actor);
  const shoot = await findShoot(db, shootId);
  if (shoot?.companyId !== companyId) throw new NotFoundError("shoot");
  return shoot;
}

/** Locks the actor's shoot, its jobs and their pencilled crew. Returns the shoot under the lock. */
export async function lockOwnShoot(tx: ActorContext, shootId: string): Promise<ShootRow> {
  await requireOwnShoot(tx, shootId);
  await lockActiveActor(tx);
  await lockDiaries(tx.db, { shootId });
  return requireOwnShoot(tx, shootId);
}
