import type { StaffBookingFilter } from "@dailies/rules/refunds";

import type { Client } from "../client";
import { definePagedQuery } from "../paging";
import { pollWhileEmpty } from "../staff-queues/queries";

/** Staff receive no live events for a booking, so its page polls for the provider's result. */
const POLL_INTERVAL_MS = 15_000;

export interface StaffBookingSearch {
  filter: StaffBookingFilter;
  query?: string;
}

export function getStaffBookingsQuery({ http }: Client, search: StaffBookingSearch) {
  return pollWhileEmpty(
    definePagedQuery(["/staff/bookings", search], (cursor, signal) =>
      http.GET("/staff/bookings", { params: { query: { ...search, cursor } }, signal }),
    ),
  );
}

export function getStaffBookingQuery({ api }: Client, id: string) {
  return api.queryOptions(
    "get",
    "/staff/bookings/{id}",
    { params: { path: { id } } },
    { refetchInterval: POLL_INTERVAL_MS },
  );
}
