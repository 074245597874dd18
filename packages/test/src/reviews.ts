import { createPaidBooking, requireSuccess, type ScenarioOptions } from "./fixtures";
import type { TestServer, TestUser } from "./server";

/** The London midnight after the last date of `JOB_INPUT`. */
export const REVIEW_OPENING_TIME = "2027-03-05T00:00:00Z";

export const CREDIT_INPUT = {
  title: "The Salt Road",
  role: "1st AC",
  company: "Quayside Pictures",
  year: 2025,
};

/** Creates a paid booking and moves the clock past its end, without running due work. */
export async function createEndedBooking(server: TestServer, options?: ScenarioOptions) {
  const scenario = await createPaidBooking(server, options);
  await server.setClock(REVIEW_OPENING_TIME, { runDueWork: false });
  return scenario;
}

export function postReview(author: TestUser, booking: { id: string }, input: object = {}) {
  return author.post(`/bookings/${booking.id}/reviews`, {
    stars: 5,
    text: "A calm, well-run two days.",
    ...input,
  });
}

export function createReview(author: TestUser, booking: { id: string }, input?: object) {
  return requireSuccess(postReview(author, booking, input));
}
