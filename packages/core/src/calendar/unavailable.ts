import type { CalendarDay, UnavailableInput } from "@dailies/api/calendar";
import { deleteUnavailableDay, insertUnavailableDay } from "@dailies/db/queries/calendar";
import { getPencilRow } from "@dailies/db/queries/pencils";
import { requireRow } from "@dailies/db/rows";
import { formatDay } from "@dailies/rules/date-format";

import type { ActorContext } from "../context";
import { transitionPencil } from "../pencils/transition";
import { runCrewChange } from "../profiles/change";
import { requireOwnProfile } from "../profiles/require-profile";
import { ConflictError } from "../refusal";
import { assertDatesInRange } from "./date-range";
import { listCalendarDays } from "./read";

async function getOwnDay(context: ActorContext, date: string): Promise<CalendarDay> {
  return requireRow(await listCalendarDays(context, context.actor.userId, [date]));
}

/** Declines the open pencils on `days`. Refuses unless `declinePencilIds` includes all of them. */
export async function declineDayPencils(
  tx: ActorContext,
  days: CalendarDay[],
  declinePencilIds: string[],
): Promise<void> {
  const unconfirmedDay = days.find(({ pencilIds }) =>
    pencilIds.some((pencilId) => !declinePencilIds.includes(pencilId)),
  );
  if (unconfirmedDay) {
    throw new ConflictError(
      "day_pencilled",
      `You are pencilled on ${formatDay(unconfirmedDay.date)}. Decline its pencils to mark it unavailable.`,
    );
  }
  for (const pencilId of new Set(days.flatMap((day) => day.pencilIds))) {
    await transitionPencil(tx, await getPencilRow(tx.db, pencilId), "decline", {
      actorUserId: tx.actor.userId,
    });
  }
}

export async function markDayUnavailable(
  context: ActorContext,
  { date, declinePencilIds }: UnavailableInput,
): Promise<CalendarDay> {
  const { userId } = await requireOwnProfile(context);
  assertDatesInRange(context, [date], "date");
  return runCrewChange(context, userId, async (tx) => {
    const day = await getOwnDay(tx, date);
    if (day.state === "booked") {
      throw new ConflictError(
        "day_booked",
        `You are booked on ${formatDay(date)}, so it cannot be marked unavailable.`,
      );
    }
    await declineDayPencils(tx, [day], declinePencilIds);
    await insertUnavailableDay(tx.db, userId, date);
    return getOwnDay(tx, date);
  });
}

export async function clearUnavailableDay(
  context: ActorContext,
  date: string,
): Promise<CalendarDay> {
  const { userId } = await requireOwnProfile(context);
  return runCrewChange(context, userId, async (tx) => {
    await deleteUnavailableDay(tx.db, userId, date);
    return getOwnDay(tx, date);
  });
}
