import type { CalendarSource, SubscriptionInput } from "@dailies/api/calendar-sources";
import {
  claimDueSubscriptions,
  findCalendarSource,
  updateCalendarSource,
} from "@dailies/db/queries/calendar-sources";
import {
  describeUnreadableEvents,
  getImportRange,
  selectBusyDates,
} from "@dailies/rules/calendar-sources";
import { HOUR_MS } from "@dailies/rules/dates";

import { processIndependently } from "../batches";
import type { ActorContext, Context } from "../context";
import { getToday } from "../ports/clock";
import { runCrewChange } from "../profiles/change";
import { requireOwnProfile } from "../profiles/require-profile";
import { InvalidFieldError } from "../refusal";
import { describeCalendarError } from "./failures";
import { replaceSource, requireOwnSource, storeSourceDates } from "./sources";

const REFRESH_INTERVAL_MS = HOUR_MS;
const REFRESH_BATCH_SIZE = 200;

/** `dates` is null when the calendar could not be read at all. */
type ReadResult = { dates: string[]; problem: string | null } | { dates: null; problem: string };

function getNextRefreshAt({ clock }: Context): Date {
  return new Date(clock.now().getTime() + REFRESH_INTERVAL_MS);
}

async function readSubscription(
  { calendarFetcher, calendarParser, clock }: Context,
  url: string,
  includesFreeEvents: boolean,
): Promise<ReadResult> {
  try {
    const content = await calendarFetcher.fetchCalendar(url);
    const preview = await calendarParser.parseCalendar(content, getImportRange(getToday(clock)));
    return {
      dates: selectBusyDates(preview, includesFreeEvents),
      problem: describeUnreadableEvents(preview.unreadableEventCount),
    };
  } catch (error) {
    return { dates: null, problem: describeCalendarError(error) };
  }
}

export async function createSubscription(
  context: ActorContext,
  input: SubscriptionInput,
): Promise<CalendarSource> {
  await requireOwnProfile(context);
  const { dates, problem } = await readSubscription(context, input.url, input.includesFreeEvents);
  if (dates === null) throw new InvalidFieldError("url", problem);
  const nextRefreshAt = getNextRefreshAt(context);
  return replaceSource(context, { ...input, kind: "subscription", problem, nextRefreshAt }, dates);
}

/** A failed read keeps the stored dates, so that an outage does not free a busy day. */
async function refreshSubscription(context: Context, sourceId: string): Promise<void> {
  const source = await findCalendarSource(context.db, sourceId);
  if (!source?.url) return;
  const { dates, problem } = await readSubscription(context, source.url, source.includesFreeEvents);
  await runCrewChange(context, source.crewUserId, async (tx) => {
    // The user can remove the source during the fetch.
    if (!(await findCalendarSource(tx.db, sourceId))) return;
    await updateCalendarSource(tx.db, sourceId, { problem });
    if (dates !== null) await storeSourceDates(tx, source, dates);
  });
}

export async function refreshOwnSubscription(
  context: ActorContext,
  sourceId: string,
): Promise<CalendarSource> {
  await requireOwnSource(context, sourceId);
  await refreshSubscription(context, sourceId);
  return requireOwnSource(context, sourceId);
}

export async function refreshDueSubscriptions(context: Context): Promise<void> {
  const sourceIds = await claimDueSubscriptions(context.db, {
    now: context.clock.now(),
    nextRefreshAt: getNextRefreshAt(context),
    limit: REFRESH_BATCH_SIZE,
  });
  await processIndependently(context, "Subscription refresh", sourceIds, (sourceId) =>
    refreshSubscription(context, sourceId),
  );
}
