import type { CallSheet, CallSheetInput, ShootDayParam } from "@dailies/api/call-sheets";
import {
  type BookedCrewRow,
  deleteCallSheets,
  listBookedCrew,
  upsertCallSheet,
} from "@dailies/db/queries/call-sheets";
import { upsertCrewCall } from "@dailies/db/queries/crew-calls";
import type { NewNotification } from "@dailies/db/queries/notifications";
import type { ShootRow } from "@dailies/db/queries/shoots";
import { HOUR_MS } from "@dailies/rules/dates";

import { broadcastCompanyUpdate } from "../companies/broadcast";
import type { ActorContext } from "../context";
import { notifyUsers } from "../notifications/notify";
import { getToday } from "../ports/clock";
import { ConflictError } from "../refusal";
import { lockOwnShoot } from "../shoots/require-shoot";
import { runTransaction } from "../transaction";
import { getCallSheet } from "./read";

function notifyBookedCrew(
  tx: ActorContext,
  { jobId, bookingId, crew }: BookedCrewRow,
  event: Pick<NewNotification, "type" | "callSheetId" | "dedupeKey">,
): Promise<void> {
  return notifyUsers(tx, [crew.userId], { ...event, jobId, bookingId, crewUserId: crew.userId });
}

async function requireUpcomingDay(tx: ActorContext, day: ShootDayParam): Promise<CallSheet> {
  const sheet = await getCallSheet(tx, day);
  if (day.date < getToday(tx.clock)) throw new ConflictError("day_passed", "This day has passed.");
  return sheet;
}

/** Stores the sheet, and asks for confirmation from each person whose view of it is new or changed. */
export function sendCallSheet(
  context: ActorContext,
  { address, notes, callTimes, ...day }: CallSheetInput & ShootDayParam,
): Promise<CallSheet> {
  return runTransaction(context, async (tx) => {
    const shoot = await lockOwnShoot(tx, day.id);
    const previous = await requireUpcomingDay(tx, day);
    const bookedCrew = await listBookedCrew(tx.db, shoot.id, [day.date]);
    if (bookedCrew.length === 0) {
      throw new ConflictError("nobody_booked", "Nobody is booked on this day yet.");
    }
    const haveDetailsChanged = address !== previous.address || notes !== previous.notes;
    const recipients = bookedCrew.filter(
      ({ bookingId, call }) =>
        haveDetailsChanged || call === null || call.callTime !== callTimes[bookingId],
    );
    if (recipients.length === 0) return previous;

    const sentAt = tx.clock.now();
    const { id: callSheetId } = await upsertCallSheet(tx.db, {
      shootId: shoot.id,
      date: day.date,
      address,
      notes,
      sentByUserId: tx.actor.userId,
      sentAt,
    });
    for (const recipient of recipients) {
      const { bookingId, crew, call } = recipient;
      const callTime = callTimes[bookingId];
      if (callTime === undefined) {
        throw new ConflictError(
          "call_time_missing",
          `Enter a call time for ${crew.displayName}.`,
          `callTimes.${bookingId}`,
        );
      }
      await upsertCrewCall(tx.db, { callSheetId, bookingId, callTime, sentAt });
      await notifyBookedCrew(tx, recipient, {
        type: call ? "call_sheet_changed" : "call_sheet_sent",
        callSheetId,
      });
    }
    await broadcastCompanyUpdate(tx, shoot.companyId);
    return getCallSheet(tx, day);
  });
}

/** Each person receives at most one reminder per call sheet and clock hour. */
export function remindUnconfirmedCrew(
  context: ActorContext,
  day: ShootDayParam,
): Promise<CallSheet> {
  return runTransaction(context, async (tx) => {
    const sheet = await requireUpcomingDay(tx, day);
    const hourIndex = Math.floor(tx.clock.now().getTime() / HOUR_MS);
    for (const row of await listBookedCrew(tx.db, day.id, [day.date])) {
      if (!row.call || row.call.confirmedAt) continue;
      const { callSheetId } = row.call;
      await notifyBookedCrew(tx, row, {
        type: "call_sheet_reminder",
        callSheetId,
        dedupeKey: `call_sheet_reminder:${callSheetId}:${hourIndex}`,
      });
    }
    return sheet;
  });
}

/** Deletes the upcoming sheets on dates that `shoot` is leaving, and notifies their crew. Needs its lock. */
export async function withdrawCallSheets(
  tx: ActorContext,
  shoot: ShootRow,
  newDates: string[],
): Promise<void> {
  const today = getToday(tx.clock);
  const removedDates = shoot.dates.filter((date) => date >= today && !newDates.includes(date));
  const rows = await listBookedCrew(tx.db, shoot.id, removedDates);
  const recipientsByBookingId = new Map(
    rows.filter((row) => row.call).map((row) => [row.bookingId, row]),
  );
  await deleteCallSheets(tx.db, shoot.id, removedDates);
  for (const recipient of recipientsByBookingId.values()) {
    await notifyBookedCrew(tx, recipient, { type: "call_sheet_withdrawn" });
  }
}
