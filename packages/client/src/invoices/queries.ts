import { queryOptions } from "@tanstack/react-query";

import type { Client } from "../client";
import { readBytes } from "../http/read-file";
import { definePagedQuery } from "../paging";

export function getInvoicesQuery({ http }: Client) {
  return definePagedQuery(["/invoices"], (cursor, signal) =>
    http.GET("/invoices", { params: { query: { cursor } }, signal }),
  );
}

export function getInvoiceTotalsQuery({ api }: Client) {
  return api.queryOptions("get", "/invoices/totals");
}

export function getInvoiceQuery({ api }: Client, id: string) {
  return api.queryOptions("get", "/invoices/{id}", { params: { path: { id } } });
}

export function getInvoicePdfQuery({ http }: Client, id: string) {
  return queryOptions({
    queryKey: ["get", "/invoices/{id}/pdf", id],
    queryFn: ({ signal }) =>
      readBytes(
        http.GET("/invoices/{id}/pdf", {
          params: { path: { id } },
          parseAs: "arrayBuffer",
          signal,
        }),
      ),
    // An issued invoice never changes, so invalidation does not download it again.
    staleTime: "static",
  });
}
