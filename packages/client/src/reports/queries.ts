import type { ReportStatus } from "@dailies/rules/reports";

import type { Client } from "../client";
import { definePagedQuery } from "../paging";

export function getReportsQuery({ http }: Client, status: ReportStatus) {
  return definePagedQuery(["/staff/reports", status], (cursor, signal) =>
    http.GET("/staff/reports", { params: { query: { cursor, status } }, signal }),
  );
}
