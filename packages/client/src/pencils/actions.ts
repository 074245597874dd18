import type { Job, Pencil } from "@dailies/api/types.gen";
import type { IsoDate } from "@dailies/rules/dates";
import { hasJobEnded } from "@dailies/rules/jobs";
import { canReofferPencil } from "@dailies/rules/negotiations";
import { isPencilOpen, isTooLateToPencil } from "@dailies/rules/pencils";

import { useIsCrew } from "../accounts/queries";
import { PAYMENT_TITLE } from "../payments/labels";
import { useNow } from "../time/hooks";

type PencilAction = "accept" | "pay" | "viewBooking" | "viewReplacement" | "reoffer" | "offerAgain";

/** True while `pencil` is counting down. A payment being captured suspends its expiry. */
export function isPencilActive(pencil: Pencil): boolean {
  return isPencilOpen(pencil.status) && !pencil.isCapturing;
}

/** Returns the dates of an ended `pencil` that a new offer could still cover. */
export function listRemainingDates(pencil: Pencil, now: Date): IsoDate[] {
  if (pencil.job.status !== "open") return [];
  return pencil.dates
    .filter((date) => pencil.job.dates.includes(date) && !pencil.lostDates.includes(date))
    .filter((date) => !isTooLateToPencil(date, pencil.job.callTime, now));
}

export function getPrimaryAction(pencil: Pencil, isCrew: boolean, now: Date): PencilAction | null {
  if (pencil.isCapturing) return null;
  if (pencil.status === "booked") return "viewBooking";
  if (pencil.replacedById !== null) return "viewReplacement";
  if (pencil.status === "offered") return isCrew ? "accept" : null;
  if (isCrew || pencil.crew.isDeleted) return null;
  if (pencil.status === "held") return "pay";
  if (listRemainingDates(pencil, now).length === 0) return null;
  return canReofferPencil(pencil) ? "reoffer" : "offerAgain";
}

export function usePrimaryAction(pencil: Pencil): PencilAction | null {
  return getPrimaryAction(pencil, useIsCrew(), useNow());
}

export function getActionLabels(pencil: Pencil): Record<PencilAction, string> {
  const offerAgain = pencil.lostDates.length > 0 ? "Pencil the other days" : "Pencil again";
  return {
    accept: "Accept hold",
    pay: PAYMENT_TITLE,
    viewBooking: "View booking",
    viewReplacement: "View the new pencil",
    reoffer: offerAgain,
    offerAgain,
  };
}

/** Without a `job`, the production chooses one of its open jobs in the offer form. */
export function canOfferPencil(
  job: (Pick<Job, "status" | "dates"> & { supersededDates?: IsoDate[] }) | undefined,
  today: IsoDate,
): boolean {
  return !job || (job.status === "open" && !hasJobEnded(job, today));
}

/** Returns the screen that `action` opens, or null if it is not a link. */
export function getActionPath(pencil: Pencil, action: PencilAction): string | null {
  const paths: Record<PencilAction, string | null> = {
    accept: null,
    pay: `/pencils/${pencil.id}/pay`,
    viewBooking: `/bookings/${pencil.bookingId}`,
    viewReplacement: `/pencils/${pencil.replacedById}`,
    reoffer: null,
    offerAgain: null,
  };
  return paths[action];
}
