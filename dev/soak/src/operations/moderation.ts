import { defineRequest } from "./operation";
import { OPEN_PENCILS, selectJobs, selectRecent } from "./subjects";

const OPEN_REPORTS = selectRecent("reports", "id", "status = 'open'");

export const moderationOperations = [
  defineRequest("PUT /blocks/{id}", {
    weight: 2,
    actor: "crew",
    subject: OPEN_PENCILS,
    params: ({ companyId }) => ({ id: companyId }),
  }),
  defineRequest("DELETE /blocks/{id}", {
    weight: 4,
    actor: "crew",
    subject: `select company_id as id, crew_user_id as "crewUserId" from blocks`,
  }),
  defineRequest("POST /reports", {
    weight: 4,
    actor: "crew",
    subject: selectJobs("status = 'open'"),
    body: ({ id }) => ({ subjectType: "job", subjectId: id, reason: "scam" }) as const,
  }),
  defineRequest("POST /staff/reports/{id}/dismiss", {
    weight: 2,
    actor: "staff",
    subject: OPEN_REPORTS,
  }),
  defineRequest("POST /staff/reports/{id}/hide", {
    weight: 3,
    actor: "staff",
    subject: OPEN_REPORTS,
  }),
  defineRequest("POST /staff/reports/{id}/suspend", {
    weight: 1,
    actor: "staff",
    subject: OPEN_REPORTS,
    body: () => ({ reason: "Misleading jobs." }),
  }),
  defineRequest("POST /staff/people/{id}/reinstate", {
    weight: 8,
    actor: "staff",
    subject: "select id from users where suspended_at is not null",
  }),
];
