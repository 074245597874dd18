import { useMutation } from "@tanstack/react-query";

import { BookingReasonInput, CancellationAnswerInput } from "@dailies/api/cancellations";
import type { BookingDetail } from "@dailies/api/types.gen";

import { useIsCrew } from "../accounts/queries";
import { useClient } from "../context";
import { useApiForm } from "../forms/use-api-form";
import { getRequestText, type ReasonFormText } from "./labels";

/** A step on a paid booking that needs a reason. `send` resolves to the confirmation to show. */
export interface ReasonAction extends ReasonFormText {
  bookingId: string;
  send: (request: {
    params: { path: { id: string } };
    body: { reason: string };
  }) => Promise<string | null>;
}

export function useReasonForm(
  { bookingId, send }: ReasonAction,
  onSuccess: (message: string | null) => unknown,
) {
  return useApiForm({
    defaultValues: { reason: "" },
    schema: BookingReasonInput,
    toInput: ({ reason }) => ({ id: bookingId, reason }),
    send: ({ id, ...body }) => send({ params: { path: { id } }, body }),
    onSuccess,
  });
}

export function useRequestAction(booking: BookingDetail): ReasonAction {
  const { http } = useClient();
  return {
    ...getRequestText(booking, useIsCrew()),
    bookingId: booking.id,
    async send(request) {
      await http.POST("/bookings/{id}/cancellation", request);
      return "Request sent";
    },
  };
}

export function useAnswerForm(bookingId: string, onSuccess: (message: string) => unknown) {
  const { http } = useClient();
  return useApiForm({
    defaultValues: { isAgreed: "", answer: "" },
    schema: CancellationAnswerInput,
    toInput: ({ isAgreed, answer }) => ({
      id: bookingId,
      isAgreed: isAgreed === "" ? null : isAgreed === "agree",
      answer,
    }),
    send: ({ id, ...body }) =>
      http.POST("/bookings/{id}/cancellation/answer", { params: { path: { id } }, body }),
    onSuccess: () => onSuccess("Answer sent"),
  });
}

export function useWithdrawCancellation(id: string) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () =>
      http.POST("/bookings/{id}/cancellation/withdraw", { params: { path: { id } } }),
  });
}
