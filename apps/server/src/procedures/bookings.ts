import { openBooking } from "@dailies/core/bookings/open";
import { getBooking, listBookings } from "@dailies/core/bookings/read";

import { signedIn, signedInOrSuspended } from "../orpc/context";

export const bookingsProcedures = {
  open: signedIn.bookings.open.handler(({ context, input }) =>
    openBooking(context, input.pencilId),
  ),
  list: signedInOrSuspended.bookings.list.handler(({ context, input }) =>
    listBookings(context, input),
  ),
  get: signedInOrSuspended.bookings.get.handler(({ context, input }) =>
    getBooking(context, input.id),
  ),
};
