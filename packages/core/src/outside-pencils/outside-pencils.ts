import type { DayBlock } from "@dailies/api/day-blocks";
import type {
  ConversionInput,
  OutsidePencil,
  OutsidePencilInput,
} from "@dailies/api/outside-pencils";
import {
  deleteOutsidePencil,
  insertOutsidePencil,
  listUpcomingOutsidePencils,
} from "@dailies/db/queries/outside-pencils";
import { LIMITS } from "@dailies/rules/limits";

import { requireCrewUserId } from "../access";
import { assertDatesInRange } from "../calendar/date-range";
import type { ActorContext } from "../context";
import { createDayBlock } from "../day-blocks/day-blocks";
import { getToday } from "../ports/clock";
import { runCrewChange } from "../profiles/change";
import { requireOwnProfile } from "../profiles/require-profile";
import { ConflictError, NotFoundError } from "../refusal";

export async function createOutsidePencil(
  context: ActorContext,
  input: OutsidePencilInput,
): Promise<OutsidePencil> {
  const { userId } = await requireOwnProfile(context);
  assertDatesInRange(context, input.dates, "dates");
  return runCrewChange(context, userId, async (tx) => {
    const outsidePencils = await listUpcomingOutsidePencils(tx.db, userId, getToday(tx.clock));
    if (outsidePencils.length >= LIMITS.diaryEntryCount) {
      throw new ConflictError(
        "too_many_outside_pencils",
        `You can have up to ${LIMITS.diaryEntryCount} outside pencils. Remove one first.`,
      );
    }
    return insertOutsidePencil(tx.db, { ...input, crewUserId: userId });
  });
}

export async function removeOutsidePencil(context: ActorContext, id: string): Promise<void> {
  const userId = requireCrewUserId(context.actor);
  await runCrewChange(context, userId, async (tx) => {
    if (!(await deleteOutsidePencil(tx.db, userId, id))) throw new NotFoundError("outside pencil");
  });
}

/** Replaces an outside pencil with a block of its remaining dates. */
export async function convertOutsidePencil(
  context: ActorContext,
  { id, declinePencilIds }: ConversionInput,
): Promise<DayBlock> {
  const userId = requireCrewUserId(context.actor);
  return runCrewChange(context, userId, async (tx) => {
    const outsidePencil = await deleteOutsidePencil(tx.db, userId, id);
    if (!outsidePencil) throw new NotFoundError("outside pencil");
    const today = getToday(tx.clock);
    const dates = outsidePencil.dates.filter((date) => date >= today);
    if (dates.length === 0) throw new ConflictError("dates_passed", "Those days have passed.");
    return createDayBlock(tx, { kind: "dates", dates, note: outsidePencil.note, declinePencilIds });
  });
}
