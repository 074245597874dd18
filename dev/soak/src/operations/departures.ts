import { setTimeout as sleep } from "node:timers/promises";

import { callApi, getStaffAccount } from "../market/accounts";
import { drawDates, drawExpiry, drawProfile, drawRole } from "../market/inputs";
import { drawJob } from "./jobs";
import type { Operation, OperationInput } from "./operation";
import { submitCard } from "./payments";
import { selectJobs, selectRecent } from "./subjects";

const MAX_START_OFFSET_MS = 40;

/** Ways in which the actor stops being active. */
const DEPARTURES = {
  "DELETE /me": ({ market, account }: OperationInput) => callApi(market, account, "DELETE /me"),
  "POST /staff/people/{id}/suspend": ({ market, account }: OperationInput) =>
    callApi(market, getStaffAccount(market), `POST /staff/people/${account.userId}/suspend`, {
      reason: "Repeated no-shows.",
    }),
};

const SHOOTS = selectRecent("shoots", `id, company_id as "companyId"`);
const OPEN_CHECKOUTS = `select checkout_id as id, company_id as "companyId", crew_user_id as "crewUserId"
  from payments join bookings on bookings.id = booking_id where payments.status = 'open'`;

/** Work of the actor's that is in flight during the departure. */
const CONCURRENT_WORK: Pick<Operation, "actor" | "subject" | "run">[] = [
  { actor: "party", subject: OPEN_CHECKOUTS, run: ({ market, id }) => submitCard(market, id) },
  {
    actor: "crew",
    subject: selectJobs("status = 'open'"),
    run: ({ market, account, id }) => callApi(market, account, `POST /jobs/${id}/applications`, {}),
  },
  {
    actor: "crew",
    run: ({ market, account, random }) =>
      callApi(market, account, "PUT /profile", drawProfile(random)),
  },
  {
    actor: "production",
    run: (input) => callApi(input.market, input.account, "POST /jobs", drawJob(input)),
  },
  {
    actor: "production",
    subject: SHOOTS,
    run: ({ market, account, random, id }) =>
      callApi(market, account, `POST /shoots/${id}/roles`, drawRole(random)),
  },
  {
    actor: "production",
    subject: SHOOTS,
    run: ({ market, account, random, id }) =>
      callApi(market, account, `POST /shoots/${id}/move`, {
        ...drawExpiry(random),
        dates: drawDates(random, market.cluster.clock),
      }),
  },
];

/** Random delays vary which of two concurrent requests takes its locks first. */
async function runAfterOffset(run: Operation["run"], input: OperationInput) {
  await sleep(input.random.drawInteger(0, MAX_START_OFFSET_MS));
  return run(input);
}

export const departureOperations: Operation[] = Object.entries(DEPARTURES).flatMap(
  ([name, depart]) =>
    CONCURRENT_WORK.map((work) => ({
      ...work,
      name,
      weight: 1,
      async run(input: OperationInput) {
        const [response] = await Promise.all([
          runAfterOffset(depart, input),
          runAfterOffset(work.run, input),
        ]);
        return response;
      },
    })),
);
