import type { PencilDetail } from "@dailies/api/pencils";
import type { JobRow } from "@dailies/db/queries/jobs";
import { updatePencil } from "@dailies/db/queries/pencils";
import { canPencilDay } from "@dailies/rules/availability";
import { canReofferPencil } from "@dailies/rules/negotiations";
import { isTooLateToPencil } from "@dailies/rules/pencils";
import { listCurrentDates } from "@dailies/rules/shoots";

import { requireCompanyId } from "../access";
import { listCalendarDays } from "../calendar/read";
import type { ActorContext, Context } from "../context";
import { requireOwnJob } from "../jobs/require-job";
import { markPencilNotificationsRead } from "../notifications/read";
import { buildKitRequest } from "../pencils/kit";
import { lockOwnPencil } from "../pencils/lock";
import { storeOffer } from "../pencils/offer";
import { transitionPencil } from "../pencils/transition";
import { ConflictError } from "../refusal";
import { runTransaction } from "../transaction";

async function filterOfferableDates(
  tx: Context,
  job: JobRow,
  crewUserId: string,
  dates: string[],
): Promise<string[]> {
  const now = tx.clock.now();
  const jobDates = listCurrentDates(job);
  const days = await listCalendarDays(tx, crewUserId, dates);
  return days
    .filter((day) => canPencilDay(day.state))
    .map((day) => day.date)
    .filter((date) => jobDates.includes(date) && !isTooLateToPencil(date, job.callTime, now));
}

/** Creates a pencil on the terms of `pencilId`, or of its counter-offer, on the dates still available. */
export async function reofferPencil(
  context: ActorContext,
  pencilId: string,
): Promise<PencilDetail> {
  requireCompanyId(context.actor);
  return runTransaction(context, async (tx) => {
    const previous = await lockOwnPencil(tx, pencilId, { includeJob: true });
    if (!canReofferPencil(previous)) {
      throw new ConflictError(
        "not_reofferable",
        "This pencil has changed, and cannot be offered again.",
      );
    }

    const { crewUserId, expiresInHours } = previous;
    const counterOffer = previous.status === "offered" ? previous.counterOffer : null;
    const terms = counterOffer ?? previous;
    const job = await requireOwnJob(tx, previous.jobId);
    const dates = await filterOfferableDates(tx, job, crewUserId, terms.dates);
    if (dates.length === 0) {
      throw new ConflictError(
        "no_dates_available",
        "None of this pencil’s dates is still available.",
      );
    }

    if (counterOffer) {
      await transitionPencil(tx, previous, "replace", { actorUserId: tx.actor.userId });
    }
    const pencil = await storeOffer(tx, job, {
      crewUserId,
      dates,
      dayRatePence: terms.dayRatePence,
      // The production accepted the total of `counterOffer`, so its kit must not be re-priced.
      kit: counterOffer ? previous.kit : await buildKitRequest(tx, previous),
      expiresInHours,
      replacedPencil: counterOffer ? previous : undefined,
      notificationType: counterOffer ? "counter_offer_accepted" : undefined,
    });
    await updatePencil(tx.db, previous.id, { replacedById: pencil.id });
    await markPencilNotificationsRead(tx, tx.actor.userId, previous);
    return pencil;
  });
}
