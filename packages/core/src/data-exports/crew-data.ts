import {
  listAllUnavailableDates,
  listReceivedCallSheetIds,
} from "@dailies/db/queries/data-exports";
import { listUpcomingDayBlocks } from "@dailies/db/queries/day-blocks";
import { listUpcomingOutsidePencils } from "@dailies/db/queries/outside-pencils";

import { listOwnBadges } from "../badges/read";
import { getCrewCallSheet } from "../call-sheets/crew";
import type { ActorContext } from "../context";
import { getOwnCv } from "../cvs/cv";
import { getDiary } from "../diary/diary";
import { getPayoutStatus } from "../payouts/onboarding";
import { getProfile } from "../profiles/profile";
import { iterateAllPages } from "./all-pages";

/** Precedes every stored date, so that a list of what is upcoming also includes the past. */
const EARLIEST_DATE = "0001-01-01";

async function exportDiary(context: ActorContext) {
  const { db, actor } = context;
  return {
    ...(await getDiary(context)),
    blocks: await listUpcomingDayBlocks(db, actor.userId, EARLIEST_DATE),
    outsidePencils: await listUpcomingOutsidePencils(db, actor.userId, EARLIEST_DATE),
    // The feed's address is a credential, and the file may be passed on.
    feedUrl: null,
  };
}

async function* exportCallSheets(context: ActorContext) {
  for (const id of await listReceivedCallSheetIds(context.db, context.actor.userId)) {
    yield await getCrewCallSheet(context, id);
  }
}

export async function exportCrewData(context: ActorContext) {
  return {
    profile: await getProfile(context),
    cv: await getOwnCv(context),
    badges: iterateAllPages(context, listOwnBadges),
    payouts: await getPayoutStatus(context),
    diary: await exportDiary(context),
    callSheets: exportCallSheets(context),
    unavailableDates: await listAllUnavailableDates(context.db, context.actor.userId),
  };
}
