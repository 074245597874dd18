import { BUSY_DAY_HOURS } from "@dailies/rules/calendar-sources";

export const SOURCES_TITLE = "Your busy days";

export const IMPORT_TEXT = {
  title: "Import a file",
  fileLabel: "Calendar file (.ics)",
  fileHint: "Export one from Google, Apple or Outlook. You check the days before they’re saved.",
};

export const SOURCES_DESCRIPTION = `A day is busy for an all-day event, or ${BUSY_DAY_HOURS} hours or more of timed ones. Events marked “free”, as most all-day events are, count only if you choose. Only dates are kept, never titles.`;

export const NO_SOURCES = {
  title: "No calendars linked",
  description: "Link the calendar you already keep, and its busy days show as unavailable here.",
};

export const FREE_EVENTS_OPTION = {
  label: "Count events marked “free” as busy",
  hint: "Turn this on if you note jobs or holidays as all-day events.",
};

export const SUBSCRIPTION_TEXT = {
  title: "Subscribe to a calendar",
  urlLabel: "Calendar address",
  submitLabel: "Subscribe",
  nameHint: "Such as Work or Family.",
  instructionsTitle: "Where to find the address",
};

export const ADDRESS_INSTRUCTIONS = [
  { label: "Google", text: "Settings, your calendar, then “Secret address in iCal format”." },
  { label: "Apple", text: "The calendar’s details, Public Calendar, then Share Link." },
  { label: "Outlook", text: "Settings, Shared calendars, Publish a calendar, then the ICS link." },
];
