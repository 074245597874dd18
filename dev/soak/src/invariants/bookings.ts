import { type Invariants, selectDifferences } from "./invariant";

export const bookingInvariants = {
  "No crew day is booked twice": `
    select crew_user_id, date::text from booked_days group by 1, 2 having count(*) > 1`,

  "No job place is booked twice": `
    select job_id, date::text from booked_days join jobs on jobs.id = job_id
    group by 1, 2, places having count(*) > places`,

  "Calendars show exactly the days of paid bookings": selectDifferences(
    "select booking_id, date::text, true as is_paid from booked_days",
    "select booking_id, date::text, is_paid from secured_days",
  ),

  "Every booked day is a date of its job": `
    select booking_id, date::text from booked_days join jobs on jobs.id = job_id where date <> all(dates)`,

  "A job is filled exactly when every place is booked": `
    select id, status from jobs
    where status in ('open', 'filled') and (status = 'open') <> exists (
      select from unnest(dates) job_date where job_date <> all(superseded_dates)
        and places > (select count(*) from secured_days where job_id = jobs.id and date = job_date))`,

  "No pencil stays open on a booked day, on a closed job or past its expiry": `
    select pencils.id from pencils join jobs on jobs.id = job_id
    where pencils.status in ('offered', 'held') and (
      jobs.status <> 'open' or expires_at <= (select now from final_clock) or exists (
        select from booked_days where crew_user_id = pencils.crew_user_id and date = any(pencils.dates)))`,

  "No day that crew marked unavailable is booked or pencilled": `
    select pencils.id, date::text from unavailable_days
    join pencils using (crew_user_id) left join bookings on pencil_id = pencils.id
    where calendar_source_id is null and date = any(dates)
      and (pencils.status in ('offered', 'held') or bookings.status = 'paid')`,

  "Every booking's status agrees with its pencil's": `
    select pencils.id, pencils.status, bookings.status as booking_status
    from pencils left join bookings on pencil_id = pencils.id
    where case
      when pencils.status = 'booked' then coalesce(bookings.status not in ('paid', 'refunded'), true)
      when pencils.status in ('offered', 'held') then bookings.status <> 'awaiting_payment'
      else bookings.status <> 'cancelled' end`,

  "Every change of status is an allowed transition": `
    select row_id, transition from recorded_changes
    where table_name <> 'users' and transition not in (select name from allowed_transitions)`,
} satisfies Invariants;
