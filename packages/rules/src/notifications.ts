export type NotificationType =
  | "job_alert"
  | "job_filled"
  | "job_cancelled"
  | "application_received"
  | "application_declined"
  | "pencil_offered"
  | "pencil_accepted"
  | "pencil_declined"
  | "pencil_released"
  | "pencil_expired"
  | "payout_setup_needed"
  | "payment_voided"
  | "booking_paid";
