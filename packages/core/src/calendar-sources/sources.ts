import type { CalendarSource, CalendarSourceInput } from "@dailies/api/calendar-sources";
import {
  type CalendarSourceRow,
  deleteCalendarSource,
  insertCalendarSource,
  listCalendarSources,
  type NewCalendarSource,
  replaceSourceDates,
  updateCalendarSource,
} from "@dailies/db/queries/calendar-sources";
import { getImportRange } from "@dailies/rules/calendar-sources";
import { LIMITS } from "@dailies/rules/limits";

import { requireCrewUserId } from "../access";
import { listCalendarDays, listDayPencilViews } from "../calendar/read";
import type { ActorContext, Context } from "../context";
import { notifyPencilParties } from "../notifications/notify";
import { getToday } from "../ports/clock";
import { runCrewChange } from "../profiles/change";
import { requireOwnProfile } from "../profiles/require-profile";
import { ConflictError, NotFoundError } from "../refusal";

type SourceFields = Omit<NewCalendarSource, "crewUserId" | "updatedAt">;

function listOwnSources({ db, actor, clock }: ActorContext) {
  return listCalendarSources(db, requireCrewUserId(actor), getToday(clock));
}

export async function requireOwnSource(context: ActorContext, sourceId: string) {
  const source = (await listOwnSources(context)).find(({ id }) => id === sourceId);
  if (!source) throw new NotFoundError("calendar");
  return source;
}

/** Replaces the dates of `source`. A clashing pencil or booking stands, and its crew member is told. */
export async function storeSourceDates(
  tx: Context,
  source: CalendarSourceRow,
  dates: string[],
): Promise<void> {
  const { from, to } = getImportRange(getToday(tx.clock));
  const datesInRange = dates.filter((date) => date >= from && date <= to);
  const addedDates = await replaceSourceDates(tx.db, source, datesInRange);
  await updateCalendarSource(tx.db, source.id, { updatedAt: tx.clock.now() });
  if (addedDates.length === 0) return;

  const addedDays = await listCalendarDays(tx, source.crewUserId, addedDates);
  for (const pencil of await listDayPencilViews(tx, addedDays)) {
    await notifyPencilParties(tx, pencil, ["crew"], {
      type: "diary_clash",
      dedupeKey: `diary_clash:${pencil.id}`,
    });
  }
}

/** A subscription is identified by its URL, and any other source by its kind and name. */
function isSameSource(source: CalendarSourceRow, { kind, name, url }: SourceFields): boolean {
  return url ? source.url === url : source.kind === kind && source.name === name;
}

/** Stores a source in place of any earlier copy of it. */
export function replaceSource(
  context: ActorContext,
  fields: SourceFields,
  dates: string[],
): Promise<CalendarSource> {
  const crewUserId = context.actor.userId;
  return runCrewChange(context, crewUserId, async (tx) => {
    const sources = await listOwnSources(tx);
    const previousSource = sources.find((source) => isSameSource(source, fields));
    if (previousSource) {
      await deleteCalendarSource(tx.db, previousSource.id);
    } else if (sources.length >= LIMITS.calendarSourceCount) {
      throw new ConflictError(
        "too_many_calendars",
        `You can link up to ${LIMITS.calendarSourceCount} calendars. Remove one first.`,
      );
    }
    const updatedAt = tx.clock.now();
    const source = await insertCalendarSource(tx.db, { ...fields, crewUserId, updatedAt });
    await storeSourceDates(tx, source, dates);
    return requireOwnSource(tx, source.id);
  });
}

export async function saveSource(
  context: ActorContext,
  { dates, ...fields }: CalendarSourceInput,
): Promise<CalendarSource> {
  await requireOwnProfile(context);
  return replaceSource(context, fields, dates);
}

export function updateDeviceDates(
  context: ActorContext,
  { id, dates }: { id: string; dates: string[] },
): Promise<CalendarSource> {
  return runCrewChange(context, context.actor.userId, async (tx) => {
    const source = await requireOwnSource(tx, id);
    if (source.kind !== "device") throw new NotFoundError("phone calendar");
    await storeSourceDates(tx, source, dates);
    return requireOwnSource(tx, id);
  });
}

export function removeSource(context: ActorContext, sourceId: string): Promise<void> {
  return runCrewChange(context, context.actor.userId, async (tx) => {
    await requireOwnSource(tx, sourceId);
    await deleteCalendarSource(tx.db, sourceId);
  });
}
