import { oc } from "@orpc/contract";
import * as z from "zod";

import { USER_ROLES } from "@dailies/rules/accounts";
import { CANCELLATION_STATUSES } from "@dailies/rules/cancellations";
import { LIMITS } from "@dailies/rules/limits";

import { defineOptionalText, defineRequiredText, Id, IdParam } from "./fields";

export const Cancellation = z
  .object({
    id: z.string(),
    bookingId: z.string(),
    status: z.enum(CANCELLATION_STATUSES),
    requestedBy: z.enum(USER_ROLES),
    reason: z.string(),
    isAgreed: z.boolean().nullable().describe("Null until the other side has answered."),
    answer: z.string().nullable(),
    declineReason: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: "Cancellation" });
export type Cancellation = z.infer<typeof Cancellation>;

/** The input of a cancellation request, and of the staff decision to refund or decline. */
export const BookingReasonInput = z.object({
  id: Id,
  reason: defineRequiredText("Reason", LIMITS.noteLength),
});
export type BookingReasonInput = z.infer<typeof BookingReasonInput>;

export const CancellationAnswerInput = z.object({
  id: Id,
  isAgreed: z.boolean("Say whether you agree to cancel."),
  answer: defineOptionalText("Note", LIMITS.noteLength),
});
export type CancellationAnswerInput = z.infer<typeof CancellationAnswerInput>;

export const cancellationsContract = {
  request: oc
    .route({
      method: "POST",
      path: "/bookings/{id}/cancellation",
      summary: "Ask to cancel a paid booking",
    })
    .input(BookingReasonInput)
    .output(Cancellation),
  answer: oc
    .route({
      method: "POST",
      path: "/bookings/{id}/cancellation/answer",
      summary: "Answer the other side's request to cancel",
    })
    .input(CancellationAnswerInput)
    .output(Cancellation),
  withdraw: oc
    .route({
      method: "POST",
      path: "/bookings/{id}/cancellation/withdraw",
      summary: "Withdraw own request to cancel",
    })
    .input(IdParam)
    .output(Cancellation),
  decline: oc
    .route({
      method: "POST",
      path: "/staff/bookings/{id}/decline-cancellation",
      summary: "Decline a request to cancel",
    })
    .input(BookingReasonInput)
    .output(Cancellation),
};
