import type { DayBlock, DayBlockInput } from "@dailies/api/day-blocks";
import {
  deleteDayBlock,
  insertDayBlock,
  listUpcomingDayBlocks,
} from "@dailies/db/queries/day-blocks";
import { listBlockDates } from "@dailies/rules/day-blocks";
import { LIMITS } from "@dailies/rules/limits";

import { requireCrewUserId } from "../access";
import { assertDatesInRange } from "../calendar/date-range";
import { listCalendarDays } from "../calendar/read";
import { declineDayPencils } from "../calendar/unavailable";
import type { ActorContext } from "../context";
import { getToday } from "../ports/clock";
import { runCrewChange } from "../profiles/change";
import { requireOwnProfile } from "../profiles/require-profile";
import { ConflictError, InvalidFieldError, NotFoundError } from "../refusal";

function requireBlockDates(context: ActorContext, input: DayBlockInput): string[] {
  if (input.kind === "dates") {
    assertDatesInRange(context, input.dates, "dates");
  } else {
    assertDatesInRange(context, [input.from], "from");
    assertDatesInRange(context, [input.to], "to");
  }
  const dates = listBlockDates(input);
  if (dates.length === 0) {
    throw new InvalidFieldError("weekdays", "None of those weekdays falls between the two dates.");
  }
  return dates;
}

/** Booked days are left out, so that a pattern can run across them. */
export async function createDayBlock(
  context: ActorContext,
  input: DayBlockInput,
): Promise<DayBlock> {
  const { userId } = await requireOwnProfile(context);
  const dates = requireBlockDates(context, input);
  return runCrewChange(context, userId, async (tx) => {
    const blocks = await listUpcomingDayBlocks(tx.db, userId, getToday(tx.clock));
    if (blocks.length >= LIMITS.diaryEntryCount) {
      throw new ConflictError(
        "too_many_blocks",
        `You can have up to ${LIMITS.diaryEntryCount} blocks. Remove one first.`,
      );
    }
    const days = await listCalendarDays(tx, userId, dates);
    const unbookedDays = days.filter((day) => day.state !== "booked");
    if (unbookedDays.length === 0) {
      throw new ConflictError("day_booked", "You are already booked on all of those days.");
    }
    await declineDayPencils(tx, unbookedDays, input.declinePencilIds);
    const weekdays = input.kind === "weekly" ? input.weekdays : null;
    return insertDayBlock(
      tx.db,
      { crewUserId: userId, note: input.note, weekdays },
      unbookedDays.map((day) => day.date),
    );
  });
}

export async function removeDayBlock(context: ActorContext, blockId: string): Promise<void> {
  const userId = requireCrewUserId(context.actor);
  await runCrewChange(context, userId, async (tx) => {
    if (!(await deleteDayBlock(tx.db, userId, blockId))) throw new NotFoundError("block");
  });
}
