import type { HistoryEventType } from "@dailies/rules/history";
import type { NotificationType } from "@dailies/rules/notifications";

import { type Invariants, selectDifferences } from "./invariant";

const WAS_HELD =
  "exists (select from recorded_changes where row_id = pencils.id and new_value = 'held')";

function countBookingRows(table: string, condition: string): string {
  return `(select count(*) from ${table} where booking_id = bookings.id and ${condition})`;
}

function countEvents(type: HistoryEventType): string {
  return `(select count(*) from history_events where pencil_id = pencils.id and type = '${type}')`;
}

/** SQL that is true if the pencil was made from another, whose history has an event of `type`. */
function hasPredecessorEvent(type: HistoryEventType): string {
  return `(pencils.id in (
    select replaced_by_id from pencils predecessors join history_events on pencil_id = predecessors.id
    where type = '${type}' and replaced_by_id is not null))`;
}

/** For each notification and side, SQL for how many a pencil's stored state makes due. */
const DUE_COUNTS: [type: NotificationType, side: "crew" | "company", count: string][] = [
  ["pencil_offered", "crew", `not ${hasPredecessorEvent("pencil.replace")}`],
  [
    "pencil_rescheduled",
    "crew",
    `${hasPredecessorEvent("pencil.replace")} and ${hasPredecessorEvent("pencil.reschedule")}`,
  ],
  [
    "counter_offer_accepted",
    "crew",
    `${hasPredecessorEvent("pencil.replace")} and not ${hasPredecessorEvent("pencil.reschedule")}`,
  ],
  ["pencil_accepted", "company", WAS_HELD],
  ["pencil_declined", "company", "pencils.status = 'declined'"],
  [
    "pencil_released",
    "crew",
    `pencils.status = 'released' and ${countEvents("pencil.replace")} = 0`,
  ],
  ["pencil_countered", "company", countEvents("pencil.counter")],
  ["pencil_challenged", "company", countEvents("challenge.receive")],
  ["renewal_requested", "crew", countEvents("renewal.request")],
  ["renewal_accepted", "company", countEvents("renewal.accept")],
  ["renewal_declined", "company", countEvents("renewal.decline")],
  ["pencil_released", "company", "lost_dates <> '{}'"],
  ["pencil_expired", "crew", "pencils.status = 'expired'"],
  ["pencil_expired", "company", "pencils.status = 'expired'"],
  ["booking_paid", "crew", "pencils.status = 'booked'"],
  ["booking_paid", "company", "pencils.status = 'booked'"],
  ["booking_refunded", "crew", "bookings.status = 'refunded'"],
  ["booking_refunded", "company", "bookings.status = 'refunded'"],
  ["payment_voided", "company", countBookingRows("payments", "failure is not null")],
  ["cancellation_requested", "crew", countBookingRows("cancellations", "requested_by <> 'crew'")],
  ["cancellation_requested", "company", countBookingRows("cancellations", "requested_by = 'crew'")],
];

const DUE_TYPES = DUE_COUNTS.map(([type]) => `'${type}'`).join();
const DUE_ROWS = DUE_COUNTS.map(
  ([type, side, count]) => `('${type}', '${side}', (${count})::int)`,
).join();

/** The mail of these types is never dropped as stale. */
const ALWAYS_MAILED_TYPES =
  "'pencil_declined', 'pencil_released', 'pencil_expired', 'booking_refunded'";

export const notificationInvariants = {
  "Every pencil and booking notification that was due exists once": selectDifferences(
    `select recipients.user_id, due.type, pencils.id as pencil_id
     from pencils left join bookings on pencil_id = pencils.id
     cross join lateral (values ${DUE_ROWS}) due(type, side, count)
     cross join generate_series(1, due.count)
     join recipients on party_id = case side when 'crew' then pencils.crew_user_id else pencils.company_id end`,
    `select user_id, type, pencil_id from notifications join recipients using (user_id) where type in (${DUE_TYPES})`,
  ),

  "Every application is announced once": selectDifferences(
    `select user_id, job_id, crew_user_id from applications
     join jobs on jobs.id = job_id join recipients on party_id = company_id`,
    `select user_id, job_id, crew_user_id from notifications
     join recipients using (user_id) join applications using (job_id, crew_user_id)
     where type = 'application_received'`,
  ),

  "No job alert, reminder or message notification is repeated": `
    select user_id, type, job_id from notifications
    where type in ('job_alert', 'pencil_expiring', 'booking_reminder', 'message_unread')
    group by user_id, type, job_id, pencil_id, message_id, dedupe_key having count(*) > 1`,

  "Every mail that was due reached the mail server": `
    select id, user_id, type from notifications join recipients using (user_id)
    where (mailed_at is not null or type in (${ALWAYS_MAILED_TYPES}))
      and (mail_due_at is null or mail_due_at <= (select now from final_clock))
      and not exists (select from received_mail where "notificationId" = id and "userId" = user_id)`,

  "A mail is repeated only by the retry of an interrupted task": `
    select "notificationId", "userId" from received_mail group by 1, 2 having count(*) > 1
    except select (data ->> 'notificationId')::uuid, (data ->> 'userId')::uuid
    from pgboss.job where name like '%-mail' and retry_count > 0`,
} satisfies Invariants;
