import { drawDates, drawExpiry, drawRole, JOB_POSTCODE } from "../market/inputs";
import { defineRequest } from "./operation";
import { selectRecent } from "./subjects";

const SHOOT_DETAILS = { name: "Spring campaign", postcode: JOB_POSTCODE, callTime: "23:00" };
const SHOOT_JOB_IDS = "select id from jobs where shoot_id = shoots.id";

/** Lists the shoots for which `idsQuery` returns rows, with those rows as `ids`. */
function selectShoots(idsQuery: string): string {
  const columns = `id, company_id as "companyId", dates::text[], array(${idsQuery}) as ids`;
  return `select * from (${selectRecent("shoots", columns, `exists (${idsQuery})`)}) shoots limit 4`;
}

const SHOOTS = selectShoots(SHOOT_JOB_IDS);
const SHOOTS_WITH_OPEN_PENCILS = selectShoots(
  `select id from pencils where job_id in (${SHOOT_JOB_IDS}) and status in ('offered', 'held')`,
);

export const shootOperations = [
  defineRequest("POST /shoots", {
    weight: 5,
    actor: "production",
    body: ({ random, dates }) => ({
      ...SHOOT_DETAILS,
      dates,
      roles: Array.from({ length: 3 }, () => drawRole(random)),
    }),
  }),
  defineRequest("PUT /shoots/{id}", {
    weight: 2,
    actor: "production",
    subject: SHOOTS,
    body: ({ random }) => ({ ...SHOOT_DETAILS, poNumber: `PO-${random.drawInteger(1, 999)}` }),
  }),
  defineRequest("POST /shoots/{id}/roles", {
    weight: 2,
    actor: "production",
    subject: SHOOTS,
    body: ({ random }) => drawRole(random),
  }),
  defineRequest("POST /shoots/{id}/pencils", {
    weight: 8,
    actor: "production",
    subject: SHOOTS,
    body: ({ market, random, ids, dates }) => ({
      ...drawExpiry(random),
      offers: ids.map((jobId) => ({
        jobId,
        dates,
        crewUserId: random.pickSkewedItem(market.population.crewUserIds),
      })),
    }),
  }),
  defineRequest("POST /shoots/{id}/pencils/release", {
    weight: 2,
    actor: "production",
    subject: SHOOTS_WITH_OPEN_PENCILS,
    body: ({ random, ids }) => ({ pencilIds: random.shuffleItems(ids).slice(0, 2) }),
  }),
  defineRequest("POST /shoots/{id}/bookings", {
    weight: 6,
    actor: "production",
    subject: SHOOTS_WITH_OPEN_PENCILS,
  }),
  {
    ...defineRequest("POST /checkouts", {
      weight: 8,
      actor: "production",
      subject: selectShoots(
        `select distinct on (job_id) id from bookings where job_id in (${SHOOT_JOB_IDS}) and status = 'awaiting_payment'`,
      ),
      body: ({ random, ids }) => ({ bookingIds: random.shuffleItems(ids) }),
    }),
    name: "Open one checkout for a whole shoot",
  },
  defineRequest("POST /shoots/{id}/move", {
    weight: 4,
    actor: "production",
    subject: SHOOTS,
    body: ({ market, random }) => ({
      ...drawExpiry(random),
      dates: drawDates(random, market.cluster.clock),
    }),
  }),
];
