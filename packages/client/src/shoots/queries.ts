import { queryOptions } from "@tanstack/react-query";

import type { Client } from "../client";
import { readData } from "../http/read-data";
import { definePagedQuery } from "../paging";

export function getShootsQuery({ http }: Client) {
  return definePagedQuery(["/shoots"], (cursor, signal) =>
    http.GET("/shoots", { params: { query: { cursor } }, signal }),
  );
}

export function getShootQuery({ api }: Client, id: string) {
  return api.queryOptions("get", "/shoots/{id}", { params: { path: { id } } });
}

/** Creates or re-prices the booking of every held pencil; the call is repeatable. */
export function getShootBookingsQuery({ http }: Client, id: string) {
  return queryOptions({
    queryKey: ["shoot-bookings", id],
    async queryFn({ signal }) {
      const request = { params: { path: { id } }, signal };
      const [shoot, { bookings }] = await Promise.all([
        readData(http.GET("/shoots/{id}", request)),
        readData(http.POST("/shoots/{id}/bookings", request)),
      ]);
      return { shoot, bookings };
    },
  });
}

export function getMovePreviewQuery({ api }: Client, id: string, dates: string[]) {
  return api.queryOptions("get", "/shoots/{id}/move", {
    params: { path: { id }, query: { dates } },
  });
}
