import { getStaffBooking, searchBookings } from "@dailies/core/refunds/read";
import { dismissRefundRefusal, refundBooking } from "@dailies/core/refunds/refund";

import { signedIn } from "../orpc/context";

export const refundsProcedures = {
  searchBookings: signedIn.refunds.searchBookings.handler(({ context, input }) =>
    searchBookings(context, input),
  ),
  getBooking: signedIn.refunds.getBooking.handler(({ context, input }) =>
    getStaffBooking(context, input.id),
  ),
  refund: signedIn.refunds.refund.handler(({ context, input }) => refundBooking(context, input)),
  dismissRefusal: signedIn.refunds.dismissRefusal.handler(({ context, input }) =>
    dismissRefundRefusal(context, input.id),
  ),
};
