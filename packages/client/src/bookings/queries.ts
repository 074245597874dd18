import type { IsoDate } from "@dailies/rules/dates";

import type { Client } from "../client";
import { definePagedQuery } from "../paging";

export type BookingPeriod = "upcoming" | "past";

export function getBookingsQuery({ http }: Client, period: BookingPeriod, today: IsoDate) {
  const filter = period === "upcoming" ? { endsFrom: today } : { endsBefore: today };
  return definePagedQuery(["/bookings", filter], (cursor, signal) =>
    http.GET("/bookings", { params: { query: { ...filter, cursor } }, signal }),
  );
}

export function getBookingQuery({ api }: Client, id: string) {
  return api.queryOptions("get", "/bookings/{id}", { params: { path: { id } } });
}
