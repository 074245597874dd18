import type { AlertPrefs } from "@dailies/api/types.gen";
import type { UserRole } from "@dailies/rules/accounts";
import type { AlertChannel } from "@dailies/rules/alert-prefs";
import type { AlertKind } from "@dailies/rules/notifications";

export const ALERT_LABELS = { title: "Alerts", kindColumn: "Tell me about" };

export const CHANNEL_LABELS: Record<AlertChannel, string> = { push: "Push", mail: "E-mail" };

/** A role without a hint never receives that kind. */
export const KIND_LABELS: Record<
  AlertKind,
  { label: string; hints: Partial<Record<UserRole, string>> }
> = {
  jobs: { label: "New jobs", hints: { crew: "In your department and travel radius" } },
  applications: {
    label: "Applications",
    hints: { crew: "News of jobs you applied for", production: "When someone applies" },
  },
  pencils: {
    label: "Pencils",
    hints: {
      crew: "Offered, released or about to expire",
      production: "Accepted, declined or about to expire",
    },
  },
  bookings: {
    label: "Bookings",
    hints: {
      crew: "Getting paid, and a reminder the day before",
      production: "Payments, and a reminder the day before",
    },
  },
  messages: {
    label: "Messages",
    hints: { crew: "Unread, from productions", production: "Unread, from crew" },
  },
  reviews: {
    label: "Reviews",
    hints: { crew: "After a job has wrapped", production: "After a booking has wrapped" },
  },
  account: {
    label: "Account",
    hints: { crew: "Your badges and your account", production: "Your company and your account" },
  },
};

export function describeAlertsSwitch(role: UserRole): string {
  const stopped = role === "crew" ? "job alerts, push and e-mail" : "push and e-mail";
  return `Turning this off stops ${stopped}. Pencils, bookings and messages still show in Notifications.`;
}

export function describePushDevices({ deviceCount }: AlertPrefs): string {
  if (deviceCount === 0) return "To get push, sign in to the Dailies app and allow notifications.";
  return deviceCount === 1 ? "Push goes to 1 phone." : `Push goes to ${deviceCount} phones.`;
}
