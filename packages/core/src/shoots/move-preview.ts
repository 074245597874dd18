import type { MovePreview, PencilMove } from "@dailies/api/shoots";
import { loadDayFacts } from "@dailies/db/queries/day-facts";
import type { JobRow } from "@dailies/db/queries/jobs";
import type { PencilView } from "@dailies/db/queries/pencils";
import { listCommittedPencilViews, listMovableJobs } from "@dailies/db/queries/shoots";
import { canPencilDay, type DayFacts, toDayAvailability } from "@dailies/rules/availability";
import { areDatesEqual, sortUniqueDates } from "@dailies/rules/dates";
import { isPencilOpen, isTooLateToPencil } from "@dailies/rules/pencils";
import { type DateMove, listCurrentDates, moveDates } from "@dailies/rules/shoots";

import { assertDatesInRange } from "../calendar/date-range";
import type { ActorContext } from "../context";
import { toPencil } from "../pencils/read";
import { getToday } from "../ports/clock";
import { requireOwnShoot } from "./require-shoot";

function isReplacedByMove(pencil: PencilView, move: DateMove): boolean {
  return isPencilOpen(pencil.status) && !areDatesEqual(moveDates(pencil.dates, move), pencil.dates);
}

function isBookedOnOldDates(pencil: PencilView, jobs: JobRow[], move: DateMove): boolean {
  const job = jobs.find(({ id }) => id === pencil.jobId);
  if (!job || pencil.status !== "booked") return false;
  const newDates = moveDates(listCurrentDates(job), move);
  return pencil.dates.some((date) => !newDates.includes(date));
}

/** Describes a day as it will be once the pencils in `releasedIds` have been released. */
function toAvailability(facts: DayFacts, releasedIds: Set<string>) {
  const pencilIds = facts.pencilIds.filter((pencilId) => !releasedIds.has(pencilId));
  return toDayAvailability({ ...facts, pencilIds });
}

export async function previewShootMove(
  context: ActorContext,
  { id, dates }: { id: string; dates: string[] },
): Promise<MovePreview> {
  const { db, clock } = context;
  const shoot = await requireOwnShoot(context, id);
  const addedDates = dates.filter((date) => !shoot.dates.includes(date));
  assertDatesInRange(context, addedDates, "dates");

  const now = clock.now();
  const move = { from: shoot.dates, to: dates, today: getToday(clock) };
  const jobs = await listMovableJobs(db, id);
  const pencils = await listCommittedPencilViews(db, id, now);
  const replacedPencils = pencils.filter((pencil) => isReplacedByMove(pencil, move));
  const releasedIds = new Set(replacedPencils.map((pencil) => pencil.id));
  const getFacts = await loadDayFacts(db, {
    crewUserIds: pencils.map((pencil) => pencil.crewUserId),
    dates: sortUniqueDates(pencils.flatMap((pencil) => moveDates(pencil.dates, move))),
    now,
  });

  function toPencilMove(pencil: PencilView): PencilMove {
    const newDates = moveDates(pencil.dates, move);
    const availability = getFacts(pencil.crewUserId)
      .filter((facts) => newDates.includes(facts.date))
      .map((facts) => toAvailability(facts, releasedIds));
    const offerDates = availability
      .filter((day) => canPencilDay(day.state))
      .map((day) => day.date)
      .filter((date) => !isTooLateToPencil(date, pencil.job.callTime, now));
    return { pencil: toPencil(pencil, now), availability, offerDates };
  }

  return {
    pencils: replacedPencils.map(toPencilMove),
    bookings: pencils.filter((pencil) => isBookedOnOldDates(pencil, jobs, move)).map(toPencilMove),
  };
}
