import type { JobInput } from "@dailies/api/jobs";
import { countTakenPlaces } from "@dailies/db/queries/calendar";
import type { JobRow } from "@dailies/db/queries/jobs";
import { listOpenPencils } from "@dailies/db/queries/pencils";
import { formatDates } from "@dailies/rules/date-format";
import { formatCount } from "@dailies/rules/text";

import type { Context } from "../context";
import { ConflictError } from "../refusal";

/** Counts a job's open pencils and paid bookings by date. */
async function countCommitments(tx: Context, jobId: string): Promise<Map<string, number>> {
  const countsByDate = await countTakenPlaces(tx.db, jobId, { paidOnly: true });
  const openPencils = await listOpenPencils(tx.db, { jobId }, tx.clock.now());
  for (const date of openPencils.flatMap((pencil) => pencil.dates)) {
    countsByDate.set(date, (countsByDate.get(date) ?? 0) + 1);
  }
  return countsByDate;
}

/** Refuses an `edit` that takes the grade, location, a date or a place from a pencil or booking. */
export async function assertCommitmentsKept(
  tx: Context,
  job: JobRow,
  edit: JobInput,
): Promise<void> {
  const countsByDate = await countCommitments(tx, job.id);
  if (countsByDate.size === 0) return;

  if (edit.grade !== job.grade) {
    throw new ConflictError(
      "job_committed",
      "The grade cannot change while crew are pencilled or booked.",
      "grade",
    );
  }
  if (edit.postcode !== job.postcode) {
    throw new ConflictError(
      "job_committed",
      "The location cannot change while crew are pencilled or booked.",
      "postcode",
    );
  }
  const removedDates = [...countsByDate.keys()].filter((date) => !edit.dates.includes(date));
  if (removedDates.length > 0) {
    throw new ConflictError(
      "job_committed",
      `You cannot remove ${formatDates(removedDates)} while crew are pencilled or booked.`,
      "dates",
    );
  }
  if (edit.dates.every((date) => job.supersededDates.includes(date))) {
    throw new ConflictError(
      "job_committed",
      "The shoot has moved from these dates. Keep at least one of its new dates.",
      "dates",
    );
  }
  const minPlaceCount = Math.min(job.places, Math.max(...countsByDate.values()));
  if ((edit.places ?? job.places) < minPlaceCount) {
    throw new ConflictError(
      "job_committed",
      `Crew are pencilled or booked for ${formatCount(minPlaceCount, "place")}, so the job cannot have fewer.`,
      "places",
    );
  }
}
