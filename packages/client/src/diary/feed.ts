import type { CalendarAction } from "../calendar/actions";
import { useClient } from "../context";

export const FEED_TITLE = "Dailies in your own calendar";
export const FEED_DESCRIPTION =
  "Subscribe from Google, Apple or Outlook to see pencils as tentative and bookings as confirmed. Anyone with the link can read them, so keep it private.";

export const OPEN_FEED_LABEL = "Open in calendar app";

/** Returns the address that opens the subscription dialog of a calendar app. */
export function toWebcalUrl(feedUrl: string): string {
  return feedUrl.replace(/^https?:/, "webcal:");
}

export function useFeedAction(feedUrl: string | null): CalendarAction {
  const { http } = useClient();
  if (!feedUrl) return { label: "Create private link", send: () => http.PUT("/diary/feed") };
  return {
    label: "Revoke link",
    confirmation: {
      title: "Revoke this link?",
      description:
        "Every calendar that uses it stops updating. You can create a new link afterwards.",
      confirmLabel: "Revoke",
    },
    send: () => http.DELETE("/diary/feed"),
  };
}
