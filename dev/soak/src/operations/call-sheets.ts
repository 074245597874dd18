import { defineRequest } from "./operation";

/** `ids` holds the paid bookings of one day of a shoot. */
const BOOKED_SHOOT_DAYS = `
  select shoot_id as id, company_id as "companyId", array[date::text] as dates, array_agg(booking_id) as ids
  from secured_days join jobs on jobs.id = job_id where is_paid and shoot_id is not null
  group by 1, 2, date order by date desc limit 5`;

const UNCONFIRMED_CALLS = `
  from crew_calls join call_sheets on call_sheets.id = call_sheet_id join bookings on bookings.id = booking_id
  where confirmed_at is null and status = 'paid' order by crew_calls.sent_at desc limit 5`;

export const callSheetOperations = [
  defineRequest("PUT /shoots/{id}/call-sheets/{date}", {
    weight: 4,
    actor: "production",
    subject: BOOKED_SHOOT_DAYS,
    body: ({ random, ids }) => ({
      address: "Stage 4, Pinewood Road",
      notes: "",
      callTimes: Object.fromEntries(
        ids.map((bookingId) => [bookingId, random.pickItem(["07:00", "08:00"])]),
      ),
    }),
  }),
  defineRequest("POST /shoots/{id}/call-sheets/{date}/remind", {
    weight: 2,
    actor: "production",
    subject: `select shoot_id as id, company_id as "companyId", array[date::text] as dates ${UNCONFIRMED_CALLS}`,
  }),
  defineRequest("POST /call-sheets/{id}/confirm", {
    weight: 4,
    actor: "crew",
    subject: `select call_sheet_id as id, crew_user_id as "crewUserId" ${UNCONFIRMED_CALLS}`,
    body: ({ random }) => ({ revision: random.drawInteger(1, 2) }),
  }),
];
