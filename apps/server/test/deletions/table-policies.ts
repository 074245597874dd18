// What account deletion does to each table that refers to a user, a company or an e-mail address.
// A new table needs an entry here and, unless it is kept, a statement in db/queries/erasure.ts.

/** No row refers to the account afterwards. */
export const DELETED_TABLES = [
  "alert_prefs",
  "applications",
  "badges",
  "blocks",
  "calendar_feeds",
  "calendar_sources",
  "call_sheets",
  "credits",
  "cvs",
  "day_blocks",
  "email_changes",
  "files",
  "invitations",
  "notifications",
  "outside_pencils",
  "payout_accounts",
  "push_tokens",
  "saved_crew",
  "sessions",
  "sign_in_requests",
  "thread_read_states",
  "unavailable_days",
];

/** The rows stay, because other records refer to them. The person's text is overwritten. */
export const OVERWRITTEN_TABLES = [
  "cancellations",
  "companies",
  "crew_profiles",
  "jobs",
  "messages",
  "pencils",
  "reports",
  "shoots",
  "users",
];

export const KEPT_TABLE_REASONS = {
  audit_entries: "The record of staff actions. It holds ids and text that staff wrote.",
  bookings: "The other party's record. It holds ids and amounts.",
  checkouts: "Reconciles payments with the provider. It holds ids.",
  history_events: "The other party's record. It holds ids.",
  invoices: "Tax law requires the other party to keep them as issued.",
  job_events: "The company's record of its jobs. It holds ids and field names.",
  reviews: "Shown without an author, or not shown when they are of the deleted account.",
  secured_days: "The days of paid bookings. It holds ids and dates.",
  threads: "Holds the other party's messages.",
};
