import { queryOptions } from "@tanstack/react-query";

import type { BookingDetail } from "@dailies/api/types.gen";
import type { IsoDate } from "@dailies/rules/dates";
import { toLondonDate } from "@dailies/rules/london-time";

import type { Client } from "../client";
import { getErrorMessage, hasStatus } from "../http/api-error";
import { readData } from "../http/read-data";
import { definePagedQuery } from "../paging";

export type BookingPeriod = "upcoming" | "past";

/** The key holds no date, so that a stored list is still found offline on a later day. */
export function getBookingsQuery({ http, clock }: Client, period: BookingPeriod) {
  return definePagedQuery(["/bookings", period], async (cursor, signal) => {
    function fetchPage(today: IsoDate) {
      const filter = period === "upcoming" ? { endsFrom: today } : { endsBefore: today };
      return http.GET("/bookings", { params: { query: { ...filter, cursor } }, signal });
    }
    const assumedToday = toLondonDate(clock.now());
    const response = await fetchPage(assumedToday);
    // Until the first response, `clock` has the device's date, which may be wrong.
    const today = toLondonDate(clock.now());
    return today === assumedToday ? response : fetchPage(today);
  });
}

export function getBookingQuery({ api }: Client, id: string) {
  return api.queryOptions("get", "/bookings/{id}", { params: { path: { id } } });
}

type OpenBookingResult = { booking: BookingDetail } | { booking: null; refusalMessage: string };

/**
 * Creates or re-prices the pencil's booking; the call is repeatable. A 409 is returned as data,
 * so that a refetch replaces the price on screen when the pencil ends.
 */
export function getOpenBookingQuery({ http }: Client, pencilId: string) {
  return queryOptions({
    queryKey: ["open-booking", pencilId],
    async queryFn({ signal }): Promise<OpenBookingResult> {
      try {
        return { booking: await readData(http.POST("/bookings", { body: { pencilId }, signal })) };
      } catch (error) {
        if (!hasStatus(error, 409)) throw error;
        return { booking: null, refusalMessage: getErrorMessage(error) };
      }
    },
  });
}
