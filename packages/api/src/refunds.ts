import { oc } from "@orpc/contract";
import * as z from "zod";

import { LIMITS } from "@dailies/rules/limits";
import { PAYMENT_STATUSES } from "@dailies/rules/payments";
import { BOOKING_FLAGS, STAFF_BOOKING_FILTERS } from "@dailies/rules/refunds";

import { Booking, BookingDetail } from "./bookings";
import { BookingReasonInput } from "./cancellations";
import { defineText, IdParam } from "./fields";
import { definePage, PageQuery } from "./paging";

const BookingFlags = z.array(z.enum(BOOKING_FLAGS));

export const StaffBooking = Booking.extend({ flags: BookingFlags }).meta({ id: "StaffBooking" });
export type StaffBooking = z.infer<typeof StaffBooking>;

/** @public Exported for scripts/generate.ts, which names its type. */
export const StaffPayment = z
  .object({
    id: z.string().describe("Also the payment's id at the provider."),
    status: z.enum(PAYMENT_STATUSES),
    totalPence: z.number(),
    refundRefusal: z.string().nullable().describe("Why the provider refused the last refund."),
    statusChangedAt: z.date(),
  })
  .meta({ id: "StaffPayment" });

export const StaffBookingDetail = BookingDetail.extend({
  flags: BookingFlags,
  payments: z.array(StaffPayment),
}).meta({ id: "StaffBookingDetail" });
export type StaffBookingDetail = z.infer<typeof StaffBookingDetail>;

const StaffBookingQuery = PageQuery.extend({
  filter: z.enum(STAFF_BOOKING_FILTERS, "Choose one of the listed filters.").default("all"),
  query: defineText("Search", LIMITS.nameLength)
    .optional()
    .describe(
      "The start of any word of a name, job title or PO number, or a whole e-mail address, invoice number or id.",
    ),
});
export type StaffBookingQuery = z.infer<typeof StaffBookingQuery>;

export const refundsContract = {
  searchBookings: oc
    .route({ method: "GET", path: "/staff/bookings", summary: "Search all bookings" })
    .input(StaffBookingQuery)
    .output(definePage(StaffBooking)),
  getBooking: oc
    .route({
      method: "GET",
      path: "/staff/bookings/{id}",
      summary: "Get a booking with its payments",
    })
    .input(IdParam)
    .output(StaffBookingDetail),
  refund: oc
    .route({
      method: "POST",
      path: "/staff/bookings/{id}/refund",
      summary: "Refund a paid booking in full",
    })
    .input(BookingReasonInput)
    .output(StaffBookingDetail),
  dismissRefusal: oc
    .route({
      method: "POST",
      path: "/staff/bookings/{id}/dismiss-refund-refusal",
      summary: "Stop listing a refund that the provider refused",
    })
    .input(IdParam)
    .output(StaffBookingDetail),
};
