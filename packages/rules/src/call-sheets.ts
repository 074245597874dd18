export const CALL_SHEET_NOTES_LENGTH = 4000;

/** The state of one booked person's call on a call sheet. */
export const CALL_STATUSES = ["unsent", "sent", "confirmed"] as const;
export type CallStatus = (typeof CALL_STATUSES)[number];

export const CALL_STATUS_LABELS: Record<CallStatus, string> = {
  unsent: "Not sent",
  sent: "Not confirmed",
  confirmed: "Confirmed",
};

export function getCallStatus(call: { confirmedAt: Date | null } | null): CallStatus {
  if (call === null) return "unsent";
  return call.confirmedAt ? "confirmed" : "sent";
}

export const COST_REPORT_FILE_NAME = "cost-report.csv";
