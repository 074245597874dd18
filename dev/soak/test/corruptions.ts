import type { INVARIANTS } from "../src/invariants/registry";

/** Every run has a captured payment, but its booking may have been refunded. */
const MARK_BOOKINGS_PAID = "update bookings set status = 'paid';";
const RESTORE_USERS = "update users set deleted_at = null;";
const NIL_ID = "'00000000-0000-0000-0000-000000000000'";

/** For each invariant, SQL that breaks it in any run that has captured one payment. */
export const CORRUPTIONS: Record<keyof typeof INVARIANTS, string> = {
  "No crew day is booked twice": `${MARK_BOOKINGS_PAID} update pencils set dates = dates || dates`,
  "No job place is booked twice": `${MARK_BOOKINGS_PAID} update jobs set places = 0`,
  "Calendars show exactly the days of paid bookings": `${MARK_BOOKINGS_PAID} delete from secured_days`,
  "Every booked day is a date of its job": `${MARK_BOOKINGS_PAID} update jobs set dates = '{2020-01-01}'`,
  "A job is filled exactly when every place is booked":
    "update jobs set status = 'filled', places = 99",
  "No pencil stays open on a booked day, on a closed job or past its expiry": `${MARK_BOOKINGS_PAID} update pencils set status = 'held'`,
  "No day that crew marked unavailable is booked or pencilled": `${MARK_BOOKINGS_PAID}
    insert into unavailable_days (crew_user_id, date) select crew_user_id, date from booked_days on conflict do nothing`,
  "Every booking's status agrees with its pencil's": "update bookings set status = 'cancelled'",
  "Every change of status is an allowed transition": "update pencils set status = 'offered'",
  "A job's history holds every change of its status, in order":
    "delete from job_events where type = 'job.publish'",
  "New dates are announced once to a job's applicants and paid crew, and to nobody else": `
    ${RESTORE_USERS} ${MARK_BOOKINGS_PAID} set constraints all immediate;
    insert into job_events (job_id, type, created_at) select id, 'job.move', '2020-01-01' from jobs`,
  "Every capture has exactly one paid or refunded booking, and the reverse":
    "update bookings set status = 'cancelled'",
  "No authorisation is left open": "update provider_payments set status = 'authorised'",
  "No payment is left half done": "update payments set status = 'voiding'",
  "Our ledger equals the provider's to the penny": "update payments set vat_pence = vat_pence + 1",
  "Every charge is its pencil's days and kit, any VAT, and 10% commission": `update provider_payments set "feePence" = "feePence" + 1`,
  "Invoices equal each capture, and credit notes each refund":
    "update invoices set total_pence = total_pence + 1",
  "Invoice numbers have no gap or repeat": "delete from invoices where sequence = 1",
  "Every acknowledged message is stored once, as acknowledged": `
    insert into acknowledged_messages (id, "senderUserId") select ${NIL_ID}, id from users`,
  "A message follows every message that was acknowledged before it was sent": `
    insert into acknowledged_messages ("threadId", sequence, "sentAtTick", "acknowledgedAtTick")
    values (${NIL_ID}, 2, 10, 20), (${NIL_ID}, 1, 30, 40)`,
  "Message sequences have no gap or repeat": `
    insert into threads (id, job_id, company_id, crew_user_id)
    select id, job_id, company_id, crew_user_id from pencils on conflict do nothing;
    update threads set last_sequence = last_sequence + 1`,
  "Every pencil and booking notification that was due exists once": `
    ${RESTORE_USERS} delete from notifications where type = 'booking_paid'`,
  "Every application is announced once": `${RESTORE_USERS}
    insert into applications (id, job_id, crew_user_id, status, created_at)
    select id, job_id, crew_user_id, 'applied', created_at from pencils on conflict do nothing;
    insert into notifications (user_id, id, type, job_id, crew_user_id, created_at)
    select crew_user_id, id, 'application_received', job_id, crew_user_id, now() from pencils`,
  "No job alert, reminder or message notification is repeated": `
    insert into notifications (user_id, id, type, created_at)
    select id, gen_random_uuid(), 'job_alert', now() from users, generate_series(1, 2)`,
  "Every mail that was due reached the mail server": `${RESTORE_USERS}
    insert into notifications (user_id, id, type, created_at) select id, id, 'pencil_expired', now() from users`,
  "A mail is repeated only by the retry of an interrupted task": `
    insert into received_mail select ${NIL_ID}, ${NIL_ID} from generate_series(1, 2)`,
  "A deleted or suspended side has no open pencil":
    "update users set suspended_at = now(); update pencils set status = 'held'",
  "A company with no active member has no open job to come":
    "update users set suspended_at = now(); update jobs set status = 'open', dates = '{2099-01-01}'",
  "Deleted or suspended crew are unlisted and have no pending application":
    "update users set suspended_at = now(); update crew_profiles set is_listed = true",
};
