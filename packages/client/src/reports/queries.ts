import type { ReportStatus } from "@dailies/rules/reports";

import type { Client } from "../client";
import { definePagedQuery } from "../paging";
import { pollWhileEmpty } from "../staff-queues/queries";

export function getReportsQuery({ http }: Client, status: ReportStatus) {
  return pollWhileEmpty(
    definePagedQuery(["/staff/reports", status], (cursor, signal) =>
      http.GET("/staff/reports", { params: { query: { cursor, status } }, signal }),
    ),
  );
}
