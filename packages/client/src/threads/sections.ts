import type { Pencil, ThreadDetail } from "@dailies/api/types.gen";
import { summariseDates } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";
import { isPencilOpen } from "@dailies/rules/pencils";

import { useIsCrew } from "../accounts/queries";
import { canOfferPencil } from "../pencils/actions";
import { useToday } from "../time/hooks";

/** Lists the open pencils, and the latest one if it ended unbooked. The history covers the rest. */
export function listCurrentPencils({ pencils }: ThreadDetail): Pencil[] {
  return pencils.filter(
    ({ status }, index) => isPencilOpen(status) || (index === 0 && status !== "booked"),
  );
}

/** Names the thread's sections after the most advanced record among them. */
export function getSectionsLabel({ pencils, bookings }: ThreadDetail): string {
  if (bookings.length > 0) return "Booking";
  return pencils.length > 0 ? "Pencil" : "Job";
}

export function formatPencilTitle(pencil: Pencil, today: IsoDate): string {
  return `Pencil · ${summariseDates(pencil.dates, today)}`;
}

export function useThreadJob({ job, crew, pencils }: ThreadDetail) {
  const canViewProfile = !useIsCrew() && !crew.isDeleted;
  const today = useToday();
  return {
    caption: `${summariseDates(job.dates, today)} · ${job.town}`,
    canViewProfile,
    // After the first pencil, the latest pencil's own actions offer the next one.
    canOfferPencil: canViewProfile && canOfferPencil(job, today) && pencils.length === 0,
  };
}
