import { pressButton } from "../../support/controls";
import { submitCard } from "../../support/payment-provider";
import { pressControl } from "./press";
import type { Screen } from "./screen";

export const BOOKING_SCREENS: Screen[] = [
  { name: "pay", user: "production", path: "/pencils/:heldPencil/pay" },
  ...(["website", "phone"] as const).map((surface): Screen => ({
    name: `declined-card-on-${surface}`,
    user: "production",
    path: "/pencils/:heldPencil/pay",
    surface,
    async openDialog(page) {
      await pressButton(page, /^Pay £/);
      await submitCard(page, surface, "Declined card");
      await page.getByText("Card declined").waitFor();
    },
  })),
  { name: "payment-result", user: "production", path: "/checkouts/:checkout" },
  { name: "crew-list", user: "crew", path: "/bookings" },
  { name: "production-list", user: "production", path: "/bookings" },
  { name: "past-list", user: "production", path: "/bookings?period=past", surface: "website" },
  { name: "crew-booking", user: "crew", path: "/bookings/:paidBooking" },
  { name: "production-booking", user: "production", path: "/bookings/:paidBooking" },
  { name: "cancellation-request", user: "crew", path: "/bookings/:disputedBooking" },
  { name: "ended-booking", user: "production", path: "/bookings/:endedBooking" },
  { name: "refunded-booking", user: "crew", path: "/bookings/:refundedBooking" },
  { name: "early-review", user: "crew", path: "/bookings/:paidBooking/review" },
  { name: "review", user: "production", path: "/bookings/:endedBooking/review" },
  { name: "company-reviews", user: "crew", path: "/companies/:company/reviews" },

  {
    name: "ask-to-cancel",
    user: "production",
    path: "/bookings/:paidBooking",
    openDialog: pressControl("Ask to cancel"),
  },
  {
    name: "answer-request",
    user: "crew",
    path: "/bookings/:disputedBooking",
    openDialog: pressControl("Answer the request"),
  },
];
