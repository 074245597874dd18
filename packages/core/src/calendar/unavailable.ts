import type { CalendarDay, UnavailableInput } from "@dailies/api/calendar";
import { deleteUnavailableDay, insertUnavailableDay } from "@dailies/db/queries/calendar";
import { lockDiaries } from "@dailies/db/queries/locks";
import { getPencilRow } from "@dailies/db/queries/pencils";
import { requireRow } from "@dailies/db/rows";
import { formatDay } from "@dailies/rules/date-format";

import type { ActorContext } from "../context";
import { transitionPencil } from "../pencils/transition";
import { requireOwnProfile } from "../profiles/require-profile";
import { ConflictError } from "../refusal";
import { runTransaction } from "../transaction";
import { assertDatesInRange } from "./date-range";
import { listCalendarDays } from "./read";

async function getOwnDay(context: ActorContext, date: string): Promise<CalendarDay> {
  return requireRow(await listCalendarDays(context, context.actor.userId, [date]));
}

export async function markDayUnavailable(
  context: ActorContext,
  { date, declinePencilIds }: UnavailableInput,
): Promise<CalendarDay> {
  const { userId } = await requireOwnProfile(context);
  assertDatesInRange(context, [date], "date");
  return runTransaction(context, async (tx) => {
    await lockDiaries(tx.db, { crewUserIds: [userId] });
    const day = await getOwnDay(tx, date);
    if (day.state === "booked") {
      throw new ConflictError(
        "day_booked",
        `You are booked on ${formatDay(date)}, so it cannot be marked unavailable.`,
      );
    }
    if (day.pencilIds.some((pencilId) => !declinePencilIds.includes(pencilId))) {
      throw new ConflictError(
        "day_pencilled",
        `You are pencilled on ${formatDay(date)}. Decline its pencils to mark it unavailable.`,
      );
    }
    for (const pencilId of day.pencilIds) {
      await transitionPencil(tx, await getPencilRow(tx.db, pencilId), "decline", {
        actorUserId: userId,
      });
    }
    await insertUnavailableDay(tx.db, userId, date);
    tx.liveEvents.emit([userId], "data:update", {});
    return getOwnDay(tx, date);
  });
}

export async function clearUnavailableDay(
  context: ActorContext,
  date: string,
): Promise<CalendarDay> {
  const { userId } = await requireOwnProfile(context);
  return runTransaction(context, async (tx) => {
    await lockDiaries(tx.db, { crewUserIds: [userId] });
    await deleteUnavailableDay(tx.db, userId, date);
    tx.liveEvents.emit([userId], "data:update", {});
    return getOwnDay(tx, date);
  });
}
