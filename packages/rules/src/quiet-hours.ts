import { addDays } from "./dates";
import { toLondonDate, toLondonInstant, toLondonTime } from "./london-time";
import type { NotificationType } from "./notifications";

/** London times. */
const QUIET_HOURS = { start: "22:00", end: "08:00" };

/** The notifications that a schedule can cause. Their mail and push wait during quiet hours. */
export const ROUTINE_NOTIFICATION_TYPES: ReadonlySet<NotificationType> = new Set([
  "badge_expired",
  "badge_expiring",
  "diary_clash",
  "pencil_expired",
  "pencil_expiring",
  "pencil_moved_up",
  "review_open",
]);

/** Returns the end of the quiet hours that contain `instant`, or null if it is outside them. */
export function findQuietHoursEnd(instant: Date): Date | null {
  const date = toLondonDate(instant);
  const time = toLondonTime(instant);
  if (time >= QUIET_HOURS.start) return toLondonInstant(addDays(date, 1), QUIET_HOURS.end);
  return time < QUIET_HOURS.end ? toLondonInstant(date, QUIET_HOURS.end) : null;
}
