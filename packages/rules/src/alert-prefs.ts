import type { AlertKind } from "./notifications";

export const ALERT_CHANNELS = ["push", "mail"] as const;
export type AlertChannel = (typeof ALERT_CHANNELS)[number];

/** One channel's toggles. A kind that the user never changed is absent. */
export type AlertToggles = Partial<Record<AlertKind, boolean>>;

/** Registering a further device removes the one that registered longest ago. */
export const MAX_PUSH_TOKENS_PER_USER = 10;

/** The notification channel that the app creates and that each Android push names. */
export const ANDROID_CHANNEL_ID = "alerts";

export function isOnByDefault(kind: AlertKind, channel: AlertChannel): boolean {
  return !(kind === "jobs" && channel === "mail");
}

/** Completes "e-mails about …". */
export const ALERT_KIND_TOPICS: Record<AlertKind, string> = {
  jobs: "new jobs",
  applications: "applications",
  pencils: "pencils",
  bookings: "bookings and payments",
  messages: "unread messages",
  reviews: "reviews",
  account: "your account",
};
