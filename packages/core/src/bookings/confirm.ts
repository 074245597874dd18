import { updateBooking } from "@dailies/db/queries/bookings";
import { markSecuredDaysPaid } from "@dailies/db/queries/calendar";
import type { PaymentView } from "@dailies/db/queries/payments";
import { getPencilRow, listOpenPencils, type PencilRow } from "@dailies/db/queries/pencils";

import type { Context } from "../context";
import { issueInvoices } from "../invoices/issue";
import { refreshJobStatus } from "../jobs/lifecycle";
import { notifyPencilParties } from "../notifications/notify";
import { transitionPencil } from "../pencils/transition";

async function releaseClashingPencils(tx: Context, booked: PencilRow): Promise<void> {
  for (const pencil of await listOpenPencils(
    tx.db,
    { crewUserId: booked.crewUserId },
    tx.clock.now(),
  )) {
    const lostDates = pencil.dates.filter((date) => booked.dates.includes(date));
    if (lostDates.length === 0) continue;
    await transitionPencil(tx, pencil, "release", { lostDates });
    await notifyPencilParties(tx, pencil, ["production"], { type: "pencil_released" });
  }
}

/** Applies every consequence of a captured `payment`. Needs the job's and the crew member's locks. */
export async function confirmBooking(tx: Context, payment: PaymentView): Promise<void> {
  const pencil = await getPencilRow(tx.db, payment.pencilId);
  await updateBooking(tx.db, payment.bookingId, {
    status: "paid",
    paymentId: payment.id,
    paidByUserId: payment.payerUserId,
    paidAt: tx.clock.now(),
  });
  await markSecuredDaysPaid(tx.db, payment.bookingId);
  await transitionPencil(tx, pencil, "book", { actorUserId: payment.payerUserId });
  await releaseClashingPencils(tx, pencil);
  await refreshJobStatus(tx, payment.jobId);
  await issueInvoices(tx, payment, pencil);
}
