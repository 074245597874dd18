import type { MoveInput, PencilMove, PencilResult, PencilResults } from "@dailies/api/shoots";
import { countTakenPlaces } from "@dailies/db/queries/calendar";
import { type JobRow, updateJobRow } from "@dailies/db/queries/jobs";
import { getPencilRow, type PencilView, updatePencil } from "@dailies/db/queries/pencils";
import {
  listCommittedPencilViews,
  listMovableJobs,
  updateShootRow,
} from "@dailies/db/queries/shoots";
import { areDatesEqual, haveDatesPassed, sortUniqueDates } from "@dailies/rules/dates";
import type { ExpiryHours } from "@dailies/rules/pencils";
import { type DateMove, listCurrentDates, moveDates } from "@dailies/rules/shoots";

import { notifyApplicantsOfNewDates } from "../applications/notify";
import { withdrawCallSheets } from "../call-sheets/send";
import { broadcastCompanyUpdate } from "../companies/broadcast";
import type { ActorContext } from "../context";
import { appendHistory } from "../history/history";
import { appendJobHistory } from "../jobs/history";
import { refreshJobStatus } from "../jobs/lifecycle";
import { notifyPencilParties } from "../notifications/notify";
import { buildKitRequest } from "../pencils/kit";
import { lockOwnPencil } from "../pencils/lock";
import { offerPencil } from "../pencils/offer";
import { transitionPencil } from "../pencils/transition";
import { getToday } from "../ports/clock";
import { catchRefusal, InvalidFieldError, Refusal } from "../refusal";
import { runTransaction } from "../transaction";
import { previewShootMove } from "./move-preview";
import { toProblem } from "./pencils";
import { lockOwnShoot } from "./require-shoot";

/** A date under a paid booking stays on `job`, as superseded, until that booking is refunded. */
async function moveJob(tx: ActorContext, job: JobRow, newDates: string[]): Promise<void> {
  const paidCounts = await countTakenPlaces(tx.db, job.id, { paidOnly: true });
  const supersededDates = [...paidCounts.keys()].filter((date) => !newDates.includes(date));
  await updateJobRow(tx.db, job.id, {
    dates: sortUniqueDates([...newDates, ...supersededDates]),
    supersededDates: sortUniqueDates(supersededDates),
  });
  await appendJobHistory(tx, job.id, "job.move", tx.actor.userId);
  await refreshJobStatus(tx, job.id);
  await notifyApplicantsOfNewDates(tx, job.id);
}

/** Notifies the crew member of each of `pencils` that is paid and has a day still to come. */
async function notifyPaidCrew(tx: ActorContext, pencils: PencilView[]): Promise<void> {
  const today = getToday(tx.clock);
  for (const pencil of pencils) {
    if (pencil.booking?.status !== "paid" || haveDatesPassed(pencil.dates, today)) continue;
    await notifyPencilParties(tx, pencil, ["crew"], {
      type: "shoot_moved",
      bookingId: pencil.booking.id,
    });
  }
}

async function moveJobs(tx: ActorContext, shootId: string, move: DateMove): Promise<void> {
  const pencils = await listCommittedPencilViews(tx.db, shootId, tx.clock.now());
  for (const job of await listMovableJobs(tx.db, shootId)) {
    const currentDates = listCurrentDates(job);
    const newDates = moveDates(currentDates, move);
    if (areDatesEqual(newDates, currentDates)) continue;
    await moveJob(tx, job, newDates);
    await notifyPaidCrew(
      tx,
      pencils.filter((pencil) => pencil.jobId === job.id),
    );
  }
}

/** Offers a released pencil again with the same rate and kit. A refusal leaves it released. */
async function offerMovedPencil(
  tx: ActorContext,
  { pencil, offerDates }: PencilMove,
  expiresInHours: ExpiryHours,
): Promise<PencilResult> {
  const { jobId, crewUserId, dayRatePence } = pencil;
  const subject = { jobId, grade: pencil.job.grade, crew: pencil.crew };
  if (offerDates.length === 0) {
    const problem = { code: "not_free", message: "Not free on the new dates." };
    return { ...subject, outcome: "released", dates: pencil.dates, problem };
  }

  const kit = await buildKitRequest(tx, pencil);
  const input = { jobId, crewUserId, dates: offerDates, dayRatePence, expiresInHours, kit };
  const result = await catchRefusal(offerPencil(tx, input, "pencil_rescheduled"));
  if (result instanceof Refusal) {
    return { ...subject, outcome: "released", dates: pencil.dates, problem: toProblem(result) };
  }
  await updatePencil(tx.db, pencil.id, { replacedById: result.id });
  await appendHistory(tx, pencil.id, "pencil.replace", tx.actor.userId);
  return { ...subject, outcome: "offered", dates: offerDates, problem: null };
}

/** A replaced pencil gets no such notification, which could arrive after that of its replacement. */
async function notifyOfRelease(tx: ActorContext, pencilId: string): Promise<void> {
  const pencil = await getPencilRow(tx.db, pencilId);
  await notifyPencilParties(tx, pencil, ["crew"], { type: "pencil_released" });
}

/** Moves a shoot and its jobs, and replaces its open pencils, in one transaction. */
export function moveShoot(
  context: ActorContext,
  { id, dates, expiresInHours }: MoveInput & { id: string },
): Promise<PencilResults> {
  return runTransaction(context, async (tx) => {
    const shoot = await lockOwnShoot(tx, id);
    if (areDatesEqual(dates, shoot.dates)) {
      throw new InvalidFieldError("dates", "The shoot is already on these dates.");
    }
    const preview = await previewShootMove(tx, { id, dates });

    for (const { pencil } of preview.pencils) {
      await transitionPencil(tx, await lockOwnPencil(tx, pencil.id), "reschedule", {
        actorUserId: tx.actor.userId,
      });
    }
    await withdrawCallSheets(tx, shoot, dates);
    await updateShootRow(tx.db, id, { dates });
    await moveJobs(tx, id, { from: shoot.dates, to: dates, today: getToday(tx.clock) });
    const results: PencilResult[] = [];
    for (const pencilMove of preview.pencils) {
      const result = await offerMovedPencil(tx, pencilMove, expiresInHours);
      if (result.outcome === "released") await notifyOfRelease(tx, pencilMove.pencil.id);
      results.push(result);
    }
    await broadcastCompanyUpdate(tx, shoot.companyId);
    return { results };
  });
}
