import { randomBytes } from "node:crypto";

import type { Diary, DiaryTotals } from "@dailies/api/diary";
import { listCalendarSources } from "@dailies/db/queries/calendar-sources";
import { listUpcomingDayBlocks } from "@dailies/db/queries/day-blocks";
import {
  deleteFeed,
  findFeed,
  insertFeed,
  sumBookedDays,
  updateDiaryConfirmedAt,
} from "@dailies/db/queries/diary";
import { listUpcomingOutsidePencils } from "@dailies/db/queries/outside-pencils";
import { getMonthEnd, getMonthStart } from "@dailies/rules/dates";
import { getTaxYear, getTaxYearRange } from "@dailies/rules/invoices";

import { requireCrewUserId } from "../access";
import type { ActorContext } from "../context";
import { getToday } from "../ports/clock";
import { runCrewChange } from "../profiles/change";
import { requireOwnProfile } from "../profiles/require-profile";
import { getFeedUrl } from "./feed";

const FEED_TOKEN_BYTES = 24;

export async function getDiary(context: ActorContext): Promise<Diary> {
  const { db, clock, settings } = context;
  const { userId, diaryConfirmedAt } = await requireOwnProfile(context);
  const today = getToday(clock);
  const feed = await findFeed(db, { crewUserId: userId });
  return {
    confirmedAt: diaryConfirmedAt,
    blocks: await listUpcomingDayBlocks(db, userId, today),
    outsidePencils: await listUpcomingOutsidePencils(db, userId, today),
    sources: await listCalendarSources(db, userId, today),
    feedUrl: feed ? getFeedUrl(settings, feed.token) : null,
  };
}

export async function confirmDiary(context: ActorContext): Promise<Diary> {
  const userId = requireCrewUserId(context.actor);
  await runCrewChange(context, userId, (tx) =>
    updateDiaryConfirmedAt(tx.db, userId, tx.clock.now()),
  );
  return getDiary(context);
}

export async function getDiaryTotals(
  { db, actor }: ActorContext,
  date: string,
): Promise<DiaryTotals> {
  const userId = requireCrewUserId(actor);
  const [month, taxYear] = await Promise.all([
    sumBookedDays(db, userId, { from: getMonthStart(date), to: getMonthEnd(date) }),
    sumBookedDays(db, userId, getTaxYearRange(getTaxYear(date))),
  ]);
  return { month, taxYear };
}

export async function createFeed(context: ActorContext): Promise<Diary> {
  const { userId } = await requireOwnProfile(context);
  const token = randomBytes(FEED_TOKEN_BYTES).toString("hex");
  await runCrewChange(context, userId, (tx) => insertFeed(tx.db, userId, token));
  return getDiary(context);
}

export async function revokeFeed(context: ActorContext): Promise<Diary> {
  const userId = requireCrewUserId(context.actor);
  await runCrewChange(context, userId, (tx) => deleteFeed(tx.db, userId));
  return getDiary(context);
}
