import type { Template } from "../template";
import { getCounterpartName } from "./cancellations";

export const reviewTemplates = {
  review_open: (values) => ({
    title: `How was working with ${getCounterpartName(values)}?`,
    body: `${values.jobTitle} · ${values.dates}. Your review helps ${values.isForCrew ? "other crew" : "other productions"} choose.`,
    path: `/bookings/${values.bookingId}/review`,
    action: "Write a review",
    isStale: values.bookingStatus !== "paid" || values.isReviewWritten,
  }),
  review_received: (values) => ({
    title: `${getCounterpartName(values)} has reviewed you`,
    body: `${values.jobTitle} · ${values.dates}`,
    path: `/bookings/${values.bookingId}/review`,
    action: "Read the review",
    isStale: values.bookingStatus !== "paid",
  }),
} satisfies Record<string, Template>;
