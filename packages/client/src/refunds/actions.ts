import { useMutation } from "@tanstack/react-query";

import type { BookingDetail } from "@dailies/api/types.gen";
import { formatMoney } from "@dailies/rules/money";
import { calculatePayeePence } from "@dailies/rules/pricing";

import type { ReasonAction } from "../cancellations/forms";
import { useClient } from "../context";
import { readData } from "../http/read-data";

const REASON_HINT = "Both sides will read this.";

export function useRefundAction(booking: BookingDetail): ReasonAction {
  const { http } = useClient();
  const { company, crew } = booking.pencil;
  const total = formatMoney(booking.totalPence);
  return {
    bookingId: booking.id,
    title: "Refund in full",
    description: `${company.name} gets ${total} back, of which ${formatMoney(calculatePayeePence(booking))} comes from ${crew.displayName}. The days are freed and credit notes are issued. This cannot be undone.`,
    hint: REASON_HINT,
    submitLabel: `Refund ${total}`,
    async send(request) {
      const { status, refund } = await readData(http.POST("/staff/bookings/{id}/refund", request));
      // The booking's page shows the provider's refusal.
      if (refund === null) return null;
      return status === "refunded" ? "Booking refunded" : "Refund started";
    },
  };
}

export function useDeclineAction(bookingId: string): ReasonAction {
  const { http } = useClient();
  return {
    bookingId,
    title: "Decline request",
    description: "The booking stays paid, and both sides are told.",
    hint: REASON_HINT,
    submitLabel: "Decline request",
    async send(request) {
      await http.POST("/staff/bookings/{id}/decline-cancellation", request);
      return "Request declined";
    },
  };
}

export function useDismissRefusal(id: string) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () =>
      http.POST("/staff/bookings/{id}/dismiss-refund-refusal", { params: { path: { id } } }),
  });
}
