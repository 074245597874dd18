/** The groups of notifications that a user turns on or off together. */
export const ALERT_KINDS = [
  "jobs",
  "applications",
  "pencils",
  "bookings",
  "messages",
  "reviews",
  "account",
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export const NOTIFICATION_KINDS = {
  job_alert: "jobs",

  job_filled: "applications",
  job_cancelled: "applications",
  job_moved: "applications",
  application_received: "applications",
  application_declined: "applications",

  pencil_offered: "pencils",
  pencil_rescheduled: "pencils",
  pencil_accepted: "pencils",
  pencil_declined: "pencils",
  pencil_released: "pencils",
  pencil_expiring: "pencils",
  pencil_expired: "pencils",
  pencil_moved_up: "pencils",
  pencil_challenged: "pencils",
  pencil_countered: "pencils",
  counter_offer_accepted: "pencils",
  renewal_requested: "pencils",
  renewal_accepted: "pencils",
  renewal_declined: "pencils",
  payout_setup_finished: "pencils",
  diary_clash: "pencils",

  payout_setup_needed: "bookings",
  payment_voided: "bookings",
  booking_paid: "bookings",
  booking_refunded: "bookings",
  cancellation_requested: "bookings",
  cancellation_answered: "bookings",
  cancellation_withdrawn: "bookings",
  cancellation_declined: "bookings",
  booking_reminder: "bookings",
  shoot_moved: "bookings",
  call_sheet_sent: "bookings",
  call_sheet_changed: "bookings",
  call_sheet_reminder: "bookings",
  call_sheet_withdrawn: "bookings",

  message_unread: "messages",

  review_open: "reviews",
  review_received: "reviews",

  colleague_joined: "account",
  colleague_removed: "account",
  ownership_transferred: "account",
  account_suspended: "account",
  account_reinstated: "account",
  job_hidden: "account",

  badge_verified: "account",
  badge_rejected: "account",
  badge_expiring: "account",
  badge_expired: "account",
} as const satisfies Record<string, AlertKind>;
export type NotificationType = keyof typeof NOTIFICATION_KINDS;

export function listNotificationTypes(kinds: AlertKind[]): NotificationType[] {
  const types = Object.keys(NOTIFICATION_KINDS) as NotificationType[];
  return types.filter((type) => kinds.includes(NOTIFICATION_KINDS[type]));
}
