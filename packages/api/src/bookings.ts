import { oc } from "@orpc/contract";
import * as z from "zod";

import { BOOKING_STATUSES } from "@dailies/rules/bookings";

import { Contact } from "./accounts";
import { Cancellation } from "./cancellations";
import { DateField, Id, IdParam } from "./fields";
import { HistoryEvent } from "./history";
import { Invoice } from "./invoices";
import { definePage, PageQuery } from "./paging";
import { Pencil, Price } from "./pencils";
import { BookingReviews } from "./reviews";

export const Booking = Price.extend({
  id: z.string(),
  pencilId: z.string(),
  pencil: Pencil,
  status: z.enum(BOOKING_STATUSES),
  paymentId: z.string().nullable(),
  paidAt: z.date().nullable(),
}).meta({ id: "Booking" });
export type Booking = z.infer<typeof Booking>;

export const ListedBooking = Booking.extend({
  hasOpenCancellation: z.boolean().describe("Whether a request to cancel is undecided."),
}).meta({ id: "ListedBooking" });
export type ListedBooking = z.infer<typeof ListedBooking>;

export const PaymentProblem = z
  .object({ code: z.string(), message: z.string() })
  .meta({ id: "PaymentProblem" });
export type PaymentProblem = z.infer<typeof PaymentProblem>;

export const BookingDetail = Booking.extend({
  contact: Contact.nullable().describe("The other side, while a paid booking links the two."),
  paymentProblem: PaymentProblem.nullable().describe(
    "Production only: why payment would be refused now.",
  ),
  invoices: z.array(Invoice),
  cancellations: z.array(Cancellation).describe("Requests to cancel, newest first."),
  refund: z
    .object({ reason: z.string().nullable() })
    .nullable()
    .describe("Set once staff refund the booking. It stays paid until the provider confirms."),
  reviews: BookingReviews,
  history: z.array(HistoryEvent),
}).meta({ id: "BookingDetail" });
export type BookingDetail = z.infer<typeof BookingDetail>;

const BookingQuery = PageQuery.extend({
  endsFrom: DateField.optional().describe(
    "Only bookings whose last day is this date or later, soonest first.",
  ),
  endsBefore: DateField.optional().describe("Only bookings whose last day is before this date."),
});
export type BookingQuery = z.infer<typeof BookingQuery>;

export const bookingsContract = {
  open: oc
    .route({
      method: "POST",
      path: "/bookings",
      summary: "Create or re-price a held pencil's booking",
    })
    .input(z.object({ pencilId: Id }))
    .output(BookingDetail),
  list: oc
    .route({
      method: "GET",
      path: "/bookings",
      summary: "List own paid and refunded bookings, latest first",
    })
    .input(BookingQuery)
    .output(definePage(ListedBooking)),
  get: oc
    .route({ method: "GET", path: "/bookings/{id}", summary: "Get a booking" })
    .input(IdParam)
    .output(BookingDetail),
};
