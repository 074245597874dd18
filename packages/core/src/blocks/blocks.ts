import type { Block } from "@dailies/api/blocks";
import type { Page, PageQuery } from "@dailies/api/paging";
import {
  type BlockKey,
  deleteBlock,
  listBlockViews,
  upsertBlock,
} from "@dailies/db/queries/blocks";
import { findCompany } from "@dailies/db/queries/companies";
import { lockDiaries } from "@dailies/db/queries/locks";
import { listOpenPencils } from "@dailies/db/queries/pencils";
import { findProfile } from "@dailies/db/queries/profiles";
import { closePendingApplications } from "@dailies/db/queries/suspensions";

import { requireParty } from "../access";
import { broadcastCompanyUpdate } from "../companies/broadcast";
import type { Actor, ActorContext } from "../context";
import { transitionPencil } from "../pencils/transition";
import { NotFoundError } from "../refusal";
import { runTransaction } from "../transaction";

/** A block is between a crew member and a whole company, so that a colleague cannot bypass it. */
function buildBlockKey(actor: Actor, counterpartId: string): BlockKey {
  const party = requireParty(actor);
  return "crewUserId" in party
    ? { ...party, companyId: counterpartId, blockedBy: "crew" }
    : { ...party, crewUserId: counterpartId, blockedBy: "production" };
}

async function requireBlockedName({ db }: ActorContext, key: BlockKey): Promise<string> {
  const name =
    key.blockedBy === "crew"
      ? (await findCompany(db, key.companyId))?.name
      : (await findProfile(db, key.crewUserId))?.displayName;
  if (name === undefined) throw new NotFoundError("account");
  return name;
}

/** Uses the blocking side's ordinary transitions, so that the other side cannot tell it is blocked. */
async function endSharedWork(tx: ActorContext, key: BlockKey): Promise<void> {
  const isByCrew = key.blockedBy === "crew";
  const pencils = await listOpenPencils(tx.db, { crewUserId: key.crewUserId }, tx.clock.now());
  for (const pencil of pencils.filter(({ companyId }) => companyId === key.companyId)) {
    await transitionPencil(tx, pencil, isByCrew ? "decline" : "release", {
      actorUserId: tx.actor.userId,
    });
  }
  await closePendingApplications(tx.db, key, isByCrew ? "withdrawn" : "declined");
}

async function broadcastToBlockingSide(context: ActorContext, key: BlockKey): Promise<void> {
  if (key.blockedBy === "crew") context.liveEvents.emit([key.crewUserId], "data:update", {});
  else await broadcastCompanyUpdate(context, key.companyId);
}

export async function createBlock(context: ActorContext, counterpartId: string): Promise<Block> {
  const key = buildBlockKey(context.actor, counterpartId);
  const name = await requireBlockedName(context, key);
  return runTransaction(context, async (tx) => {
    await lockDiaries(tx.db, { crewUserIds: [key.crewUserId] });
    const { createdAt } = await upsertBlock(tx.db, key, tx.clock.now());
    await endSharedWork(tx, key);
    await broadcastToBlockingSide(tx, key);
    return { id: counterpartId, name, createdAt };
  });
}

export async function removeBlock(context: ActorContext, counterpartId: string): Promise<void> {
  const key = buildBlockKey(context.actor, counterpartId);
  await deleteBlock(context.db, key);
  await broadcastToBlockingSide(context, key);
}

export async function listBlocks(
  { db, actor }: ActorContext,
  query: PageQuery,
): Promise<Page<Block>> {
  return listBlockViews(db, requireParty(actor), query);
}
