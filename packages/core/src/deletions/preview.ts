import type { DeletionBlocker, DeletionPreview } from "@dailies/api/deletions";
import { listMemberIds } from "@dailies/db/queries/companies";
import { findUnfinishedBooking } from "@dailies/db/queries/deletions";
import type { Party } from "@dailies/db/queries/parties";
import { listActiveMemberIds } from "@dailies/db/queries/suspensions";
import { summariseDates } from "@dailies/rules/date-format";

import type { Actor, Context } from "../context";
import { getToday } from "../ports/clock";

async function findBlocker({ db, clock }: Context, party: Party): Promise<DeletionBlocker | null> {
  const today = getToday(clock);
  const booking = await findUnfinishedBooking(db, party, today);
  if (!booking) return null;

  const bookingName = `${booking.jobTitle} (${summariseDates(booking.dates, today)})`;
  if (booking.paymentStatus === "captured") {
    return {
      bookingId: booking.id,
      code: "booking_upcoming",
      message: `You have a paid booking for ${bookingName}. You can delete your account once its last day has passed, or once every upcoming booking is cancelled and refunded.`,
    };
  }
  const transferName = booking.paymentStatus === "refunding" ? "refund" : "payment";
  return {
    bookingId: booking.id,
    code: "payment_in_progress",
    message: `The ${transferName} for ${bookingName} is going through. You cannot delete your account until it has finished.`,
  };
}

/** Only a result under `lockAccount` is binding. */
export async function previewDeletion(
  context: Context,
  { userId, companyId }: Pick<Actor, "userId" | "companyId">,
): Promise<DeletionPreview> {
  if (companyId === null) {
    const blocker = await findBlocker(context, { crewUserId: userId });
    return { hasColleagues: false, hasActiveColleague: false, blocker };
  }
  const memberIds = await listMemberIds(context.db, companyId);
  const activeMemberIds = await listActiveMemberIds(context.db, companyId);
  const hasActiveColleague = activeMemberIds.some((memberId) => memberId !== userId);
  return {
    hasColleagues: memberIds.length > 1,
    hasActiveColleague,
    blocker: hasActiveColleague ? null : await findBlocker(context, { companyId }),
  };
}
