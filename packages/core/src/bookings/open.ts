import type { BookingDetail } from "@dailies/api/bookings";
import { insertBooking, updateBooking } from "@dailies/db/queries/bookings";
import { getDateBounds } from "@dailies/rules/dates";

import { requireCompanyId } from "../access";
import type { ActorContext } from "../context";
import { lockOwnPencil } from "../pencils/lock";
import { getPencil } from "../pencils/read";
import { assertTransitionAllowed } from "../pencils/transition";
import { runTransaction } from "../transaction";
import { getBooking } from "./read";

/** Creates a held pencil's booking, or returns the existing one at its current price. */
export async function openBooking(context: ActorContext, pencilId: string): Promise<BookingDetail> {
  const companyId = requireCompanyId(context.actor);
  return runTransaction(context, async (tx) => {
    const pencil = await lockOwnPencil(tx, pencilId);
    if (pencil.status !== "booked") assertTransitionAllowed(pencil, "book");

    const { price, bookingId } = await getPencil(tx, pencilId);
    if (bookingId) {
      await updateBooking(tx.db, bookingId, price);
      return getBooking(tx, bookingId);
    }
    const booking = await insertBooking(tx.db, {
      ...price,
      pencilId,
      companyId,
      jobId: pencil.jobId,
      crewUserId: pencil.crewUserId,
      lastDate: getDateBounds(pencil.dates).to,
      status: "awaiting_payment",
    });
    return getBooking(tx, booking.id);
  });
}
