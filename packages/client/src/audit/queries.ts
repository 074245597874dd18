import type { Client } from "../client";
import { definePagedQuery } from "../paging";

const PAGE_SIZE = 50;

export function getAuditQuery({ http }: Client) {
  return definePagedQuery(["/staff/audit"], (cursor, signal) =>
    http.GET("/staff/audit", { params: { query: { cursor, limit: PAGE_SIZE } }, signal }),
  );
}
