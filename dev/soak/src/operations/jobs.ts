import { drawDates, drawRole, JOB_POSTCODE } from "../market/inputs";
import { defineRequest, type OperationInput } from "./operation";
import { HAS_ENDED, selectApplications, selectJobs } from "./subjects";

const ACTIVE_JOBS = selectJobs("status <> 'cancelled'");
const PENDING_APPLICATIONS = selectApplications("status = 'applied'");

function drawJob({ random, dates }: OperationInput) {
  return {
    ...drawRole(random),
    title: "Brand film",
    description: "Studio days.",
    postcode: JOB_POSTCODE,
    callTime: "23:00",
    dates,
    places: random.pickItem([1, 1, 2]),
    isUnlisted: random.drawBoolean(0.1),
    status: random.drawBoolean(0.1) ? "draft" : "open",
  } as const;
}

export const jobOperations = [
  defineRequest("POST /jobs", { weight: 30, actor: "production", body: drawJob }),
  defineRequest("PUT /jobs/{id}", {
    weight: 10,
    actor: "production",
    subject: ACTIVE_JOBS,
    body: (input) => ({
      ...drawJob(input),
      // A new grade is refused while the job has a pencil.
      ...input.random.pickItem([input.role, input.role, {}]),
      dates: input.random.pickItem([
        input.dates,
        drawDates(input.random, input.market.cluster.clock),
      ]),
    }),
  }),
  defineRequest("POST /jobs/{id}/places", { weight: 4, actor: "production", subject: ACTIVE_JOBS }),
  defineRequest("POST /jobs/{id}/cancel", { weight: 4, actor: "production", subject: ACTIVE_JOBS }),
  defineRequest("POST /jobs/{id}/cancel", {
    weight: 1,
    actor: "production",
    subject: selectJobs(`status = 'filled' and ${HAS_ENDED}`),
  }),
  defineRequest("POST /jobs/{id}/applications", {
    weight: 20,
    actor: "crew",
    subject: selectJobs("status = 'open'"),
    body: () => ({ note: "Free on those days." }),
  }),
  defineRequest("POST /applications/{id}/withdraw", {
    weight: 3,
    actor: "crew",
    subject: PENDING_APPLICATIONS,
  }),
  defineRequest("POST /applications/{id}/decline", {
    weight: 3,
    actor: "production",
    subject: PENDING_APPLICATIONS,
  }),
];
