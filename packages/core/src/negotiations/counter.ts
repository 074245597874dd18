import type { CounterOfferInput } from "@dailies/api/negotiations";
import type { PencilDetail } from "@dailies/api/pencils";
import { getJobRow } from "@dailies/db/queries/jobs";

import { requireCrewUserId } from "../access";
import type { ActorContext } from "../context";
import { notifyPencilParties } from "../notifications/notify";
import { assertTransitionAllowed } from "../pencils/transition";
import { assertRateMeetsMinimum } from "../rate-minimums/read";
import { ConflictError, InvalidFieldError, Refusal } from "../refusal";
import { amendOpenPencil } from "./amend";

/** The pencil stays offered. Its counter-offer is immutable, so a re-offer uses the terms shown. */
export async function counterPencil(
  context: ActorContext,
  { id, dates, dayRatePence }: CounterOfferInput,
): Promise<PencilDetail> {
  requireCrewUserId(context.actor);
  return amendOpenPencil(context, id, "pencil.counter", async (tx, pencil) => {
    assertTransitionAllowed(pencil, "accept");
    if (pencil.counterOffer) {
      throw new ConflictError(
        "already_countered",
        "You have already suggested changes to this pencil.",
      );
    }
    if (dates.some((date) => !pencil.dates.includes(date))) {
      throw new InvalidFieldError("dates", "Choose from the days that were offered.");
    }
    if (dates.length === pencil.dates.length && dayRatePence === pencil.dayRatePence) {
      throw new Refusal(
        400,
        "terms_unchanged",
        "Change the days or the rate, or accept the hold as it is.",
      );
    }
    await assertRateMeetsMinimum(tx, { ...(await getJobRow(tx.db, pencil.jobId)), dayRatePence });
    await notifyPencilParties(tx, pencil, ["production"], { type: "pencil_countered" });
    return { counterOffer: { dates, dayRatePence } };
  });
}
