import { answerCancellation, requestCancellation } from "@dailies/core/cancellations/request";
import { refundBooking } from "@dailies/core/refunds/refund";

import { createBookedJob } from "./bookings";
import type { Demo } from "./demo";
import { STAFF_LOGIN } from "./staff";

/** Adds a refunded booking with its credit notes, and a request that waits for staff. */
export async function seedCancellations(demo: Demo): Promise<void> {
  const refunded = await createBookedJob(demo, [
    "northlight",
    "priya",
    "Airline safety film",
    40,
    2,
  ]);
  const requested = await createBookedJob(demo, ["quayside", "dana", "Harbour documentary", 45, 2]);

  demo.setHoursAgo(80);
  await requestCancellation(refunded.production, {
    id: refunded.id,
    reason: "The client has pulled the campaign.",
  });
  await answerCancellation(refunded.crew, {
    id: refunded.id,
    isAgreed: true,
    answer: "Thanks for the notice.",
  });
  await refundBooking(await demo.signIn(STAFF_LOGIN), {
    id: refunded.id,
    reason: "Both sides agree.",
  });
  await requestCancellation(requested.crew, {
    id: requested.id,
    reason: "My current job has been extended over these dates.",
  });
}
