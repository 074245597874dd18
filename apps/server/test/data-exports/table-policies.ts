// Where the data download holds each table. A new table needs an entry in one of these objects.

/**
 * The side whose export holds the table's rows, then the path of one value in it.
 * `createFullHistory` must store that value.
 */
export const EXPORTED_TABLE_PATHS = {
  alert_prefs: "crew.alertPrefs.enabled",
  applications: "crew.jobs.0.application.note",
  badges: "crew.badges.0.expiresOn",
  blocks: "crew.blocks.0",
  bookings: "crew.bookings.0",
  calendar_sources: "crew.diary.sources.0",
  call_sheets: "production.sentCallSheets.0.notes",
  cancellations: "crew.bookings.0.cancellations.0",
  checkouts: "production.payments.0.payerUserId",
  companies: "production.company.billingAddress",
  credits: "crew.cv.credits.0",
  crew_calls: "crew.callSheets.0.callTime",
  crew_profiles: "crew.profile.homePostcode",
  cvs: "crew.cv.bio",
  day_blocks: "crew.diary.blocks.0",
  files: "crew.badges.0.documentUrl",
  history_events: "crew.pencils.0.history.0",
  invitations: "crew.invitations.0",
  invoices: "crew.invoices.0.lines.0",
  job_events: "production.jobs.0.history.0",
  jobs: "production.jobs.0",
  messages: "crew.threads.0.messages.0",
  notifications: "crew.notifications.0",
  outside_pencils: "crew.diary.outsidePencils.0",
  payments: "production.payments.0.outcome",
  payout_accounts: "crew.payouts.payoutsEnabled",
  pencils: "crew.pencils.0",
  push_tokens: "crew.alertPrefs.pushToken",
  reports: "crew.reports.0",
  reviews: "crew.reviewsWritten.0",
  saved_crew: "production.crewList.0.note",
  secured_days: "crew.bookings.0.pencil.dates.0",
  sessions: "crew.sessions.0",
  shoots: "production.shoots.0",
  thread_read_states: "crew.threads.0.unreadCount",
  threads: "crew.threads.0",
  unavailable_days: "crew.unavailableDates.0",
  users: "crew.account.email",
};

export const OMITTED_TABLE_REASONS = {
  audit_entries: "The operator's record of staff actions.",
  calendar_feeds: "A credential.",
  email_changes: "Lasts only until its codes expire or its notice is mailed.",
  invoice_counters: "The last number of each series, which the invoices show.",
  rate_limits: "Counters under keyed hashes.",
  rate_minimums: "Not personal.",
  sign_in_requests: "Lasts only until its code expires.",
  socket_io_attachments: "Live events in transit.",
  verifications: "Hashes of codes.",
};
