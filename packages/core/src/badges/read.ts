import type { Badge, PendingBadge } from "@dailies/api/badges";
import type { Page, PageQuery } from "@dailies/api/paging";
import {
  type BadgeRow,
  listCurrentBadges,
  listPendingBadgeViews,
} from "@dailies/db/queries/badges";
import { BADGE_TYPES, type BadgeType, getBadgeStatus } from "@dailies/rules/badges";
import type { IsoDate } from "@dailies/rules/dates";
import { getFileUrl } from "@dailies/rules/files";

import { assertStaff, requireCrewUserId } from "../access";
import type { ActorContext, Context } from "../context";
import { mapPage } from "../paging";
import { getToday } from "../ports/clock";

export type UploadedBadge = Badge & { id: string };

export function createEmptyBadge(type: BadgeType): Badge {
  const status = "none";
  return {
    id: null,
    type,
    status,
    documentUrl: null,
    expiresOn: null,
    reason: null,
    reviewedAt: null,
  };
}

export function toBadge(row: BadgeRow, today: IsoDate): UploadedBadge {
  const documentUrl = row.fileId && getFileUrl(row.fileId);
  return { ...row, status: getBadgeStatus(row, today), documentUrl };
}

async function listBadges({ db, clock }: Context, crewUserId: string): Promise<Badge[]> {
  const rows = await listCurrentBadges(db, crewUserId);
  return BADGE_TYPES.map((type) => {
    const row = rows.find((candidate) => candidate.type === type);
    return row ? toBadge(row, getToday(clock)) : createEmptyBadge(type);
  });
}

export async function listOwnBadges(context: ActorContext): Promise<Page<Badge>> {
  return { items: await listBadges(context, requireCrewUserId(context.actor)), nextCursor: null };
}

/** A rejection is private, so it reads as none. */
export async function listPublicBadges(
  context: Context,
  crewUserId: string,
): Promise<Pick<Badge, "type" | "status">[]> {
  const badges = await listBadges(context, crewUserId);
  return badges.map(({ type, status }) => ({
    type,
    status: status === "rejected" ? "none" : status,
  }));
}

export async function listPendingBadges(
  { db, actor, clock }: ActorContext,
  query: PageQuery,
): Promise<Page<PendingBadge>> {
  assertStaff(actor);
  const page = await listPendingBadgeViews(db, actor.userId, getToday(clock), query);
  return mapPage(page, ({ file, ...view }) => ({
    ...view,
    documentUrl: getFileUrl(file.id),
    documentContentType: file.contentType,
  }));
}
