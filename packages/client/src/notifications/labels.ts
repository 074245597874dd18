import { SCREEN_TITLES } from "../screen-titles";

const MAX_DISPLAYED_COUNT = 99;

export const NOTIFICATION_LABELS = {
  chooseAlerts: "Choose your alerts",
  markAllRead: "Mark all as read",
};

export const NO_NOTIFICATIONS = {
  title: "Nothing yet",
  description: "News of your jobs, pencils and bookings will appear here.",
};

export function formatUnreadCount(unreadCount: number): string {
  return unreadCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(unreadCount);
}

/** Example: "99+ unread". */
export function getUnreadLabel(unreadCount: number): string {
  return `${formatUnreadCount(unreadCount)} unread`;
}

export function getBellLabel(unreadCount: number): string {
  if (unreadCount === 0) return SCREEN_TITLES.notifications;
  return `${SCREEN_TITLES.notifications}, ${getUnreadLabel(unreadCount)}`;
}
