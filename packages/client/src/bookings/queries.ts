import { toLondonDate } from "@dailies/rules/london-time";

import type { Client } from "../client";
import { definePagedQuery } from "../paging";

export type BookingPeriod = "upcoming" | "past";

/** The key holds no date, so that a stored list is still found offline on a later day. */
export function getBookingsQuery({ http, clock }: Client, period: BookingPeriod) {
  return definePagedQuery(["/bookings", period], (cursor, signal) => {
    const today = toLondonDate(clock.now());
    const filter = period === "upcoming" ? { endsFrom: today } : { endsBefore: today };
    return http.GET("/bookings", { params: { query: { ...filter, cursor } }, signal });
  });
}

export function getBookingQuery({ api }: Client, id: string) {
  return api.queryOptions("get", "/bookings/{id}", { params: { path: { id } } });
}
