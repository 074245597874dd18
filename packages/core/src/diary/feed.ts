import { ICalCalendar, type ICalEventData, ICalEventStatus } from "ical-generator";

import { findFeed, listFeedRecordIds } from "@dailies/db/queries/diary";
import { listPencilViewsByIds, type PencilView } from "@dailies/db/queries/pencils";
import { OWN_EVENT_MARKER } from "@dailies/rules/calendar-sources";
import { addDays, addYears, groupConsecutiveDates } from "@dailies/rules/dates";
import { getCallTimeLabel } from "@dailies/rules/shoots";

import type { Context, Settings } from "../context";
import { getToday } from "../ports/clock";
import { NotFoundError } from "../refusal";

export const FEED_ROUTE = "/api/feeds/:token/dailies.ics";

const TOKEN_PATTERN = /^[\da-f]+$/;
const REFRESH_INTERVAL_SECONDS = 60 * 60;
const HISTORY_YEAR_COUNT = 1;

export function getFeedUrl({ publicUrl }: Settings, token: string): string {
  return publicUrl + FEED_ROUTE.replace(":token", token);
}

/** Returns one event per run of consecutive dates. A booking keeps the ids of its pencil. */
function listPencilEvents(pencil: PencilView, { publicUrl }: Settings): ICalEventData[] {
  const { job, company } = pencil;
  const booking = pencil.status === "booked" ? pencil.booking : null;
  const url = publicUrl + (booking ? `/bookings/${booking.id}` : `/pencils/${pencil.id}`);
  const callTime = job.callTime && `${getCallTimeLabel(job)} ${job.callTime}, UK time.`;

  return groupConsecutiveDates(pencil.dates).map(({ from, to }) => ({
    id: `${pencil.id}-${from}@dailies`,
    sequence: booking ? 1 : 0,
    stamp: booking?.paidAt ?? pencil.createdAt,
    status: booking ? ICalEventStatus.CONFIRMED : ICalEventStatus.TENTATIVE,
    allDay: true,
    start: new Date(from),
    end: new Date(addDays(to, 1)),
    summary: `${booking ? "Booked" : "Pencil"}: ${job.title} (${company.name})`,
    location: `${job.town}, ${job.postcode}`,
    description: [callTime, url, OWN_EVENT_MARKER].filter(Boolean).join("\n"),
    url,
  }));
}

/** `token` is the only credential, since calendar apps send no session. */
export async function renderFeed({ db, clock, settings }: Context, token: string): Promise<string> {
  const feed = TOKEN_PATTERN.test(token) ? await findFeed(db, { token }) : undefined;
  if (!feed) throw new NotFoundError("calendar");

  const now = clock.now();
  const from = addYears(getToday(clock), -HISTORY_YEAR_COUNT);
  const recordIds = await listFeedRecordIds(db, { crewUserId: feed.crewUserId, from, now });
  const pencils = await listPencilViewsByIds(db, recordIds, now);
  return new ICalCalendar({
    name: "Dailies pencils and bookings",
    prodId: { company: "Dailies", product: "Diary" },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: pencils.flatMap((pencil) => listPencilEvents(pencil, settings)),
  }).toString();
}
