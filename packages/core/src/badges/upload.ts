import type { Badge, BadgeInput } from "@dailies/api/badges";
import {
  insertBadge,
  listCurrentBadges,
  setBadgeValidThrough,
  updateBadge,
} from "@dailies/db/queries/badges";
import { deleteFile, insertFile } from "@dailies/db/queries/files";
import type { BadgeType } from "@dailies/rules/badges";

import { requireCrewUserId } from "../access";
import type { ActorContext, Context } from "../context";
import { prepareFile } from "../files/prepare";
import { getToday } from "../ports/clock";
import { runCrewChange } from "../profiles/change";
import { requireOwnProfile } from "../profiles/require-profile";
import { InvalidFieldError } from "../refusal";
import { createEmptyBadge, toBadge, type UploadedBadge } from "./read";

/** Keeps the small print of a photographed A4 page legible. */
const MAX_PHOTO_EDGE_PIXELS = 2400;

async function discardCurrentUpload(tx: Context, crewUserId: string, type: BadgeType) {
  const badges = await listCurrentBadges(tx.db, crewUserId);
  const badge = badges.find((candidate) => candidate.type === type);
  if (!badge) return;
  await updateBadge(tx.db, badge.id, { isCurrent: false });
  await setBadgeValidThrough(tx.db, badge, null);
  if (badge.fileId) await deleteFile(tx.db, badge.fileId);
}

export async function uploadBadge(
  context: ActorContext,
  { type, document, expiresOn }: BadgeInput,
): Promise<UploadedBadge> {
  const crewUserId = requireCrewUserId(context.actor);
  if (expiresOn !== undefined && expiresOn < getToday(context.clock)) {
    throw new InvalidFieldError("expiresOn", "That date has passed. Upload a current document.");
  }
  const file = await prepareFile(document, {
    field: "document",
    acceptsPdf: true,
    resize: {
      width: MAX_PHOTO_EDGE_PIXELS,
      height: MAX_PHOTO_EDGE_PIXELS,
      fit: "inside",
      withoutEnlargement: true,
    },
  });

  return runCrewChange(context, crewUserId, async (tx) => {
    await requireOwnProfile(tx);
    await discardCurrentUpload(tx, crewUserId, type);
    const fileId = await insertFile(tx.db, { ...file, ownerUserId: crewUserId, isPublic: false });
    const badge = await insertBadge(tx.db, {
      crewUserId,
      type,
      status: "pending",
      fileId,
      expiresOn,
      uploadedAt: tx.clock.now(),
    });
    return toBadge(badge, getToday(tx.clock));
  });
}

export function removeBadge(context: ActorContext, type: BadgeType): Promise<Badge> {
  const crewUserId = requireCrewUserId(context.actor);
  return runCrewChange(context, crewUserId, async (tx) => {
    await discardCurrentUpload(tx, crewUserId, type);
    return createEmptyBadge(type);
  });
}
