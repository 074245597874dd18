import { EXPIRY_HOURS } from "@dailies/rules/pencils";

import { drawDayRatePence } from "../market/inputs";
import { defineRequest } from "./operation";
import { selectPencils } from "./subjects";

const PENDING_RENEWALS = selectPencils(
  "status in ('offered', 'held') and renewal_hours is not null",
);

export const negotiationOperations = [
  defineRequest("POST /pencils/{id}/challenge", {
    weight: 6,
    actor: "production",
    subject: selectPencils(`status = 'held' and exists (
      select from public.pencils ahead where crew_user_id = pencils.crew_user_id
        and status = 'held' and dates && pencils.dates and sequence < pencils.sequence)`),
  }),
  defineRequest("POST /pencils/{id}/renewal", {
    weight: 10,
    actor: "production",
    subject: selectPencils(
      "status in ('offered', 'held') and expires_at < dates[1] - interval '2 hours'",
    ),
    body: ({ random }) => ({ hours: random.pickItem(EXPIRY_HOURS) }),
  }),
  defineRequest("POST /pencils/{id}/renewal/accept", {
    weight: 6,
    actor: "crew",
    subject: PENDING_RENEWALS,
  }),
  defineRequest("POST /pencils/{id}/renewal/decline", {
    weight: 4,
    actor: "crew",
    subject: PENDING_RENEWALS,
  }),
  defineRequest("POST /pencils/{id}/counter", {
    weight: 8,
    actor: "crew",
    subject: selectPencils("status = 'offered'"),
    body: ({ random, dates }) => ({
      dates: [random.pickItem(dates)],
      dayRatePence: drawDayRatePence(random),
    }),
  }),
  defineRequest("POST /pencils/{id}/reoffer", {
    weight: 15,
    actor: "production",
    subject: selectPencils("status = 'offered' and counter_offer is not null"),
  }),
  defineRequest("POST /pencils/{id}/reoffer", {
    weight: 6,
    actor: "production",
    subject: selectPencils("status in ('expired', 'released')"),
  }),
];
