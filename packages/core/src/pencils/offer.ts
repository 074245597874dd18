import type { PencilDetail, PencilInput } from "@dailies/api/pencils";
import { markApplicationPencilled } from "@dailies/db/queries/applications";
import type { JobRow } from "@dailies/db/queries/jobs";
import { insertPencil, listOpenPencils, updatePencil } from "@dailies/db/queries/pencils";
import type { ProfileRow } from "@dailies/db/queries/profiles";
import { canPencilDay } from "@dailies/rules/availability";
import { formatDates } from "@dailies/rules/date-format";
import type { NotificationType } from "@dailies/rules/notifications";
import { calculatePencilExpiry, NO_EXPIRY_MESSAGE } from "@dailies/rules/pencils";

import { listCalendarDays } from "../calendar/read";
import type { ActorContext, Context } from "../context";
import { requireVisibleCrew } from "../crew/require-crew";
import { appendHistory } from "../history/history";
import { assertJobStatus, lockOwnJob } from "../jobs/require-job";
import { notifyPencilParties } from "../notifications/notify";
import { markPencilNotificationsRead } from "../notifications/read";
import { assertRateMeetsMinimum } from "../rate-minimums/read";
import { ConflictError, InvalidFieldError } from "../refusal";
import { runTransaction } from "../transaction";
import { broadcastPencilUpdate } from "./broadcast";
import { resolveKitLines } from "./kit";
import { getPencil } from "./read";

async function assertDatesOfferable(
  tx: Context,
  job: JobRow,
  crew: ProfileRow,
  dates: string[],
): Promise<void> {
  const foreignDates = dates.filter((date) => !job.dates.includes(date));
  if (foreignDates.length > 0) {
    throw new InvalidFieldError(
      "dates",
      `This job’s dates do not include ${formatDates(foreignDates)}.`,
    );
  }

  const supersededDates = dates.filter((date) => job.supersededDates.includes(date));
  if (supersededDates.length > 0) {
    throw new InvalidFieldError(
      "dates",
      `The shoot has moved from ${formatDates(supersededDates)}.`,
    );
  }

  const days = await listCalendarDays(tx, crew.userId, dates);
  const blockedState = days.find((day) => !canPencilDay(day.state))?.state;
  if (blockedState) {
    const blockedDates = days.filter((day) => day.state === blockedState).map((day) => day.date);
    throw new ConflictError(
      `day_${blockedState}`,
      `${crew.displayName} is ${blockedState} on ${formatDates(blockedDates)}.`,
      "dates",
    );
  }

  const openPencils = await listOpenPencils(tx.db, { crewUserId: crew.userId }, tx.clock.now());
  const repeatedDates = openPencils
    .filter((pencil) => pencil.jobId === job.id)
    .flatMap((pencil) => pencil.dates.filter((date) => dates.includes(date)));
  if (repeatedDates.length > 0) {
    throw new ConflictError(
      "already_pencilled",
      `You have already pencilled ${crew.displayName} for this job on ${formatDates(repeatedDates)}.`,
      "dates",
    );
  }
}

interface Offer extends Omit<PencilInput, "jobId" | "expiresInHours"> {
  expiresInHours: number;
  /** The new pencil inherits this one's rank and any challenge to it. */
  replacedPencil?: { sequence: number; isChallenged: boolean };
  /** Tells the crew member why the pencil was offered. Defaults to "pencil_offered". */
  notificationType?: NotificationType;
}

/** Needs the locks of `job` and of the crew member. */
export async function storeOffer(
  tx: ActorContext,
  job: JobRow,
  offer: Offer,
): Promise<PencilDetail> {
  const { crewUserId, dates, dayRatePence, expiresInHours } = offer;
  const crew = await requireVisibleCrew(tx, crewUserId);
  await assertDatesOfferable(tx, job, crew, dates);
  assertJobStatus(job, ["open"]);
  await assertRateMeetsMinimum(tx, { ...job, dayRatePence });
  const createdAt = tx.clock.now();
  const expiresAt = calculatePencilExpiry(
    { dates, callTime: job.callTime, expiresInHours },
    createdAt,
  );
  if (!expiresAt) throw new InvalidFieldError("dates", NO_EXPIRY_MESSAGE);

  const pencil = await insertPencil(tx.db, {
    jobId: job.id,
    crewUserId,
    companyId: job.companyId,
    dates,
    dayRatePence,
    kit: resolveKitLines(crew, offer.kit),
    sequence: offer.replacedPencil?.sequence,
    isChallenged: offer.replacedPencil?.isChallenged,
    status: "offered",
    expiresInHours,
    expiresAt,
    createdAt,
  });
  await markApplicationPencilled(tx.db, pencil);
  await appendHistory(tx, pencil.id, "pencil.offer", tx.actor.userId);
  await markPencilNotificationsRead(tx, tx.actor.userId, pencil);
  await notifyPencilParties(tx, pencil, ["crew"], {
    type: offer.notificationType ?? "pencil_offered",
  });
  await broadcastPencilUpdate(tx, pencil);
  const detail = await getPencil(tx, pencil.id);
  if (detail.rank !== null && detail.rank > 1) {
    await updatePencil(tx.db, pencil.id, { announcedRank: detail.rank });
  }
  return detail;
}

export function offerPencil(
  context: ActorContext,
  input: PencilInput,
  notificationType?: NotificationType,
): Promise<PencilDetail> {
  return runTransaction(context, async (tx) => {
    const job = await lockOwnJob(tx, input.jobId, [input.crewUserId]);
    return storeOffer(tx, job, { ...input, notificationType });
  });
}
