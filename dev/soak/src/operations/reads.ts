import { defineRequest } from "./operation";
import { selectBookings, selectJobs, selectPencils, selectThreads } from "./subjects";

/** The screens that read records while other operations change or erase them. */
export const readOperations = [
  defineRequest("GET /feed", { weight: 3, actor: "crew" }),
  defineRequest("GET /jobs/{id}/suggested-crew", {
    weight: 3,
    actor: "production",
    subject: selectJobs(),
  }),
  defineRequest("GET /pencils/{id}", { weight: 5, actor: "party", subject: selectPencils() }),
  defineRequest("GET /bookings/{id}", { weight: 5, actor: "party", subject: selectBookings() }),
  defineRequest("GET /threads/{id}/messages", {
    weight: 3,
    actor: "party",
    subject: selectThreads(),
  }),
  defineRequest("GET /pencils", { weight: 3, actor: "party" }),
  defineRequest("GET /bookings", { weight: 3, actor: "party" }),
  defineRequest("GET /threads", { weight: 3, actor: "party" }),
  defineRequest("GET /invoices", { weight: 3, actor: "party" }),
  defineRequest("GET /notifications", { weight: 5, actor: "party" }),
  defineRequest("GET /staff/bookings", { weight: 2, actor: "staff" }),
  defineRequest("GET /staff/audit", { weight: 2, actor: "staff" }),
];
