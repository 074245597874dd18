import type { Page } from "@dailies/api/paging";
import type { StaffBooking, StaffBookingDetail, StaffBookingQuery } from "@dailies/api/refunds";
import { listBookingPayments } from "@dailies/db/queries/payments";
import { loadBookingFlags, searchBookingViews } from "@dailies/db/queries/refunds";

import { assertStaff } from "../access";
import { getBooking, toBooking } from "../bookings/read";
import type { ActorContext } from "../context";
import { mapPage } from "../paging";

export async function searchBookings(
  { db, actor, clock }: ActorContext,
  query: StaffBookingQuery,
): Promise<Page<StaffBooking>> {
  assertStaff(actor);
  const now = clock.now();
  const page = await searchBookingViews(db, query, now);
  const bookingIds = page.items.map((view) => view.id);
  const flagsById = await loadBookingFlags(db, bookingIds, now);
  return mapPage(page, (view) => ({
    ...toBooking(view, now),
    flags: flagsById.get(view.id) ?? [],
  }));
}

export async function getStaffBooking(
  context: ActorContext,
  bookingId: string,
): Promise<StaffBookingDetail> {
  const { db, actor, clock } = context;
  assertStaff(actor);
  const booking = await getBooking(context, bookingId);
  const flagsById = await loadBookingFlags(db, [bookingId], clock.now());
  return {
    ...booking,
    flags: flagsById.get(bookingId) ?? [],
    payments: await listBookingPayments(db, bookingId),
  };
}
