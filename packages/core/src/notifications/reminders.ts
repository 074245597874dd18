import {
  listDueBookingReminders,
  listDuePencilReminders,
} from "@dailies/db/queries/notification-reminders";
import type { PencilRow } from "@dailies/db/queries/pencils";
import { addDays, HOUR_MS, MINUTE_MS } from "@dailies/rules/dates";
import { toLondonInstant } from "@dailies/rules/london-time";
import type { NotificationType } from "@dailies/rules/notifications";
import { findQuietHoursEnd } from "@dailies/rules/quiet-hours";

import { processIndependently } from "../batches";
import type { Context } from "../context";
import { getToday } from "../ports/clock";
import { runTransaction } from "../transaction";
import { notifyPencilParties } from "./notify";

const PENCIL_REMINDER_LEAD_HOURS = 3;
const MIN_MORNING_LEAD_MS = 45 * MINUTE_MS;
/** London time, on the day before a booking's first date. */
const BOOKING_REMINDER_TIME = "08:00";

interface Reminder {
  pencil: PencilRow;
  bookingId?: string;
  dedupeKey: string;
}

function sendReminders(context: Context, type: NotificationType, reminders: Reminder[]) {
  return processIndependently(context, `Reminder ${type}`, reminders, ({ pencil, ...event }) =>
    runTransaction(context, (tx) =>
      notifyPencilParties(tx, pencil, ["crew", "production"], { ...event, type }),
    ),
  );
}

/** From an hour before quiet hours, this also covers the pencils for which the morning is too late. */
function getLatestDueExpiry(now: Date): Date {
  const quietHoursEnd = findQuietHoursEnd(new Date(now.getTime() + HOUR_MS));
  const leadEndMs = now.getTime() + PENCIL_REMINDER_LEAD_HOURS * HOUR_MS;
  const overnightEndMs = quietHoursEnd ? quietHoursEnd.getTime() + MIN_MORNING_LEAD_MS : 0;
  return new Date(Math.max(leadEndMs, overnightEndMs));
}

export async function sendPencilReminders(context: Context): Promise<void> {
  const now = context.clock.now();
  const reminders = await listDuePencilReminders(context.db, {
    now,
    expiresBy: getLatestDueExpiry(now),
    leadHours: PENCIL_REMINDER_LEAD_HOURS,
  });
  await sendReminders(context, "pencil_expiring", reminders);
}

/** A booking that is paid after its reminder time gets none, having just been confirmed. */
export async function sendBookingReminders(context: Context): Promise<void> {
  const today = getToday(context.clock);
  const dueAt = toLondonInstant(today, BOOKING_REMINDER_TIME);
  if (context.clock.now() < dueAt) return;
  const reminders = await listDueBookingReminders(context.db, addDays(today, 1), dueAt);
  await sendReminders(context, "booking_reminder", reminders);
}
